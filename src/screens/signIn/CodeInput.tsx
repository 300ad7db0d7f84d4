import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/dimensions';

export const CODE_LENGTH = 6;

interface Props {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One input drawn as six cells, so that autofill and paste work as in any text field. */
export function CodeInput({ label, value, hasError, onChange }: Props): ReactElement {
  function getBorderColor(index: number): ColorName {
    if (hasError) return 'danger';
    return index === value.length ? 'primary' : 'surface';
  }

  return (
    <Row $gap="sm">
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <Cell key={index} aria-hidden $borderColor={getBorderColor(index)}>
          <Text variant="numberLarge">{value[index]}</Text>
        </Cell>
      ))}
      <TransparentInput
        aria-label={label}
        value={value}
        // maxLength would truncate pasted text such as "123 456" before its spaces are removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </Row>
  );
}

const Cell = styled.View<{ $borderColor: ColorName }>`
  flex: 1;
  min-height: 64px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** iOS ignores touches on a view whose opacity is below 0.01, which would disable paste. */
const TransparentInput = styled.TextInput`
  position: absolute;
  top: 0px;
  left: 0px;
  width: 100%;
  height: 100%;
  color: transparent;
  opacity: 0.02;
`;
