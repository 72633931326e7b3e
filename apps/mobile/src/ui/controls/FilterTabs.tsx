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
  return (
    <FilterRow role="tablist" aria-label={accessibilityLabel}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          role="tab"
          label={option.label}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </FilterRow>
  );
}
