import type { Context } from '../../context.ts';
import type { FilePurpose } from '../../database/schema.generated.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { readFileBytes } from './file-storage.ts';
import { SUBSCRIBER_PURPOSES } from './schemas.ts';

function findFile(context: Context, fileId: string) {
  return context.database
    .selectFrom('files')
    .selectAll()
    .where('id', '=', fileId)
    .executeTakeFirst();
}

/** A subscriber reads a certificate through her membership, never by its file id. */
function canReadFile(caller: Caller, file: { purpose: FilePurpose; createdBy: string }): boolean {
  if (caller.role === 'operator' || file.purpose === 'PlanDocument') return true;
  return file.createdBy === caller.userId && SUBSCRIBER_PURPOSES.includes(file.purpose);
}

export async function downloadFile(
  context: Context,
  caller: Caller,
  fileId: string,
): Promise<DownloadFile> {
  const file = await findFile(context, fileId);
  if (file === undefined || !canReadFile(caller, file)) throw createNotFoundError('file', fileId);

  if (file.purpose === 'KycImage' && file.createdBy !== caller.userId) {
    await recordAuditEntry(context, caller, { action: 'kycImageViewed', userId: file.createdBy });
  }
  const bytes = await readFileBytes(context, fileId);
  return { fileName: fileId, contentType: file.contentType, bytes };
}

/** Guards a command that attaches a file: the caller must have uploaded it for `purpose`. */
export async function requireOwnUpload(
  context: Context,
  caller: Caller,
  { fileId, purpose }: { fileId: string; purpose: FilePurpose },
): Promise<void> {
  const file = await findFile(context, fileId);
  if (file?.createdBy !== caller.userId || file.purpose !== purpose) {
    throw new ApiError('FILE_MISSING', `file ${fileId} is not the caller's ${purpose} upload`);
  }
}
