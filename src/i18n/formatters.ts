import moment from 'moment';

import type { Locale } from '../api/schema';
import { DATE_FORMAT } from '../utils/dates';
import { i18n } from '.';
import { getLanguageTag } from './deviceDefaults';

const DATE_FORMATS = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormatName = keyof typeof DATE_FORMATS;

export interface Formatters {
  languageTag: string;
  /** Returns a cached `Intl.NumberFormat`. Constructing one is slow under Hermes. */
  getNumberFormat(options?: Intl.NumberFormatOptions): Intl.NumberFormat;
  formatNumber(value: number, fractionDigits?: number): string;
  /** Formats an instant, or a `YYYY-MM-DD` calendar date, in the phone's time zone. */
  formatDate(value: moment.MomentInput, formatName?: DateFormatName): string;
  /** Formats the time from `instant` to `currentTime`, as in "20 s ago". */
  formatAge(instant: moment.MomentInput, currentTime: number): string;
}

/** Formatting the local wall-clock time as UTC keeps a cached format correct after travel. */
function convertToWallClock(value: moment.MomentInput): Date {
  // `Date` already reads a calendar date as UTC, and far faster than moment in a long list.
  const isCalendarDate = typeof value === 'string' && value.length === DATE_FORMAT.length;
  return isCalendarDate ? new Date(value) : moment(value).utc(true).toDate();
}

export function createFormatters(locale: Locale, languageTag = getLanguageTag(locale)): Formatters {
  const t = i18n.getFixedT(locale);
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<DateFormatName, Intl.DateTimeFormat>();

  function getNumberFormat(options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
    const key = JSON.stringify(options);
    const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(languageTag, options);
    numberFormats.set(key, numberFormat);
    return numberFormat;
  }

  return {
    languageTag,
    getNumberFormat,
    formatNumber: (value, fractionDigits = 0) =>
      getNumberFormat({
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }).format(value),
    formatDate(value, formatName = 'date') {
      const dateFormat =
        dateFormats.get(formatName) ??
        new Intl.DateTimeFormat(languageTag, { ...DATE_FORMATS[formatName], timeZone: 'UTC' });
      dateFormats.set(formatName, dateFormat);
      return dateFormat.format(convertToWallClock(value));
    },
    formatAge(instant, currentTime) {
      const age = moment.duration(moment(currentTime).diff(instant));
      if (age.asSeconds() < 5) return t('age.now');
      if (age.asMinutes() < 1) return t('age.seconds', { count: Math.floor(age.asSeconds()) });
      if (age.asHours() < 1) return t('age.minutes', { count: Math.floor(age.asMinutes()) });
      if (age.asDays() < 1) return t('age.hours', { count: Math.floor(age.asHours()) });
      return t('age.days', { count: Math.floor(age.asDays()) });
    },
  };
}
