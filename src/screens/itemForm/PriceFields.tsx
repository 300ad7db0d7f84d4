import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { CurrencySheet } from '../../components/CurrencySheet';
import { FormTextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Column, Row, Touchable } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { priceFieldsSchema, type ItemFormControl } from '../../items/itemSchema';
import { calculateTotalValue } from '../../items/itemTotals';
import { formatMoney } from '../../money/formatMoney';
import { sizes, spacing } from '../../theme/dimensions';

export function PriceFields({ control }: { control: ItemFormControl }): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const formatters = useFormatters();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const { field: currencyField } = useController({ control, name: 'price.currency' });
  const { data: price } = priceFieldsSchema.safeParse(useWatch({ control, name: 'price' }));

  return (
    <>
      <Row $gap="md" $align="flex-start">
        <Column $fill>
          <FormTextField
            control={control}
            name="price.quantity"
            label={t('fields.quantity')}
            inputMode="numeric"
            isMonospace
            selectTextOnFocus
          />
        </Column>
        <PriceColumn>
          <FormTextField
            control={control}
            name="price.unitPrice"
            label={t('fields.unitPrice')}
            inputMode="decimal"
            isMonospace
            selectTextOnFocus
            trailing={
              <CurrencyButton
                role="button"
                aria-label={`${t('common:currency')}, ${currencyField.value}`}
                onPress={() => {
                  Keyboard.dismiss();
                  setIsCurrencySheetOpen(true);
                }}
              >
                <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
                  {currencyField.value}
                </Text>
                <Icon name="chevron-down" color="textSecondary" />
              </CurrencyButton>
            }
          />
        </PriceColumn>
      </Row>
      <TotalRow accessible $wrap $justify="space-between">
        <Text variant="secondary" color="textSecondary">
          {t('fields.totalValue')}
        </Text>
        <Text testID="total-value" variant="number">
          {price ? formatMoney(calculateTotalValue(price), formatters) : t('noTotal')}
        </Text>
      </TotalRow>
      {isCurrencySheetOpen && (
        <CurrencySheet
          value={currencyField.value}
          onChange={currencyField.onChange}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </>
  );
}

const PriceColumn = styled.View`
  flex: 2;
`;

const CurrencyButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.touchTarget}px;
  padding-right: ${spacing.sm}px;
`;

const TotalRow = styled(Row)`
  padding: 0px ${spacing.xs}px;
`;
