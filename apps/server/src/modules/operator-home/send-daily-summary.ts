import { toBusinessDate } from '@chit/domain';
import { describeQueueAge, describeQueueUrgency, type Translator } from '@chit/locales';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { mailOperators } from '../operators/mail-operators.ts';
import { listWorkQueues } from './work-queues.ts';

type WorkQueue = Awaited<ReturnType<typeof listWorkQueues>>[number];

function buildQueueRow(t: Translator, queue: WorkQueue, now: Date) {
  const notes = [
    describeQueueUrgency(t, queue),
    describeQueueAge(t, queue.oldestAt, now.getTime()),
  ];
  return {
    label: t(`operatorHome.queues.${queue.type}`),
    count: queue.count,
    note: notes.filter((note) => note !== undefined).join(' · '),
  };
}

/** Emails operators the queues of all branches. Sends nothing when every queue is empty. */
export async function sendDailySummary(context: Context): Promise<void> {
  const now = context.clock.getTime();
  const today = toBusinessDate(now);
  const queues = (await listWorkQueues(context, {})).filter(({ count }) => count > 0);
  if (queues.length === 0) return;

  await runInTransaction(context, (transaction) =>
    mailOperators(transaction, `daily-summary:${today}`, (t) => ({
      title: t('operatorHome.mail.heading', { today }),
      blocks: [
        { type: 'paragraph', text: t('operatorHome.mail.message') },
        { type: 'counts', rows: queues.map((queue) => buildQueueRow(t, queue, now)) },
      ],
    })),
  );
}
