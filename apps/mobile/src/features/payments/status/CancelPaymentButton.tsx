import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../../ui';
import { useCancelPayment, type Payment } from '../queries';

interface CancelPaymentButtonProps {
  payment: Payment;
  onCancelled: () => void;
}

export function CancelPaymentButton({ payment, onCancelled }: CancelPaymentButtonProps) {
  const { t } = useTranslation();
  const cancel = useCancelPayment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function cancelPayment() {
    cancel.mutate(
      { path: { paymentId: payment.id } },
      {
        onSuccess() {
          setIsSheetOpen(false);
          onCancelled();
        },
      },
    );
  }

  return (
    <>
      <Button
        variant="text"
        label={t('payments.send.cancel')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('payments.send.cancel')}
        amount={{ label: payment.planName, amountPaise: payment.amountPaise }}
        message={t(
          payment.isJoining ? 'payments.send.cancelHoldEffect' : 'payments.send.cancelEffect',
        )}
        confirmLabel={t('payments.send.cancel')}
        confirmVariant="danger"
        cancelLabel={t('payments.send.keep')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={cancelPayment}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
