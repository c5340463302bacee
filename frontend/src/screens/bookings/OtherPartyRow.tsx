import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import ProviderName from '../../components/ProviderName';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';

/** The provider as the client sees them, or the client as the provider does. */
export default function OtherPartyRow({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatCategories } = useFormatters();
  const navigation = useNavigation();
  const { client, provider, isProviderView } = booking;

  return (
    <Row>
      {isProviderView ? (
        <Row gap={spacing.compact} style={styles.identity}>
          <RingAvatar name={client.displayName} ringColor="accent" />
          <Column grows>
            <AppText variant="bodyStrong">{client.displayName}</AppText>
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
              <AppText variant="caption" color="contentSecondary" numberOfLines={1}>
                {formatCategories(provider)}
              </AppText>
            </Column>
          </Row>
        </Touchable>
      )}
      <IconButton
        backgroundColor="backgroundRaised"
        size={20}
        icon="chatbubble-outline"
        label={t('chat.message')}
        onPress={() =>
          navigation.navigate('Thread', { userId: isProviderView ? client.id : provider.userId })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
