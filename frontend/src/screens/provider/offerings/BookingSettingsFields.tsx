import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipField from '../../../components/form/ChipField';
import SwitchRow from '../../../components/form/SwitchRow';
import FormField from '../../../components/FormField';
import ListGroup from '../../../components/ListGroup';
import { useFormatters } from '../../../i18n/useFormatters';
import { MAX_LONG_TEXT_LENGTH } from '../../../utils/validation';
import type { OfferingValues } from './offeringSchema';

const BUFFER_MINUTES = [0, 10, 15, 30, 45, 60, 120];

interface BookingSettingsFieldsProps {
  requestError: unknown;
  isOnlineService?: boolean;
}

export default function BookingSettingsFields({
  requestError,
  isOnlineService,
}: BookingSettingsFieldsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { control } = useFormContext<OfferingValues>();
  const instantBooking = useController({ control, name: 'instantBooking' }).field;
  const active = useController({ control, name: 'active' }).field;
  const bufferMin = useController({ control, name: 'bufferMin' }).field;

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('profile.instantBooking')}
          subtitle={t(instantBooking.value ? 'offerings.instantHint' : 'offerings.requestHint')}
          value={instantBooking.value}
          onChange={instantBooking.onChange}
        />
        <SwitchRow title={t('offerings.active')} value={active.value} onChange={active.onChange} />
      </ListGroup>
      <ChipField
        label={t('offerings.buffer')}
        options={BUFFER_MINUTES}
        formatOption={(minutes) => (minutes ? formatDuration(minutes) : t('offerings.noBuffer'))}
        value={bufferMin.value}
        onChange={bufferMin.onChange}
      />
      <FormField
        control={control}
        name="accessInstructions"
        label={t('offerings.access')}
        hint={t(isOnlineService ? 'offerings.onlineAccessHint' : 'offerings.accessHint')}
        requestError={requestError}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </>
  );
}
