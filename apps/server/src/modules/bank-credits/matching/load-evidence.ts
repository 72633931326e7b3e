import { sql } from 'kysely';

import type { Context } from '../../../context.ts';
import { findPaymentReferences } from '../../payments/payment-reference.ts';
import type { Transfer } from '../get-credit.ts';
import type { Evidence } from './decide-match.ts';

/** A cleared cheque has no bank reference, and its narration can pad its number with zeros. */
function findChequeNumbers({ bankReferences, narration }: Transfer): string[] {
  if (bankReferences.length > 0) return [];
  return Array.from(narration.matchAll(/(?<!\d)0*(\d{6})(?!\d)/g), ([, digits = '']) => digits);
}

/** One shared element of two longer lists can be the payer's account number. */
function hasSameBankReference(first: Transfer, second: Transfer): boolean {
  const sharedCount = first.bankReferences.filter((reference) =>
    second.bankReferences.includes(reference),
  ).length;
  const shorterLength = Math.min(first.bankReferences.length, second.bankReferences.length);
  return sharedCount > 0 && sharedCount === shorterLength;
}

function listRelatedPayments(context: Context, transfers: Transfer[]) {
  const references = transfers.flatMap(({ narration }) => findPaymentReferences(narration));
  const bankReferences = transfers.flatMap((transfer) => transfer.bankReferences);
  return context.database
    .selectFrom('payments')
    .select(['id', 'userId', 'state', 'amountPaise'])
    .select(['reference', 'claimedBankReference', 'bankReference', 'chequeNumber'])
    .select((builder) =>
      builder
        .selectFrom('bankCredits')
        .select('bankCredits.id')
        .whereRef('bankCredits.paymentId', '=', 'payments.id')
        .as('creditId'),
    )
    .where(
      sql<boolean>`(
        reference = any(${references})
        or claimed_bank_reference = any(${bankReferences})
        or (state = 'Confirmed' and bank_reference = any(${bankReferences}))
        or (state = 'Confirmed' and cheque_number = any(${transfers.flatMap(findChequeNumbers)}))
      )`,
    )
    .execute();
}

async function listPostedCredits(context: Context, transfers: Transfer[]): Promise<Transfer[]> {
  const bankReferences = new Set(transfers.flatMap((transfer) => transfer.bankReferences));
  // One index lookup per reference: for `&&` with a long array the planner scans the table.
  const { rows } = await sql<Transfer>`
    select credits.* from unnest(${[...bankReferences]}::text[]) as bank_reference,
    lateral (
      select * from bank_credits
      where bank_references @> array[bank_reference] and state not in ('Review', 'Ignored')
      offset 0
    ) as credits
  `.execute(context.database);
  return rows;
}

/** Reads the evidence on a batch of transfers in two queries, and returns its lookup function. */
export async function loadEvidence(context: Context, transfers: Transfer[]) {
  const payments = await listRelatedPayments(context, transfers);
  const postedCredits = await listPostedCredits(context, transfers);
  const confirmedPayments = payments.filter(({ state }) => state === 'Confirmed');

  return function getEvidence(transfer: Transfer): Evidence {
    const references = new Set(findPaymentReferences(transfer.narration));
    const bankReferences = new Set<string | null>(transfer.bankReferences);
    const chequeNumbers = new Set<string | null>(findChequeNumbers(transfer));
    return {
      claimants: payments.filter(
        ({ reference, claimedBankReference }) =>
          references.has(reference) || bankReferences.has(claimedBankReference),
      ),
      referenceHolders: confirmedPayments.filter(
        ({ bankReference, chequeNumber, amountPaise }) =>
          bankReferences.has(bankReference) ||
          (chequeNumbers.has(chequeNumber) && amountPaise === transfer.amountPaise),
      ),
      postedCredits: postedCredits.filter((credit) => hasSameBankReference(credit, transfer)),
    };
  };
}

export async function loadCreditEvidence(context: Context, credit: Transfer): Promise<Evidence> {
  const getEvidence = await loadEvidence(context, [credit]);
  return getEvidence(credit);
}
