import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { parseApiUrl } from './src/api/apiUrl';
import { createDeviceGateways } from './src/gateways/createDeviceGateways';

registerRootComponent(
  createApp({
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    gateways: createDeviceGateways(),
  }),
);
