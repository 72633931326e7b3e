import { Circle, G, Path } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '../theme/colors';

const { accent, onAccent } = COLORS_BY_SCHEME.light;
const UNSCALED_RADIUS = 36;
const RUPEE_SYMBOL_PATH = 'M-9-13H10M-9-5H10M-4-13c12 0 12 16-1 16H-8L4 15';

export function Coin({ x, y, radius }: { x: number; y: number; radius: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / UNSCALED_RADIUS})`}>
      <Circle r={UNSCALED_RADIUS} fill={accent} />
      <Circle r={29} stroke={onAccent} strokeOpacity={0.22} strokeWidth={1.5} />
      <Path d={RUPEE_SYMBOL_PATH} stroke={onAccent} strokeWidth={3.8} />
    </G>
  );
}
