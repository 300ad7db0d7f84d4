import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { radii, sizes, spacing } from '../theme/dimensions';
import { Touchable } from './layout';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <SegmentBackground $isSelected={isSelected}>
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondary'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </SegmentBackground>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  padding: 0px ${spacing.xs}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.xs}px 0px;
`;

const SegmentBackground = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.field - spacing.xs}px;
  ${({ theme, $isSelected }) => $isSelected && `background-color: ${theme.colors.surface};`}
`;
