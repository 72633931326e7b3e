import { sql } from 'kysely';

import { buildPatternSubquery } from './pattern-subquery.ts';

/** A group code followed by a ticket number, such as `SV-12 18`, `SV-12/18` or `SV-12 #18`. */
const TICKET_PATTERN = /^(?<groupCode>.*[^\s/#])[\s/#]+(?<ticketNumber>\d{1,3})$/;

/** A condition on `memberships`: `search` is its group's code, alone or with its ticket number. */
export function buildTicketNumberCondition(search: string) {
  const { groupCode = search, ticketNumber } = TICKET_PATTERN.exec(search.trim())?.groups ?? {};
  return sql<boolean>`(
    memberships.group_id = any(
      array(select id from groups where code ilike ${buildPatternSubquery(groupCode)})
    )
    and memberships.ticket_number = coalesce(${ticketNumber ?? null}, memberships.ticket_number)
  )`;
}
