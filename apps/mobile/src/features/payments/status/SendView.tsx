import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useActionBlocker } from '../../../session';
import {
  Button,
  Card,
  CopyRow,
  ErrorNotice,
  navigateBack,
  Notice,
  RootedNotice,
} from '../../../ui';
import { PaymentHeading } from '../PaymentHeading';
import { useReportAttempt } from '../queries';
import { CancelPaymentButton } from './CancelPaymentButton';
import { DeadlineNotice } from './DeadlineNotice';
import { PaymentLayout, type PaymentViewProps } from './PaymentLayout';
import { TransferDetails } from './TransferDetails';
import { UpiAppRows } from './UpiAppRows';

/** Every way to send an Initiated payment, or to retry a Pending one. */
export function SendView({ payment, query }: PaymentViewProps) {
  const { t } = useTranslation();
  const blocker = useActionBlocker('pay');
  const reportAttempt = useReportAttempt();
  const isRetry = payment.state === 'Pending';
  const isRooted = blocker?.reason === 'rooted';

  // A retry is a screen above the Pending one. A first attempt changes view with the payment's state.
  function closeRetry() {
    if (isRetry) navigateBack();
  }

  function reportTransfer() {
    reportAttempt.mutate(
      { path: { paymentId: payment.id }, body: { method: 'BankTransfer' } },
      { onSuccess: closeRetry },
    );
  }

  const upiAppRows = <UpiAppRows payment={payment} onOpened={closeRetry} />;
  const footer = isRooted ? (
    <Button
      icon={MapPin}
      label={t('settings.more.branches')}
      onPress={() => router.push('/branches')}
    />
  ) : (
    <>
      <ErrorNotice error={reportAttempt.error} />
      <Button
        label={t('payments.send.sent')}
        busy={reportAttempt.isPending}
        requiresConnection
        onPress={reportTransfer}
      />
    </>
  );

  return (
    <PaymentLayout payment={payment} query={query} footer={footer}>
      <PaymentHeading
        payment={payment}
        status={t(isRetry ? 'ui.paymentState.Pending' : 'payments.send.status')}
      />
      {isRetry && <Notice tone="warning" message={t('payments.send.checkFirst')} />}
      <DeadlineNotice payment={payment} />
      {isRooted ? (
        <>
          <RootedNotice message={blocker.message} />
          <Card>
            <CopyRow label={t('payments.fields.reference')} value={payment.reference} />
          </Card>
        </>
      ) : (
        <>
          {payment.method === 'Upi' && upiAppRows}
          <TransferDetails payment={payment} />
          {payment.method !== 'Upi' && upiAppRows}
        </>
      )}
      <CancelPaymentButton payment={payment} onCancelled={closeRetry} />
    </PaymentLayout>
  );
}
