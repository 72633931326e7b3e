import { formatTicketNumber, sortTicketNumbers } from '@chit/domain';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '../theme/colors';
import { getFontFamily } from '../theme/fonts';
import { useTheme } from '../theme/ThemeScope';

export const WHEEL_SIZE_DP = 288;
export const WHEEL_VIEW_BOX = '-144 -144 288 288';

const RADIUS = 128;
const MAXIMUM_UPRIGHT_LABEL_COUNT = 12;
const UPRIGHT_LABEL = { radius: 90, fontSize: 28 };
const RADIAL_LABEL = { radius: 110, minFontSize: 9, maxFontSize: 22 };
/** Half the height of a digit. */
const BASELINE_OFFSET_EM = 0.32;

interface WheelFaceProps {
  ticketNumbers: readonly number[];
  highlightedTicketNumber: number | null;
  /** The rotation at which the wheel stops, and upright labels are level. */
  finalAngle: number;
}

/** Returns the outline of a segment that is centred on the top of the wheel. */
function buildSegmentPath(segmentCount: number): string {
  const halfAngleRadians = Math.PI / segmentCount;
  const x = RADIUS * Math.sin(halfAngleRadians);
  const y = -RADIUS * Math.cos(halfAngleRadians);
  // Two arcs, because a single arc cannot describe the full circle of a one-ticket draw.
  const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
  return `M0 0L${(-x).toFixed(2)} ${y.toFixed(2)}${arc} 0 ${-RADIUS}${arc} ${x.toFixed(2)} ${y.toFixed(2)}Z`;
}

function calculateRadialFontSize(segmentCount: number): number {
  const segmentWidth = (2 * Math.PI * RADIAL_LABEL.radius) / segmentCount;
  return Math.min(Math.max(segmentWidth, RADIAL_LABEL.minFontSize), RADIAL_LABEL.maxFontSize);
}

export function WheelFace({ ticketNumbers, highlightedTicketNumber, finalAngle }: WheelFaceProps) {
  const { colors } = useTheme();
  const segmentCount = ticketNumbers.length;
  const segmentPath = buildSegmentPath(segmentCount);
  const isUpright = segmentCount <= MAXIMUM_UPRIGHT_LABEL_COUNT;
  const labelRadius = isUpright ? UPRIGHT_LABEL.radius : RADIAL_LABEL.radius;
  const fontSize = isUpright ? UPRIGHT_LABEL.fontSize : calculateRadialFontSize(segmentCount);

  return (
    <Svg width={WHEEL_SIZE_DP} height={WHEEL_SIZE_DP} viewBox={WHEEL_VIEW_BOX}>
      <Circle
        r={139}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.6}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray="0.1 24.16"
      />
      {sortTicketNumbers(ticketNumbers).map((ticketNumber, index) => {
        const angle = ((index + 0.5) * 360) / segmentCount;
        const isHighlighted = ticketNumber === highlightedTicketNumber;
        const fill = index % 2 === 0 ? colors.ticket : COLORS_BY_SCHEME.dark.border;
        return (
          <G key={ticketNumber} transform={`rotate(${angle})`}>
            <Path
              d={segmentPath}
              fill={isHighlighted ? colors.accent : fill}
              stroke={colors.background}
              strokeWidth={isUpright ? 3 : 0.75}
              strokeLinejoin="round"
            />
            <G
              transform={`translate(0 ${-labelRadius}) rotate(${isUpright ? -angle - finalAngle : -90})`}
            >
              <SvgText
                dy={fontSize * BASELINE_OFFSET_EM}
                textAnchor="middle"
                fontFamily={getFontFamily('en', 'semibold')}
                fontSize={fontSize}
                fill={isHighlighted ? colors.onAccent : colors.white}
              >
                {formatTicketNumber(ticketNumber)}
              </SvgText>
            </G>
          </G>
        );
      })}
    </Svg>
  );
}
