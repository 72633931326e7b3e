import { isPayable, toBusinessDate } from '@chit/domain';
import { describePaymentMonths } from '@chit/locales';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useActionBlocker } from '../../session';
import { Button, Chip, ListRow, Notice, PaymentStateChip, RowGroup, Section, Text } from '../../ui';
import { describeRemovalNotice, describeUnconfirmedPayment } from '../chits';
import { APPEARANCE_BY_STATE, type PaymentSummary } from '../payments';
import type { Dashboard } from './queries';
import { useCurrentTime } from './use-current-time';

type Instalment = Dashboard['duePayments'][number];

/** Due payments, then those that await confirmation, then the other running chits. */
export function PaymentList({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const blocker = useActionBlocker('pay');
  const { duePayments, pendingPayments, activePayments } = dashboard;
  if (duePayments.length + pendingPayments.length + activePayments.length === 0) return null;

  return (
    <Section title={t('chits.tabs.payments')}>
      {blocker?.reason === 'rooted' && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t('dashboard.rooted.title')}
          message={t('dashboard.rooted.message')}
          onPress={() => router.push('/branches')}
        />
      )}
      <RowGroup>
        {duePayments.map((instalment) => (
          <DueRow key={instalment.membershipId} instalment={instalment} canPay={blocker === null} />
        ))}
        {pendingPayments.map((payment) => (
          <PendingRow key={payment.id} payment={payment} />
        ))}
        {activePayments.map((instalment) => (
          <ActiveRow key={instalment.membershipId} instalment={instalment} />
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

function DueRow({ instalment, canPay }: { instalment: Instalment; canPay: boolean }) {
  const { t } = useTranslation();
  const today = toBusinessDate(useCurrentTime());

  return (
    <ListRow
      icon={CalendarClock}
      tone={instalment.state === 'Overdue' ? 'danger' : 'warning'}
      title={t(`dashboard.payments.${getDueMessageName(instalment, today)}`, instalment)}
      subtitle={`${instalment.planName} · ${describePaymentMonths(t, instalment)}`}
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
          {describeRemovalNotice(t, instalment.removalNoticeAt)}
        </Text>
      )}
    </ListRow>
  );
}

function PendingRow({ payment }: { payment: PaymentSummary }) {
  const { t } = useTranslation();
  const purpose = payment.isJoining
    ? t('dashboard.payments.joining')
    : describePaymentMonths(t, payment);

  return (
    <ListRow
      {...APPEARANCE_BY_STATE[payment.state]}
      title={describeUnconfirmedPayment(t, payment)}
      subtitle={`${payment.planName} · ${purpose}`}
      trailing={<PaymentStateChip state={payment.state} />}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}

function ActiveRow({ instalment }: { instalment: Instalment }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={Calendar}
      title={t(`dashboard.payments.${isPayable(instalment) ? 'dueOn' : 'upcoming'}`, instalment)}
      subtitle={`${instalment.planName} · ${describePaymentMonths(t, instalment)}`}
      trailing={<Chip tone="primary" label={t('dashboard.payments.active')} />}
      onPress={() => router.push(`/chits/${instalment.membershipId}`)}
    />
  );
}
