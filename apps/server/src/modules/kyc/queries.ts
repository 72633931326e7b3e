import { sql, type NotNull } from 'kysely';

import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readPage } from '../../http/pagination.ts';
import type { Caller } from '../../security/caller.ts';
import { decryptText } from '../../security/encryption.ts';
import { buildMatchingUserIds } from '../search/user-search.ts';
import { getUser } from '../users/queries.ts';
import type { UserSearchQuery } from '../users/schemas.ts';

/** The user's latest submission. Performs no access check. */
export function findKycRecord(context: Context, userId: string) {
  return context.database
    .selectFrom('kycRecords')
    .leftJoin('users as reviewers', 'reviewers.id', 'kycRecords.reviewedBy')
    .selectAll('kycRecords')
    .select('reviewers.name as reviewerName')
    .where('kycRecords.userId', '=', userId)
    .executeTakeFirst();
}

function decryptPan(context: Context, record: { encryptedPan: Buffer }): string {
  return decryptText(context.secrets.encryptionKey, record.encryptedPan);
}

export function getOwnKyc(context: Context, { userId }: Caller) {
  return readSnapshot(context, async (snapshot) => {
    const { kycState, kycReason } = await getUser(snapshot, userId);
    const record = await findKycRecord(snapshot, userId);
    const submission = record
      ? { ...record, panLastFour: decryptPan(context, record).slice(-4) }
      : null;
    return { kycState, kycReason, submission };
  });
}

export function getKycReview(context: Context, userId: string) {
  return readSnapshot(context, async (snapshot) => {
    const record = await findKycRecord(snapshot, userId);
    if (record === undefined) throw createNotFoundError('KYC submission of user', userId);
    return { ...record, pan: decryptPan(context, record), user: await getUser(snapshot, userId) };
  });
}

/** The submissions that wait for a review, oldest first. */
export function listKycQueue(context: Context, { search, ...page }: UserSearchQuery) {
  let query = context.database
    .selectFrom('kycRecords')
    .innerJoin('users', 'users.id', 'kycRecords.userId')
    .selectAll('kycRecords')
    .select(['users.name', 'users.phone'])
    .$narrowType<{ name: NotNull }>()
    .where('kycRecords.reviewedAt', 'is', null);
  if (search !== undefined) {
    query = query.where(sql<boolean>`users.id = any(${buildMatchingUserIds(search)})`);
  }
  return readPage(query.orderBy('kycRecords.submittedAt').orderBy('kycRecords.id'), page);
}
