import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentReport } from '../../api/generated';
import { useReportContentMutation } from '../../queries/safety';
import { MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import AppText from '../AppText';
import ButtonPair from '../ButtonPair';
import Column from '../Column';
import ErrorNotice from '../ErrorNotice';
import FormSheet from '../FormSheet';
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

interface ReportSheetProps extends Pick<ContentReport, 'targetType' | 'targetId'> {
  title: string;
  onClose: () => void;
}

/** Asks for the reason, then for an optional note. */
export default function ReportSheet({ title, onClose, ...target }: ReportSheetProps) {
  const { t } = useTranslation();
  const reportMutation = useReportContentMutation();
  const [reason, setReason] = useState<ContentReport['reason'] | null>(null);
  const [note, setNote] = useState('');

  function sendReport(report: ContentReport) {
    reportMutation.mutate(report, {
      onSuccess() {
        onClose();
        showToast('success', t('safety.reportSent'));
      },
    });
  }

  const footer = reason && (
    <ButtonPair
      secondary={{ label: t('common.back'), onPress: () => setReason(null) }}
      primary={{
        label: t('safety.sendReport'),
        isLoading: reportMutation.isPending,
        onPress: () => sendReport({ ...target, reason, note }),
      }}
    />
  );

  return (
    <FormSheet title={title} footer={footer} hasChanges={note.trim() !== ''} onClose={onClose}>
      {reason ? (
        <>
          <AppText variant="heading">{t(`safety.reason.${reason}`)}</AppText>
          <TextField
            multiline
            label={t('safety.reportNote')}
            maxLength={MAX_LONG_TEXT_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          <ErrorNotice error={reportMutation.error} />
        </>
      ) : (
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
      )}
    </FormSheet>
  );
}
