import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProviderProfile, RoomResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PhotoViewer from '../../components/PhotoViewer';
import QueryView from '../../components/QueryView';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import SlotPicker from '../../components/slots/SlotPicker';
import { useSlotPicker } from '../../components/slots/useSlotPicker';
import StateView from '../../components/StateView';
import Stepper from '../../components/Stepper';
import Touchable from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/types';
import { useProviderQuery } from '../../queries/providers';
import AmenityTags from './AmenityTags';
import BookingBar from './BookingBar';
import PriceRuleList from './PriceRuleList';
import RoomHeading from './RoomHeading';

export default function RoomScreen({ navigation, route }: RootScreenProps<'Room'>) {
  const { providerId, roomId, date, start } = route.params;
  const { t } = useTranslation();
  const providerQuery = useProviderQuery(providerId);
  const room = providerQuery.data?.rooms.find(({ id }) => id === roomId);

  return (
    <Screen>
      <AppBar title={providerQuery.data?.name} />
      <QueryView query={providerQuery} skeleton={<BlocksSkeleton heights={[148, 100, 60, 200]} />}>
        {(provider) =>
          room ? (
            <RoomBooking provider={provider} room={room} initialDate={date} initialStart={start} />
          ) : (
            <StateView
              icon="calendar-outline"
              title={t('errors.not_found')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface RoomBookingProps {
  provider: ProviderProfile;
  room: RoomResponse;
  initialDate?: string;
  initialStart?: string;
}

function RoomBooking({ provider, room, initialDate, initialStart }: RoomBookingProps) {
  const { t } = useTranslation();
  const [hours, setHours] = useState(room.minHours);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const picker = useSlotPicker({
    providerId: provider.id,
    offering: { roomId: room.id, hours },
    initialDate,
    initialStart,
  });

  return (
    <>
      <ScrollContent onRefresh={picker.slotsQuery.refetch}>
        {room.photos.length > 0 && (
          <Touchable aria-label={t('profile.viewPhotos')} onPress={() => setIsViewerOpen(true)}>
            <RemotePhoto photo={room.photos[0]} isLarge style={styles.photo} />
          </Touchable>
        )}
        <RoomHeading room={room} />
        <AmenityTags amenities={room.amenities} />
        <Card padding={spacing.small}>
          <Row justify="space-between" wraps style={styles.length}>
            <AppText variant="bodyStrong">{t('profile.sessionLength')}</AppText>
            <Stepper
              value={hours}
              valueLabel={t('common.hours', { count: hours })}
              min={room.minHours}
              max={room.maxHours}
              onChange={setHours}
            />
          </Row>
        </Card>
        <SlotPicker picker={picker} />
        <PriceRuleList room={room} />
      </ScrollContent>
      <BookingBar
        provider={provider}
        picker={picker}
        listedPrice={formatPrice(room.hourlyHKD) + t('profile.hourSuffix')}
        isInstant={room.instantBooking}
      />
      {isViewerOpen && <PhotoViewer photos={room.photos} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  length: { paddingHorizontal: spacing.small },
  photo: { height: 148, borderRadius: radii.card },
});
