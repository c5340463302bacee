import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import App from '../src/App';
import type { AppServices, DeviceServices } from '../src/services/types';
import { fakePaymentTokenizer } from './fakes/paymentTokenizer';
import { FakePushGateway } from './fakes/push';
import DemoSongButton from './practice/DemoSongButton';
import TestLogins from './TestLogins';

// Native modules run code on import, so only the current platform's adapters may be loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const deviceServices: DeviceServices | Promise<DeviceServices> =
  Platform.OS === 'web'
    ? require('./browser').loadBrowserServices()
    : require('../src/services/native').deviceServices;
/* eslint-enable @typescript-eslint/no-require-imports */

/** The API runs on the host that served this bundle, so a phone on the same network reaches it. */
function getApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? port}`;
}

async function loadServices(): Promise<AppServices> {
  return {
    ...(await deviceServices),
    apiUrl: getApiUrl(),
    push: new FakePushGateway(),
    paymentTokenizer: fakePaymentTokenizer,
    SignInFooter: TestLogins,
    LibraryFooter: DemoSongButton,
  };
}

const servicesPromise = loadServices();

function DevelopmentApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
