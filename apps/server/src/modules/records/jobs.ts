import type { Job } from '../../jobs/job.ts';
import { checkLedger } from './check-ledger.ts';

export const RECORD_JOBS: Job[] = [
  // The check reads every ledger entry, so it can outlast the default timeout.
  { queue: { name: 'check-ledger', timeoutSeconds: 3600 }, cron: '0 2 * * *', handle: checkLedger },
];
