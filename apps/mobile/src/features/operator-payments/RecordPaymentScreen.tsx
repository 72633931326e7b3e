import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlockedState, navigateBack, QueryScreen } from '../../ui';
import { useInstalmentQuote } from '../payments';
import { CounterForm } from './CounterForm';
import { TicketSearch } from './TicketSearch';

export function RecordPaymentScreen() {
  const { membershipId } = useLocalSearchParams<{ membershipId?: string }>();
  if (membershipId === undefined) return <TicketSearch />;
  return <Counter key={membershipId} membershipId={membershipId} />;
}

function Counter({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation();
  // Another person's dues are not kept on the operator's phone.
  const query = useInstalmentQuote(membershipId, { isPersisted: false });

  if (query.data?.isPayable) {
    return <CounterForm membershipId={membershipId} quote={query.data} query={query} />;
  }
  return (
    <QueryScreen
      query={query}
      title={t('operatorPayments.counter.title')}
      skeleton={['summary', 'details', 'field']}
    >
      {() => (
        <BlockedState
          title={t('operatorPayments.counter.nothingDue')}
          message={t('errors.TICKET_NOT_PAYABLE')}
          action={{ label: t('ui.actions.done'), onPress: navigateBack }}
        />
      )}
    </QueryScreen>
  );
}
