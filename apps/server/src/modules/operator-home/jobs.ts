import type { Job } from '../../jobs/job.ts';
import { sendDailySummary } from './send-daily-summary.ts';

export const OPERATOR_HOME_JOBS: Job[] = [
  { queue: { name: 'send-daily-summary' }, cron: '30 8 * * *', handle: sendDailySummary },
];
