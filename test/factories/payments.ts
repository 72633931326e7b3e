import type { OnlinePaymentMethod } from '@chit/domain';
import { confirmPaymentManually } from '@chit/server/modules/payments/confirm-manually.ts';
import { expirePayment } from '@chit/server/modules/payments/fail-payment.ts';
import { getPayment, type Payment } from '@chit/server/modules/payments/get-payment.ts';
import type { ReceivedPaymentInput } from '@chit/server/modules/payments/input-schemas.ts';
import { getInstalmentQuote } from '@chit/server/modules/payments/instalment-quote.ts';
import { joinGroup } from '@chit/server/modules/payments/join-group.ts';
import { getJoinQuote } from '@chit/server/modules/payments/join-quote.ts';
import {
  claimBankReference,
  reportPaymentAttempt,
} from '@chit/server/modules/payments/report-payment.ts';
import { startPayment } from '@chit/server/modules/payments/start-payment.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { TestServer } from '../server/test-server.ts';
import { createOpenGroup } from './groups.ts';
import { createBankReference } from './money.ts';
import { createRunningGroup, type RunningGroupOptions, type TestMember } from './running-groups.ts';
import { createSubscriber, getDefaultOperator } from './users.ts';

interface PaymentOptions {
  /** Defaults to all that is payable. */
  amountPaise?: number;
  /** Defaults to UPI, or to a bank transfer above the UPI limit. */
  method?: OnlinePaymentMethod;
}

function buildPaymentInput(
  quote: { payablePaise: number; upiLimitPaise: number },
  options: PaymentOptions,
) {
  const amountPaise = options.amountPaise ?? quote.payablePaise;
  const method = options.method ?? (amountPaise > quote.upiLimitPaise ? 'BankTransfer' : 'Upi');
  return { amountPaise, method };
}

/** A ₹5 lakh, 50-month group whose ticket 1, `member`, owes ₹8,500 today for month 2. */
export async function createGroupWithDues(server: TestServer, options: RunningGroupOptions = {}) {
  const group = await createRunningGroup(server, {
    memberCount: 50,
    vacantCount: 48,
    pastMonths: [{ discountPaise: 1_00_000_00 }],
    ...options,
  });
  return { group, member: group.members[0] };
}

/** Holds a ticket of the group for `user`, and returns the Initiated joining payment. */
export async function createHold(
  server: TestServer,
  user: Caller,
  groupId: string,
  options: Pick<PaymentOptions, 'method'> = {},
) {
  const quote = await getJoinQuote(server.context, user, groupId);
  const { id } = await joinGroup(server.context, user, groupId, buildPaymentInput(quote, options));
  return getPayment(server.context, id);
}

export async function createInitiatedPayment(
  server: TestServer,
  member: TestMember,
  options: PaymentOptions = {},
) {
  const quote = await getInstalmentQuote(server.context, member, member.membershipId);
  const input = buildPaymentInput(quote, options);
  const { id } = await startPayment(server.context, member, member.membershipId, input);
  return getPayment(server.context, id);
}

export async function createPendingPayment(
  server: TestServer,
  member: TestMember,
  options: PaymentOptions & { claimedBankReference?: string } = {},
) {
  const { id, method } = await createInitiatedPayment(server, member, options);
  await reportPaymentAttempt(server.context, member, id, method as OnlinePaymentMethod);
  if (options.claimedBankReference !== undefined) {
    await claimBankReference(server.context, member, id, options.claimedBankReference);
  }
  return getPayment(server.context, id);
}

/** Expires an unconfirmed payment, after which its payer gives a new UTR. */
export async function createOpenClaim(server: TestServer, payer: Caller, { id }: Payment) {
  await expirePayment(server.context, { paymentId: id });
  await claimBankReference(server.context, payer, id, createBankReference());
  return getPayment(server.context, id);
}

/** Confirms as the default operator: by default the quoted amount, by UPI, with a new reference. */
export async function confirmAsOperator(
  server: TestServer,
  payment: Payment,
  input: Partial<ReceivedPaymentInput> = {},
) {
  await confirmPaymentManually(server.context, await getDefaultOperator(server), payment.id, {
    method: 'Upi',
    amountPaise: payment.quotedPaise,
    bankReference: createBankReference(),
    ...input,
  });
  return getPayment(server.context, payment.id);
}

/** A joining payment that arrives as ₹500, so that it buys no ticket and is refundable. */
export async function createUnappliedPayment(server: TestServer, user?: Caller) {
  const group = await createOpenGroup(server);
  const hold = await createHold(server, user ?? (await createSubscriber(server)), group.id);
  return confirmAsOperator(server, hold, { amountPaise: 500_00 });
}

export function listPaymentEntries(server: TestServer, paymentId: string) {
  return server.database
    .selectFrom('ledgerEntries')
    .innerJoin('ledgerTransactions', 'ledgerTransactions.id', 'transactionId')
    .select(['accountType', 'type', 'amountPaise'])
    .where('sourceId', '=', paymentId)
    .orderBy('ledgerEntries.id')
    .execute();
}
