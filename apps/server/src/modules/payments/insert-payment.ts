import { HOUR_MS, PAYMENT_EXPIRY_HOURS, type Coverage, type PaymentMethod } from '@chit/domain';

import type { PayerType } from '../../database/schema.generated.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Payment } from './get-payment.ts';
import { generateReference } from './payment-reference.ts';

export interface NewPayment extends Partial<Coverage> {
  groupId: string;
  membershipId: string;
  userId: string | null;
  method: PaymentMethod;
  amountPaise: number;
  isJoining?: boolean;
  payerType?: PayerType;
  guarantorName?: string;
}

/** Inserts an Initiated payment with a new reference. The caller holds the group's lock. */
export async function insertPayment(transaction: Transaction, input: NewPayment): Promise<Payment> {
  const now = transaction.clock.getTime();
  const payment = await transaction.database
    .insertInto('payments')
    .values({
      ...input,
      reference: generateReference(),
      state: 'Initiated',
      quotedPaise: input.amountPaise,
      createdAt: now,
      expiresAt: new Date(now.getTime() + PAYMENT_EXPIRY_HOURS * HOUR_MS),
    })
    .onConflict((conflict) => conflict.column('reference').doNothing())
    .returningAll()
    .executeTakeFirst();
  // No row means that the random reference was taken.
  return payment ?? insertPayment(transaction, input);
}
