import { screen } from '@testing-library/react-native';

import { createUser } from '../support/factories';
import {
  advanceTime,
  createTokenStorage,
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  renderApp,
  SESSION,
} from '../support/renderApp';

async function submitEmail(email = 'collector@vitrine.example') {
  const gateways = await renderApp({ tokenStorage: createTokenStorage(null) });
  await fillField('E-mail address', email);
  await pressButton('Send me a code');
  return gateways;
}

beforeEach(() => {
  mockApi.onPost('/auth/code').reply(204);
  mockApi.onPost('/auth/verify').reply(200, { token: SESSION.token, user: createUser() });
});

test('a correct code stores the session and opens Home', async () => {
  const { tokenStorage } = await submitEmail();
  await fillField('Sign-in code', '481516');

  expect(await screen.findByText('Your collection')).toBeOnTheScreen();
  expect(tokenStorage.saveSession).toHaveBeenCalledWith(SESSION);
});

test('a pasted code with a space is accepted', async () => {
  await submitEmail();
  await fillField('Sign-in code', ' 481 516');

  expect(getRequestBodies('post', '/auth/verify')).toMatchObject([{ code: '481516' }]);
});

test('sign-up sends the settings of the phone', async () => {
  await submitEmail();
  await fillField('Sign-in code', '481516');

  expect(getRequestBodies('post', '/auth/verify')).toMatchObject([
    { locale: 'en', unit: 'C', currency: 'USD', timeZone: 'Europe/Berlin' },
  ]);
});

describe('a wrong code', () => {
  let tokenStorage;

  beforeEach(async () => {
    mockApi.onPost('/auth/verify').reply(401, { code: 'CODE_INCORRECT', message: '' });
    ({ tokenStorage } = await submitEmail());
    await fillField('Sign-in code', '000000');
  });

  test('shows "Code incorrect"', async () => {
    expect(await screen.findByText('Code incorrect')).toBeOnTheScreen();
  });

  test('does not end a session', () => {
    expect(tokenStorage.deleteSession).not.toHaveBeenCalled();
  });

  test('can be corrected', async () => {
    mockApi.onPost('/auth/verify').reply(200, { token: SESSION.token, user: createUser() });
    await fillField('Sign-in code', '481516');
    expect(await screen.findByText('Your collection')).toBeOnTheScreen();
  });
});

test('no new code can be requested within 30 seconds', async () => {
  await submitEmail();
  await advanceTime(28_000);
  expect(screen.getByRole('button', { name: /^New code in/ })).toBeDisabled();
});

test('a new code can be requested after 30 seconds', async () => {
  await submitEmail();
  await advanceTime(31_000);
  await pressButton('Send a new code');

  expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
});

test('an invalid address is refused without a request', async () => {
  await submitEmail('collector');

  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

test('a mail failure says that the code was not sent', async () => {
  mockApi.onPost('/auth/code').reply(503, { code: 'MAIL_NOT_SENT', message: '' });
  await submitEmail();

  expect(await screen.findByText(/The code was not sent/)).toBeOnTheScreen();
});

test('a rate limit says when to try again', async () => {
  mockApi.onPost('/auth/code').reply(429, { code: 'RATE_LIMITED' }, { 'retry-after': '700' });
  await submitEmail();

  expect(await screen.findByText(/Try again in 12 minutes/)).toBeOnTheScreen();
});

test('a 401 for the session token returns to sign-in', async () => {
  mockApi.onGet('/cabinets').reply(401, { code: 'UNAUTHORIZED', message: '' });
  await renderApp();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a failed read of secure storage keeps the session', async () => {
  const tokenStorage = createTokenStorage();
  tokenStorage.loadSession.mockRejectedValueOnce(new Error('keychain is locked'));
  await renderApp({ tokenStorage });
  await pressButton('Retry');

  expect(await screen.findByText('Your collection')).toBeOnTheScreen();
  expect(tokenStorage.deleteSession).not.toHaveBeenCalled();
});
