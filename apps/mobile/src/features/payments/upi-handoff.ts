import { buildUpiLink } from '@chit/domain';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice, type Cache } from '../../device';
import { useToast } from '../../ui';
import { useFetchPayment, useReportAttempt } from './queries';
import { useSetUnreportedPaymentId } from './unreported-attempt';

/** Holds a payment's id while its payer is in the UPI app. */
const CACHE_KEY = 'payments.handedOffPaymentId';
const MUTATION_KEY = ['upi-handoff'];

interface Handoff {
  paymentId: string;
  /** Selects one app on iOS. Without it, Android shows its own chooser. */
  linkPrefix?: string;
}

/** Opens a payment in a UPI app, and makes it Pending. It continues after its caller unmounts. */
export function useUpiHandoff() {
  const { t } = useTranslation();
  const fetchPayment = useFetchPayment();
  const toast = useToast();
  const { cache, links } = useDevice();
  const reportAttempt = useReportAttempt();
  const setUnreportedPaymentId = useSetUnreportedPaymentId();

  async function handOffPayment({ paymentId, linkPrefix }: Handoff) {
    // Never from the cache: the payee may have changed, or the payment may have ended.
    const payment = await fetchPayment(paymentId);
    const { payee, amountPaise, reference } = payment;
    if (payee === null) throw new Error(`payment ${paymentId} is ${payment.state}`);
    const link = buildUpiLink({
      payeeAddress: payee.upiAddress,
      payeeName: payee.payeeName,
      merchantCode: payee.upiMerchantCode,
      amountPaise,
      reference,
      // Bank statements keep only the first few characters of the note.
      note: `${reference} ${payment.groupCode}`,
      linkPrefix,
    });

    await cache.setItem(CACHE_KEY, paymentId);
    try {
      await links.openUrl(link);
    } catch (error) {
      await cache.removeItem(CACHE_KEY);
      throw error;
    }
    reportAttempt.mutate({ path: { paymentId }, body: { method: 'Upi' } });
    await setUnreportedPaymentId(paymentId);
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: handOffPayment,
    onError: () => toast.showErrorMessage(t('payments.checkout.upiFailed')),
  });
}

/** Whether a UPI app is being opened, from this screen or from the previous one. */
export function useIsHandoffRunning(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Returns the id of the payment that was open in a UPI app, once. */
export async function takeHandedOffPaymentId(cache: Cache): Promise<string | null> {
  const paymentId = await cache.getItem(CACHE_KEY);
  if (paymentId !== null) await cache.removeItem(CACHE_KEY);
  return paymentId;
}
