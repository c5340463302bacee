import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationSubject, PushGateway } from '../push';

const ANDROID_CHANNEL_ID = 'activity';

/** Shows local notifications, so it reaches only this phone, and only while the app is running. */
export function createLocalPushGateway(): PushGateway {
  let registeredAccountId: string | null = null;

  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register(token) {
      registeredAccountId = token;
      await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Harbour Jam',
        importance: AndroidImportance.HIGH,
      });
    },

    async send(userId, { title, body, ...subject }) {
      // The system prompts only while it may still ask, so the first notification is the prompt.
      if (userId === registeredAccountId && (await requestPermissionsAsync()).granted) {
        await scheduleNotificationAsync({
          content: { title, body, data: { userId, subject } },
          trigger: { channelId: ANDROID_CHANNEL_ID },
        });
      }
    },

    async isPermissionDenied() {
      return (await getPermissionsAsync()).status === PermissionStatus.DENIED;
    },

    subscribeToTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(({ notification }) => {
        const { data } = notification.request.content;
        if (data?.userId === registeredAccountId) {
          listener(data.subject as NotificationSubject);
        }
      });
      return () => subscription.remove();
    },
  };
}
