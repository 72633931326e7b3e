import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, OptionRow, Stack } from '../../../ui';
import type { Checkout } from './use-checkout';

interface CheckoutSheetProps {
  checkout: Checkout;
  command: { isPending: boolean; error: unknown; reset: () => void };
  onConfirm: () => void;
  children?: ReactNode;
}

/** Confirms the amount and the method. On iOS she also chooses her UPI app here. */
export function CheckoutSheet({ checkout, command, onConfirm, children }: CheckoutSheetProps) {
  const { t } = useTranslation();
  const isUpi = checkout.method === 'Upi';

  function closeSheet() {
    checkout.setIsSheetOpen(false);
    command.reset();
  }

  return (
    <ConfirmSheet
      visible={checkout.isSheetOpen}
      title={checkout.payLabel}
      amount={{ label: t('payments.checkout.amount'), amountPaise: checkout.amountPaise }}
      message={t(isUpi ? 'payments.checkout.upiEffect' : 'payments.checkout.transferEffect')}
      confirmLabel={t(isUpi ? 'payments.checkout.openUpiApp' : 'payments.checkout.showAccount')}
      busy={command.isPending}
      error={command.error}
      onConfirm={onConfirm}
      onClose={closeSheet}
    >
      {checkout.upiApps.length > 0 && (
        <Stack role="radiogroup" gap="sm">
          {checkout.upiApps.map((app) => (
            <OptionRow
              key={app.name}
              label={app.name}
              selected={app === checkout.upiApp}
              onPress={() => checkout.setPreferredApp(app)}
            />
          ))}
        </Stack>
      )}
      {children}
    </ConfirmSheet>
  );
}
