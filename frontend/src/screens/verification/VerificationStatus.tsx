import { useTranslation } from 'react-i18next';

import type { SubmissionResponse } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import TintedIcon from '../../components/TintedIcon';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { REVIEW_STATUS_APPEARANCES, type ReviewStatus } from './reviewStatus';

interface VerificationStatusProps {
  status: ReviewStatus;
  submission: SubmissionResponse | null;
  onReplace: () => void;
}

export default function VerificationStatus({
  status,
  submission,
  onReplace,
}: VerificationStatusProps) {
  const { t } = useTranslation();

  return (
    <>
      <ScrollContent>
        <StateView
          {...REVIEW_STATUS_APPEARANCES[status]}
          title={t(`verification.${status}.title`)}
          message={t(`verification.${status}.message`)}
          isCompact
        />
        {submission?.rejectionReason && (
          <Card gap={spacing.tiny}>
            <AppText variant="bodyStrong">
              {t(`verification.rejectionReason.${submission.rejectionReason}`)}
            </AppText>
            {submission.rejectionNote ? (
              <AppText color="contentSecondary">{submission.rejectionNote}</AppText>
            ) : null}
          </Card>
        )}
        {submission && <SubmissionSteps submission={submission} status={status} />}
      </ScrollContent>
      <ActionBar>
        <ActionButton
          variant={status === 'rejected' ? 'filled' : 'tonal'}
          label={t(status === 'rejected' ? 'verification.resubmit' : 'verification.replace')}
          onPress={onReplace}
        />
      </ActionBar>
    </>
  );
}

function SubmissionSteps({
  submission,
  status,
}: {
  submission: SubmissionResponse;
  status: ReviewStatus;
}) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { createdAt, decidedAt, deleteDocumentAt, documentType } = submission;
  const isDeleted = decidedAt !== null && deleteDocumentAt === null;

  function describeDeletion(): string {
    if (deleteDocumentAt) {
      return formatDate(deleteDocumentAt);
    }
    return t(isDeleted ? 'verification.steps.deleted' : 'verification.steps.deletionPending');
  }

  return (
    <ListGroup>
      <ListRow
        leading={<TintedIcon icon="checkmark" tone="success" />}
        title={t(`verification.documentType.${documentType}`)}
        subtitle={t('verification.steps.sent', { time: formatDateTime(createdAt) })}
      />
      <ListRow
        leading={<TintedIcon {...REVIEW_STATUS_APPEARANCES[status]} />}
        title={t(`verification.${status}.step`)}
        subtitle={decidedAt ? formatDateTime(decidedAt) : t('verification.steps.waiting')}
      />
      <ListRow
        leading={<TintedIcon icon="trash" tone={isDeleted ? 'success' : 'neutral'} />}
        title={t('verification.steps.deletion')}
        subtitle={describeDeletion()}
      />
    </ListGroup>
  );
}
