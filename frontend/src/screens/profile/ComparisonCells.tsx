import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Amenity, RoomResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import LinkButton from '../../components/LinkButton';
import RemotePhoto from '../../components/RemotePhoto';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { formatPrice, formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useSlotsQuery } from '../../queries/providers';

interface CellProps {
  room: RoomResponse;
}

export function RoomCell({
  room,
  isSelected,
  onPress,
}: CellProps & { isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.room}>
      <RemotePhoto photo={room.photos[0]} style={styles.photo} />
      {isSelected && (
        <View style={styles.check}>
          <Icon name="checkmark" color="onAccent" />
        </View>
      )}
      <AppText variant="bodyStrong" align="center">
        {room.name}
      </AppText>
      <AppText variant="label" color="contentSecondary" align="center">
        {t(`codes.category.${room.type}`)}
      </AppText>
    </Touchable>
  );
}

export function PriceCell({
  room,
  rooms,
  isSelected,
}: CellProps & { rooms: RoomResponse[]; isSelected: boolean }) {
  const { t } = useTranslation();
  const pricesHkd = [room, ...room.priceRules].map(({ hourlyHKD }) => hourlyHKD);
  const isLowest = rooms.every((other) => other === room || room.hourlyHKD < other.hourlyHKD);

  return (
    <View style={styles.price}>
      <AppText variant="price" color={isSelected ? 'accent' : 'contentPrimary'}>
        {formatPrice(room.hourlyHKD)}
      </AppText>
      {room.priceRules.length > 0 && (
        <AppText
          variant="micro"
          color="contentSecondary"
        >{`${formatPrice(Math.min(...pricesHkd))}–${Math.max(...pricesHkd)}`}</AppText>
      )}
      {isLowest && (
        <AppText variant="micro" color="statusSuccess">
          {t('profile.lowest')}
        </AppText>
      )}
    </View>
  );
}

export function AmenityCell({ room, amenity }: CellProps & { amenity: Amenity }) {
  const { t } = useTranslation();
  const isIncluded = room.amenities.includes(amenity);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isIncluded ? 'profile.includedIn' : 'profile.notIncludedIn', {
        name: room.name,
      })}
    >
      {isIncluded ? (
        <Icon name="checkmark-circle" size={20} color="statusSuccess" />
      ) : (
        <Icon name="remove" size={18} color="outlineControl" />
      )}
    </View>
  );
}

export function NextFreeCell({
  providerId,
  room,
  date,
}: CellProps & { providerId: string; date: string }) {
  const { t } = useTranslation();
  const { formatPeriodDuration } = useFormatters();
  const slotsQuery = useSlotsQuery(providerId, { roomId: room.id, date });

  if (slotsQuery.isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock width={48} height={53} />
      </Skeleton>
    );
  }
  if (!slotsQuery.data) {
    return (
      <LinkButton
        label={t('common.retry')}
        disabled={slotsQuery.isPaused}
        onPress={slotsQuery.refetch}
      />
    );
  }
  const slot = slotsQuery.data.days[0]?.slots[0];
  return slot ? (
    <>
      <AppText variant="bodyStrong" color="statusSuccess" isTabular>
        {formatTime(slot.start)}
      </AppText>
      <AppText variant="labelStrong">{formatPrice(slot.priceHKD)}</AppText>
      <AppText variant="label" color="contentSecondary">
        {formatPeriodDuration(slot)}
      </AppText>
    </>
  ) : (
    <AppText variant="label" color="contentSecondary" align="center">
      {t('slots.fullyBooked')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: 2, paddingBottom: spacing.tiny },
  photo: { height: 92, marginBottom: spacing.small, borderRadius: radii.button },
  check: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  price: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
