import { toBusinessDate } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { Notice } from '../../ui';
import { useTicket } from '../groups/queries';
import type { PaymentSummary } from '../payments';

interface DuplicateNoticeProps {
  membershipId: string;
  amountPaise: number;
}

function isConfirmedOn({ state, confirmedAt }: PaymentSummary, date: string): boolean {
  if (state !== 'Confirmed' || confirmedAt === null) return false;
  return toBusinessDate(new Date(confirmedAt)) === date;
}

/** An idempotency key is stored on one phone, so it cannot stop a second entry from another. */
export function DuplicateNotice({ membershipId, amountPaise }: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const equalPayment = useTicket(membershipId).data?.payments.find(
    (payment) => payment.amountPaise === amountPaise && isConfirmedOn(payment, today),
  );
  if (equalPayment === undefined) return null;

  return (
    <Notice
      tone="warning"
      title={t('operatorPayments.counter.duplicateTitle', { amountPaise })}
      message={t('operatorPayments.counter.duplicateMessage', {
        method: t(`ui.paymentMethod.${equalPayment.method}`),
        confirmedAt: equalPayment.confirmedAt,
      })}
    />
  );
}
