import timeZoneNames from '@vvo/tzdb/time-zones-names.json';

import { getDeviceDefaults } from '../i18n/deviceDefaults';

/** Returns "Los Angeles" for `America/Los_Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns every IANA time zone, `selectedTimeZone` and the phone's first. */
export function listTimeZones(selectedTimeZone: string): string[] {
  return [...new Set([selectedTimeZone, getDeviceDefaults().timeZone, ...timeZoneNames, 'UTC'])];
}
