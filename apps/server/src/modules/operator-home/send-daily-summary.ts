import { toBusinessDate } from '@chit/domain';
import { describeQueueAge, describeQueueUrgency } from '@chit/locales';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { mailOperators } from '../operators/mail-operators.ts';
import { listWorkQueues } from './work-queues.ts';

/** Emails operators the queues of all branches. Sends nothing when every queue is empty. */
export async function sendDailySummary(context: Context): Promise<void> {
  const now = context.clock.getTime();
  const today = toBusinessDate(now);
  const queues = (await listWorkQueues(context, {})).filter(({ count }) => count > 0);
  if (queues.length === 0) return;

  await runInTransaction(context, (transaction) =>
    mailOperators(transaction, `daily-summary:${today}`, (t) => ({
      heading: t('operatorHome.mail.heading', { today }),
      paragraphs: [t('operatorHome.mail.message')],
      rows: queues.map((queue) => ({
        label: t(`operatorHome.queues.${queue.type}`),
        value: [
          queue.count,
          describeQueueUrgency(t, queue),
          describeQueueAge(t, queue.oldestAt, now.getTime()),
        ]
          .filter((line) => line !== undefined)
          .join('\n'),
      })),
    })),
  );
}
