import { useTranslation } from 'react-i18next';

import type { EventResponse, EventSummary } from '../../api/generated';
import { formatPrice } from '../../i18n/formatters';
import { joinDetails } from '../../utils/text';

export function useEventFormatters() {
  const { t } = useTranslation();

  function formatTicketPrice(priceHkd: number): string {
    return priceHkd === 0 ? t('events.free') : formatPrice(priceHkd);
  }

  function formatLowestPrice({ priceHKD, entryTypes }: EventResponse): string {
    const hasHigherPrice = entryTypes.some((entryType) => entryType.priceHKD > priceHKD);
    return hasHigherPrice
      ? t('events.fromPrice', { price: formatPrice(priceHKD) })
      : formatTicketPrice(priceHKD);
  }

  function formatVenue({ venue }: EventSummary): string {
    return joinDetails(venue.name, t(`codes.district.${venue.district}`));
  }

  return { formatLowestPrice, formatTicketPrice, formatVenue };
}
