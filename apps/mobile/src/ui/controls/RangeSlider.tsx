import { RangeSlider as NativeRangeSlider } from '@react-native-assets/slider';
import { StyleSheet } from 'react-native';

import { DetailRow } from '../content/DetailRow';
import { Stack } from '../primitives/Stack';
import { TOUCH_TARGET_DP } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

const THUMB_SIZE_DP = 26;

type Range = [minimum: number, maximum: number];

interface RangeSliderProps {
  label: string;
  /** The selectable values in ascending order. They are spaced evenly along the track. */
  stops: readonly number[];
  /** Two elements of `stops`. */
  range: Readonly<Range>;
  onChange: (range: Range) => void;
  formatValue: (value: number) => string;
}

export function RangeSlider({ label, stops, range, onChange, formatValue }: RangeSliderProps) {
  const { colors } = useTheme();
  const [minimum, maximum] = range;

  function handleValueChange([minimumIndex, maximumIndex]: Range) {
    onChange([stops[minimumIndex] ?? minimum, stops[maximumIndex] ?? maximum]);
  }

  return (
    <Stack role="group" aria-label={label}>
      <DetailRow label={label} value={`${formatValue(minimum)} – ${formatValue(maximum)}`} />
      <NativeRangeSlider
        range={[stops.indexOf(minimum), stops.indexOf(maximum)]}
        minimumValue={0}
        maximumValue={stops.length - 1}
        step={1}
        onValueChange={handleValueChange}
        inboundColor={colors.primary}
        outboundColor={colors.border}
        thumbSize={THUMB_SIZE_DP}
        thumbTintColor={colors.surface}
        thumbStyle={{ borderWidth: 2, borderColor: colors.primary }}
        hitSlop={{ left: THUMB_SIZE_DP, right: THUMB_SIZE_DP }}
        style={styles.slider}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_DP, marginHorizontal: THUMB_SIZE_DP / 2 },
});
