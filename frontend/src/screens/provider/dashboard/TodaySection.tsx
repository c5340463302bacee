import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import HorizontalList from '../../../components/HorizontalList';
import IconText from '../../../components/IconText';
import LinkButton from '../../../components/LinkButton';
import QueryView from '../../../components/QueryView';
import SectionHeader from '../../../components/SectionHeader';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { radii, spacing, tones } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import { useScheduleQuery } from '../../../queries/calendar';
import { getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { listScheduleEntries, type ScheduleEntry } from '../schedule/scheduleEntries';
import NextBookingRow from './NextBookingRow';

export default function TodaySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const scheduleQuery = useScheduleQuery(getLocalDate(now));

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('common.today')}>
        <LinkButton
          label={t('calendar.dayView')}
          onPress={() => navigation.navigate('ProviderSchedule')}
        />
      </SectionHeader>
      <QueryView
        query={scheduleQuery}
        isCompact
        skeleton={<BlocksSkeleton heights={[60]} isPadded={false} />}
      >
        {(schedule) => {
          const entries = listScheduleEntries(schedule, t).filter(
            (entry) => Date.parse(entry.end) > now,
          );
          return entries.length > 0 ? (
            <HorizontalList>
              {entries.map((entry) => (
                <EntryCard key={entry.id} entry={entry} />
              ))}
            </HorizontalList>
          ) : (
            <NextBookingRow />
          );
        }}
      </QueryView>
    </Column>
  );
}

function EntryCard({ entry }: { entry: ScheduleEntry }) {
  const { formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const maxWidth = useWindowDimensions().width - 2 * spacing.medium;

  return (
    <Card
      padding={10}
      gap={0}
      style={[styles.entry, { maxWidth }]}
      onPress={() =>
        entry.kind === 'booking'
          ? navigation.navigate('BookingDetail', { bookingId: entry.id })
          : navigation.navigate('ProviderSchedule')
      }
    >
      <IconText
        icon={entry.icon}
        iconColor={tones[entry.tone].foreground}
        variant="bodyStrong"
        color="contentPrimary"
        isTabular
      >
        {formatTimeRange(entry)}
      </IconText>
      <AppText variant="caption" color="contentSecondary" numberOfLines={2}>
        {joinDetails(entry.title, entry.subtitle)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, borderRadius: radii.button },
});
