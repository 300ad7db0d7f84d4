import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { radii } from '../theme/dimensions';

const ANIMATION_DURATION_MS = 600;

/** `progress` is in 0..1. Reanimated skips the animation when the system reduces motion. */
export function ProgressBar(props: { label: string; progress: number }): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(props.progress * 100);
  const animatedPercentage = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  useEffect(() => {
    animatedPercentage.set(withTiming(percentage, { duration: ANIMATION_DURATION_MS }));
  }, [animatedPercentage, percentage]);

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Animated.View
        style={[{ flex: 1, borderRadius: radii.round, backgroundColor: colors.primary }, fillStyle]}
      />
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  height: 8px;
  overflow: hidden;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;
