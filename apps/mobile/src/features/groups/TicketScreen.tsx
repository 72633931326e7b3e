import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FilterTabs, QueryScreen } from '../../ui';
import { useTicket, type Ticket } from './queries';
import { TicketOverview } from './TicketOverview';
import { TicketStatusChip } from './TicketStatusChip';
import { TicketCertificates, TicketInstalments, TicketPayments } from './TicketTabs';

const TABS = ['instalments', 'payments', 'certificates'] as const;

function acceptsPayments({ isVacant, removedAt, group }: Ticket): boolean {
  return (
    !isVacant && removedAt === null && group.status !== 'Closed' && group.status !== 'Cancelled'
  );
}

export function TicketScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useTicket(membershipId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('instalments');
  // A certificate is issued to a subscriber, which a vacant or a foreman's ticket lacks.
  const tabs = TABS.filter((value) => value !== 'certificates' || query.data?.userId !== null);

  return (
    <QueryScreen
      query={query}
      title={
        query.data
          ? t('ui.ticket', { ticketNumber: query.data.ticketNumber })
          : t('payments.fields.ticket')
      }
      subtitle={query.data?.group.code}
      headerRight={query.data?.isVacant === false && <TicketStatusChip entry={query.data} />}
      skeleton={['summary', 'rows', 'tabs', 'rows']}
      footer={(ticket) =>
        acceptsPayments(ticket) && (
          <Button
            label={t('operatorPayments.counter.title')}
            onPress={() =>
              router.push({ pathname: '/operator/record-payment', params: { membershipId } })
            }
          />
        )
      }
    >
      {(ticket) => (
        <>
          <TicketOverview ticket={ticket} />
          <FilterTabs
            options={tabs.map((value) => ({ value, label: t(`groups.ticket.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'instalments' && <TicketInstalments ticket={ticket} />}
          {tab === 'payments' && <TicketPayments ticket={ticket} />}
          {tab === 'certificates' && <TicketCertificates ticket={ticket} />}
        </>
      )}
    </QueryScreen>
  );
}
