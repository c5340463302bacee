import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attendee } from '../../../api/generated';
import Column from '../../../components/Column';
import PagedList from '../../../components/PagedList';
import SearchField from '../../../components/SearchField';
import { CardListSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRefreshBusiness } from '../../../queries/business';
import { useAttendeesQuery } from '../../../queries/venueEvents';

interface AttendeeListProps {
  eventId: string;
  renderAttendee: (attendee: Attendee) => ReactNode;
  /** Shown above the search field. A search hides it, to keep results above the keyboard. */
  children?: ReactNode;
}

export default function AttendeeList({ eventId, renderAttendee, children }: AttendeeListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const attendeesQuery = useAttendeesQuery(eventId, search);
  const refreshBusiness = useRefreshBusiness();

  return (
    <PagedList
      query={attendeesQuery}
      renderItem={renderAttendee}
      onRefresh={refreshBusiness}
      header={
        <Column gap={spacing.compact} style={styles.header}>
          {searchText === '' && children}
          <SearchField
            value={searchText}
            placeholder={t('venueEvents.searchPlaceholder')}
            onChange={setSearchText}
          />
        </Column>
      }
      skeleton={<CardListSkeleton imageSize={40} />}
      empty={
        <StateView
          isCompact
          icon={search ? 'search' : 'people-outline'}
          title={t(search ? 'venueEvents.noMatches' : 'venueEvents.noAttendees')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.compact },
});
