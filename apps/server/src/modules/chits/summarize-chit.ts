import {
  allocatePayments,
  getCurrentMonthNumber,
  getInstalmentState,
  getNextInstalment,
  sumPaise,
  type InstalmentState,
  type PaymentState,
} from '@chit/domain';
import type { Selectable } from 'kysely';

import type { Instalments } from '../../database/schema.generated.ts';
import type { ChitPhase } from './schemas.ts';
import type { ChitRow } from './select-chits.ts';

type Instalment = Selectable<Instalments>;
type UnconfirmedPayment = { state: PaymentState; amountPaise: number };

function getPhase({ removedAt, groupStatus }: ChitRow): ChitPhase {
  if (removedAt !== null) return 'Removed';
  switch (groupStatus) {
    case 'Draft':
    case 'Open':
    case 'Full':
      return 'NotStarted';
    default:
      return groupStatus;
  }
}

function sumPayments(payments: UnconfirmedPayment[]): number {
  return sumPaise(payments.map(({ amountPaise }) => amountPaise));
}

function countInState(instalments: { state: InstalmentState }[], state: InstalmentState): number {
  return instalments.filter((instalment) => instalment.state === state).length;
}

/** Only the instalments that `pendingPaise` reaches, oldest first, are Pending. */
function addInstalmentStates(instalments: Instalment[], pendingPaise: number, today: string) {
  const allocationsPaise = allocatePayments(
    pendingPaise,
    instalments.map(({ outstandingPaise }) => outstandingPaise),
  );
  return instalments.map((instalment, index) => {
    const hasPendingPayment = allocationsPaise[index] !== 0;
    const state = getInstalmentState({ ...instalment, hasPendingPayment }, today);
    return { ...instalment, state };
  });
}

/** Adds what depends on the date and on unconfirmed payments. Instalments are oldest first. */
export function summarizeChit<Payment extends UnconfirmedPayment>(
  chit: ChitRow & { instalments: Instalment[]; unconfirmedPayments: Payment[] },
  today: string,
) {
  const pendingPayments = chit.unconfirmedPayments.filter(({ state }) => state === 'Pending');
  const instalments = addInstalmentStates(chit.instalments, sumPayments(pendingPayments), today);
  const unconfirmedPaise = sumPayments(chit.unconfirmedPayments);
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
