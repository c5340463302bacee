import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { DeviceServices } from '../types';
import { haptics } from './haptics';
import { images } from './images';
import { playerServices } from './player';
import { practiceServices } from './practice';
import { scanner } from './scanner';

// The default reachability check polls a third-party host. Only the link status is needed.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceServices: DeviceServices = {
  secureStorage: {
    getItem: getItemAsync,
    // The default would restore the session token to another phone from a backup.
    setItem: (key, value) =>
      setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  },
  haptics,
  images,
  practice: practiceServices,
  player: playerServices,
  scanner,
  copyText: setStringAsync,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  // isConnected is null while unknown, which must not disable the app.
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
