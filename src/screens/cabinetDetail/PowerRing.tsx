import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '../../components/Icon';
import { getTintColor } from '../../theme/colors';

const SIZE = 48;
const STROKE_WIDTH = 3;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  isActive: boolean;
  isFilling: boolean;
  fillDurationMs: number;
}

export function PowerRing({ isActive, isFilling, fillDurationMs }: Props): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  useEffect(() => {
    // The ring shows the remaining hold time, so it also runs when the system reduces motion.
    const timing = {
      duration: fillDurationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(isFilling ? withTiming(1, timing) : withTiming(0));
  }, [progress, isFilling, fillDurationMs]);

  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <Container>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          {...circleProps}
          stroke={colors.surfaceMuted}
          fill={isActive ? getTintColor(colors.primary) : 'none'}
        />
        <AnimatedCircle
          {...circleProps}
          animatedProps={animatedProps}
          stroke={colors.primary}
          strokeDasharray={CIRCUMFERENCE}
          fill="none"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Icon name="power" color={isActive ? 'primary' : 'textSecondary'} />
    </Container>
  );
}

const Container = styled.View`
  width: ${SIZE}px;
  height: ${SIZE}px;
  align-items: center;
  justify-content: center;
`;
