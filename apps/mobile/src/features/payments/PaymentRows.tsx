import { formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, PaymentStateChip, RowGroup } from '../../ui';
import { APPEARANCE_BY_STATE } from './payment-appearance';
import type { PaymentSummary } from './queries';

interface PaymentRowsProps {
  payments: PaymentSummary[];
  /** The route under which a row opens its payment. */
  basePath?: '/payments' | '/operator/payments';
  /** `replace` closes the current screen, which discards the idempotency keys of its commands. */
  navigation?: 'push' | 'replace';
}

export function PaymentRows({
  payments,
  basePath = '/payments',
  navigation = 'push',
}: PaymentRowsProps) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {payments.map(({ id, state, amountPaise, planName, ticketNumber }) => (
        <ListRow
          key={id}
          {...APPEARANCE_BY_STATE[state]}
          title={formatRupees(amountPaise)}
          subtitle={`${planName} · ${t('ui.ticket', { ticketNumber })}`}
          trailing={<PaymentStateChip state={state} />}
          chevron
          onPress={() => router[navigation](`${basePath}/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
