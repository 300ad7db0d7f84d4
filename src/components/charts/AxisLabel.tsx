import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { Text } from '../Text';
import { AXIS_LABEL_HEIGHT } from './chartDimensions';

/** An absolutely positioned label. The chart's summary replaces it for screen readers. */
export function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="numberSmall"
      color="textSecondary"
      maxFontSizeMultiplier={1.1}
      style={{ position: 'absolute', fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT, ...style }}
    >
      {text}
    </Text>
  );
}
