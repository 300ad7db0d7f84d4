import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueAndCount } from '../../components/items/ValueAndCount';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateBrandMix } from '../../items/brands';
import { calculateTotals } from '../../items/itemTotals';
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
      <ValueAndCount
        value={{ label: t('estimatedValue'), amounts, testID: 'estimated-value' }}
        count={{ label: t('pieces'), number: pieceCount, testID: 'piece-count' }}
      />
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
