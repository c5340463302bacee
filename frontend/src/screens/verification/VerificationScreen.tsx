import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderSummary, VerificationResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
import { useBusinessQuery } from '../../queries/business';
import { useVerificationQuery } from '../../queries/verification';
import DocumentForm from './DocumentForm';
import VerificationStatus from './VerificationStatus';

const SKELETON = <BlocksSkeleton heights={[180, 160, 80]} />;

interface ProviderProps {
  provider: Pick<ProviderSummary, 'id' | 'kind'>;
}

export default function VerificationScreen() {
  const { t } = useTranslation();
  const businessQuery = useBusinessQuery();

  return (
    <Screen>
      <AppBar title={t('verification.title')} />
      <QueryView query={businessQuery} skeleton={SKELETON}>
        {(provider) => provider && <ProviderVerification provider={provider} />}
      </QueryView>
    </Screen>
  );
}

function ProviderVerification({ provider }: ProviderProps) {
  const verificationQuery = useVerificationQuery(provider.id);

  return (
    <QueryView query={verificationQuery} skeleton={SKELETON}>
      {(verification) => (
        // A new submission changes the key, which closes the form.
        <StatusOrForm
          key={verification.latestSubmission?.id}
          provider={provider}
          verification={verification}
        />
      )}
    </QueryView>
  );
}

function StatusOrForm({
  provider,
  verification,
}: ProviderProps & { verification: VerificationResponse }) {
  const { verified, latestSubmission } = verification;
  const [isReplacing, setIsReplacing] = useState(false);

  return isReplacing || (!verified && !latestSubmission) ? (
    <DocumentForm
      providerId={provider.id}
      initialType={
        latestSubmission?.documentType ??
        (provider.kind === 'venue' ? 'business_registration' : 'identity_card')
      }
      isVerified={verified}
    />
  ) : (
    <VerificationStatus verification={verification} onReplace={() => setIsReplacing(true)} />
  );
}
