import { calculateDueDate, toInstant } from '@chit/domain';
import { createImportedGroup } from '@chit/test/factories/group-imports.ts';
import { createEnteredBankAccount } from '@chit/test/factories/identity.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import { createPayout } from '@chit/test/factories/prizes.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { verifyLedger } from '../ledger/verify-ledger.ts';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);

test('runs the imported running-group.csv to closure with zero balances', async () => {
  const { id, startDate, memberships } = await createImportedGroup(server);
  const unprizedTickets = memberships.filter(({ status }) => status === 'NPS');
  for (const [index, { ticketNumber }] of unprizedTickets.entries()) {
    const monthNumber = 7 + index;
    server.clock.setTime(toInstant(calculateDueDate(startDate, monthNumber), '18:00'));
    const discountPaise = 40_000_00 + (20 - monthNumber) * 17_531_00;
    await settleNextMonth(server, id, { winnerTicketNumber: ticketNumber, discountPaise });
  }
  for (const membership of memberships) await createConfirmedPayment(server, membership.id);
  for (const membership of memberships.filter(({ status }) => status !== 'PS')) {
    if (membership.userId !== null) await createEnteredBankAccount(server, membership.userId);
    await createPayout(server, membership.id);
  }

  await api.post(`/operator/groups/${id}/close`);

  const { status, roster } = (await api.get(`/operator/groups/${id}`)).data;
  expect(status).toBe('Closed');
  expect(roster.map(({ balancePaise }) => balancePaise)).toEqual(Array(20).fill(0));
  expect(await verifyLedger(server)).toEqual([]);
});
