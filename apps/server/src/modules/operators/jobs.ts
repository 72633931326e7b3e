import type { MailMessage } from '../../adapters/mail-sender.ts';
import type { Job } from '../../jobs/job.ts';
import { OPERATOR_MAIL_QUEUE } from './queues.ts';

export const OPERATOR_JOBS: Job[] = [
  {
    queue: OPERATOR_MAIL_QUEUE,
    handle: ({ mailSender }, message: MailMessage) => mailSender.sendMail(message),
  },
];
