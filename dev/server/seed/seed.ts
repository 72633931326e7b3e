import type { Context } from '@chit/server/context.ts';

import type { ManualClock } from '../manual-clock.ts';
import { DEMO_OPERATOR } from './demo-users.ts';

/** Fills an empty database. `clock` is the clock of `context`, whose workers are stopped. */
export async function seedDatabase(context: Context, clock: ManualClock): Promise<void> {
  await context.database
    .insertInto('users')
    .values({
      phone: DEMO_OPERATOR.phone,
      name: DEMO_OPERATOR.name,
      dateOfBirth: '1975-06-12',
      role: 'operator',
      createdAt: clock.getTime(),
    })
    .execute();
}
