import { allocatePayments, getInstalmentState, sumPaise, type PaymentState } from '@chit/domain';
import type { Selectable } from 'kysely';

import type { Instalments } from '../../database/schema.generated.ts';

export type Instalment = Selectable<Instalments>;

type PaymentAmount = { state: PaymentState; amountPaise: number };

export function sumPendingPayments(payments: PaymentAmount[]): number {
  const pendingPayments = payments.filter(({ state }) => state === 'Pending');
  return sumPaise(pendingPayments.map(({ amountPaise }) => amountPaise));
}

/** `instalments` are oldest first. Only those that the Pending `payments` reach are Pending. */
export function addInstalmentStates(
  instalments: Instalment[],
  payments: PaymentAmount[],
  today: string,
) {
  const allocationsPaise = allocatePayments(
    sumPendingPayments(payments),
    instalments.map(({ outstandingPaise }) => outstandingPaise),
  );
  return instalments.map((instalment, index) => {
    const hasPendingPayment = allocationsPaise[index] !== 0;
    const state = getInstalmentState({ ...instalment, hasPendingPayment }, today);
    return { ...instalment, state };
  });
}
