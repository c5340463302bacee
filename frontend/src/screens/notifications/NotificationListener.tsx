import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSocketEvent } from '../../api/socketContext';
import { useShowPush } from '../../hooks/useShowPush';
import { notificationKeys } from '../../queries/notifications';
import { useServices } from '../../services/context';
import { useLocale } from '../../store/localeStore';
import { useSessionStore } from '../../store/sessionStore';
import { QUERY_KEYS_BY_SUBJECT, useOpenSubject } from './subjects';

/** Passes arriving notifications to the PushGateway, and refreshes the data that they concern. */
export default function NotificationListener() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const locale = useLocale();
  const accountId = useSessionStore((session) => session.accountId);
  const showPush = useShowPush();
  const openSubject = useEffectEvent(useOpenSubject());

  useEffect(() => {
    if (accountId) {
      push.register(accountId).catch(() => {});
    }
    return push.subscribeToTaps((subject) => openSubject(subject));
  }, [accountId, push]);

  function invalidateQueries(queryKeys: QueryKey[]) {
    for (const queryKey of new Set([notificationKeys.inbox, ...queryKeys])) {
      queryClient.invalidateQueries({ queryKey });
    }
  }

  useSocketEvent('connect', () => invalidateQueries(Object.values(QUERY_KEYS_BY_SUBJECT).flat()));

  useSocketEvent('notification:new', ({ category, title, body, subjectType, subjectId }) => {
    showPush(category, { title: title[locale], body: body[locale], subjectType, subjectId });
    // A newer server can send a subject type that this version does not know.
    invalidateQueries(QUERY_KEYS_BY_SUBJECT[subjectType] ?? []);
  });

  return null;
}
