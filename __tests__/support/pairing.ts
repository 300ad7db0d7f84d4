import MockAdapter from 'axios-mock-adapter';

import { setupClient } from '../../src/pairing/setupApi';
import { fillField, mockApi, pressButton, renderApp } from './renderApp';

const SETUP_API_URL = 'http://cabinet.invalid';
export const SETUP_URL = `${SETUP_API_URL}/setup`;
export const SETUP_STATUS_URL = `${SETUP_URL}/status`;
export const PAIRING_STATUS_URL = '/pairing/pairing-1/status';
export const SETUP_CODE = '7K2M-Q9XD-4TBH-W3NR';

export const mockSetupApi = new MockAdapter(setupClient);

beforeEach(() => {
  mockSetupApi.reset();
  mockSetupApi.onPost(SETUP_URL).reply(202);
  setSetupStatus('connected');
  mockApi.onPost('/pairing').reply(201, { id: 'pairing-1', pairingToken: 'pairing-token' });
  setClaimedCabinetId(null);
});

export function setSetupStatus(status) {
  mockSetupApi.onGet(SETUP_STATUS_URL).reply(200, { status });
}

export function setClaimedCabinetId(cabinetId) {
  mockApi.onPost(PAIRING_STATUS_URL).reply(200, { cabinetId });
}

export function createHotspot(overrides = {}) {
  return {
    canJoinHotspot: true,
    joinHotspot: jest.fn(async () => ({ setupApiUrl: SETUP_API_URL })),
    bindToHotspot: jest.fn(async () => ({ setupApiUrl: SETUP_API_URL })),
    leaveHotspot: jest.fn(async () => {}),
    openWifiSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

export async function openSetupCodeStep(hotspotOverrides = {}) {
  const hotspot = createHotspot(hotspotOverrides);
  await renderApp({ hotspot });
  await pressButton('Add your first cabinet');
  await pressButton('Continue');
  await fillField('Name', 'Study humidor');
  await pressButton('Continue');
  return hotspot;
}

export async function submitNetworkSteps(ssid = 'Maple House') {
  await fillField('Setup code', SETUP_CODE);
  await pressButton('Continue');
  await fillField('Wi-Fi name', ssid);
  await fillField('Wi-Fi password', 'home-secret');
  await pressButton('Continue');
}

export async function startPairing(hotspotOverrides = {}) {
  const hotspot = await openSetupCodeStep(hotspotOverrides);
  await submitNetworkSteps();
  return hotspot;
}
