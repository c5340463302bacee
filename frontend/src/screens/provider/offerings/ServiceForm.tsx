import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LocationType } from '../../../api/generated';
import ChipField from '../../../components/form/ChipField';
import EditorForm from '../../../components/form/EditorForm';
import FieldRow from '../../../components/form/FieldRow';
import { createIntegerSchema } from '../../../components/form/integerSchema';
import FormField from '../../../components/FormField';
import { useSaveServiceMutation } from '../../../queries/business';
import { MAX_NAME_LENGTH } from '../../../utils/validation';
import BookingSettingsFields from './BookingSettingsFields';
import {
  createOfferingSchema,
  getOfferingDefaults,
  type OfferingFormProps,
  PRICE_RANGE_HKD,
} from './offeringSchema';

export default function ServiceForm({ business, offeringId, onSaved }: OfferingFormProps) {
  const { t } = useTranslation();
  const saveMutation = useSaveServiceMutation(offeringId);
  const service = business.services.find(({ id }) => id === offeringId);
  const form = useForm({
    defaultValues: {
      ...getOfferingDefaults(service),
      durationMin: String(service?.durationMin ?? 60),
      priceHKD: String(service?.priceHKD ?? ''),
      locationType: service?.locationType ?? 'provider',
    },
    resolver: zodResolver(
      createOfferingSchema(t).extend({
        durationMin: createIntegerSchema(t, { min: 15, max: 1440 }),
        priceHKD: createIntegerSchema(t, PRICE_RANGE_HKD),
        locationType: z.enum(LocationType),
      }),
    ),
  });
  const locationType = useController({ control: form.control, name: 'locationType' }).field;
  const fieldProps = { control: form.control, requestError: saveMutation.error };
  const labels = { name: t('offerings.musician.name'), accessInstructions: t('offerings.access') };

  return (
    <EditorForm
      form={form}
      mutation={saveMutation}
      fieldLabels={labels}
      saveLabel={t('common.save')}
      onSubmit={saveMutation.mutate}
      onSaved={onSaved}
    >
      <FormField
        {...fieldProps}
        name="name"
        label={labels.name}
        placeholder={t('offerings.musician.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FieldRow>
        <FormField
          {...fieldProps}
          name="durationMin"
          label={t('offerings.length')}
          inputMode="numeric"
        />
        <FormField
          {...fieldProps}
          name="priceHKD"
          label={t('offerings.price')}
          hint={t('offerings.feeHint', { feePercent: business.feePercent })}
          inputMode="numeric"
        />
      </FieldRow>
      <ChipField
        label={t('offerings.location')}
        options={Object.values(LocationType)}
        formatOption={(option) => t(`codes.locationType.${option}`)}
        value={locationType.value}
        onChange={locationType.onChange}
      />
      <BookingSettingsFields
        requestError={saveMutation.error}
        isOnlineService={locationType.value === 'online'}
      />
    </EditorForm>
  );
}
