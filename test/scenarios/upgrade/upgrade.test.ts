import { getAuction } from '@chit/server/modules/auctions/get-auction.ts';
import { verifyLedger } from '@chit/server/modules/ledger/verify-ledger.ts';
import { getPayment } from '@chit/server/modules/payments/get-payment.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { closeAuction } from '../../factories/auctions.ts';
import { listFixtureVersions, listMigrationHashes, readFixture } from './release-fixture.ts';
import { startUpgradedServer } from './start-upgraded-server.ts';

describe.each(listFixtureVersions())('data of format version %s', (version) => {
  const { record } = readFixture(version);
  let server;

  beforeAll(async () => {
    server = await startUpgradedServer(version);
  });
  afterAll(() => server.close());

  test('was stored by migrations that have not been edited since', () => {
    const releasedHashes = listMigrationHashes().slice(0, record.migrationHashes.length);

    expect(releasedHashes).toEqual(record.migrationHashes);
  });

  test('satisfies every ledger invariant', async () => {
    expect(await verifyLedger(server.context)).toEqual([]);
  });

  describe.each(['subscriber', 'operator'])("in the %s's stored session", (role) => {
    const { responsesByPath } = record[role];

    test.each(Object.keys(responsesByPath))('gives the released response to %s', async (path) => {
      const { data } = await server.apisByRole[role].get(path);

      expect(data).toMatchObject(responsesByPath[path]);
    });
  });

  test('has a PAN that decrypts', async () => {
    const { data } = await server.apisByRole.operator.get(
      `/operator/subscribers/${record.applicantId}/kyc`,
    );

    expect(data.pan).toBe('ABCPE1234F');
  });

  test('has an account number that decrypts', async () => {
    const { data } = await server.apisByRole.operator.post(
      `/operator/bank-accounts/${record.bankAccountId}/reveal`,
    );

    expect(data.accountNumber).toBe('30219876547390');
  });

  test('has a file that decrypts', async () => {
    const { data } = await server.apisByRole.operator.get(`/files/${record.fileId}`);

    expect(data.toString()).toBe('%PDF-1.7 bye-laws');
  });
});

describe.each(listFixtureVersions())('jobs queued in format version %s', (version) => {
  const { record } = readFixture(version);
  let server;

  beforeAll(async () => {
    server = await startUpgradedServer(version);
    await server.runDueJobs();
  });
  afterAll(() => server.close());

  test("confirm the payment in a statement's row", async () => {
    expect((await getPayment(server.context, record.paymentId)).state).toBe('Confirmed');
  });

  test('open an auction, which then closes with its encrypted seed', async () => {
    const auction = await getAuction(server.context, record.auctionId);
    server.clock.setTime(auction.startsAt);

    await server.runDueJobs();

    expect(await closeAuction(server, auction)).toMatchObject({ state: 'Closed', bidCount: 1 });
  });
});
