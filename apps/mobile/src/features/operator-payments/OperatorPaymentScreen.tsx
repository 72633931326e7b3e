import { hasOpenClaim, isUnconfirmed } from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { useCurrentUser } from '../../session';
import { Button, ButtonRow, ListRow, QueryScreen, RowGroup } from '../../ui';
import { PaymentHeading, ReceiptButtons } from '../payments';
import { SelfApprovalNotice } from '../queues/SelfApprovalNotice';
import { ConfirmPaymentSheet } from './ConfirmPaymentSheet';
import { PaymentDetails } from './PaymentDetails';
import { PaymentNotices } from './PaymentNotices';
import { useOperatorPayment, type OperatorPayment } from './queries';
import { RejectPaymentSheet, ReversePaymentSheet } from './ReasonSheets';

export function OperatorPaymentScreen() {
  const { t } = useTranslation();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const operator = useCurrentUser();
  const isOnline = useIsOnline();
  const query = useOperatorPayment(paymentId);
  const [openSheet, setOpenSheet] = useState<'confirm' | 'reject' | 'reverse' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function renderFooter(payment: OperatorPayment) {
    if (payment.receiptNumber !== null) return <ReceiptButtons payment={payment} />;
    if (payment.userId === operator.id) return <SelfApprovalNotice />;
    return (
      <ButtonRow>
        {(isUnconfirmed(payment) || hasOpenClaim(payment)) && (
          <Button
            variant="secondary"
            label={t('ui.actions.reject')}
            disabled={!isOnline}
            onPress={() => setOpenSheet('reject')}
          />
        )}
        <Button
          label={t('operatorPayments.confirm.action')}
          requiresConnection
          onPress={() => setOpenSheet('confirm')}
        />
      </ButtonRow>
    );
  }

  function renderReversal(payment: OperatorPayment) {
    const refusal = payment.userId === operator.id ? 'SELF_APPROVAL' : payment.reversalRefusal;
    return (
      <RowGroup>
        <ListRow
          icon={Undo2}
          tone={refusal === null ? 'danger' : 'neutral'}
          title={t('operatorPayments.reverse.action')}
          subtitle={t(refusal === null ? 'operatorPayments.reverse.hint' : `errors.${refusal}`)}
          onPress={refusal === null ? () => setOpenSheet('reverse') : undefined}
        />
      </RowGroup>
    );
  }

  return (
    <QueryScreen
      query={query}
      title={t('payments.title')}
      subtitle={query.data?.userName ?? undefined}
      skeleton={['status', 'details', 'row']}
      footer={renderFooter}
    >
      {(payment) => (
        <>
          <PaymentHeading payment={payment} status={t(`ui.paymentState.${payment.state}`)} />
          <PaymentNotices payment={payment} />
          <PaymentDetails payment={payment} />
          {payment.state === 'Confirmed' && renderReversal(payment)}
          {openSheet === 'confirm' && (
            <ConfirmPaymentSheet payment={payment} onClose={closeSheet} />
          )}
          {openSheet === 'reject' && <RejectPaymentSheet payment={payment} onClose={closeSheet} />}
          {openSheet === 'reverse' && (
            <ReversePaymentSheet payment={payment} onClose={closeSheet} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
