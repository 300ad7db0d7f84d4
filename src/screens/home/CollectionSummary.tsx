import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateBrandMix } from '../../items/brands';
import { calculateTotals } from '../../items/itemTotals';
import { formatMoney } from '../../money/formatMoney';
import { convertSubtotals } from '../../money/money';
import { useCurrencySettings } from '../../money/useCurrencySettings';
import type { CollectionItem } from '../../sync/collection';
import { BrandMixChart } from './BrandMixChart';

export const CollectionSummary = memo(function CollectionSummary(props: {
  items: CollectionItem[];
}): ReactElement {
  const { items } = props;
  const { t } = useTranslation('home');
  const formatters = useFormatters();
  const { pieceCount, subtotals } = calculateTotals(items);
  const { amounts, rateDate } = convertSubtotals(subtotals, useCurrencySettings());

  return (
    <Card $gap="md">
      <Row $wrap $justify="space-between" $align="flex-start" $gap="sm">
        <Column accessible style={{ flexShrink: 1 }}>
          <Text variant="caption" color="textSecondary">
            {t('estimatedValue')}
          </Text>
          {amounts.map((amount, index) => (
            <Text
              key={amount.currency}
              testID="estimated-value"
              variant={index === 0 ? 'numberLarge' : 'number'}
            >
              {index === 0
                ? formatMoney(amount, formatters)
                : t('furtherAmount', { amount: formatMoney(amount, formatters) })}
            </Text>
          ))}
        </Column>
        <Column accessible $align="flex-end">
          <Text variant="caption" color="textSecondary">
            {t('pieces')}
          </Text>
          <Text testID="piece-count" variant="numberLarge">
            {formatters.formatNumber(pieceCount)}
          </Text>
        </Column>
      </Row>
      {rateDate !== null && (
        <Text variant="caption" color="textSecondary">
          {t('convertedAtRates', { date: formatters.formatDate(rateDate) })}
        </Text>
      )}
      {pieceCount > 0 && (
        <BrandMixChart shares={calculateBrandMix(items)} pieceCount={pieceCount} />
      )}
    </Card>
  );
});
