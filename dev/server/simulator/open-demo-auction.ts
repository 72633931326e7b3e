import { listAuctionMonths, MAXIMUM_CAP_BASIS_POINTS, toBusinessDate } from '@chit/domain';
import type { Context } from '@chit/server/context.ts';
import { runInTransaction } from '@chit/server/database/transaction.ts';
import { scheduleAuctions } from '@chit/server/modules/auctions/schedule-auctions.ts';
import { selectSubscriberTickets } from '@chit/server/modules/auctions/tickets.ts';
import { getGroup, type Group } from '@chit/server/modules/groups/get-group.ts';
import { startGroup } from '@chit/server/modules/groups/lifecycle.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import { collectDues, openNewGroup, sellTickets } from '../seed/branch-work.ts';
import { DEMO_REGISTRATION_PREFIX } from '../seed/demo-catalogue.ts';
import { SIMULATED_PHONE_PREFIX } from '../seed/demo-users.ts';

const START_DELAY_MS = 3000;

/** Finds a group in which `subscriber` has not won, and whose current month can get an auction. */
async function findAuctionableGroup(context: Context, subscriber: Caller) {
  const tickets = await selectSubscriberTickets(context)
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .where('userId', '=', subscriber.userId)
    .where('memberships.status', '=', 'NPS')
    .where('isPledged', '=', false)
    .where('groups.status', '=', 'Running')
    .where('groups.registrationNumber', 'like', `${DEMO_REGISTRATION_PREFIX}%`)
    .where('groups.id', 'not in', ({ selectFrom }) =>
      selectFrom('auctions').select('auctions.groupId').where('state', '<>', 'Closed'),
    )
    .orderBy('joinedAt')
    .execute();
  const groups = await Promise.all(tickets.map(({ groupId }) => getGroup(context, groupId)));
  return groups.find((group) => listAuctionMonths(group).includes(group.settledMonthCount + 1));
}

/** Starts another group like the seed's largest, once `subscriber` has no NPS ticket left. */
async function startDemoGroup(context: Context, operator: Caller, subscriber: Caller) {
  const { database, clock } = context;
  const { planId, branchId, memberCount, groupCount } = await database
    .selectFrom('groups')
    .select(['planId', 'branchId', 'memberCount'])
    .select(({ fn }) => fn.countAll<number>().over().as('groupCount'))
    .orderBy('memberCount', 'desc')
    .orderBy('startDate')
    .executeTakeFirstOrThrow();
  const code = `SV-${100 + groupCount}`;
  const groupId = await openNewGroup(context, operator, {
    planId,
    branchId,
    code,
    registrationNumber: `${DEMO_REGISTRATION_PREFIX}${code}`,
    startDate: toBusinessDate(clock.getTime()),
    capBasisPoints: MAXIMUM_CAP_BASIS_POINTS,
    foremanMonthNumber: null,
  });
  const members = await database
    .selectFrom('users')
    .select(['id as userId', 'role'])
    .where('phone', 'like', `${SIMULATED_PHONE_PREFIX}%`)
    .orderBy('createdAt')
    .limit(memberCount - 1)
    .execute();
  await sellTickets(context, operator, groupId, [subscriber, ...members]);
  await startGroup(context, operator, groupId);
  return getGroup(context, groupId);
}

/** Pays what has fallen Overdue since the last run, so that everyone can bid. */
async function clearArrears(context: Context, operator: Caller, group: Group): Promise<void> {
  const tickets = await selectSubscriberTickets(context).where('groupId', '=', group.id).execute();
  for (const { membershipId } of tickets.filter(({ isOverdue }) => isOverdue)) {
    await collectDues(context, operator, membershipId);
  }
}

/** Schedules an auction that `subscriber` can bid in, a few seconds from now. */
export function openDemoAuction(context: Context, operator: Caller, subscriber: Caller) {
  return runInTransaction(context, async (transaction) => {
    const group =
      (await findAuctionableGroup(transaction, subscriber)) ??
      (await startDemoGroup(transaction, operator, subscriber));
    await clearArrears(transaction, operator, group);

    const startsAt = new Date(context.clock.getTime().getTime() + START_DELAY_MS);
    await scheduleAuctions(transaction, operator, group.id, {
      auctions: [{ monthNumber: group.settledMonthCount + 1, startsAt }],
    });
    context.logger.info(`A demo auction opens in ${group.code}`);
  });
}
