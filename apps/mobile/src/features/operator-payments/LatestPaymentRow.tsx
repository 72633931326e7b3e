import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Skeleton } from '../../ui';
import { useTicket } from '../groups/queries';
import { APPEARANCE_BY_STATE } from '../payments';

/** Lets the operator see that the money is already recorded, as from a colleague's phone. */
export function LatestPaymentRow({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation();
  const { data: ticket, isLoading } = useTicket(membershipId);
  if (isLoading) return <Skeleton shapes={['row']} />;
  const payment = ticket?.payments.find(({ state }) => state === 'Confirmed');
  if (payment === undefined) return null;
  const { id, amountPaise, method, confirmedAt } = payment;

  return (
    <RowGroup>
      <ListRow
        {...APPEARANCE_BY_STATE.Confirmed}
        title={t('operatorPayments.counter.latestPayment', { amountPaise })}
        subtitle={`${t(`ui.paymentMethod.${method}`)} · ${t('payments.instant', { instant: confirmedAt })}`}
        onPress={() => router.push(`/operator/payments/${id}`)}
      />
    </RowGroup>
  );
}
