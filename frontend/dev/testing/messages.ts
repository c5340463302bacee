import type { MessageResponse } from '../../src/api/generated';

/** Returns a delivered text from the user "me" to the user "peer". */
export function createMessage(
  sequence: number,
  fields: Partial<MessageResponse> = {},
): MessageResponse {
  return {
    id: `message-${sequence}`,
    clientId: `client-${sequence}`,
    threadId: 'thread',
    senderId: 'me',
    recipientId: 'peer',
    kind: 'text',
    text: 'Hello',
    image: null,
    offer: null,
    state: 'sent',
    reason: null,
    isReviewRequested: false,
    sequence,
    at: '2027-01-08T09:41:00+08:00',
    ...fields,
  };
}
