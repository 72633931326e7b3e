import { addDays, addMonths, DAY_MS, REMOVAL_NOTICE_DAYS, toBusinessDate } from '@chit/domain';
import { removeSubscriber } from '@chit/server/modules/defaulters/remove-subscriber.ts';
import type { RemovalInput } from '@chit/server/modules/defaulters/schemas.ts';
import { sendRemovalNotice } from '@chit/server/modules/defaulters/send-removal-notice.ts';
import { getPrize } from '@chit/server/modules/prizes/get-prize.ts';
import { payPrize } from '@chit/server/modules/prizes/pay-prize.ts';
import { acceptSurety } from '@chit/server/modules/prizes/review-surety.ts';
import type { PayoutInput, SuretyInput } from '@chit/server/modules/prizes/schemas.ts';
import { submitSurety } from '@chit/server/modules/prizes/submit-surety.ts';
import { getRefundSource } from '@chit/server/modules/refunds/get-refund-source.ts';
import { payRefund } from '@chit/server/modules/refunds/pay-refund.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { TestServer } from '../server/test-server.ts';
import { createPdfFile } from './files.ts';
import { createBankReference } from './money.ts';
import { createGroupWithDues } from './payments.ts';
import type { RunningGroupOptions, TestMember } from './running-groups.ts';
import { getDefaultOperator } from './users.ts';

export const GUARANTORS = [
  { name: 'Gopal Iyer', phone: '+919444012345' },
  { name: 'Padma Sundaram', phone: '+919444067890' },
];

export function advanceDays(server: TestServer, dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
}

/** A ₹5 lakh, 50-month group whose ticket 1, `winner`, is SB with a prize of ₹4,25,000. */
export async function createGroupWithWinner(server: TestServer, options: RunningGroupOptions = {}) {
  const { group, member } = await createGroupWithDues(server, {
    startDate: addDays(toBusinessDate(server.clock.getTime()), -2),
    pastMonths: [{ discountPaise: 75_000_00, winnerTicketNumber: 1 }],
    ...options,
  });
  return { group, winner: member };
}

/** As `createGroupWithDues`, but `member`, who has paid ₹10,000, has owed ₹8,500 for `ageDays`. */
export function createGroupWithDefaulter(
  server: TestServer,
  { ageDays = 10, ...options }: RunningGroupOptions & { ageDays?: number } = {},
) {
  const dueDate = addDays(toBusinessDate(server.clock.getTime()), -ageDays);
  const startDate = addMonths(dueDate, -(options.pastMonths?.length ?? 1));
  return createGroupWithDues(server, { startDate, ...options });
}

/** A valid body with two guarantors, and a document that `caller` has uploaded. */
export async function createSuretyInput(server: TestServer, caller: Caller): Promise<SuretyInput> {
  const documentFileIds = [await createPdfFile(server, caller, 'SuretyDocument')];
  return { type: 'Guarantors', guarantors: GUARANTORS, documentFileIds };
}

export function buildPledgeInput({ membershipId }: TestMember): SuretyInput {
  return { type: 'Pledge', pledgedMembershipId: membershipId, documentFileIds: [] };
}

export async function createSubmittedSurety(
  server: TestServer,
  winner: TestMember,
  input?: SuretyInput,
) {
  const suretyInput = input ?? (await createSuretyInput(server, winner));
  return submitSurety(server.context, winner, winner.membershipId, suretyInput);
}

export async function createAcceptedSurety(
  server: TestServer,
  winner: TestMember,
  input?: SuretyInput,
) {
  const { id } = await createSubmittedSurety(server, winner, input);
  return acceptSurety(server.context, await getDefaultOperator(server), id);
}

/** The body that pays the prize as it stands now. */
export async function createPayoutInput(
  server: TestServer,
  membershipId: string,
): Promise<PayoutInput> {
  const operator = await getDefaultOperator(server);
  const { transferPaise, setOffPaise, payee } = await getPrize(
    server.context,
    operator,
    membershipId,
  );
  const bankReference = transferPaise > 0 ? createBankReference() : undefined;
  return { transferPaise, setOffPaise, bankAccountId: payee.bankAccount?.id, bankReference };
}

/** Pays the prize of a PS ticket, the foreman's too. */
export async function createPayout(server: TestServer, membershipId: string) {
  const input = await createPayoutInput(server, membershipId);
  return payPrize(server.context, await getDefaultOperator(server), membershipId, input);
}

/** The body that pays all that is refundable on the payment or the membership `sourceId`. */
export async function createRefundInput(server: TestServer, sourceId: string) {
  const operator = await getDefaultOperator(server);
  const { unpaidRefund, payee } = await getRefundSource(server.context, operator, sourceId);
  return {
    amountPaise: unpaidRefund.amountPaise,
    bankAccountId: payee.bankAccount?.id,
    bankReference: createBankReference(),
  };
}

export async function createRefund(server: TestServer, sourceId: string) {
  const input = await createRefundInput(server, sourceId);
  return payRefund(server.context, await getDefaultOperator(server), sourceId, input);
}

/** As `createGroupWithDefaulter`, with a removal notice sent to `member` today. */
export async function createGroupWithNotice(
  server: TestServer,
  options: RunningGroupOptions & { ageDays?: number } = {},
) {
  const { group, member } = await createGroupWithDefaulter(server, options);
  await sendRemovalNotice(server.context, await getDefaultOperator(server), member.membershipId);
  return { group, member };
}

/** Sends an Overdue ticket its notice, and moves the clock to the first day of removal. */
export async function createExpiredNotice(server: TestServer, membershipId: string) {
  await sendRemovalNotice(server.context, await getDefaultOperator(server), membershipId);
  advanceDays(server, REMOVAL_NOTICE_DAYS + 1);
}

/** Removes the holder of an Overdue ticket, 8 days on. `id` is the new vacant membership's. */
export async function createRemoval(
  server: TestServer,
  membershipId: string,
  input: RemovalInput = {},
) {
  await createExpiredNotice(server, membershipId);
  return removeSubscriber(server.context, await getDefaultOperator(server), membershipId, input);
}
