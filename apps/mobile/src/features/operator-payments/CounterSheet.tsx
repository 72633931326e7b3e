import { useTranslation } from 'react-i18next';

import { ConfirmSheet, DetailRow } from '../../ui';
import type { InstalmentQuote } from '../payments';
import { DuplicateNotice } from './DuplicateNotice';
import type { CounterPayment } from './queries';

interface CounterSheetProps {
  membershipId: string;
  quote: InstalmentQuote;
  payment: CounterPayment;
  command: { isIdle: boolean; isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function CounterSheet({
  membershipId,
  quote,
  payment,
  command,
  ...sheetProps
}: CounterSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      visible
      title={quote.holder?.name ?? t('payments.foreman')}
      amount={{ label: t('operatorPayments.form.amount'), amountPaise: payment.amountPaise }}
      message={t('operatorPayments.confirm.effect')}
      confirmLabel={t('operatorPayments.counter.title')}
      busy={command.isPending}
      error={command.error}
    >
      {/* Once the command is sent, the equal payment may be its own result. */}
      {command.isIdle && (
        <DuplicateNotice membershipId={membershipId} amountPaise={payment.amountPaise} />
      )}
      <DetailRow label={t('payments.fields.chit')} value={t('chits.groupTicket', quote)} />
      <DetailRow
        label={t('operatorPayments.form.method')}
        value={t(`ui.paymentMethod.${payment.method}`)}
      />
    </ConfirmSheet>
  );
}
