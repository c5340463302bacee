import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProviderKind } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Icon, { type IconName } from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

export default function Shortcuts({ kind }: { kind: ProviderKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row align="stretch" wraps>
      <Shortcut
        icon="calendar-outline"
        label={t('calendar.title')}
        onPress={() => navigation.navigate('ProviderCalendar')}
      />
      <Shortcut
        icon="pricetags-outline"
        label={t(`offerings.${kind}.title`)}
        onPress={() => navigation.navigate('ProviderOfferings')}
      />
      <Shortcut
        icon="wallet-outline"
        label={t('earnings.title')}
        onPress={() => navigation.navigate('Earnings')}
      />
      <Shortcut
        icon="person-outline"
        label={t('providerProfile.title')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      {kind === 'venue' && (
        <>
          <Shortcut
            icon="ticket-outline"
            label={t('events.title')}
            onPress={() => navigation.navigate('VenueEvents')}
          />
          <Shortcut
            icon="scan-outline"
            label={t('door.title')}
            onPress={() => navigation.navigate('CheckIn')}
          />
        </>
      )}
    </Row>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  const flexBasis = useIsLargeText() ? '45%' : '22%';

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <Icon name={icon} size={22} color="accent" />
      <AppText variant="labelStrong" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radii.button,
    backgroundColor: colors.backgroundCard,
  },
});
