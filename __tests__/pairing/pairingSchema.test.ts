import { pairingFormSchema } from '../../src/pairing/pairingSchema';
import { getHotspotCredentials } from '../../src/pairing/setupCode';

test.each([
  ['ssid', 'x'.repeat(32), true],
  ['ssid', 'x'.repeat(33), false],
  ['ssid', '茶'.repeat(10), true],
  ['ssid', '茶'.repeat(11), false],
  ['ssid', '', false],
  ['password', '', true],
  ['password', 'f'.repeat(64), true],
  ['password', 'é'.repeat(33), false],
  ['setupCode', '7K2M-Q9XD-4TBH', false],
])('%s %j is valid: %s', (fieldName, text, isValid) => {
  expect(pairingFormSchema.shape[fieldName].safeParse(text).success).toBe(isValid);
});

test('a setup code ignores case and separators, and reads O as 0 and L as 1', () => {
  expect(getHotspotCredentials('7kol q9xd 4tbh-w3nr')).toEqual({
    ssid: 'Vitrine-7K01',
    passphrase: 'Q9XD4TBHW3NR',
  });
});
