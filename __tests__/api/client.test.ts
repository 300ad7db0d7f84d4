import MockAdapter from 'axios-mock-adapter';

import { apiClient, configureApiClient } from '../../src/api/client';

const mockApi = new MockAdapter(apiClient);
const onUnauthorized = jest.fn();
let token;

beforeEach(() => {
  token = 'token-1';
  onUnauthorized.mockClear();
  mockApi.reset();
  mockApi.onGet('/me').reply(200);
  configureApiClient({
    apiUrl: 'https://api.vitrine.example',
    getToken: () => token,
    onUnauthorized,
  });
});

test('a request has a timeout of 10 seconds', async () => {
  await apiClient.get('/me');
  expect(mockApi.history.get[0].timeout).toBe(10_000);
});

test('a request carries the session token as a bearer header', async () => {
  await apiClient.get('/me');
  expect(mockApi.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

test('a 401 for the token of an earlier session does not end the current one', async () => {
  mockApi.onGet('/me').reply(() => {
    token = 'token-2';
    return [401];
  });
  await expect(apiClient.get('/me')).rejects.toThrow('401');
  expect(onUnauthorized).not.toHaveBeenCalled();
});
