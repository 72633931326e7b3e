import { startSmtpService } from '@chit/test/local-services/smtp-service.ts';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createLogger } from '../observability/logger.ts';
import { createSmtpMailSender } from './smtp-mail-sender.ts';

const MESSAGE = {
  to: 'lakshmi@example.com',
  subject: 'ரசீது ₹9,000',
  text: 'रसीद ₹9,000',
  html: '<p>रसीद ₹9,000</p>',
};

let service;
let logLines;

beforeEach(async () => {
  service = await startSmtpService();
  logLines = [];
});

afterEach(() => service.stop());

function createSender(options = {}) {
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  return createSmtpMailSender({ ...service.adapterOptions, ...options }, logger);
}

async function restartService(security) {
  await service.stop();
  service = await startSmtpService(security);
}

test('delivers a message in Indian scripts unchanged', async () => {
  await createSender().sendMail(MESSAGE);

  expect(service.messages).toMatchObject([
    {
      from: { value: [{ name: 'Example Chits', address: 'receipts@example.com' }] },
      recipients: [MESSAGE.to],
      subject: MESSAGE.subject,
      text: MESSAGE.text,
      html: MESSAGE.html,
    },
  ]);
});

test('delivers a binary attachment unchanged', async () => {
  const content = Buffer.from([0x25, 0x00, 0xff, 0x0d, 0x0a, 0x2e]);
  const attachments = [{ filename: 'receipt.pdf', contentType: 'application/pdf', content }];

  await createSender().sendMail({ ...MESSAGE, attachments });

  expect(service.messages[0].attachments).toMatchObject(attachments);
});

test('does not turn a line break in the subject into a header', async () => {
  await createSender().sendMail({ ...MESSAGE, subject: 'Receipt\r\nBcc: other@example.com' });

  expect(service.messages).toMatchObject([
    { recipients: [MESSAGE.to], subject: 'Receipt Bcc: other@example.com' },
  ]);
});

test('does not treat the recipient as an address list', async () => {
  const delivery = createSender().sendMail({ ...MESSAGE, to: 'a@example.com, b@example.com' });

  await expect(delivery).rejects.toThrow('EENVELOPE');
  expect(service.messages).toEqual([]);
});

test.each(['starttls', 'tls'])(
  'sends nothing to a plaintext server in mode %s',
  async (security) => {
    await expect(createSender({ security }).sendMail(MESSAGE)).rejects.toThrow(/ETLS|ESOCKET/);
    expect(service.messages).toEqual([]);
  },
);

test.each(['starttls', 'tls'])('delivers over TLS in mode %s', async (security) => {
  await restartService(security);

  await createSender().sendMail(MESSAGE);

  expect(service.messages).toMatchObject([{ subject: MESSAGE.subject, isEncrypted: true }]);
});

// Not in mode tls: there, an aborted handshake crashes the process that runs smtp-server.
test('sends nothing to a server whose certificate is for another host', async () => {
  await restartService('starttls');

  await expect(createSender({ host: 'localhost' }).sendMail(MESSAGE)).rejects.toThrow('ESOCKET');
  expect(service.messages).toEqual([]);
});

test('rejects when authentication fails', async () => {
  const sender = createSender({ credentials: { username: 'unknown', password: 'incorrect' } });

  await expect(sender.sendMail(MESSAGE)).rejects.toThrow('code=EAUTH, responseCode=535');
});

test('resolves for a permanently refused recipient, so that the job is not retried', async () => {
  service.refusalsByRecipient.set(MESSAGE.to, `5.1.1 No user ${MESSAGE.to}`);

  await expect(createSender().sendMail(MESSAGE)).resolves.toBeUndefined();
});

test('rejects when the server refuses to relay, so that the job is retried', async () => {
  service.refusalsByRecipient.set(MESSAGE.to, '5.7.1 Relaying denied');

  await expect(createSender().sendMail(MESSAGE)).rejects.toThrow('responseCode=550');
});

test('logs a refused recipient without quoting the address', async () => {
  service.refusalsByRecipient.set(MESSAGE.to, `5.1.1 No user ${MESSAGE.to}`);

  await createSender().sendMail(MESSAGE);

  expect(logLines.join()).toContain('"responseCode":550');
  expect(logLines.join()).not.toContain(MESSAGE.to);
});

test.each(['failing', 'disconnecting'])('rejects when the server is %s', async (state) => {
  service.setState(state);

  await expect(createSender().sendMail(MESSAGE)).rejects.toThrow('SMTP delivery failed');
});

test('times out when the server hangs', async () => {
  service.setState('hanging');

  await expect(createSender({ timeoutMs: 50 }).sendMail(MESSAGE)).rejects.toThrow('ETIMEDOUT');
});

test('delivers again after an outage', async () => {
  const sender = createSender();
  service.setState('disconnecting');
  await expect(sender.sendMail(MESSAGE)).rejects.toThrow('SMTP delivery failed');
  service.setState('available');

  await sender.sendMail(MESSAGE);

  expect(service.messages).toHaveLength(1);
});
