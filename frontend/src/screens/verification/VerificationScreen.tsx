import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse, VerificationResponse } from '../../api/generated';
import QueryView from '../../components/QueryView';
import { BlocksSkeleton } from '../../components/Skeleton';
import { useVerificationQuery } from '../../queries/verification';
import BusinessScreen from '../provider/BusinessScreen';
import DocumentForm from './DocumentForm';
import { getReviewStatus } from './reviewStatus';
import VerificationStatus from './VerificationStatus';

export default function VerificationScreen() {
  const { t } = useTranslation();

  return (
    <BusinessScreen title={t('verification.title')}>
      {(business) => <BusinessVerification business={business} />}
    </BusinessScreen>
  );
}

function BusinessVerification({ business }: { business: BusinessResponse }) {
  const verificationQuery = useVerificationQuery(business.id);

  return (
    <QueryView query={verificationQuery} skeleton={<BlocksSkeleton heights={[180, 160, 80]} />}>
      {(verification) => (
        // A new submission changes the key, which closes the form.
        <StatusOrForm
          key={verification.latestSubmission?.id}
          business={business}
          verification={verification}
        />
      )}
    </QueryView>
  );
}

interface StatusOrFormProps {
  business: BusinessResponse;
  verification: VerificationResponse;
}

function StatusOrForm({ business, verification }: StatusOrFormProps) {
  const { verified, latestSubmission } = verification;
  const status = getReviewStatus(verification);
  const [isReplacing, setIsReplacing] = useState(false);

  return status && !isReplacing ? (
    <VerificationStatus
      status={status}
      submission={latestSubmission}
      onReplace={() => setIsReplacing(true)}
    />
  ) : (
    <DocumentForm
      providerId={business.id}
      initialType={
        latestSubmission?.documentType ??
        (business.kind === 'venue' ? 'business_registration' : 'identity_card')
      }
      isVerified={verified}
    />
  );
}
