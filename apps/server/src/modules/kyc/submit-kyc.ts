import { isIdentityLocked, parseIdNumber, parsePan } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { encryptText } from '../../security/encryption.ts';
import { requireOwnUpload } from '../files/queries.ts';
import { updateUser } from '../users/commands.ts';
import { lockUser } from '../users/queries.ts';
import { deleteUnusedKycImages } from './delete-images.ts';
import type { KycInput } from './schemas.ts';

function parseIdentifiers(input: KycInput) {
  const idNumber = parseIdNumber(input.idType, input.idNumber);
  if (idNumber === null) {
    throw new ApiError('ID_NUMBER_INVALID', `idNumber is not valid for idType ${input.idType}`);
  }
  const pan = parsePan(input.pan);
  if (pan === null) throw new ApiError('PAN_INVALID', "pan is not an individual's PAN");
  return { idNumber, pan };
}

async function requireImages(context: Context, caller: Caller, input: KycInput): Promise<void> {
  if (input.documentFileId === input.selfieFileId) {
    throw new ApiError('INVALID_REQUEST', 'documentFileId and selfieFileId must differ');
  }
  for (const fileId of [input.documentFileId, input.selfieFileId]) {
    await requireOwnUpload(context, caller, { fileId, purpose: 'KycImage' });
  }
}

/** Submits the caller's KYC. A resubmission replaces the rejected submission and its images. */
export function submitKyc(context: Context, caller: Caller, input: KycInput) {
  return runInTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, caller.userId);
    if (isIdentityLocked(user.kycState)) {
      throw new ApiError('KYC_ALREADY_SUBMITTED', `kycState is already ${user.kycState}`);
    }
    if (user.name === null || user.dateOfBirth === null) {
      throw new ApiError('KYC_PROFILE_REQUIRED', 'name and dateOfBirth must be set before KYC');
    }
    const { idNumber, pan } = parseIdentifiers(input);
    await requireImages(transaction, caller, input);

    const now = context.clock.getTime();
    await transaction.database.deleteFrom('kycRecords').where('userId', '=', user.id).execute();
    const submission = await transaction.database
      .insertInto('kycRecords')
      .values({
        userId: user.id,
        idType: input.idType,
        idNumberLastFour: idNumber.slice(-4),
        encryptedPan: encryptText(context.secrets.encryptionKey, pan),
        documentFileId: input.documentFileId,
        selfieFileId: input.selfieFileId,
        consentedAt: now,
        submittedAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await deleteUnusedKycImages(transaction, user.id);
    await updateUser(transaction, user.id, { kycState: 'Submitted', kycReason: null });
    return submission;
  });
}
