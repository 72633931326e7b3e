import type { Insertable } from 'kysely';

import type { Context } from '../../context.ts';
import type { Agreements } from '../../database/schema.generated.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { redeemCode } from '../auth/redeem-code.ts';
import { getOwnChit, type ChitRow } from '../chits/select-chits.ts';
import { deleteUnusedFile, storeFile } from '../files/file-storage.ts';
import { lockGroup } from '../groups/get-group.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { getAgreement } from './queries.ts';
import { renderAgreement } from './render-agreement.ts';
import type { SignatureInput } from './schemas.ts';

function requireAgreementDue({ membershipId, isAgreementDue }: ChitRow): void {
  if (!isAgreementDue) {
    throw new ApiError('AGREEMENT_NOT_DUE', `membership ${membershipId} is signed or has ended`);
  }
}

async function insertAgreement(
  transaction: Transaction,
  groupId: string,
  row: Insertable<Agreements>,
): Promise<void> {
  await lockGroup(transaction, groupId);
  requireAgreementDue(await getOwnChit(transaction, row.userId, row.membershipId));
  await transaction.database.insertInto('agreements').values(row).execute();
  await publishDataChange(transaction, [row.userId]);
}

/** Records her consent, provided that the text is still the one whose hash she sent. */
export async function signAgreement(
  context: Context,
  caller: Caller,
  membershipId: string,
  input: SignatureInput,
) {
  const { userId } = caller;
  const agreement = await getAgreement(context, userId, membershipId, input.language);
  const { groupId, phone, text: signedText, textHash } = agreement;
  requireAgreementDue(agreement);
  if (input.textHash !== textHash) {
    throw new ApiError('AGREEMENT_TEXT_CHANGED', `textHash must be ${textHash}`);
  }

  const consent = {
    address: input.address.trim(),
    nomineeName: input.nomineeName.trim(),
    nomineeRelationship: input.nomineeRelationship.trim(),
    signedAt: context.clock.getTime(),
  };
  // Stored before the transaction, so that slow file storage holds no lock.
  const { id: fileId } = await storeFile(context, caller, {
    purpose: 'Certificate',
    contentType: 'application/pdf',
    bytes: await renderAgreement(context, agreement, consent),
  });
  const row = { ...consent, membershipId, userId, signedText, textHash, fileId };
  try {
    await redeemCode(context, { phone, code: input.code }, (transaction) =>
      insertAgreement(transaction, groupId, row),
    );
  } catch (error) {
    await deleteUnusedFile(context, fileId);
    throw error;
  }
  return {};
}
