import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorField } from '../../../api/errors';
import type { BusinessResponse } from '../../../api/generated';
import DateSheet from '../../../components/DateSheet';
import ChipField from '../../../components/form/ChipField';
import FieldGroup from '../../../components/form/FieldGroup';
import PickerField from '../../../components/form/PickerField';
import TimeRangeField from '../../../components/form/TimeRangeField';
import Notice from '../../../components/Notice';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import { getLocalDate } from '../../../utils/dates';
import { type EventValues, NO_ROOM_ID } from './eventSchema';

interface ScheduleFieldsProps {
  rooms: BusinessResponse['rooms'];
  hasHolders: boolean;
  requestError: unknown;
}

/** When and where the event takes place. */
export default function ScheduleFields({ rooms, hasHolders, requestError }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { formatDate, formatError } = useFormatters();
  const today = getLocalDate(useCurrentTime());
  const { control } = useFormContext<EventValues>();
  const date = useController({ control, name: 'date' });
  const timeRange = useController({ control, name: 'timeRange' });
  const roomId = useController({ control, name: 'roomId' }).field;
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const isMoved = date.fieldState.isDirty || timeRange.fieldState.isDirty;

  function getRequestMessage(field: string): string | undefined {
    return getErrorField(requestError) === field ? formatError(requestError) : undefined;
  }

  return (
    <>
      <PickerField
        label={t('venueEvents.form.date')}
        placeholder={t('common.chooseDate')}
        valueLabel={date.field.value ? formatDate(date.field.value) : undefined}
        error={date.fieldState.error?.message ?? getRequestMessage('start')}
        onPress={() => setIsDateSheetOpen(true)}
      />
      <FieldGroup label={t('venueEvents.form.time')}>
        <TimeRangeField value={timeRange.field.value} onChange={timeRange.field.onChange} />
      </FieldGroup>
      {hasHolders && isMoved && (
        <Notice
          tone="info"
          icon="notifications-outline"
          message={t('venueEvents.form.movedNote')}
        />
      )}
      {rooms.length > 0 && (
        <ChipField
          label={t('venueEvents.form.room')}
          hint={t('venueEvents.form.roomHint')}
          error={getRequestMessage('roomId')}
          options={[NO_ROOM_ID, ...rooms.map(({ id }) => id)]}
          formatOption={(option) =>
            rooms.find(({ id }) => id === option)?.name ?? t('venueEvents.form.noRoom')
          }
          value={roomId.value}
          onChange={roomId.onChange}
        />
      )}
      {isDateSheetOpen && (
        <DateSheet
          date={date.field.value || today}
          onChange={date.field.onChange}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}
