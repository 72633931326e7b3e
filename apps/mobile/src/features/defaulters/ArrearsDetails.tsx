import { countDaysBetween, formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import {
  AmountHeading,
  Chip,
  DetailRow,
  ListRow,
  Notice,
  RowGroup,
  Section,
  SummaryCard,
} from '../../ui';
import { SubscriberLinkRow } from '../subscribers/SubscriberLinkRow';
import type { Defaulter } from './queries';
import { ReminderButtons } from './ReminderButtons';
import { RemovalProgress } from './RemovalProgress';

export function ArrearsDetails({ defaulter }: { defaulter: Defaulter }) {
  const { t } = useTranslation();
  const today = useToday();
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
      <Section title={t('prizes.amounts.setOff')}>
        <RowGroup>
          {defaulter.overdueInstalments.map(({ monthNumber, dueDate, outstandingPaise }) => (
            <ListRow
              key={monthNumber}
              title={formatRupees(outstandingPaise)}
              subtitle={t('groups.ticket.instalment', { monthNumber, dueDate })}
              trailing={
                <Chip
                  tone="danger"
                  label={t('defaulters.age', { ageDays: countDaysBetween(dueDate, today) })}
                />
              }
            />
          ))}
        </RowGroup>
      </Section>
      <RemovalProgress defaulter={defaulter} />
    </>
  );
}
