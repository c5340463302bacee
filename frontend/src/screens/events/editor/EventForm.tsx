import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse, VenueEventResponse } from '../../../api/generated';
import ChipField from '../../../components/form/ChipField';
import EditorForm from '../../../components/form/EditorForm';
import PhotoGrid from '../../../components/form/PhotoGrid';
import { usePhotoField } from '../../../components/form/usePhotoField';
import FormField from '../../../components/FormField';
import type { RootScreenProps } from '../../../navigation/types';
import { useSaveEventMutation } from '../../../queries/venueEvents';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../../utils/validation';
import EntryTypeFields from './EntryTypeFields';
import { createEventSchema, getEventDefaults } from './eventSchema';
import ScheduleFields from './ScheduleFields';

interface EventFormProps {
  business: BusinessResponse;
  event?: VenueEventResponse;
}

export default function EventForm({ business, event }: EventFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'EventEditor'>['navigation']>();
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const saveMutation = useSaveEventMutation(eventId);
  const photoField = usePhotoField(event?.imageId && event.photo ? [event.photo] : []);
  const form = useForm({
    defaultValues: getEventDefaults(t, event),
    resolver: zodResolver(createEventSchema(t)),
  });
  const status = useController({ control: form.control, name: 'status' }).field;
  const isPublished = event?.status === 'published';
  const fieldProps = { control: form.control, requestError: saveMutation.error };
  const labels = {
    title: t('venueEvents.form.title'),
    description: t('venueEvents.form.description'),
    imageId: t('venueEvents.form.image'),
    entryTypes: t('venueEvents.form.entryTypes'),
  };

  return (
    <EditorForm
      form={form}
      photoField={photoField}
      mutation={saveMutation}
      fieldLabels={labels}
      saveLabel={isPublished ? undefined : t(`venueEvents.form.save.${status.value}`)}
      onSubmit={(request) => saveMutation.mutate({ ...request, imageId: photoField.photoIds[0] })}
      onSaved={() => navigation.popTo('VenueEvent', { eventId })}
    >
      <FormField {...fieldProps} name="title" label={labels.title} maxLength={MAX_NAME_LENGTH} />
      <PhotoGrid label={labels.imageId} field={photoField} maxCount={1} />
      <FormField
        {...fieldProps}
        name="description"
        label={labels.description}
        placeholder={t('venueEvents.form.descriptionPlaceholder')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
      <ScheduleFields
        rooms={business.rooms.filter(({ id, isArchived }) => !isArchived || id === event?.roomId)}
        hasHolders={Boolean(event?.soldCount)}
        requestError={saveMutation.error}
      />
      <FormField
        {...fieldProps}
        name="capacity"
        label={t('venueEvents.form.capacity')}
        hint={t('venueEvents.form.capacityHint')}
        inputMode="numeric"
      />
      <EntryTypeFields savedEntryTypes={event?.entryTypes ?? []} feePercent={business.feePercent} />
      {!isPublished && (
        <ChipField
          label={t('venueEvents.form.visibility')}
          hint={t(`venueEvents.form.statusHint.${status.value}`)}
          options={['draft', 'published'] as const}
          formatOption={(option) => t(`venueEvents.form.status.${option}`)}
          value={status.value}
          onChange={status.onChange}
        />
      )}
    </EditorForm>
  );
}
