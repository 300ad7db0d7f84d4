import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCabinets } from '../../cabinets/cabinetQueries';
import { CATEGORIES } from '../../cabinets/categories';
import { CurrencySheet } from '../../components/CurrencySheet';
import { DateField } from '../../components/fields/DateField';
import { PickerField } from '../../components/fields/PickerField';
import { SelectField } from '../../components/fields/SelectField';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import { showSnackbar } from '../../store/feedbackStore';
import { getToday } from '../../utils/dates';
import { AmountSheet } from './AmountSheet';
import type { SectionProps } from './ColumnSection';

/** Shows a default only if at least one row uses it. */
export function DefaultSection({ draft, onChange }: SectionProps): ReactElement | null {
  const { defaults, defaultCounts } = draft.preview;
  const { t } = useTranslation(['imports', 'items', 'common']);
  const formatters = useFormatters();
  const cabinets = useCabinets().data ?? [];
  const [openSheet, setOpenSheet] = useState<'quantity' | 'unitPrice' | 'currency' | null>(null);
  if (Object.keys(defaultCounts).length === 0) return null;

  const changeDefaults: SectionProps['onChange'] = (changes) =>
    onChange({ ...draft.choices, ...changes });
  const isUsed = (name: keyof typeof defaults): boolean => name in defaultCounts;
  const getFieldProps = (name: keyof typeof defaults) => ({
    label: name === 'currency' ? t('common:currency') : t(`items:fields.${name}`),
    hint: t('defaultCount', { count: defaultCounts[name] }),
  });
  const amountTexts = {
    quantity: formatters.formatNumber(defaults.quantity),
    unitPrice: formatMoney(
      { amount: Big(defaults.unitPrice), currency: defaults.currency },
      formatters,
    ),
    currency: defaults.currency,
  };
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionHeader title={t('defaults')} />
      {isUsed('cabinetId') && (
        <SelectField
          {...getFieldProps('cabinetId')}
          options={[
            { value: null, label: t('items:noCabinet') },
            ...cabinets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={defaults.cabinetId}
          onChange={(cabinetId) => changeDefaults({ cabinetId })}
        />
      )}
      {isUsed('category') && (
        <SelectField
          {...getFieldProps('category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
          value={defaults.category}
          onChange={(category) => changeDefaults({ category })}
        />
      )}
      {(['quantity', 'unitPrice', 'currency'] as const).filter(isUsed).map((name) => (
        <PickerField
          key={name}
          {...getFieldProps(name)}
          icon={name === 'currency' ? 'chevron-down' : 'pencil-outline'}
          valueText={amountTexts[name]}
          onPress={() => setOpenSheet(name)}
        />
      ))}
      {isUsed('storedAt') && (
        <DateField
          {...getFieldProps('storedAt')}
          value={defaults.storedAt}
          onChange={(storedAt) =>
            storedAt > getToday()
              ? showSnackbar(t('items:errors.futureDate'))
              : changeDefaults({ storedAt })
          }
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={defaults.currency}
          onChange={(currency) => changeDefaults({ currency })}
          onClose={closeSheet}
        />
      )}
      {(openSheet === 'quantity' || openSheet === 'unitPrice') && (
        <AmountSheet
          name={openSheet}
          defaults={defaults}
          onChange={changeDefaults}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
