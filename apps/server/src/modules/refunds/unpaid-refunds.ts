import { sql } from 'kysely';

import type { StoredUnpaidRefunds } from '../../database/schema.generated.ts';

/** The stored copy's row type, because a view's generated type makes every column nullable. */
export type UnpaidRefund = StoredUnpaidRefunds;

/** Commands read this view: its stored copy lacks their own uncommitted changes. */
export const UNPAID_REFUNDS = sql<UnpaidRefund>`unpaid_refunds`;
