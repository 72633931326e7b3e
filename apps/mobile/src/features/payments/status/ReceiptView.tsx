import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, ListRow, RowGroup, SuccessView } from '../../../ui';
import { PaymentBreakdown } from '../PaymentBreakdown';
import { PaymentFields } from '../PaymentFields';
import { ReceiptButtons } from '../ReceiptButtons';
import { PaymentLayout, type PaymentViewProps } from './PaymentLayout';

export function ReceiptView({ payment, query }: PaymentViewProps) {
  const { t } = useTranslation();
  const { isTicketHolder, ticketNumber } = payment;
  const hasJoined = payment.isJoining && isTicketHolder;
  const chitPath = `/chits/${payment.membershipId}`;
  const footer = isTicketHolder && (
    <Button label={t('payments.receipt.viewChit')} onPress={() => router.dismissTo(chitPath)} />
  );

  return (
    <PaymentLayout
      payment={payment}
      query={query}
      title={t('payments.receipt.title')}
      footer={footer}
    >
      <SuccessView
        title={
          hasJoined
            ? t('payments.receipt.joined', { ticketNumber })
            : t('payments.receipt.received')
        }
        amountPaise={payment.amountPaise}
      />
      <ReceiptButtons payment={payment} />
      {hasJoined && (
        <RowGroup>
          <ListRow
            icon={FilePenLine}
            title={t('payments.receipt.agreementTitle')}
            subtitle={t('payments.receipt.agreementHint')}
            onPress={() => router.push(`${chitPath}/agreement`)}
          />
        </RowGroup>
      )}
      <Card gap="sm">
        <PaymentBreakdown {...payment} />
        <Divider dashed />
        <PaymentFields payment={payment} />
      </Card>
    </PaymentLayout>
  );
}
