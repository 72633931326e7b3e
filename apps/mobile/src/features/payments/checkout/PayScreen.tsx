import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, QueryScreen } from '../../../ui';
import { PaymentRows } from '../PaymentRows';
import { useInstalmentQuote, useStartPayment, type InstalmentQuote } from '../queries';
import { PayForm } from './PayForm';
import { useSubmittedQuote } from './use-submitted-quote';

export function PayScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useInstalmentQuote(membershipId);
  const startPayment = useStartPayment();
  const quote = useSubmittedQuote(query.data, startPayment);

  if (quote?.isPayable && quote.payablePaise > 0) {
    return (
      <PayForm
        membershipId={membershipId}
        quote={quote}
        query={query}
        startPayment={startPayment}
      />
    );
  }
  return (
    <QueryScreen
      query={query}
      title={t('payments.pay.title')}
      skeleton={['summary', 'details', 'options']}
    >
      {(loadedQuote) => <NothingPayable quote={loadedQuote} />}
    </QueryScreen>
  );
}

function NothingPayable({ quote }: { quote: InstalmentQuote }) {
  const { t } = useTranslation();

  if (quote.outstandingPaise > 0 && quote.unconfirmedPayments.length > 0) {
    return (
      <>
        <EmptyState
          illustration="ledger"
          title={t('payments.pay.coveredTitle')}
          message={t('payments.pay.coveredMessage')}
        />
        <PaymentRows payments={quote.unconfirmedPayments} navigation="replace" />
      </>
    );
  }
  return (
    <EmptyState
      illustration={quote.isPayable ? 'success' : 'ledger'}
      title={t('payments.pay.nothingDueTitle')}
      message={t(quote.isPayable ? 'payments.pay.nothingDueMessage' : 'errors.TICKET_NOT_PAYABLE')}
      action={{ label: t('ui.actions.done'), onPress: navigateBack }}
    />
  );
}
