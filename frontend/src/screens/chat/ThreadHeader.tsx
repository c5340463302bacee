import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Peer, ProviderSummary } from '../../api/generated';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ProviderName from '../../components/ProviderName';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import UserMenuButton from '../../components/safety/UserMenuButton';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

export default function ThreadHeader({ peer }: { peer: Peer | undefined }) {
  const { t } = useTranslation();

  if (!peer) {
    return <AppBar title={t('common.tabs.messages')} />;
  }
  return (
    <AppBar
      title={
        peer.provider ? (
          <ProviderLink provider={peer.provider} />
        ) : (
          <Row style={styles.title}>
            <RingAvatar name={peer.name} size={40} />
            <AppText role="heading" variant="button" numberOfLines={2} grows>
              {peer.name}
            </AppText>
          </Row>
        )
      }
      trailing={<UserMenuButton userId={peer.id} name={peer.name} />}
    />
  );
}

function ProviderLink({ provider }: { provider: ProviderSummary }) {
  const { t } = useTranslation();
  const { formatCategories } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const mainCategory = formatCategories({
    ...provider,
    categories: provider.categories.slice(0, 1),
  });

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('ProviderProfile', { providerId: provider.id })}
      style={styles.title}
    >
      <Row>
        <RingAvatar name={provider.name} photo={provider.photo} size={40} ringColor="accent" />
        <Column grows>
          <ProviderName provider={provider} />
          {!isLargeText && (
            <AppText variant="label" color="contentSecondary" numberOfLines={1}>
              {joinDetails(mainCategory, t(`codes.district.${provider.district}`))}
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
