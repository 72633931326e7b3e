import { parseRupees } from '@chit/domain';
import { formatLakhs } from '@chit/locales';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextLanguage } from '../theme/use-text-language';
import { insertDateSeparators } from './input-formats';
import { TextField, type TextFieldProps } from './TextField';

const DATE_LENGTH = 'DD/MM/YYYY'.length;
/** Leaves room for the prefixes and separators of a pasted amount or phone number. */
const MAXIMUM_NUMBER_LENGTH = 20;
const LAKH_PAISE = 1_00_000_00;
const CRORE_PAISE = 100 * LAKH_PAISE;
const THOUSAND_RUPEES_PAISE = 1_000_00;

/** Restates a large round amount in lakhs, so that a missing or extra zero is noticed. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const language = useTextLanguage();
  const text = useWatch({ control: props.control, name: props.name });
  const amountPaise = parseRupees(text) ?? 0;
  const isExactInLakhs =
    amountPaise >= LAKH_PAISE &&
    amountPaise < CRORE_PAISE &&
    amountPaise % THOUSAND_RUPEES_PAISE === 0;
  const suffix = isExactInLakhs ? formatLakhs(amountPaise, language).replace('₹', '') : undefined;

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

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      prefix="+91"
      inputMode="tel"
      autoComplete="tel-national"
      textContentType="telephoneNumber"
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
