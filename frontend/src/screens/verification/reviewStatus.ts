import type { VerificationResponse } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';
import { useVerificationQuery } from '../../queries/verification';

export type ReviewStatus = 'pending' | 'approved' | 'rejected';

export const REVIEW_STATUS_APPEARANCES: Record<ReviewStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'info', icon: 'check-decagram' },
  rejected: { tone: 'error', icon: 'close-circle' },
};

/** Returns null for an unverified provider who has sent no document. */
export function getReviewStatus({
  verified,
  latestSubmission,
}: VerificationResponse): ReviewStatus | null {
  if (verified) {
    return 'approved';
  }
  if (!latestSubmission) {
    return null;
  }
  return latestSubmission.state === 'pending' ? 'pending' : 'rejected';
}

/** Also returns null until the status has loaded. */
export function useReviewStatus(providerId: string): ReviewStatus | null {
  const verification = useVerificationQuery(providerId).data;

  return verification ? getReviewStatus(verification) : null;
}
