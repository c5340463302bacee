import type { NotificationCategory } from '../api/generated';
import { usePreferencesQuery } from '../queries/notifications';
import { useServices } from '../services/context';
import type { PushPayload } from '../services/push';
import { useSessionStore } from '../store/sessionStore';

/** Returns a function that sends payload to the PushGateway, unless the user muted category. */
export function useShowPush(): (
  category: NotificationCategory,
  payload: PushPayload,
) => Promise<void> {
  const { push } = useServices();
  const accountId = useSessionStore((session) => session.accountId);
  const preferences = usePreferencesQuery().data;

  return async (category, payload) => {
    const isMuted = preferences?.some(
      (preference) => preference.category === category && !preference.isPushEnabled,
    );
    if (accountId && !isMuted) {
      await push.send(accountId, payload).catch(() => {});
    }
  };
}
