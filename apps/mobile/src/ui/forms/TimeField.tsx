import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceChip } from '../controls/ChoiceChip';
import { Input } from '../controls/Input';
import { Row, Stack } from '../primitives/Stack';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { DAY_PERIODS, insertTimeSeparator } from './input-formats';

const TIME_FORMAT = 'HH:MM';

/** The form's value is text such as '6:30 pm'. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [time = '', selectedPeriod = 'pm'] = String(value).split(' ');

  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <Row>
        <Stack flex>
          <Input
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message ?? hint}
            placeholder={TIME_FORMAT}
            inputMode="numeric"
            maxLength={TIME_FORMAT.length}
            value={time}
            onChangeText={(text) => onChange(`${insertTimeSeparator(text)} ${selectedPeriod}`)}
            onBlur={onBlur}
            invalid={error !== undefined}
          />
        </Stack>
        <Row flex role="radiogroup">
          {DAY_PERIODS.map((period) => (
            <ChoiceChip
              key={period}
              role="radio"
              label={period}
              selected={period === selectedPeriod}
              onPress={() => onChange(`${time} ${period}`)}
            />
          ))}
        </Row>
      </Row>
    </FieldLayout>
  );
}
