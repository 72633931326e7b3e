import { recordHeartbeat } from '@chit/server/modules/auctions/heartbeats.ts';
import { settleDueMonths } from '@chit/server/modules/settlements/settle-due-months.ts';

import type { TestServer } from '../../server/test-server.ts';
import type { AppWindow } from '../support/phone.ts';

/** Sets the clocks of `server` and `apps` to `time`, and runs the jobs that are then due. */
export async function advanceClocks(server: TestServer, apps: AppWindow[], time: string) {
  server.clock.setTime(time);
  await Promise.all(apps.map(({ page }) => page.clock.setSystemTime(time)));
  await recordHeartbeat(server.context);
  await settleDueMonths(server.context);
  await server.runDueJobs();
}
