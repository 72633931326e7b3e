import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { selectPaymentSummaries } from '../payments/list-payments.ts';

/** Adds to each item of a page the summary of its payment, or null. */
export async function attachPayments<Item extends { paymentId: string | null }>(
  context: Context,
  items: Item[],
) {
  const paymentIds = items.flatMap(({ paymentId }) => paymentId ?? []);
  const payments = await selectPaymentSummaries(context)
    .where(sql<boolean>`payments.id = any(${paymentIds})`)
    .execute();
  return items.map((item) => ({
    ...item,
    payment: payments.find(({ id }) => id === item.paymentId) ?? null,
  }));
}
