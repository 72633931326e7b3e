import { sendCode } from '@chit/server/modules/auth/send-code.ts';
import { acceptTransfer } from '@chit/server/modules/service-requests/answer-request.ts';
import { completeRequest } from '@chit/server/modules/service-requests/complete-request.ts';
import { requestNumberChange } from '@chit/server/modules/service-requests/number-changes.ts';
import { requestTransfer } from '@chit/server/modules/service-requests/ticket-requests.ts';

import type { TestServer } from '../server/test-server.ts';
import { createConfirmedPayment } from './money.ts';
import { createGroupWithDues } from './payments.ts';
import { buildPledgeInput, createAcceptedSurety, createGroupWithWinner } from './prizes.ts';
import type { RunningGroupOptions, TestMember } from './running-groups.ts';
import { createPhoneNumber, getDefaultOperator, type TestUser } from './users.ts';

/** As `createGroupWithDues`, but `member` has paid both months: ₹18,500. */
export async function createTransferableTicket(server: TestServer, options?: RunningGroupOptions) {
  const { group, member } = await createGroupWithDues(server, options);
  await createConfirmedPayment(server, member.membershipId);
  return { group, member };
}

/** `member` is an NPS ticket that its holder has pledged for the prize of her ticket `winner`. */
export async function createPledgedTicket(server: TestServer, options?: RunningGroupOptions) {
  const { winner } = await createGroupWithWinner(server, options);
  const { member } = await createGroupWithDues(server, { subscribers: [winner] });
  await createAcceptedSurety(server, winner, buildPledgeInput(member));
  return { member, winner };
}

export function createTransferRequest(
  server: TestServer,
  member: TestMember,
  { phone }: { phone: string },
) {
  return requestTransfer(server.context, member, { membershipId: member.membershipId, phone });
}

export async function createAcceptedTransfer(
  server: TestServer,
  member: TestMember,
  recipient: TestUser,
) {
  const { id } = await createTransferRequest(server, member, recipient);
  return acceptTransfer(server.context, recipient, id);
}

/** Moves a ticket that has no dues to `recipient`, and returns her as its holder. */
export async function transferTicket(
  server: TestServer,
  member: TestMember,
  recipient: TestUser,
): Promise<TestMember> {
  const { id } = await createAcceptedTransfer(server, member, recipient);
  await completeRequest(server.context, await getDefaultOperator(server), id);
  return { ...recipient, membershipId: member.membershipId, ticketNumber: member.ticketNumber };
}

/** Sends a code to `phone`, and returns the body that proves the number. */
export async function createPhoneProof(server: TestServer, phone = createPhoneNumber()) {
  await sendCode(server.context, phone);
  return { phone, code: server.codeSender.getLastCode(phone) };
}

export async function createNumberChange(server: TestServer, user: TestUser, phone?: string) {
  const proof = await createPhoneProof(server, phone);
  const { id } = await requestNumberChange(server.context, user, proof);
  return { id, phone: proof.phone };
}
