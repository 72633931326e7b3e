import {
  getCurrentMonthNumber,
  getNextInstalment,
  isDemandedByNotice,
  sumPaise,
  type InstalmentState,
  type PaymentState,
} from '@chit/domain';

import {
  addInstalmentStates,
  sumPendingPayments,
  type Instalment,
} from '../instalments/instalment-states.ts';
import type { ChitPhase } from './schemas.ts';
import type { ChitRow } from './select-chits.ts';

type UnconfirmedPayment = { state: PaymentState; amountPaise: number };
type ChitWithDues<Payment = UnconfirmedPayment> = ChitRow & {
  instalments: Instalment[];
  unconfirmedPayments: Payment[];
};

function getPhase({ removedAt, groupStatus }: ChitRow): ChitPhase {
  if (removedAt !== null) return 'Removed';
  switch (groupStatus) {
    case 'Draft':
    case 'Open':
    case 'Full':
      return 'NotStarted';
    case 'Running':
    case 'Closed':
    case 'Cancelled':
      return groupStatus;
  }
}

function countInState(instalments: { state: InstalmentState }[], state: InstalmentState): number {
  return instalments.filter((instalment) => instalment.state === state).length;
}

/**
 * A cancelled group's refund is deducted from its only instalment. This adds it back, so that the
 * instalment remains the record of what she paid, as those of a removed membership do.
 */
function restoreRefundedAmount(chit: ChitWithDues): Instalment[] {
  if (getPhase(chit) !== 'Cancelled') return chit.instalments;
  return chit.instalments.map((instalment) => ({
    ...instalment,
    paidPaise: instalment.paidPaise + chit.refundedPaise,
  }));
}

/** Whether Pending payments cover all that the chit's removal notice still demands. */
function isNoticePaymentPending(chit: ChitWithDues): boolean {
  const demandedPaise = sumPaise(
    chit.instalments
      .filter(({ dueDate }) => isDemandedByNotice(dueDate, chit.removalNoticeAt))
      .map(({ outstandingPaise }) => outstandingPaise),
  );
  return demandedPaise > 0 && sumPendingPayments(chit.unconfirmedPayments) >= demandedPaise;
}

/** Adds what depends on the date and on unconfirmed payments. Instalments are oldest first. */
export function summarizeChit<Payment extends UnconfirmedPayment>(
  chit: ChitWithDues<Payment>,
  today: string,
) {
  const instalments = addInstalmentStates(
    restoreRefundedAmount(chit),
    chit.unconfirmedPayments,
    today,
  );
  const unconfirmedPaise = sumPaise(chit.unconfirmedPayments.map(({ amountPaise }) => amountPaise));
  const hasEnded = chit.endedAt !== null;
  const owedInstalments = instalments.filter(({ outstandingPaise }) => outstandingPaise > 0);

  return {
    ...chit,
    instalments,
    phase: getPhase(chit),
    removalNoticeAt: hasEnded ? null : chit.removalNoticeAt,
    isNoticePaymentPending: isNoticePaymentPending(chit),
    currentMonthNumber: getCurrentMonthNumber(chit),
    paidCount: countInState(instalments, 'Paid'),
    overdueCount: countInState(owedInstalments, 'Overdue'),
    pendingCount: countInState(owedInstalments, 'Pending'),
    totalPaidPaise: sumPaise(instalments.map(({ paidPaise }) => paidPaise)) + chit.excessPaise,
    nextInstalment: hasEnded ? null : getNextInstalment({ ...chit, unconfirmedPaise }, today),
  };
}
