import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { getCurrencyOptions } from '../money/currencyOptions';
import { OptionSheet } from './OptionSheet';

interface Props {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = getCurrencyOptions(useFormatters());
  return <OptionSheet title={t('currency')} options={options} {...props} />;
}
