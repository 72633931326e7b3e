import { calculateDueDate, toInstant } from '@chit/domain';
import { sumMembershipEntries } from '@chit/server/modules/ledger/balances.ts';
import { verifyLedger } from '@chit/server/modules/ledger/verify-ledger.ts';
import { settleDueMonths } from '@chit/server/modules/settlements/settle-due-months.ts';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  closeAuction,
  createLiveAuction,
  openAuction,
  readRoom,
  submitBid,
} from '../factories/auctions.ts';
import { getMembershipBalance } from '../factories/balances.ts';
import { createOpenGroup, listMemberships } from '../factories/groups.ts';
import { createBankReference } from '../factories/money.ts';
import { createSuretyInput } from '../factories/prizes.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { createOperator, createSubscriber, type TestUser } from '../factories/users.ts';
import chitTables from '../fixtures/chit-tables.json' with { type: 'json' };
import { setUpTestServer } from '../server/set-up-test-server.ts';

const { fullTerm: chart, workedExamples } = chitTables;
const server = await setUpTestServer();
const operator = await createOperator(server);

async function sendCommand(user: TestUser, path: string, body?: object) {
  const { data, error } = await user.api.post(path, body);
  if (error !== undefined) throw new Error(`POST ${path}: ${error.code}: ${error.message}`);
  return data;
}

async function joinAsNewSubscriber(groupId: string) {
  const subscriber = await createSubscriber(server);
  const { data: quote } = await subscriber.api.get(`/groups/${groupId}/join-quote`);
  await payAndConfirm(subscriber, `/groups/${groupId}/join`, quote.payablePaise);
  return subscriber;
}

async function payAndConfirm(payer: TestUser, path: string, amountPaise: number) {
  const payment = await sendCommand(payer, path, { method: 'Upi', amountPaise });
  await sendCommand(operator, `/operator/payments/${payment.id}/confirm`, {
    method: 'Upi',
    amountPaise,
    bankReference: createBankReference(),
  });
}

/** Pays what the API says is due. The operator records the foreman's payments. */
async function payInstalment({ id, holder }) {
  const { data: quote } = await (holder ?? operator).api.get(`/memberships/${id}/payment-quote`);
  if (quote.payablePaise === 0) return;
  if (holder) return payAndConfirm(holder, `/memberships/${id}/payments`, quote.payablePaise);
  await sendCommand(operator, `/operator/memberships/${id}/payments`, {
    method: 'BankTransfer',
    amountPaise: quote.payablePaise,
    bankReference: createBankReference(),
  });
}

async function winAuction(groupId: string, { id, holder }, { monthNumber, discountRupees }) {
  const auction = await sendCommand(operator, `/operator/groups/${groupId}/auctions`, {
    auctions: [{ monthNumber, startsAt: server.clock.getTime() }],
  });
  await openAuction(server, auction);
  await submitBid({ ...holder, membershipId: id }, auction, discountRupees * 100);
  await closeAuction(server, auction);
  return { monthNumber, ...(await readRoom(holder, auction)).result };
}

async function payOutPrize({ id, holder }) {
  const { data: prize } = await operator.api.get(`/memberships/${id}/prize`);
  if (prize.stage !== 'Payable') {
    const input = await createSuretyInput(server, holder);
    const surety = await sendCommand(holder, `/memberships/${id}/sureties`, input);
    await sendCommand(operator, `/operator/sureties/${surety.id}/accept`);
  }
  await sendCommand(operator, `/operator/prizes/${id}/payout`, {
    transferPaise: prize.transferPaise,
    setOffPaise: 0,
    bankAccountId: prize.payee.bankAccount?.id,
    bankReference: createBankReference(),
  });
}

/** Converts a row such as `{ prizeRupees: 1 }` to `{ prizePaise: 100 }`. */
function convertRowToPaise({ monthNumber, ...amounts }: Record<string, number>) {
  const entries = Object.entries(amounts).map(([name, rupees]) => [
    name.replace('Rupees', 'Paise'),
    rupees * 100,
  ]);
  return { ...(monthNumber && { monthNumber }), ...Object.fromEntries(entries) };
}

describe('the published 20-month chart, through the API', () => {
  const results = [];
  let group;
  let tickets;

  const mapTickets = (getValue) => Promise.all(tickets.map(({ id }) => getValue(id)));

  beforeAll(async () => {
    group = await createOpenGroup(server, {
      chitValuePaise: chart.chitValueRupees * 100,
      memberCount: chart.memberCount,
      commissionBasisPoints: chart.commissionBasisPoints,
      foremanMonthNumber: chart.foremanMonthNumber,
    });
    const subscribers = [];
    while (subscribers.length < 19) subscribers.push(await joinAsNewSubscriber(group.id));
    await sendCommand(operator, `/operator/groups/${group.id}/start`);
    tickets = (await listMemberships(server, group.id)).map(({ id, userId }) => ({
      id,
      holder: subscribers.find((subscriber) => subscriber.userId === userId),
    }));

    const [foremanTicket, ...subscriberTickets] = tickets;
    const winners = subscriberTickets.toSpliced(chart.foremanMonthNumber - 1, 0, foremanTicket);
    for (const [index, winner] of winners.entries()) {
      server.clock.setTime(toInstant(calculateDueDate(group.startDate, index + 1), '18:00'));
      for (const ticket of tickets) await payInstalment(ticket);
      const row = chart.rows.find(({ monthNumber }) => monthNumber === index + 1);
      if (row === undefined) await settleDueMonths(server.context);
      else results.push(await winAuction(group.id, winner, row));
      await payOutPrize(winner);
    }
  });

  test("gives every auction the chart's prize, dividend and next instalment", () => {
    expect(results).toMatchObject(chart.rows.map(convertRowToPaise));
  });

  test('has each ticket pay ₹8,62,750 in all', async () => {
    const paidPaise = await mapTickets((id) =>
      sumMembershipEntries(server.context, id, ['Instalment']),
    );

    expect(paidPaise).toEqual(Array(20).fill(chart.totalPaidRupees * 100));
  });

  test('has each ticket earn ₹1,37,250 in all', async () => {
    const earnedPaise = await mapTickets((id) =>
      sumMembershipEntries(server.context, id, ['Dividend']),
    );

    expect(earnedPaise).toEqual(Array(20).fill(chart.totalDividendRupees * 100));
  });

  test('ends every balance at zero', async () => {
    const balancesPaise = await mapTickets((id) => getMembershipBalance(server, id));

    expect(balancesPaise).toEqual(Array(20).fill(0));
  });

  test("closes the group with the ledger's invariants holding", async () => {
    await sendCommand(operator, `/operator/groups/${group.id}/close`);

    expect(await verifyLedger(server.context)).toEqual([]);
  });
});

describe.each(workedExamples)('the worked example of $source', (example) => {
  test.each(example.rows)('matches at a discount of $discountRupees rupees', async (row) => {
    const group = await createRunningGroup(server, {
      chitValuePaise: example.chitValueRupees * 100,
      memberCount: example.memberCount,
      commissionBasisPoints: example.commissionBasisPoints,
      vacantCount: example.memberCount - 1,
    });
    const gstBasisPoints = example.taxBasisPoints ?? 1800;
    await server.database.updateTable('companySettings').set({ gstBasisPoints }).execute();
    const [member] = group.members;
    const auction = await createLiveAuction(server, group);

    await submitBid(member, auction, row.discountRupees * 100);
    await closeAuction(server, auction);

    const { result } = await readRoom(member, auction);
    const { data: prize } = await member.api.get(`/memberships/${member.membershipId}/prize`);
    const amounts = { ...result, taxPaise: prize.gstPaise, payoutPaise: prize.transferPaise };
    expect(amounts).toMatchObject(convertRowToPaise(row));
  });
});
