import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import type { BusinessResponse, OfferSubject } from '../../api/generated';
import AppText from '../../components/AppText';
import DateSheet from '../../components/DateSheet';
import ChipField from '../../components/form/ChipField';
import EditorForm from '../../components/form/EditorForm';
import FieldGroup from '../../components/form/FieldGroup';
import PickerField from '../../components/form/PickerField';
import TimeRangeField from '../../components/form/TimeRangeField';
import FormField from '../../components/FormField';
import OptionSheet from '../../components/OptionSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useThreadQuery } from '../../queries/chat';
import { useSendOfferMutation } from '../../queries/offers';
import { calculateDurationMin } from '../../utils/clockTimes';
import { MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import {
  createOfferSchema,
  getOfferDefaults,
  type OfferContent,
  type PreviousOffer,
} from './offerSchema';

const VALIDITY_OPTIONS_HOURS = [2, 24, 72, 168];

interface OfferFormProps {
  userId: string;
  previousOffer?: PreviousOffer;
  business: BusinessResponse;
  offerings: OfferSubject[];
}

export default function OfferForm({ userId, previousOffer, business, offerings }: OfferFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const peer = useThreadQuery(userId).data?.peer;
  const sendMutation = useSendOfferMutation();
  const [openSheet, setOpenSheet] = useState<'offering' | 'date' | null>(null);
  const form = useForm({
    defaultValues: getOfferDefaults(offerings, previousOffer),
    resolver: zodResolver(createOfferSchema(t)),
  });
  const { control } = form;
  const offeringId = useController({ control, name: 'offeringId' }).field;
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const timeRange = useController({ control, name: 'timeRange', rules: { deps: 'date' } }).field;
  const validityHours = useController({ control, name: 'validityHours' }).field;
  const offeringLabel = t(`offers.subject.${business.kind}`);

  function submitOffer(content: OfferContent) {
    const lastRequest = sendMutation.variables;
    // A retry of unchanged content keeps its clientId, so that a timeout cannot send two offers.
    const isRetry =
      lastRequest && hashKey([lastRequest]) === hashKey([{ ...lastRequest, ...content }]);
    sendMutation.mutate(
      isRetry ? lastRequest : { ...content, recipientId: userId, clientId: randomUUID() },
    );
  }

  return (
    <EditorForm
      form={form}
      mutation={sendMutation}
      saveLabel={t('offers.send')}
      savedMessage={t(
        sendMutation.data?.state === 'pending' ? 'chat.status.pending' : 'offers.sent',
      )}
      onSubmit={submitOffer}
    >
      {peer && (
        <AppText variant="caption" color="contentSecondary">
          {t('offers.intro', { name: peer.name })}
        </AppText>
      )}
      <PickerField
        label={offeringLabel}
        valueLabel={offerings.find(({ id }) => id === offeringId.value)?.name}
        onPress={() => setOpenSheet('offering')}
      />
      <PickerField
        label={t('offers.date')}
        valueLabel={formatDate(date.value)}
        error={dateState.error?.message}
        onPress={() => setOpenSheet('date')}
      />
      <FieldGroup
        label={t('offers.time')}
        hint={t('offers.timeHint', {
          duration: formatDuration(calculateDurationMin(timeRange.value)),
        })}
        error={hasErrorCode(sendMutation.error, 'slot_taken') ? t('offers.timeTaken') : undefined}
      >
        <TimeRangeField value={timeRange.value} onChange={timeRange.onChange} />
      </FieldGroup>
      <FormField
        control={control}
        name="priceHKD"
        label={t('offers.price')}
        hint={t('offerings.feeHint', { feePercent: business.feePercent })}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="text"
        label={t('offers.text')}
        placeholder={t('offers.textPlaceholder')}
        requestError={sendMutation.error}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
      <ChipField
        label={t('offers.validity')}
        hint={t('offers.validityHint')}
        options={VALIDITY_OPTIONS_HOURS}
        formatOption={(hours) =>
          hours < 24 ? t('common.hours', { count: hours }) : t('offers.days', { count: hours / 24 })
        }
        value={validityHours.value}
        onChange={validityHours.onChange}
      />
      {openSheet === 'offering' && (
        <OptionSheet
          title={offeringLabel}
          options={offerings.map(({ id, name }) => ({ value: id, label: name }))}
          value={offeringId.value}
          onChange={offeringId.onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet date={date.value} onChange={date.onChange} onClose={() => setOpenSheet(null)} />
      )}
    </EditorForm>
  );
}
