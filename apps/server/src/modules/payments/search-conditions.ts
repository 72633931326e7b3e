import { normalizeDigits, parsePhoneNumber } from '@chit/domain';
import { sql } from 'kysely';

import { buildContainsPattern } from '../../database/search-pattern.ts';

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

/** Every branch of the condition has an index, so a part of a reference finds only unconfirmed payments. */
export function buildPaymentSearchCondition(search: string) {
  const identifier = compactIdentifier(search);
  const pattern = buildContainsPattern(identifier);
  return sql<boolean>`(
    payments.user_id = any(${buildMatchingUserIds(search)})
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
