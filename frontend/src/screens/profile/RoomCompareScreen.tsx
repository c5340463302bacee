import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import DateButton from '../../components/DateButton';
import ProviderName from '../../components/ProviderName';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import SummaryActionBar from '../../components/SummaryActionBar';
import { formatPrice } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/types';
import { useProviderQuery } from '../../queries/providers';
import { joinDetails } from '../../utils/text';
import ComparisonTable from './ComparisonTable';

export default function RoomCompareScreen({ navigation, route }: RootScreenProps<'RoomCompare'>) {
  const { providerId, roomIds } = route.params;
  const { t } = useTranslation();
  const providerQuery = useProviderQuery(providerId);
  const [date, setDate] = useState(route.params.date);
  const [roomId, setRoomId] = useState<string>();
  const rooms = providerQuery.data?.rooms.filter(({ id }) => roomIds.includes(id)) ?? [];
  const selectedRoom = rooms.find(({ id }) => id === roomId) ?? rooms[0];

  return (
    <Screen>
      <AppBar title={t('profile.compareRooms')} />
      <QueryView query={providerQuery} skeleton={<BlocksSkeleton heights={[44, 540]} />}>
        {(provider) => (
          <ScrollContent>
            <Row stacksOnLargeText>
              <Column grows>
                <ProviderName provider={provider} variant="heading" />
                <AppText variant="caption" color="contentSecondary">
                  {joinDetails(
                    t(`codes.district.${provider.district}`),
                    t('profile.comparedCount', {
                      selected: rooms.length,
                      total: provider.rooms.length,
                    }),
                  )}
                </AppText>
              </Column>
              <DateButton date={date} onChange={setDate} />
            </Row>
            <ComparisonTable
              providerId={providerId}
              rooms={rooms}
              date={date}
              selectedRoomId={selectedRoom?.id}
              onSelect={setRoomId}
            />
          </ScrollContent>
        )}
      </QueryView>
      {selectedRoom && (
        <SummaryActionBar
          title={selectedRoom.name}
          caption={t('profile.pricePerHour', { price: formatPrice(selectedRoom.hourlyHKD) })}
          action={{
            label: t('profile.pickTime'),
            onPress: () =>
              navigation.navigate('Room', { providerId, roomId: selectedRoom.id, date }),
          }}
        />
      )}
    </Screen>
  );
}
