import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import type { Money } from '../../money/money';
import { Column, Row } from '../layout';
import { Text } from '../Text';

/** The margins and padding around the figures. */
const HORIZONTAL_SPACE = 84;
const CHARACTER_WIDTH_EM = 0.6;
const FIGURE_VARIANTS = ['numberLarge', 'number'] as const;

interface Props {
  value: { label: string; amounts: Money[]; testID?: string };
  count: { label: string; number: number; testID?: string };
}

/** A card's two main figures. They use a smaller size when they would not fit on one line. */
export function ValueAndCount({ value, count }: Props): ReactElement {
  const { t } = useTranslation('items');
  const formatters = useFormatters();
  const { typography } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [firstAmount = '', ...furtherAmounts] = value.amounts.map((amount) =>
    formatMoney(amount, formatters),
  );
  const countText = formatters.formatNumber(count.number);
  const characterCount = firstAmount.length + countText.length;
  const maxCharacterWidth = (width - HORIZONTAL_SPACE) / characterCount / fontScale;
  const variant =
    FIGURE_VARIANTS.find(
      (name) => typography[name].fontSize * CHARACTER_WIDTH_EM <= maxCharacterWidth,
    ) ?? 'numberSmall';

  return (
    <Column>
      <Row $align="flex-start" $gap="sm">
        <Column accessible $fill>
          <Text variant="caption" color="textSecondary">
            {value.label}
          </Text>
          <Text testID={value.testID} variant={variant}>
            {firstAmount}
          </Text>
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
      {furtherAmounts.map((amount) => (
        <Text key={amount} testID={value.testID} variant="numberSmall">
          {t('furtherAmount', { amount })}
        </Text>
      ))}
    </Column>
  );
}
