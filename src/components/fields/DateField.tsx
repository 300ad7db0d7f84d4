import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGateways } from '../../gateways/gateways';
import { useFormatters } from '../../hooks/useFormatters';
import { DATE_FORMAT, TIME_FORMAT } from '../../utils/dates';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ mode = 'date', value, onChange, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = useGateways();
  const { formatDate, languageTag } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const format = mode === 'date' ? DATE_FORMAT : TIME_FORMAT;
  const pickerProps = {
    mode,
    languageTag,
    value: moment(value, format).toDate(),
    onChange: (date: Date) => onChange(moment(date).format(format)),
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueText={formatDate(pickerProps.value, mode)}
        onPress={() =>
          datePicker.presentation === 'dialog'
            ? datePicker.openDialog(pickerProps)
            : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && datePicker.presentation === 'inline' && (
        <Sheet title={fieldProps.label} onClose={() => setIsSheetOpen(false)}>
          <datePicker.InlinePicker {...pickerProps} />
          <Button label={t('done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

interface FormDateFieldProps<Values extends FieldValues, Output> extends Omit<
  Props,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `DateField` bound to a field of a react-hook-form form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
