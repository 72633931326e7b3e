import { createCompletedGroup } from '@chit/test/factories/completed-groups.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createHold, createUnappliedPayment } from '@chit/test/factories/payments.ts';
import { createRefund } from '@chit/test/factories/prizes.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { reverseLedgerTransaction } from '../modules/ledger/reverse-ledger-transaction.ts';
import { insertPayment } from '../modules/payments/insert-payment.ts';
import { runInTransaction } from './transaction.ts';

// The commands refuse each of these writes first. The database refuses it if a command does not.
const server = await setUpTestServer();

/** Inserts a copy of the `columns` of every row of `table`. */
function duplicateRows(table: string, columns: string) {
  return sql
    .raw(`insert into ${table} (${columns}) select ${columns} from ${table}`)
    .execute(server.database);
}

test("rejects a change of an Open group's terms", async () => {
  const { id } = await createOpenGroup(server);

  const update = server.database
    .updateTable('groups')
    .set({ capBasisPoints: 3000 })
    .where('id', '=', id)
    .execute();

  await expect(update).rejects.toThrow('frozen_terms');
});

test('rejects a second hold on a ticket', async () => {
  const user = await createSubscriber(server);
  const { groupId, membershipId, userId, amountPaise } = await createHold(
    server,
    user,
    (await createOpenGroup(server)).id,
  );
  const hold = { groupId, membershipId, userId, amountPaise, method: 'Upi', isJoining: true };

  const insertion = runInTransaction(server.context, (transaction) =>
    insertPayment(transaction, hold),
  );

  await expect(insertion).rejects.toThrow('payments_ticket_hold');
});

test('rejects a second reversal of a payment', async () => {
  const source = { sourceType: 'Payment', sourceId: (await createUnappliedPayment(server)).id };
  const postReversal = () =>
    runInTransaction(server.context, (transaction) =>
      reverseLedgerTransaction(transaction, source),
    );
  await postReversal();

  await expect(postReversal()).rejects.toThrow('ledger_transactions_reversed_once');
});

test('rejects a second payout of a prize', async () => {
  await createCompletedGroup(server);

  const insertion = duplicateRows(
    'payouts',
    'membership_id, gst_paise, payout_paise, set_off_paise, paid_by, paid_at',
  );

  await expect(insertion).rejects.toThrow('payouts_membership_id_key');
});

test('rejects a second refund of a payment', async () => {
  await createRefund(server, (await createUnappliedPayment(server)).id);

  const insertion = duplicateRows(
    'refunds',
    'group_id, cause, payment_id, amount_paise, bank_reference, paid_by, paid_at',
  );

  await expect(insertion).rejects.toThrow('refunds_payment_id_key');
});
