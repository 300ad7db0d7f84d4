import { parseApiUrl } from '../../src/api/apiUrl';

test.each([undefined, 'http://api.vitrine.example'])('the API URL %s is refused', (apiUrl) => {
  expect(() => parseApiUrl(apiUrl)).toThrow('must start with https://');
});

test('a trailing slash is removed from the API URL', () => {
  expect(parseApiUrl('https://api.vitrine.example/')).toBe('https://api.vitrine.example');
});
