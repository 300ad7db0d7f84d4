import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions, type TextInput, type TextInputProps } from 'react-native';
import styled from 'styled-components/native';

import { useClimateFormat, type Metric } from '../../cabinets/climateFormat';
import {
  METRIC_FIELD_NAMES,
  type NumberFieldName,
  type SettingsValues,
} from '../../cabinets/settingsSchema';
import { Input } from '../../components/fields/Input';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/dimensions';

const MAX_FONT_SCALE = 1.4;
const CHARACTER_WIDTH_IN_EM = 0.6;
const MIN_CHARACTER_COUNT = 2;
const CARET_WIDTH = 4;

interface Props extends Pick<TextInputProps, 'keyboardType' | 'editable'> {
  control: Control<SettingsValues>;
  name: NumberFieldName;
  metric: Metric;
  label: string;
  color: ColorName;
  fontSize: number;
}

/** Edits a number field of the form as text in the user's unit. */
export function MetricInput(props: Props): ReactElement {
  const { control, name, metric, label, color, fontSize, ...inputProps } = props;
  const { formatInput, parseInput, unitSymbol } = useClimateFormat()[metric];
  // The error for the order of the alert limits is on the lower one, and depends on both.
  const rules = { deps: METRIC_FIELD_NAMES[metric].alertMin };
  const { ref, value, onChange } = useController({ control, name, rules }).field;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current);
  const [typedText, setTypedText] = useState<string>();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Text such as "18." stays as typed, until a stepper, a reset or the unit changes the value.
  const isTypedTextCurrent = typedText !== undefined && Object.is(parseInput(typedText), value);
  const text = isTypedTextCurrent ? typedText : formatInput(value);
  const characterWidth = fontSize * fontScale * CHARACTER_WIDTH_IN_EM;

  return (
    <Container accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <NumberInput
        ref={inputRef}
        aria-label={label}
        value={text}
        onChangeText={(nextText) => {
          setTypedText(nextText);
          onChange(parseInput(nextText));
        }}
        onBlur={() => {
          if (!Number.isNaN(value)) setTypedText(undefined);
        }}
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={6}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectTextOnFocus
        $isMonospace
        $color={color}
        $fontSize={fontSize}
        $width={Math.max(MIN_CHARACTER_COUNT, text.length) * characterWidth + CARET_WIDTH}
        {...inputProps}
      />
      <Text aria-hidden variant="detail" color="textSecondary">
        {unitSymbol}
      </Text>
    </Container>
  );
}

// On the phone, the `padding` shorthand does not override the per-side values of `Input`.
const NumberInput = styled(Input)<{ $color: ColorName; $fontSize: number; $width: number }>`
  flex: 0 0 auto;
  width: ${({ $width }) => $width}px;
  min-height: ${sizes.touchTarget}px;
  padding-top: 0px;
  padding-right: 0px;
  padding-bottom: 0px;
  padding-left: 0px;
  text-align: right;
  font-size: ${({ $fontSize }) => $fontSize}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** Extends the touch target of the narrow input. */
const Container = styled.Pressable`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  min-width: 76px;
`;
