import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { getTintColor, type ColorName } from '../theme/colors';

/** On a short screen, the illustration shrinks to keep the content below it in view. */
const COMPACT_SCREEN_HEIGHT = 720;
const COMPACT_SIZE = 104;

interface Props {
  /** Colors the halo and the status light. */
  color?: ColorName;
  size?: number;
}

export function CabinetIllustration({ color = 'primary', size = 184 }: Props): ReactElement {
  const { colors } = useTheme();
  const side = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT ? COMPACT_SIZE : size;
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 184 184">
      <Circle cx={92} cy={94} r={78} fill={getTintColor(colors[color])} />
      <G stroke={colors.text} strokeWidth={2.5} strokeLinecap="round">
        <Rect x={46} y={10} width={92} height={156} rx={13} fill={colors.surface} />
        <Rect x={56} y={40} width={72} height={116} rx={6} fill={getTintColor(colors.primary)} />
        <Line x1={72} y1={25} x2={95} y2={25} />
        <Path d="M56 79H128M56 118H128M61 166V174M123 166V174" />
      </G>
      <Circle cx={111} cy={25} r={4} fill={colors[color]} />
      <Rect x={68} y={61} width={46} height={6} rx={3} fill={colors.cigar} />
      <Rect x={64} y={69} width={55} height={6} rx={3} fill={colors.cigar} />
      <Rect x={64} y={102} width={39} height={12} rx={5} fill={colors.wine} />
      <Rect x={98} y={105.5} width={21} height={5} rx={2} fill={colors.wine} />
      <G stroke={colors.watch} strokeWidth={2.5} strokeLinecap="round" fill="none">
        <Circle cx={77} cy={142} r={8.5} />
        <Path d="M77 138V142H80" strokeWidth={1.5} />
      </G>
      <Rect x={96} y={135} width={20} height={17} rx={4} fill={colors.tea} />
      <Rect x={100} y={130} width={12} height={4} rx={2} fill={colors.tea} />
    </Svg>
  );
}
