import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../api/schema';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getCurrencyOptions } from '../../money/currencyOptions';
import { useCollection } from '../../sync/CollectionProvider';
import { findRate, listSourceCurrencies } from '../../users/exchangeRates';
import { useUpdateUser } from '../../users/userQueries';
import { OptionRow } from './OptionRow';

export function CurrencySection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate: updateUser } = useUpdateUser();
  const currencyOptions = getCurrencyOptions(useFormatters());
  const noCurrencyOption = {
    value: null,
    label: t('noDisplayCurrency'),
    description: t('noDisplayCurrencyDescription'),
  };

  return (
    <>
      <SectionHeader isMinor title={t('sections.currencies')} />
      <SettingsGroup>
        <OptionRow
          icon="tag-outline"
          label={t('currency')}
          description={t('currencyDescription')}
          options={currencyOptions}
          value={user.currency}
          onChange={(currency) => updateUser({ currency })}
        />
        <OptionRow
          icon="sigma"
          label={t('displayCurrency')}
          description={t('displayCurrencyDescription')}
          options={[noCurrencyOption, ...currencyOptions]}
          value={user.displayCurrency}
          onChange={(displayCurrency) => updateUser({ displayCurrency })}
        />
        {user.displayCurrency !== null && (
          <ExchangeRatesRow rates={user.exchangeRates} toCurrency={user.displayCurrency} />
        )}
      </SettingsGroup>
    </>
  );
}

function ExchangeRatesRow(props: {
  rates: User['exchangeRates'];
  toCurrency: string;
}): ReactElement {
  const { rates, toCurrency } = props;
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const items = useCollection().data?.items ?? [];
  const currenciesWithoutRate = listSourceCurrencies(items, rates, toCurrency).filter(
    (currency) => !findRate(rates, currency, toCurrency),
  );
  return (
    <SettingsRow
      icon="swap-horizontal"
      label={t('rates.title')}
      description={
        currenciesWithoutRate.length > 0
          ? t('rates.missing', { currencies: currenciesWithoutRate.join(', ') })
          : undefined
      }
      onPress={() => navigation.navigate('ExchangeRates')}
    />
  );
}
