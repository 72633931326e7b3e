import { formatDayPeriod } from '@chit/locales';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '../controls/ChoiceChip';
import { Input } from '../controls/Input';
import { Row } from '../primitives/Stack';
import { useTextLanguage } from '../theme/use-text-language';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { insertTimeSeparator, parseTime } from './input-formats';

const TIME_PLACEHOLDER = '--:--';
const MERIDIEMS = ['am', 'pm'] as const;
/** Until the typed time is valid, the choices read as morning and evening. */
const DEFAULT_TIMES = { am: '06:00', pm: '18:00' };

/** The form's value is text such as '6:30 pm', in every language. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const language = useTextLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [digits = '', selectedMeridiem = 'pm'] = String(value).split(' ');

  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <Row wrap>
        <View style={styles.input}>
          <Input
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message ?? hint}
            placeholder={TIME_PLACEHOLDER}
            inputMode="numeric"
            maxLength={TIME_PLACEHOLDER.length}
            value={digits}
            onChangeText={(text) => onChange(`${insertTimeSeparator(text)} ${selectedMeridiem}`)}
            onBlur={onBlur}
            invalid={error !== undefined}
          />
        </View>
        <Row role="radiogroup" style={styles.choices}>
          {MERIDIEMS.map((meridiem) => {
            const text = `${digits} ${meridiem}`;
            return (
              <ChoiceChip
                key={meridiem}
                role="radio"
                label={formatDayPeriod(parseTime(text) ?? DEFAULT_TIMES[meridiem], language)}
                selected={meridiem === selectedMeridiem}
                onPress={() => onChange(text)}
              />
            );
          })}
        </Row>
      </Row>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 120 },
  choices: { flexGrow: 1 },
});
