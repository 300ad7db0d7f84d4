import { useState, type ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';

interface Props<Value> {
  icon: IconName;
  label: string;
  description?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its selected option, and opens a sheet with all of them. */
export function OptionRow<Value>(props: Props<Value>): ReactElement {
  const { options, value, onChange, ...rowProps } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label ?? String(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={rowProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
