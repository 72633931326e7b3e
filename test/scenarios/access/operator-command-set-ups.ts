import {
  createSubmittedSurety,
  createAcceptedSurety,
  createExpiredNotice,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createPayoutInput,
  createRefundInput,
} from '../../factories/prizes.ts';
import { scheduleAuction } from '../../factories/auctions.ts';
import { previewStatement, receiveCredit } from '../../factories/bank-credits.ts';
import { COMPANY_SETTINGS, setUpCompany } from '../../factories/company.ts';
import { createCompletedGroup } from '../../factories/completed-groups.ts';
import {
  createDraftGroup,
  createTestPlan,
  PLAN_INPUT,
  uploadGroupCertificate,
} from '../../factories/draft-groups.ts';
import { createPdfFile } from '../../factories/files.ts';
import { createImportedHolder, createImportInput } from '../../factories/group-imports.ts';
import { createOpenGroup } from '../../factories/groups.ts';
import {
  BANK_ACCOUNT,
  createImportedUser,
  createKycSubmission,
  createUnverifiedBankAccount,
} from '../../factories/identity.ts';
import { createBankReference } from '../../factories/money.ts';
import { createHold, createUnappliedPayment } from '../../factories/payments.ts';
import { addMember, createRunningGroup } from '../../factories/running-groups.ts';
import {
  createNumberChange,
  createPhoneProof,
  createPledgedTicket,
} from '../../factories/service-requests.ts';
import {
  createOperator,
  createPhoneNumber,
  createSubscriber,
  createUser,
  getDefaultOperator,
} from '../../factories/users.ts';
import type { TestServer } from '../../server/test-server.ts';

/** Resolves to the parameters and body properties with which its command succeeds. */
type SetUp = (server: TestServer) => Promise<object>;

async function uploadPdf(server: TestServer, purpose) {
  return createPdfFile(server, await getDefaultOperator(server), purpose);
}

async function setUpTicket(server: TestServer) {
  const { id: groupId, members } = await createRunningGroup(server, { vacantCount: 4 });
  return { groupId, membershipId: members[0].membershipId };
}

async function setUpAuction(server: TestServer) {
  const ticket = await setUpTicket(server);
  return { ...ticket, auctionId: (await scheduleAuction(server, { id: ticket.groupId })).id };
}

async function setUpCertificate(server: TestServer) {
  return { ...(await setUpTicket(server)), fileId: await uploadPdf(server, 'Certificate') };
}

async function setUpKyc(server: TestServer) {
  return { submissionId: (await createKycSubmission(server, await createUser(server))).id };
}

async function setUpBankAccount(server: TestServer) {
  return {
    bankAccountId: (await createUnverifiedBankAccount(server, await createUser(server))).id,
  };
}

async function setUpPayment(server: TestServer) {
  const group = await createOpenGroup(server);
  const payment = await createHold(server, await createSubscriber(server), group.id);
  return { payment, paymentId: payment.id, method: 'Upi', bankReference: createBankReference() };
}

async function setUpRefundablePayment(server: TestServer) {
  const { id: paymentId } = await createUnappliedPayment(server);
  return { paymentId, sourceId: paymentId, ...(await createRefundInput(server, paymentId)) };
}

async function setUpRequest(server: TestServer) {
  return { requestId: (await createNumberChange(server, await createSubscriber(server))).id };
}

async function setUpSurety(server: TestServer) {
  const { winner } = await createGroupWithWinner(server);
  return { suretyId: (await createSubmittedSurety(server, winner)).id };
}

async function setUpCredit(server: TestServer) {
  return { creditId: (await receiveCredit(server, { amountPaise: 100_00 })).id };
}

async function setUpHolderMatch(server: TestServer) {
  const { userId: candidateId, phone } = await createSubscriber(server);
  return { candidateId, userId: (await createImportedHolder(server, { phone })).userId };
}

export const SET_UPS_BY_ROUTE: Record<string, SetUp> = {
  'PUT /operator/company': async () => ({ ...COMPANY_SETTINGS, payoutPeriodDays: 9 }),
  'POST /operator/operators': async (server) => ({ phone: (await createUser(server)).phone }),
  'DELETE /operator/operators/{userId}': (server) => createOperator(server),
  'POST /operator/branches': async () => ({}),
  'PUT /operator/branches/{branchId}': setUpCompany,

  'POST /operator/plans': async () => PLAN_INPUT,
  'PUT /operator/plans/{planId}': async (server) => ({
    ...PLAN_INPUT,
    planId: (await createTestPlan(server)).id,
  }),
  async 'POST /operator/groups'(server) {
    const { planId, input } = await createDraftGroup(server);
    return { ...input, planId, code: 'NEW-1' };
  },
  async 'PUT /operator/groups/{groupId}'(server) {
    const { id: groupId, input } = await createDraftGroup(server);
    return { ...input, groupId };
  },
  async 'POST /operator/groups/{groupId}/open'(server) {
    const { id: groupId } = await createDraftGroup(server);
    await uploadGroupCertificate(server, groupId, 'PSO');
    return { groupId };
  },
  async 'POST /operator/groups/{groupId}/start'(server) {
    const { id: groupId } = await createOpenGroup(server, {
      memberCount: 2,
      foremanMonthNumber: 1,
    });
    await addMember(server, groupId);
    return { groupId };
  },
  'POST /operator/groups/{groupId}/close': async (server) => ({
    groupId: (await createCompletedGroup(server)).id,
  }),
  'POST /operator/groups/{groupId}/cancel': async (server) => ({
    groupId: (await createOpenGroup(server)).id,
  }),
  'POST /operator/groups/{groupId}/certificates': setUpCertificate,
  'POST /operator/memberships/{membershipId}/certificates': setUpCertificate,

  'POST /operator/kyc/{submissionId}/approve': setUpKyc,
  'POST /operator/kyc/{submissionId}/reject': setUpKyc,
  'POST /operator/bank-accounts/{bankAccountId}/reveal': setUpBankAccount,
  'POST /operator/bank-accounts/{bankAccountId}/verify': setUpBankAccount,
  'POST /operator/bank-accounts/{bankAccountId}/reject': setUpBankAccount,
  'PUT /operator/subscribers/{userId}/bank-account': async (server) => ({
    ...BANK_ACCOUNT,
    ...(await createImportedUser(server)),
  }),

  'POST /operator/groups/{groupId}/auctions': async (server) => ({
    ...(await setUpTicket(server)),
    auctions: [{ monthNumber: 1, startsAt: server.clock.getTime() }],
  }),
  'POST /operator/auctions/{auctionId}/reschedule': setUpAuction,
  'POST /operator/auctions/{auctionId}/advance-bids': async (server) => ({
    ...(await setUpAuction(server)),
    maximumDiscountPaise: 50_000_00,
    authorityFileId: await uploadPdf(server, 'BidAuthority'),
  }),

  'POST /operator/payments/{paymentId}/confirm': setUpPayment,
  'POST /operator/payments/{paymentId}/reject': setUpPayment,
  'POST /operator/payments/{paymentId}/reverse': setUpRefundablePayment,
  'POST /operator/memberships/{membershipId}/payments': async (server) => ({
    ...(await setUpTicket(server)),
    method: 'Cash',
  }),

  'POST /operator/sureties/{suretyId}/accept': setUpSurety,
  'POST /operator/sureties/{suretyId}/reject': setUpSurety,
  async 'POST /operator/prizes/{membershipId}/payout'(server) {
    const { winner } = await createGroupWithWinner(server);
    await createAcceptedSurety(server, winner);
    return { ...winner, ...(await createPayoutInput(server, winner.membershipId)) };
  },
  'POST /operator/memberships/{membershipId}/release-pledge': async (server) =>
    (await createPledgedTicket(server)).member,
  'POST /operator/refund-sources/{sourceId}/refunds': setUpRefundablePayment,
  'POST /operator/defaulters/{membershipId}/notice': async (server) =>
    (await createGroupWithDefaulter(server)).member,
  async 'POST /operator/defaulters/{membershipId}/removal'(server) {
    const { member } = await createGroupWithDefaulter(server);
    await createExpiredNotice(server, member.membershipId);
    return member;
  },

  'POST /operator/service-requests/{requestId}/review': setUpRequest,
  'POST /operator/service-requests/{requestId}/complete': setUpRequest,
  'POST /operator/service-requests/{requestId}/reject': setUpRequest,
  'POST /operator/subscribers/{userId}/number-changes': async (server) => ({
    ...(await createSubscriber(server)),
    ...(await createPhoneProof(server)),
  }),

  async 'POST /operator/statement-imports/{importId}/confirm'(server) {
    const operator = await getDefaultOperator(server);
    return { importId: (await previewStatement(operator, [{ amountPaise: 100_00 }])).id };
  },
  'POST /operator/bank-credits/{creditId}/assign': async (server) => ({
    ...(await setUpCredit(server)),
    ...(await setUpTicket(server)),
  }),
  'POST /operator/bank-credits/{creditId}/ignore': setUpCredit,
  async 'POST /operator/bank-credits/{creditId}/restore'(server) {
    const { creditId } = await setUpCredit(server);
    await (await getDefaultOperator(server)).api.post(`/operator/bank-credits/${creditId}/ignore`);
    return { creditId };
  },
  'POST /operator/group-imports': (server) => createImportInput(server),
  'POST /operator/imported-holders/{userId}/match': setUpHolderMatch,
  'POST /operator/imported-holders/{userId}/dismiss': setUpHolderMatch,
  'PUT /operator/imported-holders/{userId}/phone': async (server) => ({
    ...(await createImportedUser(server)),
    phone: createPhoneNumber(),
  }),
};
