import moment from 'moment';

export interface StorageDuration {
  unit: 'days' | 'months' | 'years';
  count: number;
}

/** Returns the time from `storedAt` to `today` in the largest unit that gives at least 2. */
export function calculateStorageDuration(storedAt: string, today: string): StorageDuration {
  const getCount = (unit: StorageDuration['unit']): number =>
    Math.max(0, moment.utc(today).diff(moment.utc(storedAt), unit));
  const unit = (['years', 'months'] as const).find((name) => getCount(name) >= 2) ?? 'days';
  return { unit, count: getCount(unit) };
}
