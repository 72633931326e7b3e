import type { Context } from '@chit/server/context.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { ManualClock } from '../manual-clock.ts';

export interface Seeder {
  context: Context;
  /** The clock of `context`. */
  clock: ManualClock;
  today: string;
  operator: Caller;
  demoSubscriber: Caller;
  members: Caller[];
  /** In a group with defaulters, the first of these is removed and the second falls Overdue. */
  defaulterIds: string[];
}

/** The steps of all groups run in the order of their times, so that receipt numbers do too. */
export interface SeedStep {
  time: Date;
  run: () => Promise<unknown>;
}
