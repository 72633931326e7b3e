import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import { selectGroups } from '../groups/queries.ts';

/** An offer is a group as someone who may join it sees it: no subscriber is identified. */
export function selectOffers(context: Context) {
  return selectGroups(context)
    .select((builder) =>
      builder
        .selectFrom('availableTickets')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('groupId', '=', 'groups.id')
        .$asScalar()
        .$notNull()
        .as('availableTicketCount'),
    )
    .orderBy('groups.chitValuePaise')
    .orderBy('groups.startDate')
    .orderBy('groups.code');
}

/** Adds the group's subscriber count, its last and current bids, and what joining would pay. */
export function selectOffersWithActivity(context: Context) {
  return selectOffers(context).select((builder) => {
    const subscriberCount = builder
      .selectFrom('memberships')
      .select(builder.fn.countAll<number>().as('count'))
      .whereRef('groupId', '=', 'groups.id')
      .where('userId', 'is not', null)
      .where('removedAt', 'is', null);
    const lastDiscount = builder
      .selectFrom('settlements')
      .select('discountPaise')
      .whereRef('groupId', '=', 'groups.id')
      .where('method', '<>', 'ForemanMonth')
      .orderBy('monthNumber', 'desc')
      .limit(sql.lit(1));
    const currentDiscount = builder
      .selectFrom('auctions')
      .select('topDiscountPaise')
      .whereRef('groupId', '=', 'groups.id')
      .where('monthNumber', '=', builder('groups.settledMonthCount', '+', 1));
    const nextTicketId = builder
      .selectFrom('availableTickets')
      .select('availableTickets.id')
      .whereRef('groupId', '=', 'groups.id')
      .orderBy('ticketNumber')
      .limit(sql.lit(1));
    const arrears = builder
      .selectFrom('instalments')
      .select(['monthNumber', 'grossPaise', 'dividendPaise', 'netPaise'])
      .where('membershipId', '=', nextTicketId)
      .orderBy('monthNumber');

    return [
      subscriberCount.$asScalar().$notNull().as('subscriberCount'),
      lastDiscount.as('lastDiscountPaise'),
      currentDiscount.as('currentDiscountPaise'),
      jsonArrayFrom(arrears).as('arrears'),
    ];
  });
}
