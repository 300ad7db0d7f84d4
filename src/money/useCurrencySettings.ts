import { getDeviceDefaults } from '../i18n/deviceDefaults';
import { useUser } from '../users/userQueries';
import type { CurrencySettings } from './money';

const DEVICE_SETTINGS: CurrencySettings = {
  currency: getDeviceDefaults().currency,
  displayCurrency: null,
  exchangeRates: [],
};

/** Returns the account's currency settings, or the phone's until the account has loaded. */
export function useCurrencySettings(): CurrencySettings {
  return useUser().data ?? DEVICE_SETTINGS;
}
