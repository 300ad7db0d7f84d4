import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import type { Money } from '../../money/money';
import { Column, Row } from '../layout';
import { Text } from '../Text';

/** The margins and padding around the figures, and the width of one large digit. */
const HORIZONTAL_SPACE = 84;
const LARGE_CHARACTER_WIDTH = 16.2;

interface Props {
  value: { label: string; amounts: Money[]; testID?: string };
  count: { label: string; number: number; testID?: string };
}

/** A card's two main figures. They use a smaller size when they would not fit on one line. */
export function ValueAndCount({ value, count }: Props): ReactElement {
  const { t } = useTranslation('items');
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const [firstAmount = '', ...furtherAmounts] = value.amounts.map((amount) =>
    formatMoney(amount, formatters),
  );
  const countText = formatters.formatNumber(count.number);
  const largeWidth = (firstAmount.length + countText.length) * LARGE_CHARACTER_WIDTH * fontScale;
  const variant = largeWidth <= width - HORIZONTAL_SPACE ? 'numberLarge' : 'number';

  return (
    <Row $align="flex-start" $gap="sm">
      <Column accessible $fill>
        <Text variant="caption" color="textSecondary">
          {value.label}
        </Text>
        <Text testID={value.testID} variant={variant}>
          {firstAmount}
        </Text>
        {furtherAmounts.map((amount) => (
          <Text key={amount} testID={value.testID} variant="numberSmall">
            {t('furtherAmount', { amount })}
          </Text>
        ))}
      </Column>
      <Column accessible $align="flex-end">
        <Text variant="caption" color="textSecondary">
          {count.label}
        </Text>
        <Text testID={count.testID} variant={variant}>
          {countText}
        </Text>
      </Column>
    </Row>
  );
}
