import { formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Card, DetailRow, Notice, RowGroup, Section, SummaryCard } from '../../ui';
import { SubscriberLinkRow } from '../subscribers/SubscriberLinkRow';
import type { Defaulter } from './queries';
import { ReminderButtons } from './ReminderButtons';
import { RemovalProgress } from './RemovalProgress';

export function ArrearsDetails({ defaulter }: { defaulter: Defaulter }) {
  const { t } = useTranslation();
  const { userId, userName, phone, pendingPaymentId } = defaulter;

  return (
    <>
      <SummaryCard gap="sm">
        <AmountHeading
          label={t('ui.instalmentState.Overdue')}
          amountPaise={defaulter.overduePaise}
        />
        <DetailRow
          label={t('groups.ticket.totalPaid')}
          value={formatRupees(defaulter.cashPaidPaise)}
        />
      </SummaryCard>
      {pendingPaymentId !== null && (
        <Notice
          message={t('defaulters.pendingPayment')}
          onPress={() => router.push(`/operator/payments/${pendingPaymentId}`)}
        />
      )}
      <RowGroup>
        <SubscriberLinkRow user={{ id: userId, name: userName, phone }} />
      </RowGroup>
      <ReminderButtons defaulter={defaulter} />
      <RemovalProgress defaulter={defaulter} />
      <Section title={t('prizes.amounts.setOff')}>
        <Card gap="sm">
          {defaulter.overdueInstalments.map(({ monthNumber, dueDate, outstandingPaise }) => (
            <DetailRow
              key={monthNumber}
              label={t('defaulters.month', { monthNumber })}
              hint={t('defaulters.dueOn', { dueDate })}
              value={formatRupees(outstandingPaise)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
