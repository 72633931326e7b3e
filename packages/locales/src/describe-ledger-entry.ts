import type { LedgerEntryType } from '@chit/domain';

import { describePaymentMonths } from './describe-payment.ts';
import type { Translator } from './i18n.ts';

type DescribedEntry = {
  type: LedgerEntryType;
  sourceType: string;
  amountPaise: number;
  isCorrection: boolean;
  membershipId: string | null;
  settledMonthNumber: number | null;
  firstMonthNumber: number | null;
  lastMonthNumber: number | null;
};

function describeInstalment(t: Translator, entry: DescribedEntry): string {
  if (entry.isCorrection) return t('ledger.entries.paymentReversed');
  if (entry.membershipId === null) return t('ledger.entries.unappliedPayment');
  return describePaymentMonths(t, entry);
}

/** A removal moves the ticket's dividends from the removed membership to its successor. */
function describeDividend(t: Translator, entry: DescribedEntry): string {
  if (entry.sourceType !== 'Removal') {
    return t('ledger.entries.dividend', { monthNumber: entry.settledMonthNumber });
  }
  return t(
    entry.amountPaise < 0 ? 'ledger.entries.dividendsWithdrawn' : 'ledger.entries.earlierDividends',
  );
}

/** Returns a short reason for `entry`, for the Ledger screen and the statement. */
export function describeLedgerEntry(t: Translator, entry: DescribedEntry): string {
  switch (entry.type) {
    case 'Instalment':
      return describeInstalment(t, entry);
    case 'Dividend':
      return describeDividend(t, entry);
    case 'Discount':
      return t('ledger.entries.discount', { monthNumber: entry.settledMonthNumber });
    case 'Fee':
      return t(entry.sourceType === 'Removal' ? 'ledger.entries.removalFee' : 'ledger.entries.gst');
    case 'Prize':
    case 'Refund':
      return t('ledger.entries.paidOut');
  }
}
