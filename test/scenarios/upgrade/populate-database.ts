import { randomUUID } from 'node:crypto';

import { recordAttendance, recordPresence } from '@chit/server/modules/auctions/presence.ts';
import { storeFile } from '@chit/server/modules/files/file-storage.ts';
import { sendDailySummary } from '@chit/server/modules/operator-home/send-daily-summary.ts';
import { checkLedger } from '@chit/server/modules/records/check-ledger.ts';
import { verifyEncryptionKey } from '@chit/server/security/verify-encryption-key.ts';

import { signAgreement } from '../../factories/agreements.ts';
import { createPushToken } from '../../factories/alerts.ts';
import {
  closeAuction,
  createLiveAuction,
  scheduleAuction,
  submitAdvanceBid,
  submitBid,
} from '../../factories/auctions.ts';
import {
  createClaimedPayment,
  previewStatement,
  receiveCredit,
} from '../../factories/bank-credits.ts';
import { createCancelledChit } from '../../factories/chits.ts';
import { createKycSubmission, createUnverifiedBankAccount } from '../../factories/identity.ts';
import { createGroupWithDues, createPendingPayment } from '../../factories/payments.ts';
import {
  createAcceptedSurety,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createPayout,
  createRefundInput,
  createRemoval,
  createSubmittedSurety,
} from '../../factories/prizes.ts';
import { createRunningGroup } from '../../factories/running-groups.ts';
import { createNumberChange } from '../../factories/service-requests.ts';
import { createSubscriber, createUser, getDefaultOperator } from '../../factories/users.ts';
import type { TestServer } from '../../server/test-server.ts';

const SMALL_GROUP = { memberCount: 5, vacantCount: 3 };

async function addPrizes(server: TestServer) {
  const { winner: paidWinner } = await createGroupWithWinner(server, SMALL_GROUP);
  await createAcceptedSurety(server, paidWinner);
  await createPayout(server, paidWinner.membershipId);

  const { winner: waitingWinner } = await createGroupWithWinner(server, SMALL_GROUP);
  await createSubmittedSurety(server, waitingWinner);
}

/** One Deferred, one Due and one Paid. */
async function addRefunds(server: TestServer) {
  const { member } = await createGroupWithDefaulter(server, SMALL_GROUP);
  await createRemoval(server, member.membershipId);
  await createCancelledChit(server);

  const { api } = await getDefaultOperator(server);
  const { membershipId } = await createCancelledChit(server);
  const input = await createRefundInput(server, membershipId);
  await api.post(`/operator/refund-sources/${membershipId}/refunds`, input);
}

/** A defaulter whose Pending payment keeps her from tomorrow's auction. */
async function addDefaulter(server: TestServer) {
  const { group, member } = await createGroupWithDefaulter(server, SMALL_GROUP);
  await scheduleAuction(server, group);
  await createPendingPayment(server, member);
  await createNumberChange(server, member);
}

/** Leaves a Closed auction, and returns a Scheduled one that has an advance bid. */
async function addAuctions(server: TestServer) {
  const group = await createRunningGroup(server, SMALL_GROUP);
  const [bidder] = group.members;
  const liveAuction = await createLiveAuction(server, group);
  const rooms = [{ auctionId: liveAuction.id, userIds: [bidder.userId] }];
  await recordPresence(server.context, randomUUID(), rooms);
  await recordAttendance(server.context, rooms);
  await submitBid(bidder, liveAuction, 75_000_00);
  await closeAuction(server, liveAuction);

  const nextGroup = await createRunningGroup(server, SMALL_GROUP);
  const scheduledAuction = await scheduleAuction(server, nextGroup);
  await submitAdvanceBid(nextGroup.members[0], scheduledAuction, 60_000_00);
  return scheduledAuction;
}

/** A started import whose queued batch will confirm the returned payment. */
async function addQueuedImport(server: TestServer) {
  const operator = await getDefaultOperator(server);
  const subscribers = [await createSubscriber(server, { email: 'lakshmi@example.com' })];
  const { member } = await createGroupWithDues(server, { ...SMALL_GROUP, subscribers });
  await createPushToken(server, member);
  await signAgreement(server, member);

  const { payment, line } = await createClaimedPayment(server, member);
  const unreadableLine = { amountPaise: 100_00, date: '31/02/2027' };
  const { id } = await previewStatement(operator, [line, unreadableLine]);
  await operator.api.post(`/operator/statement-imports/${id}/confirm`);
  return { subscriber: member, paymentId: payment.id };
}

/** Writes rows to every table and runs no job. Returns the users and ids that the tests read. */
export async function populateDatabase(server: TestServer) {
  const operator = await getDefaultOperator(server);
  await verifyEncryptionKey(server.context);
  await addRefunds(server);
  await addPrizes(server);
  await addDefaulter(server);
  await receiveCredit(server, { amountPaise: 7_300_00 });
  const { id: auctionId } = await addAuctions(server);
  const { subscriber, paymentId } = await addQueuedImport(server);

  const applicant = await createUser(server);
  await createKycSubmission(server, applicant);
  const { id: bankAccountId } = await createUnverifiedBankAccount(server, applicant);
  const { id: fileId } = await storeFile(server.context, operator, {
    purpose: 'PlanDocument',
    contentType: 'application/pdf',
    bytes: Buffer.from('%PDF-1.7 bye-laws'),
  });

  await checkLedger(server.context);
  await sendDailySummary(server.context);
  const ids = { auctionId, paymentId, applicantId: applicant.userId, bankAccountId, fileId };
  return { operator, subscriber, ids };
}
