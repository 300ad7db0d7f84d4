import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { FormTextField } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import { convertSubtotals, type Money } from '../../money/money';
import { spacing } from '../../theme/dimensions';
import { rateSchema, type RatesFormInput, type RatesFormOutput } from '../../users/exchangeRates';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/details';

interface Props {
  control: Control<RatesFormInput, unknown, RatesFormOutput>;
  fromCurrency: string;
  toCurrency: string;
  savedDate: string | undefined;
  /** The value of the collection's items in `fromCurrency`. */
  subtotal: Money | undefined;
}

/** The hint shows the converted subtotal, which reveals an inverted or mistyped rate. */
export function RateField(props: Props): ReactElement {
  const { control, fromCurrency, toCurrency, savedDate, subtotal } = props;
  const { t } = useTranslation('settings');
  const formatters = useFormatters();
  const rate = rateSchema.safeParse(useWatch({ control, name: fromCurrency })).data;

  const hintLines = [
    savedDate ? t('rates.date', { date: formatters.formatDate(savedDate) }) : t('rates.notSet'),
  ];
  if (rate && subtotal) {
    const { amounts } = convertSubtotals([subtotal], {
      currency: toCurrency,
      displayCurrency: toCurrency,
      exchangeRates: [{ fromCurrency, toCurrency, rate, date: getToday() }],
    });
    hintLines.unshift(
      [subtotal, ...amounts].map((money) => formatMoney(money, formatters)).join(' = '),
    );
  }

  return (
    <FormTextField
      control={control}
      name={fromCurrency}
      label={t('rates.label', { fromCurrency, toCurrency })}
      hint={joinDetails(...hintLines)}
      keyboardType="decimal-pad"
      isMonospace
      trailing={
        <Suffix aria-hidden>
          <Text variant="secondary" color="textSecondary">
            {toCurrency}
          </Text>
        </Suffix>
      }
    />
  );
}

const Suffix = styled.View`
  padding-right: ${spacing.md}px;
`;
