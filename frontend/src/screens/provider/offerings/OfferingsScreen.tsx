import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ActionButton from '../../../components/ActionButton';
import ListGroup from '../../../components/ListGroup';
import { StaleDataBanner } from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import { useBusinessQuery } from '../../../queries/business';
import BusinessScreen from '../BusinessScreen';
import { listOfferings, type OwnOffering } from '../ownOfferings';
import ArchivedOfferingRow from './ArchivedOfferingRow';
import NoOfferingsView from './NoOfferingsView';
import OfferingCard from './OfferingCard';
import RemoveOfferingSheet from './RemoveOfferingSheet';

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
                <ArchivedOfferingRow key={offering.id} offering={offering} />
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
        <RemoveOfferingSheet
          offering={offeringToRemove}
          onClose={() => setOfferingToRemove(null)}
        />
      )}
    </>
  );
}
