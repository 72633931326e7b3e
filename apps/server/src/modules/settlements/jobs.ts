import type { Job } from '../../jobs/job.ts';
import { settleDueMonths } from './settle-due-months.ts';

export const SETTLEMENT_JOBS: Job[] = [
  // Only in the daytime, because each settlement alerts the group's members.
  { queue: { name: 'settle-due-months' }, cron: '* 9-20 * * *', handle: settleDueMonths },
];
