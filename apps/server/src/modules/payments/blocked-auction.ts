import { GRACE_PERIOD_DAYS, MEMBERSHIP_STATUSES } from '@chit/domain';
import { sql } from 'kysely';

import { isEligibleTicket } from '../auctions/tickets.ts';

/** Each `(membership_status, is_pledged)` with which the domain lets a ticket without arrears bid. */
const ELIGIBLE_STATES = MEMBERSHIP_STATUSES.flatMap((status) =>
  [false, true]
    .filter((isPledged) => isEligibleTicket({ status, isPledged, isOverdue: false }))
    .map((isPledged) => sql`(${sql.lit(status)}, ${sql.lit(isPledged)})`),
);

/**
 * An expression on `unconfirmed_payments` or its stored copy: the start of the group's next auction
 * if only the unpaid instalments keep the ticket from bidding in it, and otherwise null.
 */
export const BLOCKED_AUCTION_STARTS_AT = sql<Date | null>`case
  when age_at_auction_days > ${sql.lit(GRACE_PERIOD_DAYS)}
    and (membership_status, is_pledged) in (${sql.join(ELIGIBLE_STATES)})
  then next_auction_starts_at
end`;
