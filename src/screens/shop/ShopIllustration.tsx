import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { getTintColor } from '../../theme/colors';

const AWNING_STRIPE_POSITIONS = [22, 50, 78, 106, 134];

/** A shop front with an awning, a display window and a sign on its door. */
export function ShopIllustration(): ReactElement {
  const { colors } = useTheme();
  const tintColor = getTintColor(colors.primary);
  return (
    <Svg aria-hidden width={232} height={232} viewBox="0 0 184 184">
      <Circle cx={92} cy={92} r={88} fill={tintColor} />
      <G stroke={colors.text} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Rect x={30} y={30} width={124} height={122} rx={6} fill={colors.surface} />
        {AWNING_STRIPE_POSITIONS.map((x, index) => (
          <Path
            key={x}
            d={`M${x} 48h28v14a14 12 0 0 1 -28 0Z`}
            fill={index % 2 === 0 ? colors.primary : colors.surface}
          />
        ))}
        <Rect x={40} y={86} width={62} height={50} rx={4} fill={tintColor} />
        <Path d="M112 152V90a4 4 0 0 1 4 -4h24a4 4 0 0 1 4 4v62" fill={tintColor} />
        <Path d="M18 152H166M78 39H106M118 122v7" />
        <Path d="M122 103l6 -7l6 7" fill="none" strokeWidth={1.25} />
      </G>
      <Rect x={119} y={103} width={18} height={10} rx={2} fill={colors.primary} />
      <G strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path stroke={colors.wine} d="M50 101h14v8a7 7 0 0 1 -14 0ZM57 116v13M52 129h10" />
        <Circle stroke={colors.humidity} cx={83} cy={116} r={10} />
        <Path stroke={colors.humidity} d="M83 116l4 -5M77 129h12" />
      </G>
    </Svg>
  );
}
