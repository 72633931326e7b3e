import type { DateRange } from '@chit/domain';
import { sql } from 'kysely';

import { buildTicketFilterCondition } from '../../memberships/ticket-identity.ts';

export interface ExportScope extends DateRange {
  branchId?: string;
  groupId?: string;
}

/** A condition for a query that joins `groups`. */
export function buildGroupCondition({ branchId, groupId }: ExportScope) {
  const groupCondition = groupId === undefined ? sql`true` : sql`groups.id = ${groupId}`;
  return sql<boolean>`${groupCondition} and ${buildTicketFilterCondition({ branchId })}`;
}
