import { randomUUID } from 'node:crypto';

import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { getBalance } from './balances.ts';
import { postLedgerTransaction } from './post-ledger-transaction.ts';
import { reverseLedgerTransaction } from './reverse-ledger-transaction.ts';
import { verifyLedger } from './verify-ledger.ts';

const server = await setUpTestServer();

/** The transaction is rolled back after the test, so that a broken ledger reaches no other test. */
async function beginTransaction() {
  const database = await server.database.startTransaction().execute();
  onTestFinished(() => database.rollback().execute());
  return { ...server.context, database };
}

function buildPosting(groupId: string, feesPaise: number[], cashPaise: number) {
  const entry = { ownerId: groupId, type: 'Fee' };
  return {
    groupId,
    sourceType: 'Payment',
    sourceId: randomUUID(),
    entries: [
      ...feesPaise.map((amountPaise) => ({ ...entry, accountType: 'Commission', amountPaise })),
      { ...entry, accountType: 'Cash', amountPaise: cashPaise },
    ],
  };
}

describe('posting', () => {
  test('gives each entry of one account its own running balance', async () => {
    const group = await createOpenGroup(server);
    const transaction = await beginTransaction();

    await postLedgerTransaction(transaction, buildPosting(group.id, [100, 20, 3], -123));

    const entries = await transaction.database
      .selectFrom('ledgerEntries')
      .select('balancePaise')
      .where('ownerId', '=', group.id)
      .orderBy('id')
      .execute();
    expect(entries.map(({ balancePaise }) => balancePaise)).toEqual([100, 120, 123, -123]);
  });

  test('rejects entries that do not sum to zero', async () => {
    const group = await createOpenGroup(server);
    const transaction = await beginTransaction();

    const result = postLedgerTransaction(transaction, buildPosting(group.id, [100], -99));

    await expect(result).rejects.toThrow('must sum to zero');
  });

  test('rejects a second posting of one source', async () => {
    const posting = buildPosting((await createOpenGroup(server)).id, [100], -100);
    const transaction = await beginTransaction();
    await postLedgerTransaction(transaction, posting);

    const result = postLedgerTransaction(transaction, posting);

    await expect(result).rejects.toThrow('ledger_transactions_posted_once');
  });

  test('restores the balance with a reversal', async () => {
    const { groupId, entries, ...source } = buildPosting(
      (await createOpenGroup(server)).id,
      [100],
      -100,
    );
    const transaction = await beginTransaction();
    await postLedgerTransaction(transaction, { groupId, entries, ...source });

    await reverseLedgerTransaction(transaction, source);

    expect(await getBalance(transaction, { accountType: 'Cash', ownerId: groupId })).toBe(0);
  });
});

describe.each(['ledger_entries', 'ledger_transactions', 'audit_entries'])('%s', (table) => {
  test.each([
    `update ${table} set id = default`,
    `delete from ${table}`,
    `truncate ${table} cascade`,
  ])('rejects "%s"', async (statement) => {
    await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append_only');
  });
});

describe('verifyLedger', () => {
  const pastMonths = [{ discountPaise: 75_000_00 }];

  test('finds no violation after payments and a settlement', async () => {
    await createRunningGroup(server, { pastMonths });

    expect(await verifyLedger(server.context)).toEqual([]);
  });

  test.each([
    ['sums to zero', 'update ledger_entries set amount_paise = amount_paise + 1'],
    ['running balance', 'update ledger_entries set balance_paise = 1'],
    ["account's balance", 'update ledger_accounts set balance_paise = 1'],
    ['posted once', 'update payments set amount_paise = amount_paise + 1'],
    ['one winning ticket', 'delete from settlements'],
    ['instalments account for', 'update instalments set paid_paise = 0'],
    [
      'Closed group',
      "update groups set status = 'Closed', settled_month_count = member_count, ended_at = now()",
    ],
  ])('reports "%s" after "%s"', async (expectedText, statement) => {
    await createRunningGroup(server, { pastMonths });
    const transaction = await beginTransaction();
    await sql`alter table ledger_entries disable trigger append_only`.execute(transaction.database);
    await sql.raw(statement).execute(transaction.database);

    const violations = await verifyLedger(transaction);

    expect(violations.map(({ description }) => description).join()).toContain(expectedText);
  });
});
