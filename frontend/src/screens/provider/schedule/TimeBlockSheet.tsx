import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleBlock, ScheduleResource } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import ButtonPair from '../../../components/ButtonPair';
import ChipField from '../../../components/form/ChipField';
import FieldGroup from '../../../components/form/FieldGroup';
import SaveNotice from '../../../components/form/SaveNotice';
import TimeRangeField from '../../../components/form/TimeRangeField';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatTime } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDeleteTimeBlockMutation, useSaveTimeBlockMutation } from '../../../queries/calendar';
import { buildPeriod } from '../../../utils/clockTimes';
import { getLocalDate } from '../../../utils/dates';
import { MAX_SHORT_TEXT_LENGTH } from '../../../utils/validation';
import ConflictList from '../calendar/ConflictList';

interface TimeBlockSheetProps {
  block: ScheduleBlock;
  isSaved: boolean;
  resources: ScheduleResource[];
  onClose: () => void;
}

export default function TimeBlockSheet({
  block,
  isSaved,
  resources,
  onClose,
}: TimeBlockSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const saveMutation = useSaveTimeBlockMutation(block.id);
  const deleteMutation = useDeleteTimeBlockMutation();
  const [resourceId, setResourceId] = useState(block.resourceId);
  const initialRange = { startTime: formatTime(block.start), endTime: formatTime(block.end) };
  const [range, setRange] = useState(initialRange);
  const [note, setNote] = useState(block.note);
  const date = getLocalDate(block.start);
  const conflicts = saveMutation.data ?? [];
  const hasConflicts = conflicts.length > 0;
  const hasChanges =
    note !== block.note ||
    resourceId !== block.resourceId ||
    range.startTime !== initialRange.startTime ||
    range.endTime !== initialRange.endTime;

  function saveBlock() {
    saveMutation.mutate(
      { resourceId, note, ...buildPeriod(date, range) },
      { onSuccess: (bookings) => bookings.length === 0 && onClose() },
    );
  }

  const mainAction = hasConflicts
    ? { label: t('common.done'), onPress: onClose }
    : {
        label: t('common.save'),
        disabled: !isOnline || deleteMutation.isPending,
        isLoading: saveMutation.isPending,
        onPress: saveBlock,
      };
  const unblockAction = {
    label: t('calendar.unblock'),
    disabled: !isOnline || saveMutation.isPending,
    isLoading: deleteMutation.isPending,
    onPress: () => deleteMutation.mutate(block.id, { onSuccess: onClose }),
  };

  return (
    <FormSheet
      title={t(hasConflicts ? 'calendar.conflictsTitle' : 'calendar.blockTime')}
      hasChanges={hasChanges && !saveMutation.isSuccess}
      onClose={onClose}
      footer={
        <>
          <SaveNotice error={saveMutation.error ?? deleteMutation.error} />
          {isSaved ? (
            <ButtonPair secondary={unblockAction} primary={mainAction} />
          ) : (
            <ActionButton {...mainAction} />
          )}
        </>
      }
    >
      {hasConflicts ? (
        <ConflictList conflicts={conflicts} onClose={onClose} />
      ) : (
        <>
          {resources.length > 1 && (
            <ChipField
              label={t('calendar.room')}
              options={resources.map(({ id }) => id)}
              formatOption={(option) => resources.find(({ id }) => id === option)?.name ?? ''}
              value={resourceId}
              onChange={setResourceId}
            />
          )}
          <FieldGroup label={formatDate(date)}>
            <TimeRangeField value={range} onChange={setRange} />
          </FieldGroup>
          <TextField
            label={t('calendar.note')}
            placeholder={t('calendar.notePlaceholder')}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_SHORT_TEXT_LENGTH}
          />
        </>
      )}
    </FormSheet>
  );
}
