import type { ReactElement, ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import { Field, FieldBox, type FieldProps } from './Field';
import { Input } from './Input';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  isMonospace?: boolean;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, isMonospace, trailing, ...inputProps } = props;
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldBox>
        <Input
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          $isMonospace={isMonospace}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
