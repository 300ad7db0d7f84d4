import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import { Touchable } from '../../src/components/layout';
import { requestConfirmation, showSnackbar } from '../../src/store/feedbackStore';
import { createTokenStorage, pressButton, renderApp } from '../support/renderApp';

const EMAIL_ERROR = /e-mail address/i;

async function openConfirmation() {
  await renderApp();
  await screen.findByRole('tab', { name: 'Home' });
  await act(async () => {
    void requestConfirmation({ title: 'Delete?', message: 'It is lost.', confirmLabel: 'Delete' });
  });
}

/** Returns the text that the platform's screen reader is asked to read out. */
function listAnnouncements() {
  if (Platform.OS === 'ios') {
    return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  }
  const isLiveRegion = ({ type, props }) =>
    type === 'View' && (props['aria-live'] ?? props.accessibilityLiveRegion) === 'polite';
  return screen.UNSAFE_root.findAll(isLiveRegion)
    .flatMap((region) => region.findAll(({ type }) => type === 'Text'))
    .map(({ props }) => props.children);
}

describe('an open dialog', () => {
  test('hides the screen behind it from screen readers', async () => {
    await openConfirmation();
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test('gives the screen back to screen readers when it closes', async () => {
    await openConfirmation();
    await pressButton('Cancel');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('dismisses the keyboard', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await openConfirmation();
    expect(dismiss).toHaveBeenCalled();
  });
});

test("a field's error is announced", async () => {
  await renderApp({ tokenStorage: createTokenStorage(null) });
  await pressButton('Send me a code');
  expect(listAnnouncements()).toContainEqual(expect.stringMatching(EMAIL_ERROR));
});

test('a snackbar is announced', async () => {
  await renderApp();
  await act(async () => showSnackbar('Cabinet did not respond'));
  expect(listAnnouncements()).toContain('Cabinet did not respond');
});

test("a button's label is not truncated", async () => {
  await renderApp();
  expect((await screen.findByText('Add items without a cabinet')).props.numberOfLines).toBeFalsy();
});

test('a control dims while it is pressed', () => {
  render(<Touchable role="button" testOnly_pressed />);
  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.6 });
});
