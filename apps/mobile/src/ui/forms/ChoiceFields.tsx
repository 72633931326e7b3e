import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Checkbox } from '../controls/Checkbox';
import { ChoiceChip } from '../controls/ChoiceChip';
import type { Option } from '../controls/option';
import { OptionRow } from '../controls/OptionRow';
import { Row, Stack } from '../primitives/Stack';
import { Select } from '../sheets/Select';
import type { FieldProps } from './FieldLayout';
import { PressableField } from './PressableField';

interface OptionFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  options,
  layout = 'chips',
  ...fieldProps
}: OptionFieldProps<Values, Output> & { layout?: 'chips' | 'rows' }) {
  const isChips = layout === 'chips';

  return (
    <PressableField {...fieldProps}>
      {({ value: selectedValue, onChange }) => (
        <Stack role="radiogroup" direction={isChips ? 'row' : 'column'} wrap={isChips} gap="sm">
          {options.map(({ value, ...option }) => {
            const props = {
              ...option,
              selected: value === selectedValue,
              onPress: () => onChange(value),
            };
            return isChips ? (
              <ChoiceChip key={String(value)} role="radio" {...props} />
            ) : (
              <OptionRow key={String(value)} {...props} />
            );
          })}
        </Stack>
      )}
    </PressableField>
  );
}

function toggleValue(values: readonly unknown[], value: unknown): unknown[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function MultiChoiceField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: OptionFieldProps<Values, Output>) {
  return (
    <PressableField {...fieldProps}>
      {(field) => {
        const selectedValues: readonly unknown[] = field.value;
        return (
          <Row role="group" wrap>
            {options.map(({ value, ...option }) => (
              <Row key={String(value)} style={styles.halfRow}>
                <ChoiceChip
                  {...option}
                  role="checkbox"
                  selected={selectedValues.includes(value)}
                  onPress={() => field.onChange(toggleValue(selectedValues, value))}
                />
              </Row>
            ))}
          </Row>
        );
      }}
    </PressableField>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: OptionFieldProps<Values, Output>) {
  return (
    <PressableField {...fieldProps}>
      {(field) => <Select label={fieldProps.label} options={options} {...field} />}
    </PressableField>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  label,
  ...fieldProps
}: FieldProps<Values, Output>) {
  return (
    <PressableField {...fieldProps}>
      {(controlProps) => <Checkbox label={label} {...controlProps} />}
    </PressableField>
  );
}

const styles = StyleSheet.create({
  // Two chips a line leave room for the check mark, so a press does not move the other chips.
  halfRow: { flexGrow: 1, minWidth: '48%' },
});
