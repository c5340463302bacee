import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProviderProfile } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProviderName from '../../components/ProviderName';
import RemotePhoto from '../../components/RemotePhoto';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

export default function ProfileHeader({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();
  const { formatCategories } = useFormatters();
  const coverHeight = useSafeAreaInsets().top + 160;
  const isBookable = provider.services.length + provider.rooms.length > 0;

  return (
    <Column align="center" gap={2}>
      <View style={[styles.cover, { height: coverHeight }]}>
        <RemotePhoto
          photo={provider.photos[1] ?? provider.photo}
          isLarge
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.scrim, colors.transparent, colors.transparent, colors.backgroundBase]}
          locations={[0, 0.35, 0.6, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <RingAvatar
        name={provider.name}
        photo={provider.photo}
        size={88}
        ringColor={isBookable ? 'statusSuccess' : 'outlineControl'}
      />
      <ProviderName provider={provider} role="heading" variant="title" align="center" />
      <AppText variant="caption" color="contentSecondary" align="center">
        {joinDetails(formatCategories(provider), t(`codes.district.${provider.district}`))}
      </AppText>
      <Row gap={spacing.medium} justify="center" wraps style={styles.statistics}>
        <Statistic
          hasStar
          value={provider.ratingCount ? provider.ratingAvg.toFixed(1) : t('profile.noRating')}
          label={t('profile.rating')}
        />
        <Statistic value={String(provider.ratingCount)} label={t('profile.tabs.reviews')} />
        {provider.kind === 'venue' && (
          <Statistic value={String(provider.rooms.length)} label={t('profile.rooms')} />
        )}
        {provider.kind === 'musician' && provider.experienceYears !== null && (
          <Statistic
            value={t('profile.years', { count: provider.experienceYears })}
            label={t('profile.experience')}
          />
        )}
      </Row>
    </Column>
  );
}

function Statistic({ value, label, hasStar }: { value: string; label: string; hasStar?: boolean }) {
  return (
    <Column accessible align="center" style={styles.statistic}>
      <Row gap={spacing.tiny}>
        {hasStar && <Icon name="star" color="ratingStar" />}
        <AppText variant="heading">{value}</AppText>
      </Row>
      <AppText variant="label" color="contentSecondary">
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'stretch', marginHorizontal: -spacing.medium, marginBottom: -76 },
  statistics: { marginTop: spacing.small },
  statistic: { minWidth: 76 },
});
