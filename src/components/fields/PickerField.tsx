import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { spacing } from '../../theme/dimensions';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../layout';
import { Text } from '../Text';
import { Field, fieldBoxStyles, type FieldProps } from './Field';

interface Props extends FieldProps {
  valueText: string;
  icon: IconName;
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField(props: Props): ReactElement {
  const { valueText, icon, isPlaceholder, onPress, ...fieldProps } = props;
  return (
    <Field {...fieldProps}>
      <Container
        role="button"
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text color={isPlaceholder ? 'textSecondary' : 'text'} numberOfLines={2}>
          {valueText}
        </Text>
        <Icon name={icon} color={fieldProps.error ? 'danger' : 'textSecondary'} />
      </Container>
    </Field>
  );
}

const Container = styled(Touchable)`
  ${fieldBoxStyles}
  justify-content: space-between;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;
