import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntryTypeResponse, EventResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import ListGroup from '../../components/ListGroup';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import { spacing } from '../../constants/theme';
import type { TicketQuantities } from '../../queries/events';
import { LOW_STOCK_THRESHOLD } from './SaleStateTag';
import type { Selection } from './selection';
import { useEventFormatters } from './useEventFormatters';

interface EntryTypePickerProps {
  event: EventResponse;
  selection: Selection;
  onChange: (quantities: TicketQuantities) => void;
}

export default function EntryTypePicker({ event, selection, onChange }: EntryTypePickerProps) {
  const { t } = useTranslation();
  const { formatTicketPrice } = useEventFormatters();

  function renderEntryType({ id, name, priceHKD, remainingCount }: EntryTypeResponse) {
    const quantity = selection.quantities[id] ?? 0;
    const isOnSale = event.saleState === 'on_sale' && remainingCount > 0;
    return (
      <Row key={id} role="group" aria-label={name} stacksOnLargeText style={styles.row}>
        <Column grows>
          <AppText variant="bodyStrong" color={isOnSale ? 'contentPrimary' : 'contentTertiary'}>
            {name}
          </AppText>
          <Row wraps style={styles.details}>
            <AppText variant="price" color={isOnSale ? 'accent' : 'contentTertiary'}>
              {formatTicketPrice(priceHKD)}
            </AppText>
            {isOnSale && (
              <AppText
                variant="caption"
                color={remainingCount <= LOW_STOCK_THRESHOLD ? 'statusWarning' : 'contentSecondary'}
              >
                {t('events.remaining', { count: remainingCount })}
              </AppText>
            )}
          </Row>
        </Column>
        {remainingCount === 0 && (
          <AppText variant="captionStrong" color="contentTertiary">
            {t('events.saleState.sold_out')}
          </AppText>
        )}
        {isOnSale && (
          <Stepper
            value={quantity}
            valueLabel={String(quantity)}
            min={0}
            max={Math.min(remainingCount, quantity + selection.addableCount)}
            onChange={(value) => onChange({ ...selection.quantities, [id]: value })}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <ListGroup>{event.entryTypes.map(renderEntryType)}</ListGroup>
      {selection.ticketCount === event.maxTicketsPerOrder && (
        <IconText icon="information-circle-outline">
          {t('events.orderLimit', { max: event.maxTicketsPerOrder })}
        </IconText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.compact },
  details: { rowGap: 0 },
});
