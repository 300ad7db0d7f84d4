import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportChoices, ImportDefaults } from '../../api/schema';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDecimalInput } from '../../i18n/parseDecimal';
import { priceFieldsSchema } from '../../items/itemSchema';

interface Props {
  name: 'quantity' | 'unitPrice';
  defaults: ImportDefaults;
  onChange: (changes: ImportChoices) => void;
  onClose: () => void;
}

/** Edits the default quantity or unit price, under the item form's rules. */
export function AmountSheet({ name, defaults, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const formatters = useFormatters();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceFieldsSchema),
    defaultValues: {
      quantity: String(defaults.quantity),
      // The hidden field must be valid in any currency.
      unitPrice: name === 'unitPrice' ? formatDecimalInput(defaults.unitPrice, formatters) : '0',
      currency: defaults.currency,
    },
  });
  const submitForm = handleSubmit((values) => {
    onClose();
    onChange({ [name]: values[name] });
  });

  return (
    <Sheet title={t('defaults')} onClose={onClose}>
      <FormTextField
        control={control}
        name={name}
        label={t(`fields.${name}`)}
        keyboardType={name === 'quantity' ? 'number-pad' : 'decimal-pad'}
        autoFocus
        selectTextOnFocus
        isMonospace
        onSubmitEditing={submitForm}
      />
      <Button label={t('common:done')} onPress={submitForm} />
    </Sheet>
  );
}
