import { randomUUID } from 'node:crypto';

import type { Adapters } from '@chit/server/context.ts';
import type { Logger } from 'pino';

type Senders = Pick<Adapters, 'codeSender' | 'pushSender' | 'mailSender'>;

/** Returns senders that write each message to `logger` instead of delivering it. */
export function createLoggingSenders(logger: Logger): Senders {
  return {
    codeSender: {
      sendCode({ phone, code }) {
        logger.info(`One-time code for ${phone}: ${code}`);
        return Promise.resolve();
      },
    },
    pushSender: {
      sendMessages(messages) {
        for (const { token, title, body } of messages) {
          logger.info(`Push to ${token}: ${title}: ${body}`);
        }
        return Promise.resolve(
          messages.map(() => ({ status: 'accepted', receiptId: randomUUID() })),
        );
      },
      getReceipts: (receiptIds) =>
        Promise.resolve(new Map(receiptIds.map((id) => [id, { status: 'delivered' }]))),
    },
    mailSender: {
      sendMail({ to, subject, text, attachments }) {
        const fileNames = attachments?.map(({ filename }) => filename);
        logger.info({ attachments: fileNames }, `Mail to ${to}: ${subject}\n${text}`);
        return Promise.resolve();
      },
    },
  };
}
