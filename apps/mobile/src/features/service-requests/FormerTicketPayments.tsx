import { useTranslation } from 'react-i18next';

import { Button, QueryView, RowGroup, Section } from '../../ui';
import { PaymentHistoryRow, useOwnPayments } from '../payments';

/** Receipts stay with the payer, although a transfer takes the chit and its ledger off her screens. */
export function FormerTicketPayments({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation();
  const query = useOwnPayments(membershipId);
  if (query.data?.length === 0) return null;

  return (
    <Section title={t('serviceRequests.transfer.yourPayments')}>
      <QueryView query={query} skeleton={['rows']}>
        {(payments) => (
          <RowGroup>
            {payments.map((payment) => (
              <PaymentHistoryRow key={payment.id} payment={payment} />
            ))}
            {query.hasNextPage && (
              <Button
                compact
                variant="text"
                label={t('serviceRequests.transfer.earlierPayments')}
                busy={query.isFetchingNextPage}
                requiresConnection
                onPress={query.fetchNextPage}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
