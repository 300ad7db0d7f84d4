import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExchangeRate } from '../../api/schema';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDecimalInput } from '../../i18n/parseDecimal';
import { calculateTotals } from '../../items/itemTotals';
import type { CollectionItem } from '../../sync/collection';
import { findRate, mergeRates, ratesFormSchema } from '../../users/exchangeRates';
import { useUpdateUser } from '../../users/userQueries';
import { getToday } from '../../utils/dates';
import { RateField } from './RateField';

interface Props {
  currencies: string[];
  toCurrency: string;
  savedRates: ExchangeRate[];
  items: CollectionItem[];
}

export function RatesForm(props: Props): ReactElement {
  const { toCurrency, savedRates, items } = props;
  const { t } = useTranslation(['settings', 'common']);
  const formatters = useFormatters();
  // The fields stay the same while the form is open, so a refetch cannot remove typed text.
  const [currencies] = useState(props.currencies);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ratesFormSchema),
    defaultValues: Object.fromEntries(
      currencies.map((currency) => [
        currency,
        formatDecimalInput(findRate(savedRates, currency, toCurrency)?.rate ?? '', formatters),
      ]),
    ),
  });
  const closeScreen = useDiscardPrompt(formState.isDirty);
  const { mutate: updateUser, isPending } = useUpdateUser();
  const { subtotals } = calculateTotals(items);

  const saveRates = handleSubmit((enteredRates) => {
    const exchangeRates = mergeRates(savedRates, enteredRates, toCurrency, getToday());
    updateUser({ exchangeRates }, { onSuccess: () => closeScreen() });
  });

  return (
    <Screen
      title={t('rates.title')}
      footer={<Button label={t('common:save')} isLoading={isPending} onPress={saveRates} />}
    >
      <Text variant="secondary" color="textSecondary">
        {t('rates.introduction', { currency: toCurrency })}
      </Text>
      {currencies.map((currency) => (
        <RateField
          key={currency}
          control={control}
          fromCurrency={currency}
          toCurrency={toCurrency}
          savedDate={findRate(savedRates, currency, toCurrency)?.date}
          subtotal={subtotals.find((subtotal) => subtotal.currency === currency)}
        />
      ))}
    </Screen>
  );
}
