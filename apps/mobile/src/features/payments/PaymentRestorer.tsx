import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '../../device';
import { useReportAttempt } from './queries';
import { takeHandedOffPaymentId } from './upi-handoff';

/** Handles the return from a UPI app. If the system ended this app meanwhile, reopens the payment. */
export function PaymentRestorer() {
  // The module-level `router` throws until the first render has finished.
  const router = useRouter();
  const { appState, cache } = useDevice();
  const { mutate: reportAttempt } = useReportAttempt();

  useEffect(() => {
    async function completeHandoff({ isRestart }: { isRestart: boolean }) {
      const paymentId = await takeHandedOffPaymentId(cache);
      if (paymentId === null) return;
      // Repeated, because the system can suspend this app before the first report is sent.
      reportAttempt({ path: { paymentId }, body: { method: 'Upi' } });
      if (isRestart) router.navigate(`/payments/${paymentId}`);
    }

    void completeHandoff({ isRestart: true });
    return appState.subscribe((isForeground) => {
      if (isForeground) void completeHandoff({ isRestart: false });
    });
  }, [appState, cache, reportAttempt, router]);

  return null;
}
