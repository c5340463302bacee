import type { MessageState, OfferResponse, OfferState } from '../../api/generated';

export type OfferStatus = OfferState | 'expired' | 'undelivered' | 'unavailable';

interface OfferContext {
  messageState: MessageState;
  /** False while either member has blocked the other. */
  isThreadOpen: boolean;
  nowMs: number;
}

/** Refines the stored state with the reasons why an open offer cannot be accepted. */
export function getOfferStatus(
  offer: Pick<OfferResponse, 'state' | 'expiresAt'>,
  { messageState, isThreadOpen, nowMs }: OfferContext,
): OfferStatus {
  if (messageState !== 'sent') {
    return 'undelivered';
  }
  if (offer.state !== 'open') {
    return offer.state;
  }
  if (Date.parse(offer.expiresAt) <= nowMs) {
    return 'expired';
  }
  return isThreadOpen ? 'open' : 'unavailable';
}
