import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '../theme/ThemeScope';
import { CoinCircleDrawing } from './CoinCircleDrawing';
import {
  AuctionDrawing,
  BranchDrawing,
  ErrorDrawing,
  InboxDrawing,
  LedgerDrawing,
  OfflineDrawing,
  SearchDrawing,
  ShieldDrawing,
  SuccessDrawing,
  TrophyDrawing,
} from './Drawings';

const DRAWINGS = {
  coinCircle: CoinCircleDrawing,
  auction: AuctionDrawing,
  ledger: LedgerDrawing,
  inbox: InboxDrawing,
  search: SearchDrawing,
  offline: OfflineDrawing,
  shield: ShieldDrawing,
  branch: BranchDrawing,
  success: SuccessDrawing,
  trophy: TrophyDrawing,
  error: ErrorDrawing,
};
const SIZES_DP = { sm: 112, md: 160, lg: 208 };

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  size = 'md',
}: {
  name: IllustrationName;
  size?: keyof typeof SIZES_DP;
}) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={SIZES_DP[size]} height={SIZES_DP[size]} viewBox="0 0 160 160">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Drawing colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
