import { Circle, G } from 'react-native-svg';

import type { Colors } from '../theme/colors';
import { Coin } from './Coin';

const MEMBER_ANGLES_DEGREES = [-144, -108, -72, -36, 0, 36, 72, 108, 144];

/** Nine members around a coin, with a dashed circle for the vacant ticket. */
export function CoinCircleDrawing({ colors }: { colors: Colors }) {
  return (
    <>
      {MEMBER_ANGLES_DEGREES.map((angle, index) => (
        <G key={angle} transform={`rotate(${angle} 80 80)`}>
          <Circle
            cx={80}
            cy={15}
            r={11.5}
            fill={index % 2 === 0 ? colors.primary : colors.primarySoft}
          />
        </G>
      ))}
      <Circle
        cx={80}
        cy={145}
        r={11.5}
        stroke={colors.primary}
        strokeWidth={1.6}
        strokeDasharray="2.5 4.07"
      />
      <Coin x={80} y={80} radius={36} />
    </>
  );
}
