import { useTranslation } from 'react-i18next';

import { ConfirmSheet, DetailRow } from '../../ui';
import type { InstalmentQuote } from '../payments';
import type { CounterPayment } from './queries';

interface CounterSheetProps {
  quote: InstalmentQuote;
  payment: CounterPayment;
  command: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function CounterSheet({ quote, payment, command, ...sheetProps }: CounterSheetProps) {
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
      <DetailRow label={t('payments.fields.chit')} value={t('chits.groupTicket', quote)} />
      <DetailRow
        label={t('operatorPayments.form.method')}
        value={t(`ui.paymentMethod.${payment.method}`)}
      />
    </ConfirmSheet>
  );
}
