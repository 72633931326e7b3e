import { useEffect } from 'react';

import { ReasonField } from '../forms/ReasonField';
import { REASON_RULE } from '../forms/rules';
import { useValidatedForm } from '../forms/use-validated-form';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

const RULES = { reason: REASON_RULE };

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  reasons: readonly string[];
  onConfirm: (reason: string) => unknown;
}

export function ReasonSheet({ reasons, onConfirm, children, ...sheetProps }: ReasonSheetProps) {
  const { control, handleSubmit, reset } = useValidatedForm(RULES, { reason: '' });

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
      <ReasonField control={control} name="reason" reasons={reasons} />
    </ConfirmSheet>
  );
}
