import { sql } from 'kysely';

import type { Context } from '../../../context.ts';
import { runWithoutSequentialScans } from '../../../database/transaction.ts';
import type { Payment } from '../../payments/get-payment.ts';
import { findPaymentReferences } from '../../payments/payment-reference.ts';
import type { Transfer } from '../get-credit.ts';
import type { Evidence, RelatedPayment } from './decide-match.ts';

type PaymentIdentifiers = Pick<
  Payment,
  'reference' | 'claimedBankReference' | 'bankReference' | 'chequeNumber'
>;

/** A cleared cheque has no bank reference, and its number is in a column or in the narration. */
function findChequeNumbers({ bankReferences, chequeNumber, narration }: Transfer): string[] {
  if (bankReferences.length > 0) return [];
  if (chequeNumber !== null) return [chequeNumber];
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

async function listRelatedPayments(context: Context, transfers: Transfer[]) {
  const identifiers = transfers.flatMap((transfer) => [
    ...transfer.bankReferences,
    ...findPaymentReferences(transfer.narration),
    ...findChequeNumbers(transfer),
  ]);
  const { rows } = await sql<RelatedPayment & PaymentIdentifiers>`
    select distinct matches.* from unnest(${[...new Set(identifiers)]}::text[]) as identifier,
    lateral (
      select id, user_id, state, amount_paise,
        reference, claimed_bank_reference, bank_reference, cheque_number,
        (select id from bank_credits where payment_id = payments.id) as credit_id
      from payments
      where reference = identifier
        or claimed_bank_reference = identifier
        or (state = 'Confirmed' and bank_reference = identifier)
        or (state = 'Confirmed' and cheque_number = identifier)
      offset 0
    ) as matches
  `.execute(context.database);
  return rows;
}

async function listPostedCredits(context: Context, transfers: Transfer[]): Promise<Transfer[]> {
  const bankReferences = new Set(transfers.flatMap((transfer) => transfer.bankReferences));
  const { rows } = await sql<Transfer>`
    select credits.* from unnest(${[...bankReferences]}::text[]) as bank_reference,
    lateral (
      select * from bank_credits where bank_references @> array[bank_reference] offset 0
    ) as credits
    where credits.state = 'Matched'
  `.execute(context.database);
  return rows;
}

/**
 * Reads the evidence on a batch of transfers, and returns its lookup function. In both queries,
 * `offset 0` keeps the subquery an index lookup; a join would scan the table once per batch.
 */
export async function loadEvidence(context: Context, transfers: Transfer[]) {
  const payments = await listRelatedPayments(context, transfers);
  const postedCredits = await runWithoutSequentialScans(context, (transaction) =>
    listPostedCredits(transaction, transfers),
  );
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
