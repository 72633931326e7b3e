import { closeAuction, openAuction, scheduleAuction } from '@chit/test/factories/auctions.ts';
import { createPdfFile } from '@chit/test/factories/files.ts';
import { createImportedHolder } from '@chit/test/factories/group-imports.ts';
import { createEnteredBankAccount } from '@chit/test/factories/identity.ts';
import { createPayout, createSuretyInput } from '@chit/test/factories/prizes.ts';
import { createPhoneNumber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);
const { api } = operator;
const { userId, group, prizedTicket, unprizedTicket } = await createImportedHolder(server, {
  phone: createPhoneNumber(),
});

async function getTicket({ id }) {
  return (await api.get(`/operator/memberships/${id}`)).data;
}

test('records a payment for a holder who never signs in', async () => {
  await api.post(`/operator/memberships/${unprizedTicket.id}/payments`, {
    method: 'Cash',
    amountPaise: 90_000_00,
  });

  const { instalments } = await getTicket(unprizedTicket);
  expect(instalments).toContainEqual(expect.objectContaining({ monthNumber: 2, state: 'Paid' }));
});

test('pays her prize with surety and a bank account that the branch entered', async () => {
  const surety = await api.post(
    `/memberships/${prizedTicket.id}/sureties`,
    await createSuretyInput(server, operator),
  );
  await api.post(`/operator/sureties/${surety.data.id}/accept`);
  await createEnteredBankAccount(server, userId);

  await createPayout(server, prizedTicket.id);

  expect((await getTicket(prizedTicket)).prize.paidAt).not.toBeNull();
});

test('lets her win with an advance bid that the branch entered', async () => {
  const auction = await scheduleAuction(server, group);
  await api.post(`/operator/auctions/${auction.id}/advance-bids`, {
    membershipId: unprizedTicket.id,
    maximumDiscountPaise: 30_000_00,
    authorityFileId: await createPdfFile(server, operator, 'BidAuthority'),
  });

  await closeAuction(server, await openAuction(server, auction));

  const { result } = (await api.get(`/auctions/${auction.id}`)).data;
  expect(result).toMatchObject({ method: 'HighestBid', winnerTicketNumber: 2 });
});

describe("a holder who has the operator's own number", async () => {
  const ownHolder = await createImportedHolder(server, operator);

  test('gets no payment recorded by that operator', async () => {
    const path = `/operator/memberships/${ownHolder.unprizedTicket.id}/payments`;

    const response = await api.post(path, { method: 'Cash', amountPaise: 90_000_00 });

    expect(response.error.code).toBe('SELF_APPROVAL');
  });

  test('gets no other number from that operator', async () => {
    const path = `/operator/imported-holders/${ownHolder.userId}/phone`;

    const response = await api.put(path, { phone: createPhoneNumber() });

    expect(response.error.code).toBe('SELF_APPROVAL');
  });
});
