import { useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChoiceChip } from './ChoiceChip';
import { FilterRow } from './FilterRow';
import type { Option } from './option';

interface FilterTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function FilterTabs<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: FilterTabsProps<Value>) {
  const isMotionReduced = useReducedMotion();
  const rowRef = useRef<ScrollViewInstance>(null);
  const [rowWidthDp, setRowWidthDp] = useState(0);
  const [tabCentersDp, setTabCentersDp] = useState<Record<string, number>>({});
  const selectedCenterDp = tabCentersDp[String(value)];

  function recordTabLayout(tabValue: Value, { x, width }: LayoutRectangle) {
    setTabCentersDp((centersDp) => ({ ...centersDp, [String(tabValue)]: x + width / 2 }));
  }

  // Centring the selected tab keeps it off the screen's edge, and shows that it has neighbours.
  useEffect(() => {
    if (selectedCenterDp === undefined || rowWidthDp === 0) return;
    const x = Math.max(selectedCenterDp - rowWidthDp / 2, 0);
    rowRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenterDp, rowWidthDp, isMotionReduced]);

  return (
    <FilterRow
      ref={rowRef}
      role="tablist"
      aria-label={accessibilityLabel}
      onLayout={(event) => setRowWidthDp(event.nativeEvent.layout.width)}
    >
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          role="tab"
          label={option.label}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => recordTabLayout(option.value, event.nativeEvent.layout)}
        />
      ))}
    </FilterRow>
  );
}
