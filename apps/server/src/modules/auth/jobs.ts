import { DAY_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/job.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './refresh-session.ts';
import { CODE_COUNT_WINDOW_MS } from './send-code.ts';

const IDEMPOTENCY_KEY_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredCredentials({ clock, database }: Context): Promise<void> {
  const nowMs = clock.getTime().getTime();
  await database
    .deleteFrom('oneTimeCodes')
    .where('createdAt', '<', new Date(nowMs - CODE_COUNT_WINDOW_MS))
    .execute();
  // Without a code there is nothing to guess, and the row would retain a deleted user's number.
  await database
    .deleteFrom('codeAttempts')
    .where('phone', 'not in', database.selectFrom('oneTimeCodes').select('phone'))
    .where((builder) =>
      builder('failuresExpireAt', 'is', null).or('failuresExpireAt', '<', new Date(nowMs)),
    )
    .execute();
  await database
    .deleteFrom('sessions')
    .where('refreshedAt', '<', new Date(nowMs - SESSION_IDLE_TIMEOUT_MS))
    .execute();
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', new Date(nowMs - IDEMPOTENCY_KEY_RETENTION_MS))
    .execute();
}

export const AUTH_JOBS: Job[] = [
  {
    queue: { name: 'delete-expired-credentials' },
    cron: '30 3 * * *',
    handle: deleteExpiredCredentials,
  },
];
