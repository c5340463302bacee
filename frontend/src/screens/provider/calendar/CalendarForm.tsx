import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BusinessResponse, CalendarResponse } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import DiscardChangesSheet from '../../../components/DiscardChangesSheet';
import SaveBar from '../../../components/form/SaveBar';
import SwitchRow from '../../../components/form/SwitchRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import { showToast } from '../../../components/ToastHost';
import UnsavedChangesGuard from '../../../components/UnsavedChangesGuard';
import { spacing } from '../../../constants/theme';
import { useSaveCalendarMutation } from '../../../queries/calendar';
import { getShortestSessionMin, listOfferings, type OwnOffering } from '../ownOfferings';
import BlockedDatesSection from './BlockedDatesSection';
import ConflictList from './ConflictList';
import NoHoursNotice from './NoHoursNotice';
import OfferingSelector from './OfferingSelector';
import type { WeeklyRange } from './weeklyHours';
import WeeklyHoursSection from './WeeklyHoursSection';

interface CalendarValues {
  ranges: WeeklyRange[];
  slotMin: number;
  blockedDates: string[];
}

interface CalendarFormProps {
  business: BusinessResponse;
  offering: OwnOffering;
  calendar: CalendarResponse;
  onSelectOffering: (offeringId: string) => void;
}

export default function CalendarForm({
  business,
  offering,
  calendar,
  onSelectOffering,
}: CalendarFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveMutation = useSaveCalendarMutation(offering.id);
  const [edits, setEdits] = useState<Partial<CalendarValues>>({});
  const [blocksAllOfferings, setBlocksAllOfferings] = useState(business.kind === 'musician');
  const [nextOfferingId, setNextOfferingId] = useState<string | null>(null);

  const sessionMin = getShortestSessionMin(offering);
  const savedValues: CalendarValues = {
    ranges: calendar.rules,
    slotMin: calendar.rules[0]?.slotMin ?? Math.min(sessionMin, 60),
    blockedDates: calendar.blockedDates,
  };
  const values = { ...savedValues, ...edits };
  const { ranges, slotMin, blockedDates } = values;
  const hasChanges = JSON.stringify(values) !== JSON.stringify(savedValues);
  const offerings = listOfferings(business);

  function editValues(changes: Partial<CalendarValues>) {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function saveCalendar() {
    const rules = ranges.map((range) => ({ ...range, slotMin }));
    saveMutation.mutate(
      { rules, blockedDates, blocksAllOfferings },
      {
        onSuccess: (conflicts) => {
          // Edits that were made during the request remain unsaved.
          setEdits((currentEdits) => (currentEdits === edits ? {} : currentEdits));
          if (conflicts.length === 0) {
            showToast('success', t('form.saved'));
          }
        },
      },
    );
  }

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <OfferingSelector
          offerings={offerings}
          offering={offering}
          slotMin={slotMin}
          onSelectOffering={hasChanges ? setNextOfferingId : onSelectOffering}
          onChangeSlotMin={(value) => editValues({ slotMin: value })}
        />
        {ranges.length === 0 && (
          <NoHoursNotice
            sourceOffering={offerings.find(({ id, hasHours }) => hasHours && id !== offering.id)}
            onCopy={(value) => editValues({ ranges: value })}
          />
        )}
        <WeeklyHoursSection
          ranges={ranges}
          slotMin={slotMin}
          sessionMin={sessionMin}
          onChange={(value) => editValues({ ranges: value })}
        />
        <BlockedDatesSection
          blockedDates={blockedDates}
          bookedDates={calendar.bookedDates}
          openWeekdays={ranges.map((range) => range.weekday)}
          onChange={(value) => editValues({ blockedDates: value })}
        />
        <ListGroup>
          {offerings.length > 1 && (
            <SwitchRow
              title={t(`calendar.blocksAll.${business.kind}`)}
              subtitle={t('calendar.blocksAllHint')}
              value={blocksAllOfferings}
              onChange={setBlocksAllOfferings}
            />
          )}
          <ListRow
            title={t('calendar.blockPartOfDay')}
            subtitle={t('calendar.blockPartOfDayHint')}
            onPress={() => navigation.navigate('ProviderSchedule')}
          />
        </ListGroup>
      </ScrollContent>
      <SaveBar mutation={saveMutation} disabled={!hasChanges} onPress={saveCalendar} />
      <UnsavedChangesGuard hasChanges={hasChanges} />
      {nextOfferingId && (
        <DiscardChangesSheet
          onDiscard={() => onSelectOffering(nextOfferingId)}
          onClose={() => setNextOfferingId(null)}
        />
      )}
      {saveMutation.data && saveMutation.data.length > 0 && (
        <BottomSheet
          title={t('calendar.conflictsTitle')}
          onClose={saveMutation.reset}
          footer={<ActionButton label={t('common.done')} onPress={saveMutation.reset} />}
        >
          <ConflictList conflicts={saveMutation.data} onClose={saveMutation.reset} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
});
