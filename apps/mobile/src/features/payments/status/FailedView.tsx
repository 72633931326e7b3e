import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice } from '../../../ui';
import { PaymentFields } from '../PaymentFields';
import { PaymentHeading } from '../PaymentHeading';
import type { Payment } from '../queries';
import { HelpRow } from './HelpRow';
import { PaymentLayout, type PaymentViewProps } from './PaymentLayout';
import { ReferenceCard, SendReferenceButton } from './ReferenceCard';
import { useReferenceForm } from './use-reference-form';

export function FailedView({ payment, query }: PaymentViewProps) {
  const { t } = useTranslation();
  const form = useReferenceForm(payment);
  const { isJoining, isTicketHolder, groupId, membershipId } = payment;
  const restartButton = (isJoining || isTicketHolder) && (
    <Button
      // Once she has said that the money left her account, paying again is not the main action.
      variant={form.isSent ? 'secondary' : 'primary'}
      label={t(isJoining ? 'payments.failed.joinAgain' : 'payments.failed.payAgain')}
      onPress={() => router.replace(isJoining ? `/join/${groupId}` : `/chits/${membershipId}/pay`)}
    />
  );

  return (
    <PaymentLayout
      payment={payment}
      query={query}
      footer={form.isEdited ? <SendReferenceButton form={form} /> : restartButton}
    >
      <PaymentHeading payment={payment} status={t('payments.failed.status')} />
      <FailureNotice payment={payment} />
      <ReferenceCard form={form} label={t('payments.failed.referenceLabel')} />
      <Card gap="sm">
        <PaymentFields payment={payment} />
      </Card>
      <HelpRow />
    </PaymentLayout>
  );
}

function FailureNotice({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { failureCause, reason, isJoining, ticketNumber } = payment;
  if (failureCause === null) return null;

  const cause = t(`payments.failed.${failureCause}`);
  const details: string[] = [];
  if (reason !== null) details.push(t('payments.failed.reason', { reason }));
  if (isJoining) details.push(t('payments.failed.holdReleased', { ticketNumber }));
  if (details.length === 0) return <Notice tone="warning" message={cause} />;
  return <Notice tone="warning" title={cause} message={details.join('\n')} />;
}
