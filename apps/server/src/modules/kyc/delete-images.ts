import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { findKycRecord } from './queries.ts';
import { DELETE_KYC_IMAGE_QUEUE } from './queues.ts';

/**
 * Deletes the user's KYC images that her current submission does not refer to. Jobs delete the
 * bytes, so that a rollback loses nothing. The caller holds the user's lock.
 */
export async function deleteUnusedKycImages(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const record = await findKycRecord(transaction, userId);
  let query = transaction.database
    .deleteFrom('files')
    .where('createdBy', '=', userId)
    .where('purpose', '=', 'KycImage');
  if (record !== undefined) {
    query = query.where('id', 'not in', [record.documentFileId, record.selfieFileId]);
  }
  for (const { id } of await query.returning('id').execute()) {
    await enqueueJob(transaction, DELETE_KYC_IMAGE_QUEUE, { fileId: id });
  }
}
