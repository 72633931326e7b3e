import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice } from '../../../ui';
import { PaymentFields } from '../PaymentFields';
import { PaymentHeading } from '../PaymentHeading';
import { ReceiptButtons } from '../ReceiptButtons';
import { HelpRow } from './HelpRow';
import { PaymentLayout, type PaymentViewProps } from './PaymentLayout';

export function ReversedView({ payment, query }: PaymentViewProps) {
  const { t } = useTranslation();
  const footer = payment.isTicketHolder && (
    <Button
      label={t('payments.reversed.seeDues')}
      onPress={() => router.push(`/chits/${payment.membershipId}/pay`)}
    />
  );

  return (
    <PaymentLayout payment={payment} query={query} footer={footer}>
      <PaymentHeading payment={payment} status={t('payments.reversed.status')} />
      <Notice
        tone="warning"
        title={t('payments.reversed.title')}
        message={t('payments.failed.reason', { reason: payment.reason })}
      />
      <Card gap="sm">
        <PaymentFields payment={payment} />
      </Card>
      <ReceiptButtons payment={payment} />
      <HelpRow />
    </PaymentLayout>
  );
}
