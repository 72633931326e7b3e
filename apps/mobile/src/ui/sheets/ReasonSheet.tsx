import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '../controls/OptionRow';
import { MAXIMUM_REASON_LENGTH, REASON_RULE } from '../forms/rules';
import { TextField } from '../forms/TextField';
import { useValidatedForm } from '../forms/use-validated-form';
import { Stack } from '../primitives/Stack';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

const RULES = { reason: REASON_RULE };

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  /** Common reasons. Choosing one fills the text field, where it can be edited. */
  reasons: readonly string[];
  onConfirm: (reason: string) => unknown;
}

export function ReasonSheet({ reasons, onConfirm, children, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setValue } = useValidatedForm(RULES, { reason: '' });
  const typedReason = useWatch({ control, name: 'reason' });

  useEffect(() => {
    if (!sheetProps.visible) reset();
  }, [reset, sheetProps.visible]);

  return (
    <ConfirmSheet
      confirmVariant="danger"
      {...sheetProps}
      onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}
    >
      {children}
      <Stack role="radiogroup" gap="sm">
        {reasons.map((reason) => (
          <OptionRow
            key={reason}
            label={reason}
            selected={reason === typedReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Stack>
      <TextField
        control={control}
        name="reason"
        label={t('ui.reason')}
        maxLength={MAXIMUM_REASON_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
