import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/schema';
import { Chip } from '../../components/Chip';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import { useCurrencySettings } from '../../money/useCurrencySettings';
import { createTimeAxis } from '../../reports/periods';
import { buildValueTrend } from '../../reports/valueTrend';
import { ValueChart } from './ValueChart';

const CHANGE_STYLES = {
  [1]: { key: 'increase', color: 'success' },
  [0]: { key: 'unchanged', color: 'textSecondary' },
  [-1]: { key: 'decrease', color: 'danger' },
} as const;

/** The value trend. Currencies that are not converted are charted one at a time. */
export function ValueCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'home']);
  const formatters = useFormatters();
  const settings = useCurrencySettings();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const { series, rateDate } = buildValueTrend(report, settings);
  const { currency, amounts } = series.find((entry) => entry.currency === selectedCurrency) ??
    series[0] ?? { currency: settings.displayCurrency ?? settings.currency, amounts: [] };

  const startAmount = amounts[0] ?? Big(0);
  const endAmount = amounts.at(-1) ?? Big(0);
  const changeStyle = CHANGE_STYLES[endAmount.cmp(startAmount)];
  const formatAmount = (amount: Big): string => formatMoney({ amount, currency }, formatters);

  return (
    <Card testID="value-card" $gap="md">
      <Row $wrap $justify="space-between" $gap="sm">
        <Text role="heading" variant="bodyStrong">
          {t('value.title')}
        </Text>
        <Text variant={startAmount.eq(endAmount) ? 'detail' : 'number'} color={changeStyle.color}>
          {t(`value.${changeStyle.key}`, {
            amount: formatAmount(endAmount.minus(startAmount).abs()),
          })}
        </Text>
      </Row>
      {series.length === 0 ? (
        <Text variant="secondary" color="textSecondary">
          {t('value.empty')}
        </Text>
      ) : (
        <ValueChart
          values={amounts.map(Number)}
          timeAxis={createTimeAxis(report, formatters)}
          summary={t('value.summary', {
            start: formatAmount(startAmount),
            end: formatAmount(endAmount),
          })}
        />
      )}
      {series.length > 1 && (
        <Row role="radiogroup" aria-label={t('value.currency')} $wrap $gap="sm">
          {series.map((entry) => (
            <Chip
              key={entry.currency}
              label={entry.currency}
              isSelected={entry.currency === currency}
              onPress={() => setSelectedCurrency(entry.currency)}
            />
          ))}
        </Row>
      )}
      {rateDate !== null && (
        <Text variant="caption" color="textSecondary">
          {t('home:convertedAtRates', { date: formatters.formatDate(rateDate) })}
        </Text>
      )}
    </Card>
  );
}
