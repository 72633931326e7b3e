import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Context } from '@chit/server/context.ts';
import { buildMemberCondition } from '@chit/server/modules/auctions/get-auction.ts';
import { findUserByPhone } from '@chit/server/modules/users/queries.ts';
import { ACCESS_TOKEN_LIFETIME_MS } from '@chit/server/security/access-tokens.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import { DEMO_OPERATOR, DEMO_SUBSCRIBER } from '../seed/demo-users.ts';
import { openDemoAuction } from './open-demo-auction.ts';
import { placeSimulatedBid } from './place-simulated-bid.ts';

const STEP_INTERVAL_MS = 3000;
const BID_PROBABILITY = 0.25;
/** Leaves time to read a result before the next demo auction. */
const AUCTION_GAP_MS = 45_000;

async function findCaller(context: Context, phone: string): Promise<Caller | undefined> {
  const user = await findUserByPhone(context, phone);
  return user && { userId: user.id, role: user.role };
}

/** True if `userId` has an active session, and no auction within `AUCTION_GAP_MS` of now. */
async function needsDemoAuction({ database, clock }: Context, { userId }: Caller) {
  const nowMs = clock.getTime().getTime();
  const activeSession = await database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('refreshedAt', '>', new Date(nowMs - ACCESS_TOKEN_LIFETIME_MS))
    .executeTakeFirst();
  const currentAuction = await database
    .selectFrom('auctions')
    .select('id')
    .where(buildMemberCondition(userId))
    .where('startsAt', '<', new Date(nowMs + AUCTION_GAP_MS))
    .where('endsAt', '>', new Date(nowMs - AUCTION_GAP_MS))
    .executeTakeFirst();
  return activeSession !== undefined && currentAuction === undefined;
}

/** Opens an auction for the demo subscriber if she needs one, and may bid in each live room. */
export async function runSimulationStep(context: Context, bidProbability = BID_PROBABILITY) {
  const operator = await findCaller(context, DEMO_OPERATOR.phone);
  const subscriber = await findCaller(context, DEMO_SUBSCRIBER.phone);
  if (operator && subscriber && (await needsDemoAuction(context, subscriber))) {
    await openDemoAuction(context, operator, subscriber);
  }

  const liveAuctions = await context.database
    .selectFrom('auctions')
    .select('id')
    .where('state', '=', 'Live')
    .execute();
  for (const { id } of liveAuctions) {
    if (Math.random() < bidProbability) await placeSimulatedBid(context, id);
  }
}

/** Runs until `signal` aborts. */
export async function simulateMembers(context: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runSimulationStep(context).catch((error: unknown) => {
      context.logger.warn(error, 'simulation step failed');
    });
    await waitForTimeout(STEP_INTERVAL_MS);
  }
}
