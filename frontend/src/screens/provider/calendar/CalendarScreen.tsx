import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import { BlocksSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useCalendarQuery } from '../../../queries/calendar';
import BusinessScreen from '../BusinessScreen';
import NoOfferingsView from '../offerings/NoOfferingsView';
import { listOfferings, type OwnOffering } from '../ownOfferings';
import CalendarForm from './CalendarForm';

export default function CalendarScreen({ navigation, route }: RootScreenProps<'ProviderCalendar'>) {
  const { t } = useTranslation();

  return (
    <BusinessScreen
      title={t('calendar.title')}
      trailing={
        <IconButton
          icon="today-outline"
          label={t('calendar.dayView')}
          onPress={() => navigation.navigate('ProviderSchedule')}
        />
      }
    >
      {(business) => {
        const offerings = listOfferings(business);
        const offering =
          offerings.find(({ id }) => id === route.params?.offeringId) ??
          offerings.find(({ active }) => active) ??
          offerings[0];
        return offering ? (
          <OfferingCalendar
            key={offering.id}
            business={business}
            offering={offering}
            onSelectOffering={(offeringId) => navigation.setParams({ offeringId })}
          />
        ) : (
          <ScrollContent>
            <NoOfferingsView kind={business.kind} />
          </ScrollContent>
        );
      }}
    </BusinessScreen>
  );
}

interface OfferingCalendarProps {
  business: BusinessResponse;
  offering: OwnOffering;
  onSelectOffering: (offeringId: string) => void;
}

function OfferingCalendar(formProps: OfferingCalendarProps) {
  const calendarQuery = useCalendarQuery(formProps.offering.id);

  return (
    <QueryView query={calendarQuery} skeleton={<BlocksSkeleton heights={[44, 250, 300]} />}>
      {(calendar) => <CalendarForm {...formProps} calendar={calendar} />}
    </QueryView>
  );
}
