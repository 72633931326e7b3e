import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { startLocalService } from './local-service.ts';

const CREDENTIALS = { username: 'localSmtpUser', password: 'localSmtpPassword' };
const FROM = 'Example Chits <receipts@example.com>';

const createSmtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** Serves authenticated SMTP without TLS. `recipients` holds the envelope's addresses. */
export async function startSmtpService() {
  const messages: (ParsedMail & { recipients: string[] })[] = [];
  const unknownRecipients = new Set<string>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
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
      callback(unknownRecipients.has(address) ? createSmtpError(550, `No user ${address}`) : null);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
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
    unknownRecipients,
    adapterOptions: { host, port, security: 'none' as const, credentials: CREDENTIALS, from: FROM },
    environment: {
      SMTP_HOST: host,
      SMTP_PORT: String(port),
      SMTP_SECURITY: 'none',
      SMTP_USERNAME: CREDENTIALS.username,
      SMTP_PASSWORD: CREDENTIALS.password,
      MAIL_FROM: FROM,
    },
  };
}
