import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { getOutstandingPaise } from '@chit/test/factories/balances.ts';
import { listMemberships } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, describe, expect, test } from 'vitest';

import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getPayment } from './get-payment.ts';
import { reversePayment } from './reverse-payment.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

const CHEQUE = {
  method: 'Cheque',
  amountPaise: 1_000_00,
  chequeNumber: '004512',
  chequeBankName: 'SBI',
};
const LAKH_IN_CASH = { method: 'Cash', amountPaise: 1_00_000_00 };
const GUARANTOR = { payerType: 'Guarantor', guarantorName: 'Mohan Das' };

function submitCounterPayment({ membershipId }, input) {
  return operator.api.post(`/operator/memberships/${membershipId}/payments`, {
    method: 'Cash',
    amountPaise: 8_500_00,
    ...input,
  });
}

test("settles a subscriber's instalment with a guarantor's cash", async () => {
  const { member } = await createGroupWithDues(server);

  await submitCounterPayment(member, { payerType: 'Guarantor', guarantorName: 'Vimala Devi' });

  expect(await getOutstandingPaise(server, member.membershipId)).toBe(0);
});

test("records a payment on the foreman's ticket as his own", async () => {
  const group = await createRunningGroup(server, { foremanMonthNumber: 2, vacantCount: 4 });
  const [foremanTicket] = await listMemberships(server, group.id);

  const { data } = await submitCounterPayment({ membershipId: foremanTicket.id }, LAKH_IN_CASH);

  expect(await getPayment(server.context, data.id)).toMatchObject({
    state: 'Confirmed',
    payerType: 'Foreman',
    userId: null,
  });
});

test('refuses a vacant ticket', async () => {
  const group = await createRunningGroup(server, { vacantCount: 5 });
  const [vacantTicket] = await listMemberships(server, group.id);

  const response = await submitCounterPayment({ membershipId: vacantTicket.id }, LAKH_IN_CASH);

  expect(response.error.code).toBe('TICKET_NOT_PAYABLE');
});

test('leaves an audit entry', async () => {
  const { member } = await createGroupWithDues(server);

  await submitCounterPayment(member);

  expect(await listAuditEntries(server, { userId: member.userId })).toMatchObject([
    { action: 'paymentRecorded' },
  ]);
});

test('accepts the same cheque number from another bank', async () => {
  const { member } = await createGroupWithDues(server);
  await submitCounterPayment(member, CHEQUE);

  await submitCounterPayment(member, { ...CHEQUE, chequeBankName: 'Canara Bank' });

  expect(await getOutstandingPaise(server, member.membershipId)).toBe(6_500_00);
});

test('refuses the same cheque twice', async () => {
  const { member } = await createGroupWithDues(server);
  await submitCounterPayment(member, CHEQUE);

  const response = await submitCounterPayment(member, { ...CHEQUE, chequeBankName: ' sbi' });

  expect(response.error.code).toBe('CHEQUE_USED');
});

describe('the cash limit', () => {
  test('accepts cash one paisa below ₹2 lakh', async () => {
    const { member } = await createGroupWithDues(server);

    const response = await submitCounterPayment(member, { amountPaise: 1_99_999_99 });

    expect(response.status).toBe(200);
  });

  test('refuses the second ₹1 lakh of cash that one person pays at once in two groups', async () => {
    const { member } = await createGroupWithDues(server);
    const { member: otherTicket } = await createGroupWithDues(server, { subscribers: [member] });

    const responses = await Promise.all(
      [member, otherTicket].map((ticket) => submitCounterPayment(ticket, LAKH_IN_CASH)),
    );

    expect(listErrorCodes(responses)).toEqual(['CASH_LIMIT_REACHED']);
  });

  test("counts a guarantor's cash across the subscribers whom he pays for", async () => {
    const { group } = await createGroupWithDues(server);
    await submitCounterPayment(group.members[0], { ...LAKH_IN_CASH, ...GUARANTOR });

    const response = await submitCounterPayment(group.members[1], {
      ...LAKH_IN_CASH,
      ...GUARANTOR,
      guarantorName: 'mohan  das',
    });

    expect(response.error.code).toBe('CASH_LIMIT_REACHED');
  });

  test('resets at midnight India time', async () => {
    const { member } = await createGroupWithDues(server);
    await submitCounterPayment(member, LAKH_IN_CASH);
    server.clock.setTime('2027-01-09T18:30:00Z');

    const response = await submitCounterPayment(member, LAKH_IN_CASH);

    expect(response.status).toBe(200);
  });

  test("does not count another subscriber's cash", async () => {
    const { group, member } = await createGroupWithDues(server);
    await submitCounterPayment(group.members[1], LAKH_IN_CASH);

    const response = await submitCounterPayment(member, LAKH_IN_CASH);

    expect(response.status).toBe(200);
  });

  test('does not count a payment by UPI', async () => {
    const { member } = await createGroupWithDues(server);
    await createConfirmedPayment(server, member.membershipId, { amountPaise: 1_00_000_00 });

    const response = await submitCounterPayment(member, LAKH_IN_CASH);

    expect(response.status).toBe(200);
  });

  test('does not count reversed cash', async () => {
    const { member } = await createGroupWithDues(server);
    const { data: payment } = await submitCounterPayment(member, LAKH_IN_CASH);
    await reversePayment(server.context, operator, payment.id, 'Wrong ticket');

    const response = await submitCounterPayment(member, LAKH_IN_CASH);

    expect(response.status).toBe(200);
  });
});
