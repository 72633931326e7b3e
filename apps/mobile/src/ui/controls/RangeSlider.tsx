import { RangeSlider as NativeRangeSlider } from '@react-native-assets/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [minimum, maximum] = range;

  function handleValueChange([minimumIndex, maximumIndex]: Range) {
    onChange([stops[minimumIndex] ?? minimum, stops[maximumIndex] ?? maximum]);
  }

  return (
    <Stack role="group" aria-label={label}>
      <DetailRow label={label} value={`${formatValue(minimum)} – ${formatValue(maximum)}`} />
      <View>
        <View style={styles.bounds}>
          <AccessibleBound
            label={t('ui.range.minimum', { label })}
            stops={stops.filter((stop) => stop < maximum)}
            value={minimum}
            valueText={formatValue(minimum)}
            onChange={(value) => onChange([value, maximum])}
          />
          <AccessibleBound
            label={t('ui.range.maximum', { label })}
            stops={stops.filter((stop) => stop > minimum)}
            value={maximum}
            valueText={formatValue(maximum)}
            onChange={(value) => onChange([minimum, value])}
          />
        </View>
        <NativeRangeSlider
          aria-hidden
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
      </View>
    </Stack>
  );
}

interface AccessibleBoundProps {
  label: string;
  stops: readonly number[];
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

/** Replaces a thumb for screen readers: the library announces only "min" or "max" and an index. */
function AccessibleBound({ label, stops, value, valueText, onChange }: AccessibleBoundProps) {
  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(stops[stops.indexOf(value) + step] ?? value);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAction}
      style={styles.bound}
    />
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, flexDirection: 'row' },
  bound: { flex: 1 },
  slider: { height: TOUCH_TARGET_DP, marginHorizontal: THUMB_SIZE_DP / 2 },
});
