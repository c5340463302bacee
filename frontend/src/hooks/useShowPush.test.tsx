import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { FakePushGateway } from '../../dev/fakes/push';
import { ApiClientContext } from '../api/context';
import type { CategoryPreference } from '../api/generated';
import { createClient } from '../api/generated/client';
import { notificationKeys } from '../queries/notifications';
import { ServicesContext } from '../services/context';
import type { PushGateway, PushPayload } from '../services/push';
import type { AppServices } from '../services/types';
import { useSessionStore } from '../store/sessionStore';
import { useShowPush } from './useShowPush';

const PAYLOAD: PushPayload = {
  title: 'Title',
  body: 'Body',
  subjectType: 'booking',
  subjectId: '1',
};

function renderWithMutedTickets(push: PushGateway) {
  useSessionStore.setState({ accountId: 'account-1' });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData<CategoryPreference[]>(notificationKeys.preferences, [
    { category: 'bookings', isEmailEnabled: false, isPushEnabled: true },
    { category: 'tickets', isEmailEnabled: true, isPushEnabled: false },
  ]);
  const { result } = renderHook(useShowPush, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ push } as AppServices}>
        <ApiClientContext value={createClient()}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ApiClientContext>
      </ServicesContext>
    ),
  });
  return result.current;
}

test('a notification is sent to the signed-in account', async () => {
  const push = new FakePushGateway();

  await renderWithMutedTickets(push)('bookings', PAYLOAD);

  expect(push.sentPushes).toEqual([{ userId: 'account-1', payload: PAYLOAD }]);
});

test('a muted category is not sent', async () => {
  const push = new FakePushGateway();

  await renderWithMutedTickets(push)('tickets', PAYLOAD);

  expect(push.sentPushes).toEqual([]);
});

test('a gateway failure is ignored', async () => {
  const push = new FakePushGateway();
  push.send = () => Promise.reject(new Error('Unavailable'));

  await expect(renderWithMutedTickets(push)('bookings', PAYLOAD)).resolves.toBeUndefined();
});
