import type { MailMessage } from '../../adapters/mail-sender.ts';
import type { Queue } from '../../jobs/job.ts';

export const OPERATOR_MAIL_QUEUE: Queue<MailMessage> = { name: 'send-operator-mail' };
