import type { Job } from '../../jobs/job.ts';
import { deleteExpiredHeartbeats } from './heartbeats.ts';
import { deleteExpiredPresence } from './presence.ts';
import { REMINDER_QUEUE, TRANSITION_QUEUE } from './queues.ts';
import { sendAuctionReminders } from './send-reminders.ts';
import { transitionAuction } from './transition-auction.ts';

export const AUCTION_JOBS: Job[] = [
  { queue: REMINDER_QUEUE, handle: sendAuctionReminders },
  { queue: TRANSITION_QUEUE, handle: transitionAuction },
  {
    queue: { name: 'delete-expired-heartbeats' },
    cron: '40 3 * * *',
    handle: deleteExpiredHeartbeats,
  },
  { queue: { name: 'delete-expired-presence' }, cron: '45 3 * * *', handle: deleteExpiredPresence },
];
