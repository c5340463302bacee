import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProviderName from '../../components/ProviderName';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails, preventNameBreaks } from '../../utils/text';
import { buildThreadParams } from '../chat/threadParams';

/** The provider as the client sees them, or the client as the provider does. */
export default function OtherPartyRow({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatCategories } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { client, provider, isProviderView } = booking;
  const experienceYears = provider.kind === 'musician' ? provider.experienceYears : null;
  const providerDetails = joinDetails(
    formatCategories({ ...provider, categories: provider.categories.slice(0, 1) }),
    experienceYears && !isNarrow ? t('bookings.experience', { count: experienceYears }) : null,
  );

  return (
    <Row stacksOnLargeText>
      {isProviderView ? (
        <Row gap={spacing.compact} style={styles.identity}>
          <RingAvatar name={client.displayName} ringColor="accent" />
          <Column grows>
            <AppText variant="bodyStrong">{preventNameBreaks(client.displayName)}</AppText>
            <AppText variant="caption" color="contentSecondary">{`@${client.handle}`}</AppText>
          </Column>
        </Row>
      ) : (
        <Touchable
          style={styles.identity}
          onPress={() => navigation.navigate('ProviderProfile', { providerId: provider.id })}
        >
          <Row gap={spacing.compact}>
            <RingAvatar name={provider.name} photo={provider.photo} ringColor="accent" />
            <Column grows>
              <ProviderName provider={provider} variant="bodyStrong" />
              <AppText variant="caption" color="contentSecondary">
                {providerDetails}
              </AppText>
            </Column>
          </Row>
        </Touchable>
      )}
      <Touchable
        onPress={() =>
          navigation.navigate('Thread', buildThreadParams(isProviderView ? client : provider))
        }
        style={styles.messageButton}
      >
        <Icon name="chatbubble-outline" size={18} />
        <AppText variant="labelStrong">{t('chat.message')}</AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1 },
  messageButton: {
    minWidth: 56,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: radii.button,
    backgroundColor: colors.backgroundRaised,
  },
});
