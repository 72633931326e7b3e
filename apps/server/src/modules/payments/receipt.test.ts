import { updateMembership } from '@chit/test/factories/groups.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { expect, test } from 'vitest';

import { emailReceipt } from './receipt.ts';

const server = await setUpTestServer();

async function setUpReceipt(userOptions = {}) {
  const subscribers = [await createSubscriber(server, userOptions)];
  const { member } = await createGroupWithDues(server, { subscribers });
  const payment = await confirmAsOperator(server, await createPendingPayment(server, member));
  return { member, payment };
}

async function readReceiptText(user, payment) {
  return readPdfText((await user.api.get(`/payments/${payment.id}/receipt`)).data);
}

function listMail(email: string) {
  return server.mailSender.messages.filter(({ to }) => to === email);
}

test('restarts receipt numbers at midnight India time on 1 April', async () => {
  const { member } = await createGroupWithDues(server);
  const receiptNumbers = [];

  for (const time of ['2029-03-31T10:00:00Z', '2029-03-31T18:29:59Z', '2029-03-31T18:30:00Z']) {
    server.clock.setTime(time);
    const payment = await createConfirmedPayment(server, member.membershipId, { amountPaise: 100 });
    receiptNumbers.push(payment.receiptNumber);
  }

  expect(receiptNumbers).toEqual(['2028-29/000001', '2028-29/000002', '2029-30/000001']);
});

test('skips no receipt number after a refused confirmation', async () => {
  const { payment: earlierPayment } = await setUpReceipt();
  const payment = await createPendingPayment(server, (await createGroupWithDues(server)).member);
  const { bankReference } = earlierPayment;
  server.clock.setTime('2031-04-02T05:00:00Z');
  await expect(confirmAsOperator(server, payment, { bankReference })).rejects.toMatchObject({
    code: 'BANK_REFERENCE_USED',
  });

  const { receiptNumber } = await confirmAsOperator(server, payment);

  expect(receiptNumber).toBe('2031-32/000001');
});

test('prints the number, amount, month and bank reference', async () => {
  const { member, payment } = await setUpReceipt();

  const text = await readReceiptText(member, payment);

  for (const expectedText of [payment.receiptNumber, '8,500', 'Month 2', payment.bankReference]) {
    expect(text).toContain(expectedText);
  }
});

test('prints a name with markup and every script literally', async () => {
  const name = '=1+1 <b> #x कमल கமல కమల ಕಮಲ കമല';
  const { member, payment } = await setUpReceipt({ name });

  expect(await readReceiptText(member, payment)).toContain(name);
});

test("prints the branch's address and the helpline in the letterhead", async () => {
  const { member, payment } = await setUpReceipt();

  const text = await readReceiptText(member, payment);

  expect(text).toMatch(/Usman Road, T. Nagar, Chennai .* Helpline 1800 000 0000/);
});

test('marks the receipt of a reversed payment', async () => {
  const { member, payment } = await setUpReceipt();
  const operator = await createOperator(server);

  await operator.api.post(`/operator/payments/${payment.id}/reverse`, { reason: 'Cheque bounced' });

  expect(await readReceiptText(member, payment)).toContain('REVERSED');
});

test('has no receipt for a Pending payment', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);

  const response = await member.api.get(`/payments/${payment.id}/receipt`);

  expect(response.error.code).toBe('NOT_FOUND');
});

test('keeps a receipt with the payer when her ticket has a new holder', async () => {
  const { member, payment } = await setUpReceipt();
  const newHolder = await createSubscriber(server);
  await updateMembership(server, member.membershipId, { userId: newHolder.userId });

  const responses = await Promise.all(
    [member, newHolder].map(({ api }) => api.get(`/payments/${payment.id}/receipt`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 404]);
});

test('emails the PDF to a payer who has given an address', async () => {
  const { payment } = await setUpReceipt({ email: 'meena@example.com' });

  await server.runDueJobs();

  const [mail] = listMail('meena@example.com');
  expect(await readPdfText(mail.attachments[0].content)).toContain(payment.receiptNumber);
});

test('emails the receipt once when its job runs twice', async () => {
  const { payment } = await setUpReceipt({ email: 'arun@example.com' });
  await server.runDueJobs();

  await emailReceipt(server.context, { paymentId: payment.id });

  expect(listMail('arun@example.com')).toHaveLength(1);
});

test('emails the receipt after the mail server recovers', async () => {
  server.mailSender.isDown = true;
  await setUpReceipt({ email: 'divya@example.com' });
  await expect(server.runDueJobs()).rejects.toThrow('isDown');

  server.mailSender.isDown = false;
  await server.runDueJobs();

  expect(listMail('divya@example.com')).toHaveLength(1);
});
