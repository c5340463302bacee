import type { TFunction } from 'i18next';

import type { MessageResponse } from '../../api/generated';
import { formatPrice } from '../../i18n/formatters';
import { joinDetails } from '../../utils/text';

export type MessageContent = Pick<MessageResponse, 'kind' | 'text' | 'offer'>;

/** Returns the text that represents a message in the thread list and in a notification. */
export function formatMessagePreview(t: TFunction, { kind, text, offer }: MessageContent): string {
  if (kind === 'text') {
    return text ?? '';
  }
  if (kind === 'offer' && offer) {
    return joinDetails(t('chat.kind.offer'), formatPrice(offer.priceHKD), offer.offering.name);
  }
  // A newer server can send a kind that this version does not know.
  return t(`chat.kind.${kind}`, t('chat.unknownKind'));
}
