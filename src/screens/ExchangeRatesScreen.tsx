import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/IconTile';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { ListSkeleton } from '../components/Skeleton';
import { useCurrencySettings } from '../money/useCurrencySettings';
import type { ScreenProps } from '../navigation/types';
import { useCollection } from '../sync/CollectionProvider';
import { listSourceCurrencies } from '../users/exchangeRates';
import { RatesForm } from './exchangeRates/RatesForm';

export function ExchangeRatesScreen({ navigation }: ScreenProps<'ExchangeRates'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { displayCurrency, exchangeRates } = useCurrencySettings();
  const collection = useCollection();

  if (displayCurrency !== null && collection.data) {
    const { items } = collection.data;
    const currencies = listSourceCurrencies(items, exchangeRates, displayCurrency);
    if (currencies.length > 0) {
      return (
        <RatesForm
          key={displayCurrency}
          currencies={currencies}
          toCurrency={displayCurrency}
          savedRates={exchangeRates}
          items={items}
        />
      );
    }
  }

  return (
    <Screen title={t('rates.title')}>
      <QueryContent query={collection} skeleton={<ListSkeleton />}>
        {() => (
          <EmptyState
            illustration={<IconTile icon="swap-horizontal" size={56} />}
            message={t('rates.empty')}
          >
            <Button variant="tonal" label={t('common:done')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
