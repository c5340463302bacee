import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Amenity, RoomType } from '../../../api/generated';
import ChipField, { MultiChipField } from '../../../components/form/ChipField';
import EditorForm from '../../../components/form/EditorForm';
import FieldRow from '../../../components/form/FieldRow';
import { createIntegerSchema } from '../../../components/form/integerSchema';
import PhotoGrid from '../../../components/form/PhotoGrid';
import { usePhotoField } from '../../../components/form/usePhotoField';
import FormField from '../../../components/FormField';
import { useSaveRoomMutation } from '../../../queries/business';
import { MAX_NAME_LENGTH } from '../../../utils/validation';
import BookingSettingsFields from './BookingSettingsFields';
import {
  createOfferingSchema,
  getOfferingDefaults,
  type OfferingFormProps,
  PRICE_RANGE_HKD,
} from './offeringSchema';

const ROOM_TYPES = Object.values(RoomType);
const HOURS_RANGE = { min: 1, max: 24 };

export default function RoomForm({ business, offeringId, onSaved }: OfferingFormProps) {
  const { t } = useTranslation();
  const saveMutation = useSaveRoomMutation(offeringId);
  const room = business.rooms.find(({ id }) => id === offeringId);
  const photoField = usePhotoField(room?.photos);
  const form = useForm({
    defaultValues: {
      ...getOfferingDefaults(room),
      type: room?.type ?? ROOM_TYPES.find((type) => type === business.categories[0]) ?? 'band',
      capacity: String(room?.capacity ?? ''),
      amenities: room?.amenities ?? [],
      hourlyHKD: String(room?.hourlyHKD ?? ''),
      minHours: String(room?.minHours ?? 1),
      maxHours: String(room?.maxHours ?? 6),
    },
    resolver: zodResolver(createRoomSchema(t)),
  });
  const roomType = useController({ control: form.control, name: 'type' }).field;
  const amenities = useController({ control: form.control, name: 'amenities' }).field;
  const fieldProps = { control: form.control, requestError: saveMutation.error };
  const numberProps = { ...fieldProps, inputMode: 'numeric' } as const;
  const labels = { name: t('offerings.venue.name'), accessInstructions: t('offerings.access') };

  // The form revalidates only the edited field, but minHours can also correct maxHours' error.
  const minHours = useWatch({ control: form.control, name: 'minHours' });
  useEffect(() => {
    if (form.getFieldState('maxHours').invalid) {
      form.trigger('maxHours');
    }
  }, [form, minHours]);

  return (
    <EditorForm
      form={form}
      photoField={photoField}
      mutation={saveMutation}
      fieldLabels={labels}
      saveLabel={t('common.save')}
      onSubmit={(values) => saveMutation.mutate({ ...values, photoIds: photoField.photoIds })}
      onSaved={onSaved}
    >
      <FormField
        {...fieldProps}
        name="name"
        label={labels.name}
        placeholder={t('offerings.venue.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <ChipField
        label={t('offerings.roomType')}
        options={ROOM_TYPES}
        formatOption={(option) => t(`codes.category.${option}`)}
        value={roomType.value}
        onChange={roomType.onChange}
      />
      <FieldRow>
        <FormField {...numberProps} name="capacity" label={t('offerings.capacity')} />
        <FormField
          {...numberProps}
          name="hourlyHKD"
          label={t('offerings.hourlyPrice')}
          hint={t('offerings.feeHint', { feePercent: business.feePercent })}
        />
      </FieldRow>
      <FieldRow>
        <FormField {...numberProps} name="minHours" label={t('offerings.minHours')} />
        <FormField {...numberProps} name="maxHours" label={t('offerings.maxHours')} />
      </FieldRow>
      <MultiChipField
        label={t('offerings.amenities')}
        options={Object.values(Amenity)}
        formatOption={(option) => t(`codes.amenity.${option}`)}
        value={amenities.value}
        onChange={amenities.onChange}
      />
      <PhotoGrid
        label={t('providerProfile.photos')}
        field={photoField}
        positionLabels={[t('providerProfile.cover')]}
      />
      <BookingSettingsFields requestError={saveMutation.error} />
    </EditorForm>
  );
}

function createRoomSchema(t: TFunction) {
  return createOfferingSchema(t)
    .extend({
      type: z.enum(RoomType),
      capacity: createIntegerSchema(t, { min: 1, max: 5000 }),
      amenities: z.array(z.enum(Amenity)),
      hourlyHKD: createIntegerSchema(t, PRICE_RANGE_HKD),
      minHours: createIntegerSchema(t, HOURS_RANGE),
      maxHours: createIntegerSchema(t, HOURS_RANGE),
    })
    .refine(({ minHours, maxHours }) => minHours <= maxHours, {
      path: ['maxHours'],
      message: t('offerings.hoursOutOfOrder'),
    });
}
