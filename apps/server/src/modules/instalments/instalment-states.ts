import { allocatePayments, getInstalmentState, sumPaise, type PaymentState } from '@chit/domain';
import type { Selectable } from 'kysely';

import type { Instalments } from '../../database/schema.generated.ts';

export type Instalment = Selectable<Instalments>;

/** `instalments` are oldest first. Only those that the Pending `payments` reach are Pending. */
export function addInstalmentStates(
  instalments: Instalment[],
  payments: { state: PaymentState; amountPaise: number }[],
  today: string,
) {
  const pendingPayments = payments.filter(({ state }) => state === 'Pending');
  const allocationsPaise = allocatePayments(
    sumPaise(pendingPayments.map(({ amountPaise }) => amountPaise)),
    instalments.map(({ outstandingPaise }) => outstandingPaise),
  );
  return instalments.map((instalment, index) => {
    const hasPendingPayment = allocationsPaise[index] !== 0;
    const state = getInstalmentState({ ...instalment, hasPendingPayment }, today);
    return { ...instalment, state };
  });
}
