import { sql } from 'kysely';

import { waitUntil } from '../support/wait-until.ts';
import type { Cluster, ClusterNode } from './cluster.ts';

/** Each names a write that comes after the first effects of its operation and before its commit. */
const BREAKPOINTS = {
  settlement: 'update of settled_month_count on groups',
  confirmation: 'update of confirmed_at on payments',
  bid: 'insert on bids',
  job: 'update of receipt_emailed_at on payments',
};
const BREAKPOINT_TIMEOUT_MS = 8000;

export type BreakpointName = keyof typeof BREAKPOINTS;

/** Adds triggers that pause a write while the test holds the advisory lock of their name. */
export async function installBreakpoints({ server }: Cluster) {
  await sql`
    create function pause_at_breakpoint() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock_shared(hashtext(tg_name));
      return null;
    end;
    $$`.execute(server.database);
  for (const [name, write] of Object.entries(BREAKPOINTS)) {
    await sql
      .raw(
        `create trigger ${name} after ${write} for each row execute function pause_at_breakpoint()`,
      )
      .execute(server.database);
  }
}

/** Kills the first node to reach the breakpoint, and returns it; undefined if none does in time. */
export function killAtBreakpoint({ server, nodes }: Cluster, name: BreakpointName) {
  return server.database.transaction().execute(async (lockHolder) => {
    const { rows } = await sql`
      select pg_backend_pid() as pid, pg_advisory_xact_lock(hashtext(${name}))
    `.execute(lockHolder);

    async function findPausedNode(): Promise<ClusterNode | undefined> {
      const paused = await sql`
        select application_name from pg_stat_activity
        where wait_event = 'advisory' and ${rows[0].pid} = any(pg_blocking_pids(pid))
      `.execute(server.database);
      return nodes.find((node) => node.name === paused.rows[0]?.applicationName);
    }

    const node = await waitUntil(findPausedNode, BREAKPOINT_TIMEOUT_MS);
    await node?.kill();
    return node;
  });
}
