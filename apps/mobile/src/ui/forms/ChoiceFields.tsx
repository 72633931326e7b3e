import { useController, type FieldValues } from 'react-hook-form';

import { Checkbox } from '../controls/Checkbox';
import { ChoiceChip } from '../controls/ChoiceChip';
import type { Option } from '../controls/option';
import { OptionRow } from '../controls/OptionRow';
import { Stack } from '../primitives/Stack';
import { Select } from '../sheets/Select';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { FocusTarget } from './FocusTarget';

interface OptionsProps {
  options: readonly Option<unknown>[];
  layout?: 'chips' | 'rows';
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...optionsProps
}: FieldProps<Values, Output> & OptionsProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FocusTarget ref={ref}>
      <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
        <OptionList {...optionsProps} role="radio" selectedValues={[value]} onPress={onChange} />
      </FieldLayout>
    </FocusTarget>
  );
}

export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...optionsProps
}: FieldProps<Values, Output> & OptionsProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const selectedValues: readonly unknown[] = value;

  function toggleValue(pressedValue: unknown) {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== pressedValue);
    onChange(selectedValues.includes(pressedValue) ? otherValues : [...otherValues, pressedValue]);
  }

  return (
    <FocusTarget ref={ref}>
      <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
        <OptionList
          {...optionsProps}
          role="checkbox"
          selectedValues={selectedValues}
          onPress={toggleValue}
        />
      </FieldLayout>
    </FocusTarget>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & Pick<OptionsProps, 'options'>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FocusTarget ref={ref}>
      <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
        <Select
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          invalid={fieldState.invalid}
        />
      </FieldLayout>
    </FocusTarget>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FocusTarget ref={ref}>
      <FieldLayout hint={hint} error={fieldState.error?.message}>
        <Checkbox label={label} value={value} onChange={onChange} />
      </FieldLayout>
    </FocusTarget>
  );
}

interface OptionListProps extends OptionsProps {
  role: 'radio' | 'checkbox';
  selectedValues: readonly unknown[];
  onPress: (value: unknown) => void;
}

function OptionList({ options, layout = 'chips', role, selectedValues, onPress }: OptionListProps) {
  const isChips = layout === 'chips';
  const OptionControl = isChips ? ChoiceChip : OptionRow;

  return (
    <Stack
      role={role === 'radio' ? 'radiogroup' : 'group'}
      direction={isChips ? 'row' : 'column'}
      wrap={isChips}
      gap="sm"
    >
      {options.map(({ value, ...option }) => (
        <OptionControl
          key={String(value)}
          {...option}
          role={role}
          selected={selectedValues.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </Stack>
  );
}
