import { randomUUID } from 'node:crypto';

import type { Context } from '../../context.ts';
import type { FilePurpose } from '../../database/schema.generated.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { decryptBytes, encryptBytes } from '../../security/encryption.ts';

interface NewFile {
  purpose: FilePurpose;
  contentType: string;
  bytes: Buffer;
}

function throwStorageError(context: Context, error: unknown): never {
  context.logger.error(error, 'file storage failed');
  throw new ApiError('SERVICE_UNAVAILABLE', 'file storage is unavailable');
}

/** Encrypts and stores the bytes before it writes the row, so that no row lacks its bytes. */
export async function storeFile(context: Context, creator: Caller, { bytes, ...file }: NewFile) {
  const id = randomUUID();
  await context.fileStore
    .writeFile(id, encryptBytes(context.secrets.encryptionKey, bytes))
    .catch((error: unknown) => throwStorageError(context, error));
  await context.database
    .insertInto('files')
    .values({
      ...file,
      id,
      byteCount: bytes.length,
      createdBy: creator.userId,
      createdAt: context.clock.getTime(),
    })
    .execute();
  return { id, contentType: file.contentType };
}

/** Performs no access check. */
export async function readFileBytes(context: Context, fileId: string): Promise<Buffer> {
  const encrypted = await context.fileStore
    .readFile(fileId)
    .catch((error: unknown) => throwStorageError(context, error));
  return decryptBytes(context.secrets.encryptionKey, encrypted);
}

/** Deletes the row first: a foreign key then stops the deletion of a file that is in use. */
export async function deleteUnusedFile(context: Context, fileId: string): Promise<void> {
  await context.database.deleteFrom('files').where('id', '=', fileId).execute();
  await context.fileStore
    .deleteFile(fileId)
    .catch((error: unknown) => throwStorageError(context, error));
}
