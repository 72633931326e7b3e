import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Button, Card, DetailRow, Divider, ListRow, navigateBack, RowGroup } from '../../../ui';
import { PaymentBreakdown } from '../PaymentBreakdown';
import { PaymentHeading } from '../PaymentHeading';
import { DeadlineNotice } from './DeadlineNotice';
import { PaymentLayout, type PaymentViewProps } from './PaymentLayout';
import { ReferenceCard, SendReferenceButton } from './ReferenceCard';
import { useReferenceForm } from './use-reference-form';

export function PendingView({ payment, query }: PaymentViewProps) {
  const { t } = useTranslation();
  const form = useReferenceForm(payment);
  const footer = form.isSent ? (
    <Button label={t('ui.actions.done')} onPress={navigateBack} />
  ) : (
    <SendReferenceButton form={form} />
  );

  return (
    <PaymentLayout payment={payment} query={query} footer={footer}>
      <PaymentHeading payment={payment} status={t('payments.pending.status')} />
      <DeadlineNotice payment={payment} />
      <ReferenceCard form={form} label={t('payments.pending.referenceLabel')} />
      <Card gap="sm">
        <PaymentBreakdown {...payment} paidEarlierLabel={t('payments.breakdown.otherPayments')} />
        <Divider dashed />
        <DetailRow label={t('payments.fields.reference')} value={payment.reference} />
      </Card>
      <RowGroup>
        <ListRow
          icon={RotateCcw}
          tone="warning"
          title={t('payments.pending.retryTitle')}
          subtitle={t('payments.pending.retryHint')}
          onPress={() => router.push(`/payments/${payment.id}?view=retry`)}
        />
      </RowGroup>
    </PaymentLayout>
  );
}
