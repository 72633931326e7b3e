import { signAgreement } from '@chit/test/factories/agreements.ts';
import { getLatestAlert } from '@chit/test/factories/alerts.ts';
import { createLiveAuction, submitBid } from '@chit/test/factories/auctions.ts';
import { createCancelledChit } from '@chit/test/factories/chits.ts';
import { settleNextMonth } from '@chit/test/factories/money.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createGroupWithWinner } from '@chit/test/factories/prizes.ts';
import {
  createAcceptedTransfer,
  createPledgedTicket,
  createTransferableTicket,
  createTransferRequest,
  transferTicket,
} from '@chit/test/factories/service-requests.ts';
import {
  createOperator,
  createPhoneNumber,
  createSubscriber,
  createUser,
  requestFreshCode,
} from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { deleteAccount } from '../users/delete-account.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

async function setUpParties(groupOptions = {}) {
  const { group, member } = await createTransferableTicket(server, groupOptions);
  return { group, member, recipient: await createSubscriber(server) };
}

function offerTicket({ api, membershipId }, phone = createPhoneNumber()) {
  return api.post('/service-requests/transfers', { membershipId, phone });
}

async function readRequest(user, id) {
  return (await user.api.get(`/service-requests/${id}`)).data;
}

function submitCompletion(id, { api } = operator) {
  return api.post(`/operator/service-requests/${id}/complete`);
}

describe('offering a ticket', () => {
  test('alerts the recipient', async () => {
    const { member, recipient } = await setUpParties();

    const { data } = await offerTicket(member, recipient.phone);

    expect(await getLatestAlert(server, recipient)).toMatchObject({
      type: 'transferOffered',
      path: `/service-requests/${data.id}`,
    });
  });

  test('does not reveal whether the number is registered', async () => {
    const { member, recipient } = await setUpParties();
    async function readOffer(phone) {
      const { data } = await offerTicket(member, phone);
      const request = await readRequest(member, data.id);
      await member.api.post(`/service-requests/${data.id}/withdraw`);
      return { ...request, id: null, targetPhone: null };
    }

    expect(await readOffer(recipient.phone)).toEqual(await readOffer(createPhoneNumber()));
  });

  test('refuses a ticket with dues', async () => {
    const { member } = await createGroupWithDues(server);

    expect((await offerTicket(member)).error.code).toBe('TRANSFER_WITH_DUES');
  });

  test('refuses a ticket that has won', async () => {
    const { winner } = await createGroupWithWinner(server);

    expect((await offerTicket(winner)).error.code).toBe('TRANSFER_OF_PRIZED_TICKET');
  });

  test('refuses a pledged ticket', async () => {
    const { member } = await createPledgedTicket(server);

    expect((await offerTicket(member)).error.code).toBe('TRANSFER_OF_PLEDGED_TICKET');
  });

  test('refuses a ticket of a cancelled group', async () => {
    const member = await createCancelledChit(server);

    expect((await offerTicket(member)).error.code).toBe('REQUEST_TICKET_ENDED');
  });

  test('refuses her own number', async () => {
    const { member } = await setUpParties();

    expect((await offerTicket(member, member.phone)).error.code).toBe('PHONE_UNCHANGED');
  });

  test("refuses an operator who offers another person's ticket", async () => {
    const { member } = await setUpParties();

    const response = await offerTicket({ api: operator.api, membershipId: member.membershipId });

    expect(response.error.code).toBe('NOT_FOUND');
  });

  test('opens one of two concurrent offers', async () => {
    const { member } = await setUpParties();

    const responses = await Promise.all([offerTicket(member), offerTicket(member)]);

    expect(listErrorCodes(responses)).toEqual(['REQUEST_ALREADY_OPEN']);
  });

  test('refuses an eleventh request in 24 hours', async () => {
    const { member } = await setUpParties();
    for (let requestCount = 0; requestCount < 10; requestCount += 1) {
      const { data } = await offerTicket(member);
      await member.api.post(`/service-requests/${data.id}/withdraw`);
    }

    expect((await offerTicket(member)).error.code).toBe('RATE_LIMITED');
  });
});

describe('answering an offer', () => {
  test('shows the recipient what is paid and what remains', async () => {
    const { member, recipient } = await setUpParties();

    const { id } = await createTransferRequest(server, member, recipient);

    const { ticket } = await readRequest(recipient, id);
    expect(ticket).toMatchObject({ paidPaise: 18_500_00, remainingPaise: 4_80_000_00 });
  });

  test('lets a person who registers after the offer accept it', async () => {
    const { member } = await setUpParties();
    const phone = createPhoneNumber();
    const { id } = await createTransferRequest(server, member, { phone });
    const recipient = await createSubscriber(server, { phone, name: 'Meena Nair' });

    await recipient.api.post(`/service-requests/${id}/accept`);

    expect((await readRequest(member, id)).recipientName).toBe('Meena Nair');
  });

  test.each([
    ['verified KYC', () => createSubscriber(server, { kycState: 'Submitted' })],
    ['a bank account', () => createUser(server, { kycState: 'Verified' })],
  ])('refuses acceptance without %s', async (_description, createRecipient) => {
    const { member } = await setUpParties();
    const recipient = await createRecipient();
    const { id } = await createTransferRequest(server, member, recipient);

    const response = await recipient.api.post(`/service-requests/${id}/accept`);

    expect(response.error.code).toBe('TRANSFER_RECIPIENT_INELIGIBLE');
  });

  test('does not let the transferor accept', async () => {
    const { member } = await setUpParties();
    const { data } = await offerTicket(member);

    expect((await member.api.post(`/service-requests/${data.id}/accept`)).status).toBe(404);
  });

  test('closes a declined offer without naming the recipient', async () => {
    const { member, recipient } = await setUpParties();
    const { id } = await createTransferRequest(server, member, recipient);

    await recipient.api.post(`/service-requests/${id}/decline`);

    expect(await readRequest(member, id)).toMatchObject({
      state: 'Rejected',
      rejectionCause: 'Declined',
      recipientName: null,
    });
  });

  test('tells the recipient of a withdrawal', async () => {
    const { member, recipient } = await setUpParties();
    const { id } = await createAcceptedTransfer(server, member, recipient);

    await member.api.post(`/service-requests/${id}/withdraw`);

    expect((await getLatestAlert(server, recipient)).type).toBe('transferCancelled');
  });
});

describe('carrying out a transfer', () => {
  test("moves the ticket's ledger to the recipient", async () => {
    const { member, recipient } = await setUpParties();

    await transferTicket(server, member, recipient);

    const { items } = (await recipient.api.get('/ledger')).data;
    expect(items.map(({ type }) => type)).toEqual(['Instalment', 'Dividend', 'Instalment']);
    expect((await member.api.get('/ledger')).data.items).toEqual([]);
  });

  test('leaves the receipts with their payer', async () => {
    const { member, recipient } = await setUpParties();

    await transferTicket(server, member, recipient);

    expect((await member.api.get('/payments')).data.items).toHaveLength(2);
    expect((await recipient.api.get('/payments')).data.items).toEqual([]);
  });

  test('reminds the new holder to sign the agreement that the transferor had signed', async () => {
    const { member, recipient } = await setUpParties();
    await signAgreement(server, member);

    await transferTicket(server, member, recipient);

    expect((await getLatestAlert(server, recipient)).path).toBe(
      `/chits/${member.membershipId}/agreement`,
    );
  });

  test("hides the ticket's figures from the transferor afterwards", async () => {
    const { member, recipient } = await setUpParties();
    const { id } = await createAcceptedTransfer(server, member, recipient);

    await submitCompletion(id);

    expect(await readRequest(member, id)).toMatchObject({ state: 'Done', ticket: null });
  });

  test('refuses an offer that is not accepted, and leaves it Open', async () => {
    const { member, recipient } = await setUpParties();
    const { id } = await createTransferRequest(server, member, recipient);

    const response = await submitCompletion(id);

    expect(response.error.code).toBe('TRANSFER_NOT_ACCEPTED');
    expect((await readRequest(member, id)).state).toBe('Open');
  });

  test('refuses a ticket that has come to owe an instalment', async () => {
    const { group, member, recipient } = await setUpParties({ vacantCount: 47 });
    const { id } = await createAcceptedTransfer(server, member, recipient);

    await settleNextMonth(server, group.id, { winnerTicketNumber: 2 });

    expect((await submitCompletion(id)).error.code).toBe('TRANSFER_WITH_DUES');
  });

  test('refuses a ticket with a bid in a live auction', async () => {
    const { group, member, recipient } = await setUpParties();
    const { id } = await createAcceptedTransfer(server, member, recipient);

    await submitBid(member, await createLiveAuction(server, group), 40_000_00);

    expect((await submitCompletion(id)).error.code).toBe('TICKET_HAS_UNSETTLED_BID');
  });

  test('refuses a recipient who has since deleted her account', async () => {
    const { member, recipient } = await setUpParties();
    const { id } = await createAcceptedTransfer(server, member, recipient);

    await deleteAccount(server.context, recipient, await requestFreshCode(server, recipient));

    expect((await submitCompletion(id)).error.code).toBe('TRANSFER_RECIPIENT_INELIGIBLE');
  });

  test('refuses an operator who is the transferor', async () => {
    const transferor = await createSubscriber(server, { role: 'operator' });
    const { member, recipient } = await setUpParties({ subscribers: [transferor] });
    const { id } = await createAcceptedTransfer(server, member, recipient);

    expect((await submitCompletion(id, transferor)).error.code).toBe('SELF_APPROVAL');
  });

  test('refuses an operator who is the recipient', async () => {
    const { member } = await setUpParties();
    const recipient = await createSubscriber(server, { role: 'operator' });
    const { id } = await createAcceptedTransfer(server, member, recipient);

    expect((await submitCompletion(id, recipient)).error.code).toBe('SELF_APPROVAL');
  });

  test('lets only one of a completion and a concurrent withdrawal succeed', async () => {
    const { member, recipient } = await setUpParties();
    const { id } = await createAcceptedTransfer(server, member, recipient);

    const responses = await Promise.all([
      submitCompletion(id),
      member.api.post(`/service-requests/${id}/withdraw`),
    ]);

    expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
  });
});
