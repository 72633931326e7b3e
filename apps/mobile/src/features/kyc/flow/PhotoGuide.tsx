import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { PhotoSubject } from '../../../device';
import { Stack, useTheme } from '../../../ui';

const VIEWFINDER_CORNERS =
  'M30 62V42a12 12 0 0 1 12-12h20M258 30h20a12 12 0 0 1 12 12v20M290 178v20a12 12 0 0 1-12 12h-20M62 210H42a12 12 0 0 1-12-12v-20';

/** A drawing of how to frame the photo. */
export function PhotoGuide({ subject }: { subject: PhotoSubject }) {
  const { colors } = useTheme();

  return (
    <Stack aria-hidden background="primarySubtle" radius="md" style={{ aspectRatio: 4 / 3 }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 240">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {subject === 'document' ? <IdCardDrawing /> : <FaceDrawing />}
          <Path d={VIEWFINDER_CORNERS} stroke={colors.primary} strokeWidth={5} />
        </G>
      </Svg>
    </Stack>
  );
}

function IdCardDrawing() {
  const { colors } = useTheme();

  return (
    <>
      <Rect transform="translate(54 54)" width={212} height={132} rx={14} fill={colors.surface} />
      <Path d="M54 80V68a14 14 0 0 1 14-14h184a14 14 0 0 1 14 14v12Z" fill={colors.primary} />
      <Circle cx={74} cy={67} r={6} fill={colors.accent} />
      <Rect transform="translate(70 92)" width={52} height={58} rx={8} fill={colors.primarySoft} />
      <Circle cx={96} cy={114} r={11} fill={colors.primary} />
      <Path d="M77 150a19 20 0 0 1 38 0Z" fill={colors.primary} />
      <Path d="M140 102h78" stroke={colors.primary} strokeWidth={7} />
      <Path d="M140 121h106M140 139h64" stroke={colors.primarySoft} strokeWidth={7} />
      <Rect transform="translate(92 160)" width={88} height={16} rx={4} fill={colors.accent} />
      <Path d="M194 168h32" stroke={colors.primary} strokeWidth={8} />
    </>
  );
}

function FaceDrawing() {
  const { colors } = useTheme();

  return (
    <>
      <Path d="M88 210c4-32 32-46 72-46s68 14 72 46Z" fill={colors.primary} />
      <Rect
        transform="translate(145 140)"
        width={30}
        height={42}
        rx={15}
        fill={colors.primarySoft}
      />
      <Ellipse cx={160} cy={104} rx={42} ry={50} fill={colors.surface} />
      <Path
        d="M116 106c-4-38 16-58 44-58s48 20 44 58c-10-14-32-20-44-34-12 14-34 20-44 34Z"
        fill={colors.primary}
      />
      <Path d="M144 106v4M176 106v4M147 128q13 11 26 0" stroke={colors.primary} strokeWidth={5} />
      <Circle cx={250} cy={72} r={10} fill={colors.accent} />
      <Path
        d="M250 52v3M250 89v3M230 72h3M267 72h3M236 58l2 2M262 84l2 2M236 86l2-2M262 60l2-2"
        stroke={colors.accent}
        strokeWidth={4}
      />
    </>
  );
}
