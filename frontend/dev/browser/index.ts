import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../../src/services/types';
import { silentHaptics } from '../fakes/haptics';
import { restoreBrowserFiles } from '../practice/browserFiles';
import { browserPlayerServices } from '../practice/browserPlayer';
import { browserPracticeServices } from '../practice/browserPractice';
import { browserImages } from './images';
import { browserScanner } from './scanner';

/** Stand-ins that let the app run in a browser, for previews and end-to-end tests. */
const browserServices: DeviceServices = {
  secureStorage: AsyncStorage,
  haptics: silentHaptics,
  images: browserImages,
  practice: browserPracticeServices,
  player: browserPlayerServices,
  scanner: browserScanner,
  copyText: (text) => navigator.clipboard.writeText(text),
  getLanguageTags: () => [...navigator.languages],
  subscribeToConnectivity(listener) {
    const reportStatus = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};

export async function loadBrowserServices(): Promise<DeviceServices> {
  await restoreBrowserFiles();
  return browserServices;
}
