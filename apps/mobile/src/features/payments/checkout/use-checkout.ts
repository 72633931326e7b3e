import type { OnlinePaymentMethod } from '@chit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpiApp } from '../../../device';
import { useUpiHandoff } from '../upi-handoff';
import { useUpiAvailability } from '../use-upi-availability';

interface CheckoutOptions {
  amountPaise: number;
  upiLimitPaise: number;
  isJoining?: boolean;
}

export type Checkout = ReturnType<typeof useCheckout>;

/** The choice of method and UPI app for an amount, and what follows once its payment exists. */
export function useCheckout({ amountPaise, upiLimitPaise, isJoining = false }: CheckoutOptions) {
  const { t } = useTranslation();
  const availability = useUpiAvailability();
  const handoff = useUpiHandoff();
  const [preferredMethod, setPreferredMethod] = useState<OnlinePaymentMethod>('Upi');
  const [preferredApp, setPreferredApp] = useState<UpiApp>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getUpiUnavailableReason(): string | null {
    if (availability.status === 'none') return t('payments.checkout.noUpiApp');
    return amountPaise > upiLimitPaise ? t('payments.checkout.upiLimit', { upiLimitPaise }) : null;
  }

  const upiUnavailableReason = getUpiUnavailableReason();
  const method = upiUnavailableReason === null ? preferredMethod : 'BankTransfer';
  const upiApps = method === 'Upi' && availability.status === 'appList' ? availability.apps : [];
  const upiApp = preferredApp ?? upiApps[0];

  function openPayment({ id: paymentId }: { id: string }) {
    setIsSheetOpen(false);
    const paymentPath = `/payments/${paymentId}`;
    if (isJoining) {
      // Back must not return to the plan, which would offer Join again or show no tickets left.
      router.dismissTo('/');
      router.push(paymentPath);
    } else {
      router.replace(paymentPath);
    }
    if (method === 'Upi') handoff.mutate({ paymentId, linkPrefix: upiApp?.linkPrefix });
  }

  return {
    amountPaise,
    method,
    payLabel: t(
      method === 'Upi' ? 'payments.checkout.payByUpi' : 'payments.checkout.payByTransfer',
    ),
    hasUpiApp: availability.status !== 'none',
    upiUnavailableReason,
    upiApps,
    upiApp,
    isSheetOpen,
    setPreferredMethod,
    setPreferredApp,
    setIsSheetOpen,
    openPayment,
  };
}
