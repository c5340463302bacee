import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './src/App';
import { deviceServices } from './src/services/native';
import { createLocalPushGateway } from './src/services/native/push';
import type { AppServices } from './src/services/types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}

// A deployment sets paymentTokenizer to an adapter for its card processor's SDK.
const services: AppServices = {
  ...deviceServices,
  apiUrl,
  push: createLocalPushGateway(),
  paymentTokenizer: null,
};

registerRootComponent(() => createElement(App, { services }));
