import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/details';
import { OptionSheet, type Option } from '../OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>(props: Props<Value>): ReactElement {
  const { options, value, onChange, ...fieldProps } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={
          selectedOption
            ? joinDetails(selectedOption.label, selectedOption.description)
            : t('choose')
        }
        isPlaceholder={!selectedOption}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
