import { isPayable } from '@chit/domain';
import { describePaymentMonths } from '@chit/locales';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { useActionBlocker } from '../../session';
import {
  Button,
  Chip,
  ListRow,
  PaymentStateChip,
  RootedNotice,
  RowGroup,
  Section,
  Text,
} from '../../ui';
import { describeRemovalNotice, describeUnconfirmedPayment } from '../chits';
import { APPEARANCE_BY_STATE, type PaymentSummary } from '../payments';
import type { Dashboard } from './queries';

type Instalment = Dashboard['duePayments'][number];

interface PaymentListProps {
  dashboard: Dashboard;
  /** Rendered when there is no payment to list. */
  fallback?: ReactNode;
}

interface InstalmentRowProps {
  instalment: Instalment;
  subtitle: string;
}

/** Due payments, then those that await confirmation, then the other running chits. */
export function PaymentList({ dashboard, fallback }: PaymentListProps) {
  const { t } = useTranslation();
  const blocker = useActionBlocker('pay');
  const { duePayments, pendingPayments, activePayments } = dashboard;
  const items = [...duePayments, ...pendingPayments, ...activePayments];
  if (items.length === 0) return fallback;

  /** Names the ticket only where the plan's name is ambiguous. */
  function describeItem(item: Instalment | PaymentSummary): string {
    const { planName, membershipId } = item;
    const months = describePaymentMonths(t, item);
    const isAmbiguous = items.some(
      (other) => other.planName === planName && other.membershipId !== membershipId,
    );
    return `${isAmbiguous ? t('chits.groupTicket', item) : planName} · ${months}`;
  }

  return (
    <Section title={t('chits.tabs.payments')}>
      {blocker?.reason === 'rooted' && (
        <RootedNotice title={t('dashboard.rooted.title')} message={t('dashboard.rooted.message')} />
      )}
      <RowGroup>
        {duePayments.map((instalment) => (
          <DueRow
            key={instalment.membershipId}
            instalment={instalment}
            subtitle={describeItem(instalment)}
            canPay={blocker === null}
          />
        ))}
        {pendingPayments.map((payment) => (
          <PendingRow key={payment.id} payment={payment} subtitle={describeItem(payment)} />
        ))}
        {activePayments.map((instalment) => (
          <ActiveRow
            key={instalment.membershipId}
            instalment={instalment}
            subtitle={describeItem(instalment)}
          />
        ))}
      </RowGroup>
      {blocker?.reason === 'offline' && duePayments.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {blocker.message}
        </Text>
      )}
    </Section>
  );
}

function getDueMessageName({ state, dueDate }: Instalment, today: string) {
  if (state === 'Overdue') return 'overdue';
  return dueDate === today ? 'dueToday' : 'dueOn';
}

function DueRow({ instalment, subtitle, canPay }: InstalmentRowProps & { canPay: boolean }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <ListRow
      hasShortWords={instalment.removalNoticeAt === null}
      icon={CalendarClock}
      tone={instalment.state === 'Overdue' ? 'danger' : 'warning'}
      title={t(`dashboard.payments.${getDueMessageName(instalment, today)}`, instalment)}
      subtitle={subtitle}
      trailing={
        <Button
          compact
          label={t('ui.actions.pay')}
          disabled={!canPay}
          onPress={() => router.push(`/chits/${instalment.membershipId}/pay`)}
        />
      }
    >
      {instalment.removalNoticeAt !== null && (
        <Text variant="caption" color="danger">
          {describeRemovalNotice(t, instalment.removalNoticeAt, today)}
        </Text>
      )}
    </ListRow>
  );
}

function PendingRow({ payment, subtitle }: { payment: PaymentSummary; subtitle: string }) {
  const { t } = useTranslation();

  return (
    <ListRow
      {...APPEARANCE_BY_STATE[payment.state]}
      title={describeUnconfirmedPayment(t, payment)}
      subtitle={
        payment.isJoining ? `${payment.planName} · ${t('dashboard.payments.joining')}` : subtitle
      }
      trailing={<PaymentStateChip state={payment.state} />}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}

function ActiveRow({ instalment, subtitle }: InstalmentRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={Calendar}
      title={t(`dashboard.payments.${isPayable(instalment) ? 'dueOn' : 'upcoming'}`, instalment)}
      subtitle={subtitle}
      trailing={<Chip tone="primary" label={t('dashboard.payments.active')} />}
      onPress={() => router.push(`/chits/${instalment.membershipId}`)}
    />
  );
}
