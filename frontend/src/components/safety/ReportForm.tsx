import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentReport } from '../../api/generated';
import { useReportContentMutation } from '../../queries/safety';
import AppText from '../AppText';
import ButtonPair from '../ButtonPair';
import Column from '../Column';
import ErrorNotice from '../ErrorNotice';
import ListRow from '../ListRow';
import TextField from '../TextField';
import { showToast } from '../ToastHost';

const REASONS: ContentReport['reason'][] = [
  'harassment',
  'threat',
  'scam',
  'off_platform_payment',
  'nudity',
  'impersonation',
  'spam',
  'other',
];
const MAX_NOTE_LENGTH = 1000;

interface ReportFormProps extends Pick<ContentReport, 'targetType' | 'targetId'> {
  onSent: () => void;
}

/** The content of a sheet: first the reason, then an optional note. */
export default function ReportForm({ targetType, targetId, onSent }: ReportFormProps) {
  const { t } = useTranslation();
  const reportMutation = useReportContentMutation();
  const [reason, setReason] = useState<ContentReport['reason'] | null>(null);
  const [note, setNote] = useState('');

  function confirmReport() {
    onSent();
    showToast('success', t('safety.reportSent'));
  }

  if (!reason) {
    return (
      <>
        <AppText color="contentSecondary">{t('safety.reportPrompt')}</AppText>
        <Column>
          {REASONS.map((option) => (
            <ListRow
              key={option}
              title={t(`safety.reason.${option}`)}
              onPress={() => setReason(option)}
            />
          ))}
        </Column>
      </>
    );
  }
  return (
    <>
      <AppText variant="heading">{t(`safety.reason.${reason}`)}</AppText>
      <TextField
        multiline
        label={t('safety.reportNote')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <ErrorNotice error={reportMutation.error} />
      <ButtonPair
        secondary={{ label: t('common.back'), onPress: () => setReason(null) }}
        primary={{
          label: t('safety.sendReport'),
          isLoading: reportMutation.isPending,
          onPress: () =>
            reportMutation.mutate(
              { targetType, targetId, reason, note },
              { onSuccess: confirmReport },
            ),
        }}
      />
    </>
  );
}
