import {
  getCurrentMonthNumber,
  getNextInstalment,
  sumPaise,
  type InstalmentState,
  type PaymentState,
} from '@chit/domain';

import { addInstalmentStates, type Instalment } from '../instalments/instalment-states.ts';
import type { ChitPhase } from './schemas.ts';
import type { ChitRow } from './select-chits.ts';

type UnconfirmedPayment = { state: PaymentState; amountPaise: number };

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

/** Adds what depends on the date and on unconfirmed payments. Instalments are oldest first. */
export function summarizeChit<Payment extends UnconfirmedPayment>(
  chit: ChitRow & { instalments: Instalment[]; unconfirmedPayments: Payment[] },
  today: string,
) {
  const instalments = addInstalmentStates(chit.instalments, chit.unconfirmedPayments, today);
  const unconfirmedPaise = sumPaise(chit.unconfirmedPayments.map(({ amountPaise }) => amountPaise));
  const hasEnded = chit.endedAt !== null;
  const owedInstalments = instalments.filter(({ outstandingPaise }) => outstandingPaise > 0);

  return {
    ...chit,
    instalments,
    phase: getPhase(chit),
    removalNoticeAt: hasEnded ? null : chit.removalNoticeAt,
    currentMonthNumber: getCurrentMonthNumber(chit),
    paidCount: countInState(instalments, 'Paid'),
    overdueCount: countInState(owedInstalments, 'Overdue'),
    pendingCount: countInState(owedInstalments, 'Pending'),
    totalPaidPaise: sumPaise(instalments.map(({ paidPaise }) => paidPaise)) + chit.excessPaise,
    nextInstalment: hasEnded ? null : getNextInstalment({ ...chit, unconfirmedPaise }, today),
  };
}
