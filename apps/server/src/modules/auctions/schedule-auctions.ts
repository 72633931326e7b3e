import { randomBytes } from 'node:crypto';

import {
  DEFAULT_AUCTION_DURATION_SECONDS,
  DRAW_SEED_BYTE_COUNT,
  hashDrawSeed,
  type AuctionStart,
} from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { encryptBytes } from '../../security/encryption.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { lockGroup } from '../groups/get-group.ts';
import { buildAuctionAlert, listMemberIds } from './alerts.ts';
import { calculateEndTime, requireValidStarts } from './calendar.ts';
import { enqueueCurrentAuction } from './queues.ts';

interface Schedule {
  auctions: AuctionStart[];
  durationSeconds?: number;
}

/** Returns the earliest of the new auctions. */
async function insertAuctions(
  transaction: Transaction,
  groupId: string,
  { auctions, durationSeconds = DEFAULT_AUCTION_DURATION_SECONDS }: Schedule,
) {
  const rows = auctions.map(({ monthNumber, startsAt }) => {
    const seed = randomBytes(DRAW_SEED_BYTE_COUNT);
    return {
      groupId,
      monthNumber,
      startsAt,
      endsAt: calculateEndTime(startsAt, durationSeconds),
      durationSeconds,
      encryptedSeed: encryptBytes(transaction.secrets.encryptionKey, seed),
      seedHash: hashDrawSeed(seed.toString('hex')),
    };
  });
  const inserted = await transaction.database
    .insertInto('auctions')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'monthNumber', 'startsAt'])
    .execute();

  const [earliest] = inserted.toSorted((left, right) => left.monthNumber - right.monthNumber);
  if (earliest === undefined || inserted.length < rows.length) {
    throw new ApiError(
      'ALREADY_HANDLED',
      `a monthNumber already has an auction in group ${groupId}`,
    );
  }
  return earliest;
}

/** Schedules one month or a whole calendar, and returns the id of the earliest auction. */
export function scheduleAuctions(
  context: Context,
  operator: Caller,
  groupId: string,
  schedule: Schedule,
) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    if (group.status !== 'Running') {
      throw new ApiError('AUCTION_GROUP_NOT_RUNNING', `group ${groupId} is ${group.status}`);
    }
    await requireValidStarts(transaction, group, schedule.auctions);

    const earliest = await insertAuctions(transaction, groupId, schedule);
    await enqueueCurrentAuction(transaction, groupId);

    const auction = { ...earliest, groupCode: group.code };
    const auctionCount = schedule.auctions.length;
    await recordAuditEntry(transaction, operator, {
      action: auctionCount === 1 ? 'auctionScheduled' : 'auctionCalendarScheduled',
      groupId,
      parameters: {
        groupCode: group.code,
        monthNumber: auction.monthNumber,
        startsAt: auction.startsAt.toISOString(),
        auctionCount,
      },
    });
    const memberIds = await listMemberIds(transaction, groupId);
    await createAlerts(
      transaction,
      memberIds.map((userId) => buildAuctionAlert(userId, 'auctionScheduled', auction)),
    );
    return { id: auction.id };
  });
}
