import { DUE_ALERT_HOUR } from '@chit/domain';

import type { Job } from '../../jobs/job.ts';
import { pushAlerts } from './push-alerts.ts';
import { readPushReceipts } from './push-receipts.ts';
import { PUSH_ALERTS_QUEUE, READ_PUSH_RECEIPTS_QUEUE } from './queues.ts';
import { sendDueAlerts } from './send-due-alerts.ts';

export const ALERT_JOBS: Job[] = [
  { queue: PUSH_ALERTS_QUEUE, handle: pushAlerts },
  { queue: READ_PUSH_RECEIPTS_QUEUE, handle: readPushReceipts },
  { queue: { name: 'send-due-alerts' }, cron: `0 ${DUE_ALERT_HOUR} * * *`, handle: sendDueAlerts },
];
