import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  CABINET_URL,
  finishCommand,
  listSentCommands,
  openCabinetDetail,
} from '../support/cabinets';
import { advanceTime, mockApi, pressButton, setOnline } from '../support/renderApp';

const getLightSwitch = () => screen.getByLabelText('Light');

/** The native switches of the two platforms have different props. */
function getLightState() {
  const { value, disabled, on, enabled } = getLightSwitch().props;
  return Platform.OS === 'ios' ? { isOn: value, disabled } : { isOn: on, disabled: !enabled };
}

async function switchLight(lightOn) {
  fireEvent(getLightSwitch(), 'valueChange', lightOn);
  await advanceTime(10);
}

function emitStateChange(testId, oldState, state) {
  const { handlerTag } = getByGestureTestId(testId);
  const event = { handlerTag, oldState, state };
  act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
}

/** Emits what the native recognizers would, since `fireGestureHandler` ignores durations. */
async function pressPower(durationMs) {
  const { minDurationMs } = getByGestureTestId('power-hold').config;
  const { maxDurationMs } = getByGestureTestId('power-tap').config;
  const activations = {
    'power-hold': durationMs >= minDurationMs,
    'power-tap': durationMs <= maxDurationMs,
  };
  for (const [testId, isActivated] of Object.entries(activations)) {
    emitStateChange(testId, State.UNDETERMINED, State.BEGAN);
    emitStateChange(testId, State.BEGAN, isActivated ? State.ACTIVE : State.FAILED);
    await advanceTime(10);
    if (isActivated) emitStateChange(testId, State.ACTIVE, State.END);
  }
  await advanceTime(10);
}

describe('light', () => {
  test('is enabled while the power is off', async () => {
    await openCabinetDetail({ powerOn: false });
    expect(getLightState().disabled).toBe(false);
  });

  test('sends its command while the power is off', async () => {
    await openCabinetDetail({ powerOn: false });
    await switchLight(true);
    expect(listSentCommands()).toEqual([{ type: 'light', payload: { lightOn: true } }]);
  });

  test('shows the new state before the acknowledgement', async () => {
    await openCabinetDetail();
    await switchLight(true);
    expect(getLightState().isOn).toBe(true);
  });

  test('a second toggle is sent after the first is acknowledged', async () => {
    await openCabinetDetail();
    await switchLight(true);
    await switchLight(false);
    expect(listSentCommands()).toHaveLength(1);
    await finishCommand('acked');
    expect(getLightState().isOn).toBe(false);
    expect(listSentCommands()[1].payload).toEqual({ lightOn: false });
  });

  test('toggles that end in the pending state send no further command', async () => {
    await openCabinetDetail();
    for (const lightOn of [true, false, true]) await switchLight(lightOn);
    await finishCommand('acked');
    expect(listSentCommands()).toHaveLength(1);
  });

  test.each([
    ['timeout', 'Cabinet did not respond'],
    ['failed', 'The cabinet could not apply the change'],
  ])('reverts and says so on %s', async (status, message) => {
    await openCabinetDetail();
    await switchLight(true);
    await finishCommand(status);
    expect(getLightState().isOn).toBe(false);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a command that did not reach the server is not sent later', async () => {
    await openCabinetDetail();
    mockApi.onPost(`${CABINET_URL}/commands`).networkError();
    await switchLight(true);
    await setOnline(false);
    await setOnline(true);
    await advanceTime(30_000);
    expect(listSentCommands()).toHaveLength(1);
    expect(getLightState().isOn).toBe(false);
  });
});

describe('power', () => {
  test('a press under 1.5 seconds sends nothing', async () => {
    await openCabinetDetail();
    await pressPower(1499);
    expect(listSentCommands()).toEqual([]);
  });

  test('a hold of 1.5 seconds powers off once, with a haptic', async () => {
    await openCabinetDetail();
    Haptics.impactAsync.mockClear();
    await pressPower(1500);
    await finishCommand('acked');
    expect(listSentCommands()).toEqual([{ type: 'power', payload: { powerOn: false } }]);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a tap powers on', async () => {
    await openCabinetDetail({ powerOn: false });
    await pressPower(100);
    expect(listSentCommands()).toEqual([{ type: 'power', payload: { powerOn: true } }]);
  });

  test('a screen reader powers off after a confirmation', async () => {
    await openCabinetDetail();
    fireEvent(screen.getByRole('button', { name: 'Power on' }), 'accessibilityAction');
    await advanceTime(10);
    expect(listSentCommands()).toEqual([]);
    await pressButton('Turn off');
    expect(listSentCommands()).toEqual([{ type: 'power', payload: { powerOn: false } }]);
  });
});

describe('status', () => {
  function expectControlsDisabled() {
    expect(screen.getByRole('button', { name: 'Power on' })).toBeDisabled();
    expect(getLightState().disabled).toBe(true);
    expect(screen.getAllByText('Offline')).toHaveLength(2);
  }

  test('an offline cabinet shows its last values with their age', async () => {
    const lastReadingAt = new Date(Date.now() - 2.5 * 3_600_000).toISOString();
    await openCabinetDetail({ online: false, lastReadingAt });
    expect(screen.getByTestId('climate-panel')).toHaveTextContent(/18\.2.*last reading 2 h ago/);
    expect(screen.getByText(/The cabinet has stopped reporting/)).toBeOnTheScreen();
    expectControlsDisabled();
  });

  test('an offline phone is told apart from an offline cabinet', async () => {
    await openCabinetDetail();
    await setOnline(false);
    expect(screen.getByText(/Your phone can’t reach Vitrine/)).toBeOnTheScreen();
    expectControlsDisabled();
  });

  test('an unpaired cabinet offers to pair again', async () => {
    await openCabinetDetail({ paired: false, online: false });
    await pressButton('Pair again');
    expect(screen.getByLabelText('Setup code')).toBeOnTheScreen();
  });

  test('a value out of range is flagged', async () => {
    await openCabinetDetail({ lastHumidity: 82 });
    expect(screen.getByTestId('climate-panel')).toHaveTextContent(/Humidity too high/);
  });

  test('the climate panel shows the targets', async () => {
    await openCabinetDetail();
    expect(screen.getByTestId('climate-panel')).toHaveTextContent(/Target 18\.0\s°C.*Target 69\s%/);
  });

  test('a cabinet that was removed on another phone says so', async () => {
    await openCabinetDetail();
    mockApi.onGet('/cabinets').reply(200, []);
    await advanceTime(15_100);
    expect(screen.getByText('This cabinet has been removed.')).toBeOnTheScreen();
  });
});
