import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../theme/colors';
import { Coin } from './Coin';

/** Every drawing uses a 160 × 160 coordinate system. */
interface DrawingProps {
  colors: Colors;
}

function Backdrop({ colors }: DrawingProps) {
  return (
    <>
      <Circle cx={80} cy={80} r={66} fill={colors.primarySubtle} />
      <Circle cx={18} cy={34} r={6} fill={colors.primarySoft} />
      <Circle cx={146} cy={36} r={4} fill={colors.accent} />
      <Circle cx={144} cy={128} r={7} fill={colors.primarySoft} />
      <Circle cx={14} cy={118} r={3} fill={colors.primary} />
    </>
  );
}

export function AuctionDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <G transform="rotate(35 68 68)">
        <Rect transform="translate(78 63)" width={58} height={10} rx={5} fill={colors.accent} />
        <Rect transform="translate(54 46)" width={28} height={44} rx={4} fill={colors.primary} />
        <Path d="M54 44H82M54 92H82" stroke={colors.primary} strokeWidth={10} />
        <Rect transform="translate(54 64)" width={28} height={8} fill={colors.primarySoft} />
      </G>
      <Rect transform="translate(42 108)" width={40} height={14} rx={5} fill={colors.primarySoft} />
      <Path d="M38 121H86" stroke={colors.primary} strokeWidth={7} />
    </>
  );
}

export function LedgerDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path
        d="M46 42a8 8 0 0 1 8-8h48a8 8 0 0 1 8 8v84l-11-7-10 7-11-7-11 7-10-7-11 7Z"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={4}
      />
      <Path d="M60 55H84" stroke={colors.primary} strokeWidth={6} />
      <Path d="M60 72H96M60 86H96M60 100H80" stroke={colors.primarySoft} strokeWidth={5} />
      <Coin x={112} y={106} radius={22} />
    </>
  );
}

export function InboxDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path d="M36 94 50 68h60l14 26v16H36Z" fill={colors.primarySoft} />
      <Path
        d="M36 94h26l6 11h24l6-11h26v20a10 10 0 0 1-10 10H46a10 10 0 0 1-10-10Z"
        fill={colors.primary}
      />
      <Circle cx={80} cy={60} r={24} fill={colors.accent} />
      <Path d="m69 61 8 8 14-16" stroke={colors.onAccent} strokeWidth={5} />
    </>
  );
}

export function SearchDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path d="m98 98 20 20" stroke={colors.accent} strokeWidth={13} />
      <Circle
        cx={73}
        cy={73}
        r={32}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={8}
      />
      <Path d="M59 66H87M59 80H77" stroke={colors.primarySoft} strokeWidth={6} />
    </>
  );
}

export function OfflineDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path d="M36 68a64 64 0 0 1 88 0" stroke={colors.primarySoft} strokeWidth={9} />
      <Path
        d="M50 84a44 44 0 0 1 60 0M64 99a24 24 0 0 1 32 0"
        stroke={colors.primary}
        strokeWidth={9}
      />
      <Circle cx={80} cy={116} r={7} fill={colors.primary} />
      <Path d="m48 44 66 72" stroke={colors.primarySubtle} strokeWidth={17} />
      <Path d="m48 44 66 72" stroke={colors.accent} strokeWidth={8} />
    </>
  );
}

export function ShieldDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path
        d="M80 32c12 9 25 13 39 14v34c0 25-16 41-39 51-23-10-39-26-39-51V46c14-1 27-5 39-14Z"
        fill={colors.primary}
      />
      <Path d="M70 76v-8a10 10 0 0 1 20 0v8" stroke={colors.onPrimary} strokeWidth={5} />
      <Rect transform="translate(62 74)" width={36} height={28} rx={7} fill={colors.accent} />
      <Path d="M80 85v7" stroke={colors.onAccent} strokeWidth={5} />
    </>
  );
}

export function BranchDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path
        d="M52 76v36M71 76v36M89 76v36M108 76v36"
        stroke={colors.primarySoft}
        strokeWidth={10}
      />
      <Path d="M40 70 80 36l40 34Z" fill={colors.primary} stroke={colors.primary} strokeWidth={8} />
      <Path d="M42 116H118" stroke={colors.primary} strokeWidth={10} />
      <Coin x={80} y={57} radius={12} />
    </>
  );
}

export function SuccessDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Circle
        cx={80}
        cy={80}
        r={53}
        stroke={colors.accent}
        strokeWidth={4}
        strokeDasharray="0.1 16.55"
      />
      <Circle cx={80} cy={80} r={41} fill={colors.primary} />
      <Path d="m62 81 13 13 24-27" stroke={colors.onPrimary} strokeWidth={8} />
    </>
  );
}

export function TrophyDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path
        d="M52 51H38v7a20 20 0 0 0 20 20M108 51h14v7a20 20 0 0 1-20 20"
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Path d="M80 94v20" stroke={colors.accent} strokeWidth={11} />
      <Path d="M51 43a5 5 0 0 1 5-5h48a5 5 0 0 1 5 5v26a29 29 0 0 1-58 0Z" fill={colors.accent} />
      <Path d="M62 119H98" stroke={colors.primary} strokeWidth={13} />
      <Coin x={80} y={66} radius={25} />
    </>
  );
}

export function ErrorDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Backdrop colors={colors} />
      <Path d="M80 44 116 108H44Z" fill={colors.accent} stroke={colors.accent} strokeWidth={16} />
      <Path d="M80 65v22" stroke={colors.onAccent} strokeWidth={7} />
      <Circle cx={80} cy={101} r={4.5} fill={colors.onAccent} />
    </>
  );
}
