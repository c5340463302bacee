import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { AppState } from 'react-native';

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
      if (userId === registeredAccountId && (await requestPermission())) {
        await scheduleNotificationAsync({
          content: { title, body, sound: true, data: { userId, subject } },
          trigger: { channelId: ANDROID_CHANNEL_ID },
        });
      }
    },

    async isPermissionDenied() {
      // Android reports the status as denied before it has ever asked.
      const { granted, canAskAgain } = await getPermissionsAsync();
      return !granted && !canAskAgain;
    },

    subscribeToTaps(listener) {
      function reportTap({ notification }: NotificationResponse) {
        clearLastNotificationResponse();
        const { data } = notification.request.content;
        if (data?.userId === registeredAccountId) {
          listener(data.subject as NotificationSubject);
        }
      }

      // A tap that launched the app precedes every listener.
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}

/** The first notification that arrives while the app is on screen prompts the user. */
async function requestPermission(): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  // On Android, even a needless request can pause the activity, which stops playback, and one from
  // the background is not answered until the app is opened again.
  const shouldPrompt = !granted && canAskAgain && AppState.currentState === 'active';
  return shouldPrompt ? (await requestPermissionsAsync()).granted : granted;
}
