import type { DeviceAlert, User } from '../api/schema';
import { createClimateFormat } from '../cabinets/climateFormat';
import { getFormatters } from '../hooks/useFormatters';
import { i18n } from '../i18n';
import { joinDetails } from '../utils/details';

/** Returns an alert's text for the feed and for its notification. */
export function describeAlert(
  { type, value, limit, cabinetName }: DeviceAlert,
  { locale, unit }: Pick<User, 'locale' | 'unit'>,
): { title: string; detail: string } {
  const t = i18n.getFixedT(locale, 'alerts');
  if (type === 'offline' || value === null || limit === null) {
    return { title: t('titles.offline'), detail: cabinetName };
  }

  const metric = type === 'tempHigh' || type === 'tempLow' ? 'temperature' : 'humidity';
  const format = createClimateFormat(getFormatters(locale), unit)[metric];
  // One decimal, so that 75.4 % does not read as "75 %, above 75 %".
  const formatAmount = (amount: number): string =>
    `${format.formatInput(amount)}\u00a0${format.unitSymbol}`;
  const direction = type === 'tempHigh' || type === 'humHigh' ? 'above' : 'below';
  return {
    title: t(`titles.${type}`, { value: formatAmount(value) }),
    detail: joinDetails(cabinetName, t(direction, { limit: formatAmount(limit) })),
  };
}
