import { PermissionsAndroid, Platform } from 'react-native';

import { createHotspotGateway } from '../../src/gateways/hotspotGateway';

let mockWifiManager;
jest.mock('react-native-wifi-reborn', () => ({
  __esModule: true,
  get default() {
    return mockWifiManager;
  },
}));

const CREDENTIALS = { ssid: 'Vitrine-7K2M', passphrase: 'Q9XD4TBHW3NR' };
const JOINED = { setupApiUrl: expect.stringMatching(/^http:/) };

function setLocationPermission(result) {
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION]: result });
}

beforeEach(() => {
  mockWifiManager = {
    connectToProtectedWifiSSID: jest.fn(async () => {}),
    connectionStatus: jest.fn(async () => true),
    forceWifiUsageWithOptions: jest.fn(async () => {}),
    isRemoveWifiNetwork: jest.fn(async () => true),
    disconnectFromSSID: jest.fn(async () => {}),
  };
  setLocationPermission('granted');
});

test('joins with the hotspot credentials', async () => {
  expect(await createHotspotGateway().joinHotspot(CREDENTIALS)).toEqual(JOINED);
  expect(mockWifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith(
    expect.objectContaining({ ssid: 'Vitrine-7K2M', password: 'Q9XD4TBHW3NR' }),
  );
});

test.each([
  ['didNotFindNetwork', 'notJoined'],
  ['locationServicesOff', 'locationOff'],
  ['couldNotEnableWifi', 'wifiOff'],
])('maps the native error %s to %s', async (code, failure) => {
  mockWifiManager.connectToProtectedWifiSSID.mockRejectedValue({ code });
  expect(await createHotspotGateway().joinHotspot(CREDENTIALS)).toEqual({ failure });
});

test('supports a manual join without the native module', async () => {
  mockWifiManager = null;
  const gateway = createHotspotGateway();
  expect(gateway.canJoinHotspot).toBe(false);
  expect(await gateway.bindToHotspot(CREDENTIALS)).toEqual(JOINED);
  await expect(gateway.leaveHotspot(CREDENTIALS)).resolves.toBeUndefined();
});

test('leaving removes the hotspot by name, and ignores a native error', async () => {
  const removeNetwork =
    mockWifiManager[Platform.OS === 'ios' ? 'disconnectFromSSID' : 'isRemoveWifiNetwork'];
  removeNetwork.mockRejectedValue({ code: 'timeoutOccurred' });
  await createHotspotGateway().leaveHotspot(CREDENTIALS);
  expect(removeNetwork).toHaveBeenCalledWith('Vitrine-7K2M');
});

if (Platform.OS === 'android') {
  test('binds the process to Wi-Fi until the hotspot is left', async () => {
    const gateway = createHotspotGateway();
    await gateway.joinHotspot(CREDENTIALS);
    await gateway.leaveHotspot(CREDENTIALS);
    const bindings = mockWifiManager.forceWifiUsageWithOptions.mock.calls;
    expect(bindings.map(([isBound]) => isBound)).toEqual([true, false]);
  });

  test('does not join without the location permission', async () => {
    setLocationPermission('never_ask_again');
    const result = await createHotspotGateway().joinHotspot(CREDENTIALS);
    expect(result).toEqual({ failure: 'locationDenied' });
    expect(mockWifiManager.connectToProtectedWifiSSID).not.toHaveBeenCalled();
  });

  test('does not bind without a Wi-Fi connection', async () => {
    mockWifiManager.connectionStatus.mockResolvedValue(false);
    const result = await createHotspotGateway().bindToHotspot(CREDENTIALS);
    expect(result).toEqual({ failure: 'notJoined' });
  });
}
