import { sql } from 'kysely';

import { compactIdentifier } from '../search/compact-identifier.ts';
import { buildPatternSubquery } from '../search/pattern-subquery.ts';
import { buildMatchingUserIds } from '../search/user-search.ts';

/** A condition on the payment queue's rows, in which a part of a reference matches. */
export function buildUnconfirmedSearchCondition(search: string) {
  const pattern = buildPatternSubquery(compactIdentifier(search));
  return sql<boolean>`(
    queue.user_id in (select unnest(${buildMatchingUserIds(search)}))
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
