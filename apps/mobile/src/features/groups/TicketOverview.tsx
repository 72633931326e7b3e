import { formatPhoneNumber, formatRupees, sumPaise } from '@chit/domain';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { AmountHeading, ListRow, Notice, RowGroup, Stat, StatRow, SummaryCard } from '../../ui';
import { describeHolder } from './describe-holder';
import { PledgeNotice } from './PledgeNotice';
import type { Ticket } from './queries';

export function TicketOverview({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { removalNoticeAt, removedAt } = ticket;

  return (
    <>
      {removalNoticeAt !== null && removedAt === null && (
        <Notice
          tone="warning"
          message={t('groups.ticket.noticeSent', { removalNoticeAt })}
          onPress={() => router.push(`/operator/defaulters/${ticket.id}`)}
        />
      )}
      <PledgeNotice ticket={ticket} />
      <DuesCard ticket={ticket} />
      <TicketLinks ticket={ticket} />
    </>
  );
}

function DuesCard({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { isVacant, overduePaise, excessPaise } = ticket;
  const paidPaise =
    sumPaise(ticket.instalments.map((instalment) => instalment.paidPaise)) + excessPaise;

  return (
    <SummaryCard>
      <AmountHeading
        label={t(isVacant ? 'explore.arrears.total' : 'groups.toCollect')}
        amountPaise={ticket.outstandingPaise}
      />
      {!isVacant && (
        <StatRow>
          <Stat
            label={t('ui.instalmentState.Overdue')}
            value={formatRupees(overduePaise)}
            color={overduePaise > 0 ? 'danger' : 'text'}
          />
          <Stat label={t('groups.ticket.totalPaid')} value={formatRupees(paidPaise)} />
          {excessPaise > 0 && (
            <Stat label={t('payments.months.none')} value={formatRupees(excessPaise)} />
          )}
        </StatRow>
      )}
    </SummaryCard>
  );
}

function TicketLinks({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { userId, holderPhone, prize, group, balancePaise } = ticket;
  const isRefundable =
    balancePaise > 0 && (ticket.removedAt !== null || group.status === 'Cancelled');

  return (
    <RowGroup>
      <ListRow
        icon={User}
        title={describeHolder(t, ticket)}
        subtitle={holderPhone === null ? undefined : formatPhoneNumber(holderPhone)}
        onPress={userId === null ? undefined : () => router.push(`/operator/subscribers/${userId}`)}
      />
      {prize && (
        <ListRow
          icon={Trophy}
          tone="warning"
          title={t('groups.ticket.prize', prize)}
          subtitle={t(
            prize.paidAt === null ? 'groups.ticket.prizeUnpaid' : 'groups.ticket.prizePaid',
            prize,
          )}
          onPress={() => router.push(`/operator/prizes/${ticket.id}`)}
        />
      )}
      {isRefundable && (
        <ListRow
          icon={Undo2}
          tone="warning"
          title={formatRupees(balancePaise)}
          subtitle={t('groups.cancellation.refund')}
          onPress={() => router.push(`/operator/refunds/${ticket.id}`)}
        />
      )}
      <ListRow
        icon={Users}
        tone="info"
        title={group.code}
        subtitle={group.planName}
        onPress={() => router.push(`/operator/groups/${group.id}`)}
      />
    </RowGroup>
  );
}
