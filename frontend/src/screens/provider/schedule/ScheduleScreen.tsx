import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleBlock } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ActionButton from '../../../components/ActionButton';
import AppBar from '../../../components/AppBar';
import DateButton from '../../../components/DateButton';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { RootScreenProps } from '../../../navigation/types';
import { useScheduleQuery } from '../../../queries/calendar';
import { addLocalDays, getLocalDate, getLocalTime } from '../../../utils/dates';
import NoOfferingsView from '../offerings/NoOfferingsView';
import DayGrid from './DayGrid';
import { listScheduleEntries, type ScheduleEntry } from './scheduleEntries';
import TimeBlockSheet from './TimeBlockSheet';

export default function ScheduleScreen({ navigation }: RootScreenProps<'ProviderSchedule'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const [date, setDate] = useState(() => getLocalDate(now));
  const [editedBlock, setEditedBlock] = useState<ScheduleBlock>();
  const scheduleQuery = useScheduleQuery(date);
  const { resources = [], blocks = [] } = scheduleQuery.data ?? {};
  const [firstResource] = resources;
  const isClosed = resources.every(({ openPeriods }) => openPeriods.length === 0);

  function startBlock(resourceId: string, startMs: number) {
    const [start, end] = [new Date(startMs).toISOString(), addHours(startMs, 1).toISOString()];
    setEditedBlock({
      id: randomUUID(),
      kind: 'time_block',
      resourceId,
      start,
      end,
      note: '',
      eventId: null,
    });
  }

  function openEntry({ id }: ScheduleEntry) {
    const block = blocks.find((candidate) => candidate.id === id);
    if (!block) {
      navigation.navigate('BookingDetail', { bookingId: id });
    } else if (block.eventId) {
      navigation.navigate('VenueEvent', { eventId: block.eventId });
    } else {
      setEditedBlock(block);
    }
  }

  return (
    <Screen>
      <AppBar title={t('calendar.dayView')} />
      <Row justify="space-between" style={styles.header}>
        <IconButton
          icon="arrow-back"
          size={20}
          backgroundColor="backgroundCard"
          label={t('calendar.previousDay')}
          onPress={() => setDate(addLocalDays(date, -1))}
        />
        <DateButton date={date} onChange={setDate} />
        <IconButton
          icon="arrow-forward"
          size={20}
          backgroundColor="backgroundCard"
          label={t('calendar.nextDay')}
          onPress={() => setDate(addLocalDays(date, 1))}
        />
      </Row>
      <QueryView query={scheduleQuery} skeleton={<BlocksSkeleton heights={[24, 480]} />}>
        {(schedule) =>
          firstResource ? (
            <>
              {isClosed && (
                <View style={styles.header}>
                  <Notice tone="neutral" icon="moon-outline" message={t('calendar.closedAllDay')} />
                </View>
              )}
              <DayGrid
                key={date}
                date={date}
                resources={resources}
                entries={listScheduleEntries(schedule, t)}
                onPressHour={startBlock}
                onPressEntry={openEntry}
                onRefresh={scheduleQuery.refetch}
              />
              <ActionBar>
                <ActionButton
                  icon="lock-closed-outline"
                  label={t('calendar.blockTime')}
                  disabled={!isOnline}
                  onPress={() =>
                    startBlock(
                      firstResource.id,
                      Date.parse(`${date}T${getLocalTime(now).slice(0, 2)}:00:00+08:00`),
                    )
                  }
                />
              </ActionBar>
            </>
          ) : (
            <ScrollContent>
              <NoOfferingsView kind="venue" />
            </ScrollContent>
          )
        }
      </QueryView>
      {editedBlock && (
        <TimeBlockSheet
          block={editedBlock}
          isSaved={blocks.some(({ id }) => id === editedBlock.id)}
          resources={resources}
          onClose={() => setEditedBlock(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.medium, paddingBottom: spacing.small },
});
