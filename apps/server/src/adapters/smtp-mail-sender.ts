import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { Type, type Static } from 'typebox';
import Value from 'typebox/value';

import { callService } from './call-service.ts';
import type { MailSender } from './mail-sender.ts';

/** Mandatory STARTTLS (port 587), implicit TLS (port 465), or plaintext for a local relay. */
export const SMTP_SECURITY_MODES = ['starttls', 'tls', 'none'] as const;

export interface SmtpOptions {
  host: string;
  port: number;
  security: (typeof SMTP_SECURITY_MODES)[number];
  credentials?: { username: string; password: string };
  /** The From header, for example `Example Chits <receipts@example.com>`. */
  from: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 30_000;

/** Nodemailer's error for a permanent (5xx) reply to the recipient's address. */
const RecipientRefusal = Type.Object({
  command: Type.Literal('RCPT TO'),
  responseCode: Type.Integer({ minimum: 500 }),
  response: Type.String(),
});

/** Replies to RCPT TO that refuse the sender, such as "554 5.7.1 Relay access denied". */
const SENDER_REFUSAL_PATTERN = /^(530|\d{3}[ -]5\.7\.)/;

/** A refused sender is a configuration error, so its mail is retried until that is corrected. */
function isRecipientRefusal(error: unknown): error is Static<typeof RecipientRefusal> {
  return Value.Check(RecipientRefusal, error) && !SENDER_REFUSAL_PATTERN.test(error.response);
}

export function createSmtpMailSender(options: SmtpOptions, logger: Logger): MailSender {
  const { host, port, security, credentials, from, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: credentials && { user: credentials.username, pass: credentials.password },
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async sendMail({ to, subject, text, html, attachments }) {
      // Nodemailer parses a string as an address list; the object form is always one recipient.
      const recipient = { name: '', address: to };
      await callService('SMTP delivery', async () => {
        try {
          await transport.sendMail({ from, to: recipient, subject, text, html, attachments });
        } catch (error) {
          if (!isRecipientRefusal(error)) throw error;
          logger.warn({ responseCode: error.responseCode }, 'SMTP server refused the recipient');
        }
      });
    },
  };
}
