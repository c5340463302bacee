import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueEventResponse } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import AppText from '../../../components/AppText';
import ButtonPair from '../../../components/ButtonPair';
import Column from '../../../components/Column';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import EventDescription from '../EventDescription';
import EventOverview from '../EventOverview';
import { useEventFormatters } from '../useEventFormatters';
import EventRemovalButton from './EventRemovalButton';
import PublishSheet from './PublishSheet';

/** A draft as buyers will see it, for its venue to check before publishing. */
export default function DraftView({ draft }: { draft: VenueEventResponse }) {
  const { t } = useTranslation();
  const { formatTicketPrice } = useEventFormatters();
  const navigation = useNavigation();
  const [isPublishSheetOpen, setIsPublishSheetOpen] = useState(false);

  return (
    <>
      <ScrollContent>
        <Notice tone="info" icon="eye-off-outline" message={t('events.notOnSale.draft')} />
        <EventOverview event={draft} />
        <SectionHeader title={t('tickets.title')}>
          <AppText variant="caption" color="contentSecondary">
            {t('common.people', { count: draft.capacity })}
          </AppText>
        </SectionHeader>
        <ListGroup>
          {draft.entryTypes.map(({ id, name, priceHKD, quota }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('tickets.count', { count: quota })}
              value={formatTicketPrice(priceHKD)}
            />
          ))}
        </ListGroup>
        <EventDescription description={draft.description} />
        <Column align="center">
          <EventRemovalButton event={draft} />
        </Column>
      </ScrollContent>
      <ActionBar>
        <ButtonPair
          secondary={{
            label: t('common.edit'),
            onPress: () => navigation.navigate('EventEditor', { eventId: draft.id }),
          }}
          primary={{
            label: t('venueEvents.form.save.published'),
            onPress: () => setIsPublishSheetOpen(true),
          }}
        />
      </ActionBar>
      {isPublishSheetOpen && (
        <PublishSheet draft={draft} onClose={() => setIsPublishSheetOpen(false)} />
      )}
    </>
  );
}
