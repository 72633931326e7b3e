import { DAY_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { FilePurpose } from '../../database/schema.generated.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { storeFile } from './file-storage.ts';
import { sanitizeUpload, type UploadType } from './sanitize-upload.ts';
import { SUBSCRIBER_PURPOSES } from './schemas.ts';

const MAXIMUM_SUBSCRIBER_UPLOADS_PER_DAY = 60;

const ACCEPTED_TYPES: Record<Exclude<FilePurpose, 'Spreadsheet'>, UploadType[]> = {
  KycImage: ['image'],
  SuretyDocument: ['image', 'pdf'],
  BidAuthority: ['image', 'pdf'],
  PlanDocument: ['pdf'],
  Certificate: ['pdf'],
};

async function authorizeSubscriberUpload(context: Context, caller: Caller, purpose: FilePurpose) {
  if (!SUBSCRIBER_PURPOSES.includes(purpose)) {
    throw new ApiError('FORBIDDEN', `only an operator can upload with purpose ${purpose}`);
  }
  const { uploadCount } = await context.database
    .selectFrom('files')
    .select(({ fn }) => fn.countAll<number>().as('uploadCount'))
    .where('createdBy', '=', caller.userId)
    .where('createdAt', '>', new Date(context.clock.getTime().getTime() - DAY_MS))
    .executeTakeFirstOrThrow();
  if (uploadCount >= MAXIMUM_SUBSCRIBER_UPLOADS_PER_DAY) {
    throw new ApiError('RATE_LIMITED', `user uploaded ${uploadCount} files within 24 hours`);
  }
}

export async function uploadFile(
  context: Context,
  caller: Caller,
  { purpose, bytes }: { purpose: FilePurpose; bytes: Buffer },
) {
  if (caller.role !== 'operator') await authorizeSubscriberUpload(context, caller, purpose);
  if (bytes.length === 0) throw new ApiError('FILE_UNREADABLE', 'the request body is empty');

  // A spreadsheet's content is checked when it is parsed, in a worker with resource limits.
  if (purpose === 'Spreadsheet') {
    return storeFile(context, caller, { purpose, bytes, contentType: 'application/octet-stream' });
  }
  const acceptedTypes = ACCEPTED_TYPES[purpose];
  const upload = await sanitizeUpload(bytes, acceptedTypes);
  if ('refusal' in upload) {
    const code = acceptedTypes.includes('image') ? upload.refusal : 'PDF_REQUIRED';
    throw new ApiError(code, `purpose ${purpose} needs a valid ${acceptedTypes.join(' or ')}`);
  }
  return storeFile(context, caller, { purpose, ...upload });
}
