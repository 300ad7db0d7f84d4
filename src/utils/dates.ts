import moment from 'moment';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

/** Returns the phone's calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export function getToday(): string {
  return moment().format(DATE_FORMAT);
}
