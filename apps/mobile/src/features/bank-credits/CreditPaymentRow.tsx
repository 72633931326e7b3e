import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, TicketBadge, useIsRowWidthLimited } from '../../ui';
import type { BankCredit } from './queries';

interface CreditPaymentRowProps {
  payment: NonNullable<BankCredit['payment']>;
}

export function CreditPaymentRow({ payment }: CreditPaymentRowProps) {
  const { t } = useTranslation();
  const isWidthLimited = useIsRowWidthLimited();

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={payment.ticketNumber} />}
      title={payment.userName ?? t('payments.foreman')}
      subtitle={`${payment.groupCode} · ${t(`ui.paymentState.${payment.state}`)}`}
      chevron={!isWidthLimited}
      onPress={() => router.push(`/operator/payments/${payment.id}`)}
    />
  );
}
