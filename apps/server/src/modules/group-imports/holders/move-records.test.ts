import { createAlert, listAlerts } from '@chit/test/factories/alerts.ts';
import { scheduleAuction, submitAdvanceBid } from '@chit/test/factories/auctions.ts';
import { createPdfFile } from '@chit/test/factories/files.ts';
import { createImportedHolder } from '@chit/test/factories/group-imports.ts';
import { createEnteredBankAccount, createImportedUser } from '@chit/test/factories/identity.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import {
  createOperator,
  createPhoneNumber,
  createSubscriber,
  createUser,
  getDefaultOperator,
} from '@chit/test/factories/users.ts';
import { findTablesContaining } from '@chit/test/server/find-tables-containing.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { findBankAccount } from '../../bank-accounts/queries.ts';
import { enterAuthorizedAdvanceBid, listOwnAdvanceBids } from '../../bids/advance-bids.ts';
import { issueMembershipCertificate } from '../../certificates/commands.ts';
import { correctHolderPhone, matchHolder } from './commands.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

function matchPair(holder, user) {
  return matchHolder(server.context, operator, holder.userId, user.userId);
}

test('shows a verified user with the number nothing before the match', async () => {
  const { api, phone } = await createSubscriber(server);

  const { prizedTicket } = await createImportedHolder(server, { phone });

  expect((await api.get('/chits')).data.chits).toEqual([]);
  expect((await api.get('/ledger')).data.items).toEqual([]);
  expect((await api.get('/payments')).data.items).toEqual([]);
  expect((await api.get(`/chits/${prizedTicket.id}`)).status).toBe(404);
});

test('gives her the tickets and their payments, with an alert for each', async () => {
  const user = await createSubscriber(server);
  const holder = await createImportedHolder(server, user);

  await matchPair(holder, user);

  expect((await user.api.get('/chits')).data.chits).toHaveLength(2);
  expect((await user.api.get('/payments')).data.items).toMatchObject(
    Array(2).fill({ method: 'Imported', amountPaise: 1_00_000_00 }),
  );
  expect(await listAlerts(server, user)).toMatchObject(
    Array(2).fill({ type: 'importedTicketMatched' }),
  );
});

test("leaves the holder's id only in her own row and in the audit log", async () => {
  const user = await createUser(server, { kycState: 'Verified' });
  const holder = await createImportedHolder(server, user);
  await createEnteredBankAccount(server, holder.userId);
  await scheduleAuction(server, holder.group);
  await issueMembershipCertificate(server.context, operator, holder.prizedTicket.id, {
    type: 'Agreement',
    fileId: await createPdfFile(server, operator, 'Certificate'),
  });

  await matchPair(holder, user);

  expect(await findTablesContaining(server, holder.userId)).toEqual(['audit_entries', 'users']);
});

test('gives her the bank account that the branch entered', async () => {
  const user = await createUser(server, { kycState: 'Verified' });
  const holder = await createImportedUser(server, user);
  const { id } = await createEnteredBankAccount(server, holder.userId);

  await matchPair(holder, user);

  expect(await findBankAccount(server.context, user.userId)).toMatchObject({ id });
});

test('keeps a bank account that she entered herself', async () => {
  const user = await createSubscriber(server);
  const holder = await createImportedUser(server, user);
  await createEnteredBankAccount(server, holder.userId);

  await matchPair(holder, user);

  expect(await findBankAccount(server.context, user.userId)).toMatchObject({
    accountNumberLastFour: '4821',
  });
});

test('needs a new verification of an account that she verified as an operator', async () => {
  const user = await createOperator(server, { kycState: 'Verified' });
  const holder = await createImportedUser(server);
  await createEnteredBankAccount(server, holder.userId, user);
  await correctHolderPhone(server.context, operator, holder.userId, user.phone);

  await matchPair(holder, user);

  expect(await findBankAccount(server.context, user.userId)).toMatchObject({ verifiedAt: null });
});

test('moves a payment that she recorded as an operator', async () => {
  const user = await createOperator(server, { kycState: 'Verified' });
  const holder = await createImportedHolder(server, { phone: createPhoneNumber() });
  await user.api.post(`/operator/memberships/${holder.prizedTicket.id}/payments`, {
    method: 'Cash',
    amountPaise: 500_00,
  });
  await correctHolderPhone(server.context, operator, holder.userId, user.phone);

  await matchPair(holder, user);

  expect((await user.api.get('/payments')).data.items).toHaveLength(3);
});

test('keeps one copy of an alert that both received', async () => {
  const user = await createSubscriber(server);
  const holder = await createImportedUser(server, user);
  for (const recipient of [user, holder]) {
    await createAlert(server, recipient, { deduplicationKey: 'shared' });
  }

  await matchPair(holder, user);

  expect(await listAlerts(server, user)).toHaveLength(1);
});

test('keeps only her own advance bid when both have one in an auction', async () => {
  const user = await createSubscriber(server);
  const holder = await createImportedHolder(server, user);
  const auction = await scheduleAuction(server, holder.group);
  await submitAdvanceBid(await addMember(server, holder.group.id, user), auction, 20_000_00);
  await enterAuthorizedAdvanceBid(server.context, operator, auction.id, {
    membershipId: holder.unprizedTicket.id,
    maximumDiscountPaise: 30_000_00,
    authorityFileId: await createPdfFile(server, operator, 'BidAuthority'),
  });

  await matchPair(holder, user);

  expect(await listOwnAdvanceBids(server.context, user.userId, [auction.id])).toMatchObject([
    { maximumDiscountPaise: 20_000_00 },
  ]);
});
