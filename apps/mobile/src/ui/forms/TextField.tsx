import { useController, type FieldValues } from 'react-hook-form';

import { Button, type ButtonAction } from '../controls/Button';
import { Input, type InputProps } from '../controls/Input';
import { Text } from '../primitives/Text';
import { FieldLayout, type FieldProps } from './FieldLayout';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<
      InputProps,
      'ref' | 'value' | 'onChangeText' | 'onBlur' | 'leading' | 'trailing' | 'invalid'
    > {
  prefix?: string;
  suffix?: string;
  /** A text button at the end of the input. */
  action?: ButtonAction;
  /** Rewrites the text on each change. */
  formatText?: (text: string) => string;
  /** Makes the enter key Next, which keeps the keyboard open. It must focus the next field. */
  onNext?: () => void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  action,
  formatText,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <Input
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        autoCorrect={inputProps.multiline === true}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
        onBlur={onBlur}
        invalid={error !== undefined}
        leading={<Affix text={prefix} />}
        trailing={action ? <Button variant="text" compact {...action} /> : <Affix text={suffix} />}
      />
    </FieldLayout>
  );
}

function Affix({ text }: { text: string | undefined }) {
  if (text === undefined) return null;
  return (
    <Text variant="heading" weight="medium" color="textMuted">
      {text}
    </Text>
  );
}
