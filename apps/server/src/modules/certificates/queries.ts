import { CERTIFICATE_TYPES, type CertificateType } from '@chit/domain';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import type { Caller } from '../../security/caller.ts';
import { readFileBytes } from '../files/file-storage.ts';
import { getGroup } from '../groups/get-group.ts';
import { getVisibleMembership, type Membership } from '../memberships/get-membership.ts';
import type { CertificateParameters } from './schemas.ts';

interface Certificate {
  type: CertificateType;
  fileId: string;
  issuedAt: Date;
}

type MembershipKey = Pick<Membership, 'id' | 'groupId' | 'userId'>;

function selectLatestUploads(context: Context, groupId: string) {
  return context.database
    .selectFrom('certificates')
    .distinctOn('type')
    .select(['type', 'fileId', 'issuedAt'])
    .where('groupId', '=', groupId)
    .orderBy('type')
    .orderBy('id', 'desc');
}

async function findSignedAgreement(
  context: Context,
  membership: MembershipKey,
): Promise<Certificate | undefined> {
  const agreement = await context.database
    .selectFrom('agreements')
    .select(['fileId', 'signedAt as issuedAt'])
    .where('membershipId', '=', membership.id)
    .where('userId', '=', membership.userId)
    .executeTakeFirst();
  return agreement && { type: 'Agreement', ...agreement };
}

export function listGroupCertificates(context: Context, groupId: string): Promise<Certificate[]> {
  return selectLatestUploads(context, groupId).where('membershipId', 'is', null).execute();
}

/**
 * The latest certificate of each type: the group's, one issued to the ticket's present holder, or
 * the agreement that she signed. Performs no access check.
 */
export async function listMembershipCertificates(
  context: Context,
  membership: MembershipKey,
): Promise<Certificate[]> {
  const uploads = await selectLatestUploads(context, membership.groupId)
    .where((builder) =>
      builder.or([
        builder('membershipId', 'is', null),
        builder.and({ membershipId: membership.id, userId: membership.userId }),
      ]),
    )
    .execute();
  const certificatesByType = new Map(uploads.map((upload) => [upload.type, upload]));

  const signed = await findSignedAgreement(context, membership);
  const uploaded = certificatesByType.get('Agreement');
  if (signed !== undefined && (uploaded === undefined || signed.issuedAt > uploaded.issuedAt)) {
    certificatesByType.set('Agreement', signed);
  }
  return CERTIFICATE_TYPES.flatMap((type) => certificatesByType.get(type) ?? []);
}

export async function downloadCertificate(
  context: Context,
  caller: Caller,
  { membershipId, type }: CertificateParameters,
): Promise<DownloadFile> {
  const membership = await getVisibleMembership(context, caller, membershipId);
  const certificates = await listMembershipCertificates(context, membership);
  const certificate = certificates.find((candidate) => candidate.type === type);
  if (certificate === undefined) throw createNotFoundError(`${type} of membership`, membershipId);

  const group = await getGroup(context, membership.groupId);
  return {
    fileName: `${type}-${group.code}-${membership.ticketNumber}.pdf`,
    contentType: 'application/pdf',
    bytes: await readFileBytes(context, certificate.fileId),
  };
}
