import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createMessage } from '../../dev/testing/messages';
import { cacheMessage, chatKeys, type MessageHistory, trimHistory } from './chatCache';

const queryKey = chatKeys.history('peer');
const HISTORY: MessageHistory = {
  pages: [
    { items: [createMessage(4), createMessage(3)], nextBeforeSequence: 3 },
    { items: [createMessage(2), createMessage(1)], nextBeforeSequence: null },
  ],
  pageParams: [null, 3],
};

let queryClient: QueryClient;

function listMessages() {
  return queryClient.getQueryData<MessageHistory>(queryKey)!.pages.flatMap((page) => page.items);
}

function listSequences(): number[] {
  return listMessages().map((message) => message.sequence);
}

beforeEach(() => {
  queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, HISTORY);
});

test('events that arrive out of order are sorted', () => {
  cacheMessage(queryClient, 'peer', createMessage(6));
  cacheMessage(queryClient, 'peer', createMessage(5));

  expect(listSequences()).toEqual([6, 5, 4, 3, 2, 1]);
});

test('an update of an older message keeps its position', () => {
  cacheMessage(queryClient, 'peer', createMessage(2, { kind: 'removed' }));

  expect(listMessages().map((message) => message.kind)).toEqual([
    'text',
    'text',
    'removed',
    'text',
  ]);
});

test('a released message moves to the end of the thread', () => {
  cacheMessage(queryClient, 'peer', createMessage(5, { id: 'message-1' }));

  expect(listSequences()).toEqual([5, 4, 3, 2]);
});

test('a late acknowledgement does not make a delivered message pending', () => {
  cacheMessage(queryClient, 'peer', createMessage(4, { state: 'pending' }));

  expect(listMessages()[0]?.state).toBe('sent');
});

test('a response requested before an event does not erase its message', async () => {
  const observer = new QueryObserver(queryClient, { queryKey, queryFn: async () => HISTORY });
  const staleFetch = observer.refetch();

  cacheMessage(queryClient, 'peer', createMessage(5));
  await staleFetch;

  expect(listSequences()).toEqual([5, 4, 3, 2, 1]);
});

test('trimming keeps the newest page', () => {
  trimHistory(queryClient, 'peer');

  expect(listSequences()).toEqual([4, 3]);
});
