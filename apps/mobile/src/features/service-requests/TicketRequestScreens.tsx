import type { TicketRequestType } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../ui';
import { useTicketOptions } from './queries';
import { TicketRequestForm } from './TicketRequestForm';

export function TransferScreen() {
  return <TicketRequestScreen type="Transfer" />;
}

export function PledgeReleaseScreen() {
  return <TicketRequestScreen type="PledgeRelease" />;
}

function TicketRequestScreen({ type }: { type: TicketRequestType }) {
  const { t } = useTranslation();
  const query = useTicketOptions(type);

  return (
    <QueryBoundary
      title={t(`ui.serviceRequestType.${type}`)}
      query={query}
      skeleton={['summary', 'options', 'field']}
    >
      {({ items }) => (
        <TicketRequestForm
          type={type}
          tickets={items.filter(({ refusal }) => refusal !== 'TICKET_NOT_PLEDGED')}
        />
      )}
    </QueryBoundary>
  );
}
