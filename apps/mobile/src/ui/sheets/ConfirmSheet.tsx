import { useTranslation } from 'react-i18next';

import { AmountHeading } from '../chit/AmountHeading';
import { SummaryCard } from '../content/SummaryCard';
import { Button, type ButtonVariant } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Notice } from '../feedback/Notice';
import { SaveErrorNotice } from '../feedback/SaveErrorNotice';
import { Text } from '../primitives/Text';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  /** The effect of confirming. */
  message?: string;
  amount?: { label: string; amountPaise: number };
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => unknown;
  /** While true, the sheet cannot be closed, so that the user sees the result. */
  busy?: boolean;
  error?: unknown;
  disabledReason?: string | null;
  requiresConnection?: boolean;
}

export function ConfirmSheet({
  message,
  amount,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  onClose,
  busy = false,
  error,
  disabledReason,
  requiresConnection = true,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function closeUnlessBusy() {
    if (!busy) onClose();
  }

  const footer = (
    <>
      <SaveErrorNotice error={error} />
      {disabledReason ? <Notice tone="warning" message={disabledReason} /> : null}
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('ui.actions.cancel')}
          disabled={busy}
          onPress={onClose}
        />
        <Button
          testID="confirm-sheet-button"
          variant={confirmVariant}
          label={confirmLabel}
          busy={busy}
          disabled={Boolean(disabledReason)}
          requiresConnection={requiresConnection}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet {...sheetProps} onClose={closeUnlessBusy} footer={footer}>
      {amount && (
        <SummaryCard>
          <AmountHeading label={amount.label} amountPaise={amount.amountPaise} />
        </SummaryCard>
      )}
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {children}
    </Sheet>
  );
}
