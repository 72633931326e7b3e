import { normalizeDigits, parsePhoneNumber } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildContainsPattern } from '../../database/search-pattern.ts';

/** A group code followed by a ticket number, such as `SV-12 18`, `SV-12/18` or `SV-12 #18`. */
const TICKET_PATTERN = /^(?<groupCode>.*[^\s/#])[\s/#]+(?<ticketNumber>\d{1,3})$/;

/** Removes the spaces and dashes that people type inside a number or a reference. */
function compactIdentifier(text: string): string {
  return normalizeDigits(text)
    .replaceAll(/(?<=\w)[\s-]+/g, '')
    .toUpperCase();
}

/** An array of the ids of users whose name or phone matches. Unlike a join, it can drive an index. */
export function buildMatchingUserIds(search: string) {
  const phonePattern = buildContainsPattern(parsePhoneNumber(search) ?? compactIdentifier(search));
  return sql<string[]>`array(
    select id from users
    where name ilike ${buildContainsPattern(search)} or phone like ${phonePattern}
  )`;
}

/** A condition on `memberships`: `search` is its group's code, alone or with its ticket number. */
export function buildTicketNumberCondition(search: string) {
  const { groupCode = search, ticketNumber } = TICKET_PATTERN.exec(search.trim())?.groups ?? {};
  return sql<boolean>`(
    memberships.group_id = any(
      array(select id from groups where code ilike ${buildContainsPattern(groupCode)})
    )
    and memberships.ticket_number = coalesce(${ticketNumber ?? null}, memberships.ticket_number)
  )`;
}

/** With the ids as a parameter, the planner sees how many there are: a short text matches thousands. */
export async function listMatchingUserIds(context: Context, search: string): Promise<string[]> {
  const { userIds } = await context.database
    .selectNoFrom(buildMatchingUserIds(search).as('userIds'))
    .executeTakeFirstOrThrow();
  return userIds;
}

/** A part of a reference matches only unconfirmed payments, so that each branch has an index. */
export function buildPaymentSearchCondition(search: string, userIds: string[]) {
  const identifier = compactIdentifier(search);
  const pattern = buildContainsPattern(identifier);
  return sql<boolean>`(
    payments.user_id = any(${userIds})
    or payments.reference = ${identifier}
    or payments.claimed_bank_reference = ${identifier}
    or payments.receipt_number = ${search.trim()}
    or (payments.state = 'Confirmed' and payments.bank_reference = ${identifier})
    or (payments.state = 'Confirmed' and payments.cheque_number = ${identifier})
    or (
      payments.state in ('Initiated', 'Pending')
      and (payments.reference like ${pattern} or payments.claimed_bank_reference like ${pattern})
    )
  )`;
}
