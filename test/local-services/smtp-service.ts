import { readFileSync } from 'node:fs';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { startLocalService } from './local-service.ts';

const CREDENTIALS = { username: 'localSmtpUser', password: 'localSmtpPassword' };
const FROM = 'Example Chits <receipts@example.com>';
/** Self-signed for 127.0.0.1. Only the test workers trust it, through vitest.config.ts. */
const CERTIFICATE = readFileSync(new URL('../fixtures/tls/certificate.pem', import.meta.url));
const PRIVATE_KEY = readFileSync(new URL('../fixtures/tls/key.pem', import.meta.url));

const createSmtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** Serves authenticated SMTP. `recipients` holds the envelope's addresses. */
export async function startSmtpService(security: 'starttls' | 'tls' | 'none' = 'none') {
  const messages: (ParsedMail & { recipients: string[]; isEncrypted: boolean })[] = [];
  /** The text of the 550 reply to RCPT TO. */
  const refusalsByRecipient = new Map<string, string>();

  const smtpServer = new SMTPServer({
    secure: security === 'tls',
    cert: CERTIFICATE,
    key: PRIVATE_KEY,
    disabledCommands: security === 'none' ? ['STARTTLS'] : [],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect(session, callback) {
      callback(service.getState() === 'failing' ? createSmtpError(421, 'Unavailable') : null);
    },
    onAuth({ username, password }, session, callback) {
      const isValid = username === CREDENTIALS.username && password === CREDENTIALS.password;
      callback(isValid ? null : createSmtpError(535, 'Invalid credentials'), { user: username });
    },
    onRcptTo({ address }, session, callback) {
      const refusal = refusalsByRecipient.get(address);
      callback(refusal ? createSmtpError(550, refusal) : null);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients, isEncrypted: session.secure });
        callback();
      }, callback);
    },
  });
  // Clients that are killed during a session raise connection errors, which are expected.
  smtpServer.on('error', () => {});
  const service = await startLocalService((socket) => smtpServer.server.emit('connection', socket));
  const { host, port } = service;

  return {
    ...service,
    messages,
    refusalsByRecipient,
    adapterOptions: { host, port, security, credentials: CREDENTIALS, from: FROM },
    environment: {
      SMTP_HOST: host,
      SMTP_PORT: String(port),
      SMTP_SECURITY: security,
      SMTP_USERNAME: CREDENTIALS.username,
      SMTP_PASSWORD: CREDENTIALS.password,
      MAIL_FROM: FROM,
    },
  };
}
