import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { INVARIANTS } from './invariants.ts';

const MAXIMUM_SAMPLE_COUNT = 10;

export interface LedgerViolation {
  description: string;
  /** Ids of some of the rows that break the invariant. */
  sampleIds: string[];
}

/** Returns each invariant that does not hold. Safe on a live database: each is one statement. */
export async function verifyLedger({ database }: Pick<Context, 'database'>) {
  const violations: LedgerViolation[] = [];
  for (const { description, violationQuery } of INVARIANTS) {
    // Materialized, because the limit would otherwise favour a plan that expects early matches.
    const { rows } = await sql<{ id: string }>`
      with violations (id) as materialized (${violationQuery})
      select id::text from violations limit ${MAXIMUM_SAMPLE_COUNT}
    `.execute(database);
    if (rows.length > 0) violations.push({ description, sampleIds: rows.map(({ id }) => id) });
  }
  return violations;
}
