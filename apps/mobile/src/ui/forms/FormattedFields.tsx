import { formatRupees, parseRupees } from '@chit/domain';
import { CRORE_PAISE, formatLakhs } from '@chit/locales';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextLanguage } from '../theme/use-text-language';
import { insertDateSeparators } from './input-formats';
import { TextField, type TextFieldProps } from './TextField';

const DATE_LENGTH = 'DD/MM/YYYY'.length;
/** Leaves room for the prefixes and separators of a pasted amount or phone number. */
const MAXIMUM_NUMBER_LENGTH = 20;

/** Restates a large round amount in lakhs, so that a missing or extra zero is noticed. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const language = useTextLanguage();
  const text = useWatch({ control: props.control, name: props.name });
  const amountPaise = parseRupees(text) ?? 0;
  const lakhsText = formatLakhs(amountPaise, language);
  const isExactInLakhs = amountPaise < CRORE_PAISE && lakhsText !== formatRupees(amountPaise);
  const suffix = isExactInLakhs ? lakhsText.replace('₹', '') : undefined;

  return (
    <TextField
      prefix="₹"
      suffix={suffix}
      inputMode="decimal"
      maxLength={MAXIMUM_NUMBER_LENGTH}
      {...props}
    />
  );
}

export function PercentField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField suffix="%" inputMode="decimal" maxLength={MAXIMUM_NUMBER_LENGTH} {...props} />;
}

/** Autofill offers the number of the phone in hand, so it is on only with `isOwnNumber`. */
export function PhoneField<Values extends FieldValues, Output>({
  isOwnNumber = false,
  ...props
}: TextFieldProps<Values, Output> & { isOwnNumber?: boolean }) {
  return (
    <TextField
      prefix="+91"
      inputMode="tel"
      autoComplete={isOwnNumber ? 'tel-national' : 'off'}
      textContentType={isOwnNumber ? 'telephoneNumber' : 'none'}
      maxLength={MAXIMUM_NUMBER_LENGTH}
      {...props}
    />
  );
}

export function DateField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();

  return (
    <TextField
      placeholder={t('ui.dateFormat')}
      inputMode="numeric"
      maxLength={DATE_LENGTH}
      formatText={insertDateSeparators}
      {...props}
    />
  );
}
