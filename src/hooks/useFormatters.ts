import type { Locale } from '../api/schema';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { usePreferencesStore } from '../store/preferencesStore';

const formattersByLocale: Partial<Record<Locale, Formatters>> = {};

export function getFormatters(locale: Locale = usePreferencesStore.getState().locale): Formatters {
  return (formattersByLocale[locale] ??= createFormatters(locale));
}

export function useFormatters(): Formatters {
  return getFormatters(usePreferencesStore((state) => state.locale));
}
