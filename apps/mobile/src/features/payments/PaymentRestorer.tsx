import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { isFinalRejection } from '../../api';
import { useDevice } from '../../device';
import { usePayment, useReportAttempt } from './queries';
import { useSetUnreportedPaymentId, useUnreportedPaymentId } from './unreported-attempt';
import { takeHandedOffPaymentId } from './upi-handoff';

/** Repeats the report of a UPI attempt after each fetch that leaves the payment Initiated. */
function AttemptReporter({ paymentId }: { paymentId: string }) {
  const { data: payment, fetchStatus } = usePayment(paymentId);
  const { mutate: reportAttempt, isSuccess: isReported, error } = useReportAttempt();
  const setUnreportedPaymentId = useSetUnreportedPaymentId();
  const isResolved =
    (payment !== undefined && payment.state !== 'Initiated') || isFinalRejection(error);

  useEffect(() => {
    if (isResolved) {
      void setUnreportedPaymentId(null);
    } else if (fetchStatus === 'idle' && !isReported) {
      reportAttempt({ path: { paymentId }, body: { method: 'Upi' } });
    }
  }, [isResolved, isReported, fetchStatus, paymentId, reportAttempt, setUnreportedPaymentId]);

  return null;
}

/** Handles the return from a UPI app. If the system ended this app meanwhile, reopens the payment. */
export function PaymentRestorer() {
  // The module-level `router` throws until the first render has finished.
  const router = useRouter();
  const { appState, cache } = useDevice();
  const unreportedPaymentId = useUnreportedPaymentId();
  const setUnreportedPaymentId = useSetUnreportedPaymentId();

  useEffect(() => {
    async function restorePayment() {
      const paymentId = await takeHandedOffPaymentId(cache);
      if (paymentId === null) return;
      await setUnreportedPaymentId(paymentId);
      router.navigate(`/payments/${paymentId}`);
    }

    void restorePayment();
    return appState.subscribe((isForeground) => {
      // The payment's screen is still open, so the next launch must not restore it.
      if (isForeground) void takeHandedOffPaymentId(cache);
    });
  }, [appState, cache, router, setUnreportedPaymentId]);

  if (unreportedPaymentId === null) return null;
  return <AttemptReporter key={unreportedPaymentId} paymentId={unreportedPaymentId} />;
}
