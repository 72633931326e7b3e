import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '../controls/OptionRow';
import { Stack } from '../primitives/Stack';
import type { FieldProps } from './FieldLayout';
import { MAXIMUM_REASON_LENGTH } from './rules';
import { TextField } from './TextField';

/** Choosing one of `reasons` fills the text field, where it can be edited. */
export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  reasons,
}: Omit<FieldProps<Values, Output>, 'label'> & { reasons: readonly string[] }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  return (
    <>
      <Stack role="radiogroup" gap="sm">
        {reasons.map((reason) => (
          <OptionRow
            key={reason}
            label={reason}
            selected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Stack>
      <TextField
        control={control}
        name={name}
        label={t('ui.reason')}
        hint={hint}
        maxLength={MAXIMUM_REASON_LENGTH}
        multiline
      />
    </>
  );
}
