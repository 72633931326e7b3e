import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../ui';
import { usePayment, type Payment } from '../queries';
import { useUnreportedPaymentId } from '../unreported-attempt';
import { FailedView } from './FailedView';
import { PendingView } from './PendingView';
import { ReceiptView } from './ReceiptView';
import { RefundableView } from './RefundableView';
import { ReversedView } from './ReversedView';
import { SendView } from './SendView';

export function PaymentScreen() {
  const { t } = useTranslation();
  const { paymentId, view } = useLocalSearchParams<{ paymentId: string; view?: 'retry' }>();
  const query = usePayment(paymentId);
  const isAttemptUnreported = useUnreportedPaymentId() === paymentId;

  function renderView(fetchedPayment: Payment) {
    const payment: Payment =
      isAttemptUnreported && fetchedPayment.state === 'Initiated'
        ? { ...fetchedPayment, state: 'Pending', method: 'Upi' }
        : fetchedPayment;
    const props = { payment, query };
    switch (payment.state) {
      case 'Initiated':
        return <SendView {...props} />;
      case 'Pending':
        return view === 'retry' ? <SendView {...props} /> : <PendingView {...props} />;
      case 'Confirmed':
        return payment.isRefundable ? <RefundableView {...props} /> : <ReceiptView {...props} />;
      case 'Failed':
        return <FailedView {...props} />;
      case 'Reversed':
        return <ReversedView {...props} />;
    }
  }

  return (
    <QueryBoundary
      query={query}
      title={t('payments.title')}
      skeleton={['status', 'details', 'field']}
    >
      {renderView}
    </QueryBoundary>
  );
}
