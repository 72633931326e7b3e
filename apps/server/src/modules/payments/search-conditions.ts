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

/**
 * A subquery, so that the planner cannot see the text. It then reuses one plan; otherwise it plans
 * each search of a large table again, which takes several times longer than running it.
 */
export function buildPatternSubquery(text: string) {
  return sql<string>`(select ${buildContainsPattern(text)}::text)`;
}

/** An array of the ids of users whose name or phone matches. Unlike a join, it can drive an index. */
export function buildMatchingUserIds(search: string) {
  const phone = parsePhoneNumber(search);
  const phoneCondition =
    phone === null
      ? sql`phone like ${buildPatternSubquery(compactIdentifier(search))}`
      : sql`phone = ${phone}`;
  return sql<string[]>`array(
    select id from users where name ilike ${buildPatternSubquery(search)} or ${phoneCondition}
  )`;
}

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

/** With the ids as a parameter, the planner sees how many there are: a short text matches thousands. */
export async function listMatchingUserIds(context: Context, search: string): Promise<string[]> {
  const { userIds } = await context.database
    .selectNoFrom(buildMatchingUserIds(search).as('userIds'))
    .executeTakeFirstOrThrow();
  return userIds;
}

/** A condition on `stored_unconfirmed_payments as queue`, in which a part of a reference matches. */
export function buildUnconfirmedSearchCondition(search: string, userIds: string[]) {
  const pattern = buildContainsPattern(compactIdentifier(search));
  return sql<boolean>`(
    queue.user_id = any(${userIds})
    or queue.reference like ${pattern}
    or queue.claimed_bank_reference like ${pattern}
  )`;
}

/** A condition on `payments`. Only a whole reference matches, so that each term has an index. */
export function buildPaymentSearchCondition(search: string, userIds: string[]) {
  const identifier = compactIdentifier(search);
  return sql<boolean>`(
    payments.user_id = any(${userIds})
    or payments.reference = ${identifier}
    or payments.claimed_bank_reference = ${identifier}
    or payments.receipt_number = ${search.trim()}
    or (payments.state = 'Confirmed' and payments.bank_reference = ${identifier})
    or (payments.state = 'Confirmed' and payments.cheque_number = ${identifier})
  )`;
}
