import { describeLedgerEntry, getTranslator } from '@chit/locales';
import { createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createUnappliedPayment } from '@chit/test/factories/payments.ts';
import {
  createAcceptedSurety,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createPayout,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createTransferableTicket, transferTicket } from '@chit/test/factories/service-requests.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { expect, test } from 'vitest';

import { reversePayment } from '../payments/reverse-payment.ts';

const server = await setUpTestServer();

async function readEntries(user, query = '') {
  return (await user.api.get(`/ledger${query}`)).data.items;
}

async function readDescriptions(user) {
  return (await readEntries(user)).map((entry) => describeLedgerEntry(getTranslator('en'), entry));
}

test('lists only her own entries, newest first, with running balances', async () => {
  const { member } = await createGroupWithDues(server);

  expect(await readEntries(member)).toMatchObject([
    { type: 'Dividend', amountPaise: 1_500_00, balancePaise: 11_500_00, settledMonthNumber: 1 },
    { type: 'Instalment', amountPaise: 10_000_00, balancePaise: 10_000_00, firstMonthNumber: 1 },
  ]);
});

test('includes money that belongs to no ticket', async () => {
  const user = await createSubscriber(server);

  const payment = await createUnappliedPayment(server, user);

  expect(await readEntries(user)).toMatchObject([
    { membershipId: null, amountPaise: 500_00, paymentId: payment.id },
  ]);
});

test('filters by chit and type together', async () => {
  const { group, member } = await createGroupWithDues(server);
  const { membershipId } = await addMember(server, group.id, member);

  const entries = await readEntries(member, `?membershipId=${membershipId}&type=Instalment`);

  expect(entries).toMatchObject([{ membershipId, amountPaise: 18_500_00 }]);
});

test.each(['/ledger', '/ledger/statement'])("%s refuses another member's chit", async (path) => {
  const { group, member } = await createGroupWithDues(server);

  const response = await member.api.get(`${path}?membershipId=${group.members[1].membershipId}`);

  expect(response.error.code).toBe('NOT_FOUND');
});

test('repeats no entry when one is posted between two pages', async () => {
  const { member } = await createThirdMonthGroup(server);
  const { nextCursor } = (await member.api.get('/ledger?limit=2')).data;
  await createConfirmedPayment(server, member.membershipId);

  const entries = await readEntries(member, `?cursor=${nextCursor}`);

  expect(entries.map(({ amountPaise }) => amountPaise)).toEqual([1_000_00, 10_000_00]);
});

test('marks a correction and the entry that it cancels', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createConfirmedPayment(server, member.membershipId);

  await reversePayment(server.context, await getDefaultOperator(server), payment.id, 'Duplicate');

  expect(await readEntries(member, '?limit=2')).toMatchObject([
    { amountPaise: -8_500_00, isCorrection: true, isReversed: false },
    { amountPaise: 8_500_00, isCorrection: false, isReversed: true },
  ]);
});

test("gives a new holder the ticket's entries without their receipts", async () => {
  const { member } = await createTransferableTicket(server);

  const newHolder = await transferTicket(server, member, await createSubscriber(server));

  expect(await readEntries(newHolder, '?type=Instalment')).toMatchObject([
    { paymentId: null },
    { paymentId: null },
  ]);
});

test('prints the filtered entries and their total in the statement', async () => {
  const { member } = await createThirdMonthGroup(server);

  const text = await readPdfText((await member.api.get('/ledger/statement?type=Dividend')).data);

  expect(text).toMatch(/From month 1.*₹1,000.*From month 2.*₹800.*Total.*₹1,800/s);
  expect(text).not.toContain('Instalment');
});

test('prints each ticket in a table of its own in the statement', async () => {
  const { group, member } = await createGroupWithDues(server);
  await addMember(server, group.id, member);

  const text = await readPdfText((await member.api.get('/ledger/statement')).data);

  expect(text).toMatch(/Ticket 1 .*Total ₹11,500.00 .*Ticket 3 .*Total ₹20,000.00/);
});

test('prints money that belongs to no ticket under its own heading in the statement', async () => {
  const user = await createSubscriber(server);
  await createUnappliedPayment(server, user);

  const text = await readPdfText((await user.api.get('/ledger/statement')).data);

  expect(text).toContain('Not applied to a ticket Date Particulars');
});

test('states that a statement has no entries', async () => {
  const { member } = await createGroupWithDues(server);

  const text = await readPdfText((await member.api.get('/ledger/statement?type=Refund')).data);

  expect(text).toContain('No matching entries');
});

test('explains the entries of a prize', async () => {
  const { winner } = await createGroupWithWinner(server);
  await createAcceptedSurety(server, winner);

  await createPayout(server, winner.membershipId);

  expect(await readDescriptions(winner)).toEqual(
    expect.arrayContaining(['Won month 1', 'Paid to you', 'GST on the commission']),
  );
});

test('explains the entries of a removal', async () => {
  const { member } = await createGroupWithDefaulter(server);

  await createRemoval(server, member.membershipId);

  expect(await readDescriptions(member)).toEqual(
    expect.arrayContaining(['Taken back on removal', 'For removal from the group']),
  );
});
