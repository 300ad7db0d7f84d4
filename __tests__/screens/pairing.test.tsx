import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking, Platform } from 'react-native';

import { openCabinetSettings } from '../support/cabinets';
import { createCabinet } from '../support/factories';
import {
  createHotspot,
  mockSetupApi,
  openSetupCodeStep,
  PAIRING_STATUS_URL,
  setClaimedCabinetId,
  setSetupStatus,
  SETUP_CODE,
  SETUP_STATUS_URL,
  SETUP_URL,
  startPairing,
  submitNetworkSteps,
} from '../support/pairing';
import {
  advanceTime,
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions: jest.fn(),
}));

const NO_HOTSPOT_MESSAGE = 'Cabinet not found – hold the setup button 5 s';

const getReportedErrorCodes = () =>
  getRequestBodies('post', PAIRING_STATUS_URL).flatMap(({ errorCode }) => errorCode ?? []);

async function claimCabinet() {
  mockApi.onGet('/cabinets').reply(200, [createCabinet()]);
  setClaimedCabinetId('cabinet-1');
  await advanceTime(1100);
}

describe('result', () => {
  test('a claim opens Cabinet Detail', async () => {
    await startPairing();
    await claimCabinet();
    expect(await screen.findByTestId('climate-panel')).toBeOnTheScreen();
  });

  test('the Wi-Fi password reaches only the cabinet', async () => {
    await startPairing();
    await claimCabinet();
    expect(mockSetupApi.history.post[0].data).toContain('home-secret');
    expect(JSON.stringify(mockApi.history.post)).not.toContain('home-secret');
  });

  test('the cabinet never receives the session token', async () => {
    await startPairing();
    expect(mockSetupApi.history.post[0].headers.Authorization).toBeUndefined();
  });

  test.each([
    ['authFailed', 'WIFI_AUTH', 'Wi-Fi password rejected'],
    ['networkNotFound', 'UNKNOWN', /use a 2\.4 GHz network/],
  ])('%s is shown and reported as %s', async (status, errorCode, message) => {
    setSetupStatus(status);
    const hotspot = await startPairing();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getReportedErrorCodes()).toEqual([errorCode]);
    expect(hotspot.leaveHotspot).toHaveBeenCalledTimes(1);
  });

  test('a failed join is NO_HOTSPOT', async () => {
    await startPairing({ joinHotspot: async () => ({ failure: 'notJoined' }) });
    expect(screen.getByText(NO_HOTSPOT_MESSAGE)).toBeOnTheScreen();
    expect(getReportedErrorCodes()).toEqual(['NO_HOTSPOT']);
  });

  test('a silent hotspot is NO_HOTSPOT, with local network help on iOS', async () => {
    mockSetupApi.onGet(SETUP_STATUS_URL).networkError();
    await startPairing();
    await advanceTime(16_000);
    expect(screen.getByText(NO_HOTSPOT_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryAllByText(/Local Network/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('no claim within 90 seconds is CLOUD_TIMEOUT', async () => {
    await startPairing();
    await advanceTime(88_000);
    expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(95);
    await advanceTime(3000);
    expect(screen.getByText('Cabinet joined Wi-Fi but did not reach the server')).toBeOnTheScreen();
    expect(getReportedErrorCodes()).toEqual(['CLOUD_TIMEOUT']);
  });

  describe('after the hotspot drops', () => {
    beforeEach(async () => {
      mockSetupApi.onPost(SETUP_URL).reply(() => {
        mockSetupApi.onGet(SETUP_STATUS_URL).networkError();
        return [202];
      });
      await startPairing();
      await advanceTime(10_000);
    });

    test('a claim still succeeds', async () => {
      await claimCabinet();
      expect(await screen.findByTestId('climate-panel')).toBeOnTheScreen();
    });

    test('no claim is UNKNOWN at 90 seconds', async () => {
      await advanceTime(78_000);
      expect(getReportedErrorCodes()).toEqual([]);
      await advanceTime(3000);
      expect(getReportedErrorCodes()).toEqual(['UNKNOWN']);
    });
  });

  test('a network error while the phone changes networks does not end the wait', async () => {
    mockApi.onPost(PAIRING_STATUS_URL).networkError();
    await startPairing();
    await advanceTime(5000);
    await claimCabinet();
    expect(await screen.findByTestId('climate-panel')).toBeOnTheScreen();
  });

  test('a refused token request shows its reason', async () => {
    mockApi.onPost('/pairing').reply(409, { code: 'CABINET_LIMIT_REACHED' });
    await startPairing();
    expect(screen.getByText('An account can hold up to 100 cabinets.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test.each([
    ['WIFI_AUTH', 'authFailed'],
    ['UNKNOWN', 'networkNotFound'],
    ['CLOUD_TIMEOUT', 'connected'],
    ['NO_HOTSPOT', undefined],
  ])('%s offers Retry and Back', async (_errorCode, setupStatus) => {
    setSetupStatus(setupStatus);
    await startPairing();
    await advanceTime(91_000);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Back' })).toBeEnabled();
  });

  test('the chosen category and name are sent to the server', async () => {
    await renderApp({ hotspot: createHotspot() });
    await pressButton('Add your first cabinet');
    await pressByRole('radio', /Wine/);
    await pressButton('Continue');
    await fillField('Name', 'Cellar');
    await pressButton('Continue');
    await submitNetworkSteps();
    expect(getRequestBodies('post', '/pairing')).toEqual([{ name: 'Cellar', category: 'wine' }]);
  });

  test('Back after a failure keeps what was typed', async () => {
    setSetupStatus('authFailed');
    await startPairing();
    await pressButton('Back');
    expect(screen.getByLabelText('Wi-Fi name')).toHaveDisplayValue('Maple House');
    expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('home-secret');
  });

  test('Retry reuses the token, since the phone may have no internet', async () => {
    setSetupStatus('authFailed');
    await startPairing();
    await pressButton('Retry');
    expect(mockSetupApi.history.post).toHaveLength(2);
    expect(getRequestBodies('post', '/pairing')).toHaveLength(1);
  });

  test('Retry replaces a token that is about to expire', async () => {
    setSetupStatus('authFailed');
    await startPairing();
    jest.setSystemTime(Date.now() + 9 * 60_000);
    await pressButton('Retry');
    expect(getRequestBodies('post', '/pairing')).toHaveLength(2);
  });

  test('the back action returns to the previous step', async () => {
    await openSetupCodeStep();
    await pressButton('Go back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Study humidor');
  });

  test('Cancel leaves the hotspot and reports no failure', async () => {
    setSetupStatus('connecting');
    const hotspot = await startPairing();
    await pressButton('Cancel');
    await advanceTime(2000);
    expect(hotspot.leaveHotspot).toHaveBeenCalledTimes(1);
    expect(getReportedErrorCodes()).toEqual([]);
    expect(screen.getByLabelText('Wi-Fi name')).toBeOnTheScreen();
  });

  test('Change Wi-Fi requests a token for the existing cabinet', async () => {
    await openCabinetSettings({}, { hotspot: createHotspot() });
    await pressButton('Change Wi-Fi');
    await submitNetworkSteps();
    expect(getRequestBodies('post', '/pairing')).toEqual([{ cabinetId: 'cabinet-1' }]);
  });
});

describe('phone capabilities', () => {
  test('without the native module, the user joins through Settings', async () => {
    const hotspot = await startPairing({ canJoinHotspot: false });
    expect(screen.getByText('Vitrine-7K2M')).toBeOnTheScreen();
    expect(screen.getByText('Q9XD4TBHW3NR')).toBeOnTheScreen();
    await pressButton('I’ve joined it');
    expect(hotspot.joinHotspot).not.toHaveBeenCalled();
    expect(mockSetupApi.history.post).toHaveLength(1);
  });

  test('Retry after a manual join does not join automatically', async () => {
    const joinHotspot = jest.fn(async () => ({ failure: 'locationDenied' }));
    setSetupStatus('authFailed');
    await startPairing({ joinHotspot });
    await pressButton('Join through Settings');
    await pressButton('I’ve joined it');
    await pressButton('Retry');
    expect(screen.getByText('Vitrine-7K2M')).toBeOnTheScreen();
    expect(joinHotspot).toHaveBeenCalledTimes(1);
  });

  test('a refused location permission links to Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await startPairing({ joinHotspot: async () => ({ failure: 'locationDenied' }) });
    expect(screen.getByText(/allow precise location for Vitrine/)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  async function openScanner(permission) {
    useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
    await openSetupCodeStep();
    await pressButton('Scan the QR code');
  }

  test('a scanned setup code fills the field', async () => {
    await openScanner({ granted: true });
    fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data: SETUP_CODE });
    expect(screen.getByLabelText('Setup code')).toHaveDisplayValue(SETUP_CODE);
  });

  test('another QR code is refused', async () => {
    await openScanner({ granted: true });
    fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data: 'Cohiba' });
    expect(screen.getByText(/That isn’t a setup code/)).toBeOnTheScreen();
  });

  test('a refused camera permission says how to enable it', async () => {
    await openScanner({ granted: false, status: 'denied' });
    expect(screen.getByText(/Turn on Camera for Vitrine/)).toBeOnTheScreen();
  });
});
