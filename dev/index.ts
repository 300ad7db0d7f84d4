import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '../App';
import { createDeviceGateways } from '../src/gateways/createDeviceGateways';
import { createBrowserGateways } from './createBrowserGateways';
import { createSimulatorHotspotGateway } from './fakes/simulatorHotspotGateway';
import { keepCoveredScreensLaidOut } from './keepCoveredScreensLaidOut';

declare global {
  /** Set by the end-to-end tests, whose server listens on a free port. */
  var vitrineApiUrl: string | undefined;
}

/** The API runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const apiUrl = globalThis.vitrineApiUrl ?? getApiUrl();
const platformGateways = Platform.OS === 'web' ? createBrowserGateways() : createDeviceGateways();

if (Platform.OS === 'web') keepCoveredScreensLaidOut();

registerRootComponent(
  createApp({
    apiUrl,
    gateways: { ...platformGateways, hotspot: createSimulatorHotspotGateway(apiUrl) },
  }),
);
