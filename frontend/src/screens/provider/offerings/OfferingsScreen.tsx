import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ActionButton from '../../../components/ActionButton';
import ConfirmSheet from '../../../components/ConfirmSheet';
import LinkButton from '../../../components/LinkButton';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { StaleDataBanner } from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import { showToast } from '../../../components/ToastHost';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useBusinessQuery,
  useRemoveOfferingMutation,
  useSetOfferingActiveMutation,
} from '../../../queries/business';
import BusinessScreen from '../BusinessScreen';
import { listOfferings, type OwnOffering } from '../ownOfferings';
import NoOfferingsView from './NoOfferingsView';
import OfferingCard from './OfferingCard';

export default function OfferingsScreen() {
  const { t } = useTranslation();
  const kind = useBusinessQuery().data?.kind;

  return (
    <BusinessScreen title={kind && t(`offerings.${kind}.title`)}>
      {(business) => <OfferingList business={business} />}
    </BusinessScreen>
  );
}

function OfferingList({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessQuery = useBusinessQuery();
  const [offeringToRemove, setOfferingToRemove] = useState<OwnOffering | null>(null);
  const offerings = listOfferings(business);
  const archivedOfferings = listOfferings(business, { isArchived: true });

  return (
    <>
      <StaleDataBanner query={businessQuery} />
      <ScrollContent onRefresh={businessQuery.refetch}>
        {offerings.length === 0 && <NoOfferingsView kind={business.kind} />}
        {offerings.map((offering) => (
          <OfferingCard
            key={offering.id}
            offering={offering}
            onRemove={() => setOfferingToRemove(offering)}
          />
        ))}
        {archivedOfferings.length > 0 && (
          <>
            <SectionHeader title={t('offerings.archived')} />
            <ListGroup>
              {archivedOfferings.map((offering) => (
                <ArchivedRow key={offering.id} offering={offering} />
              ))}
            </ListGroup>
          </>
        )}
      </ScrollContent>
      {offerings.length > 0 && (
        <ActionBar>
          <ActionButton
            icon="add"
            label={t(`offerings.${business.kind}.add`)}
            onPress={() => navigation.navigate('OfferingEditor')}
          />
        </ActionBar>
      )}
      {offeringToRemove && (
        <RemoveSheet offering={offeringToRemove} onClose={() => setOfferingToRemove(null)} />
      )}
    </>
  );
}

function ArchivedRow({ offering }: { offering: OwnOffering }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const activeMutation = useSetOfferingActiveMutation(offering.id);

  return (
    <ListRow
      icon="archive-outline"
      color="contentSecondary"
      title={offering.name}
      trailing={
        <LinkButton
          label={t('offerings.restore')}
          disabled={activeMutation.isPending}
          onPress={() =>
            activeMutation.mutate(true, {
              onError: (error) => showToast('error', formatError(error)),
            })
          }
        />
      }
    />
  );
}

function RemoveSheet({ offering, onClose }: { offering: OwnOffering; onClose: () => void }) {
  const { t } = useTranslation();
  const removeMutation = useRemoveOfferingMutation();

  return (
    <ConfirmSheet
      title={t('offerings.removeTitle', { name: offering.name })}
      message={t('offerings.removeMessage')}
      error={removeMutation.error}
      action={{
        label: t('offerings.remove'),
        variant: 'destructive',
        isLoading: removeMutation.isPending,
        onPress: () => removeMutation.mutate(offering.id, { onSuccess: onClose }),
      }}
      onClose={onClose}
    />
  );
}
