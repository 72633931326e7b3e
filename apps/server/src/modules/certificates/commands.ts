import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { requireOwnUpload } from '../files/queries.ts';
import { lockGroup } from '../groups/get-group.ts';
import { listSubscriberTickets } from '../groups/roster.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import type { GroupCertificateInput, MembershipCertificateInput } from './schemas.ts';

/** Adds or replaces a certificate for every membership. A replaced row is kept as a record. */
export function issueGroupCertificate(
  context: Context,
  operator: Caller,
  groupId: string,
  { type, fileId }: GroupCertificateInput,
) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    await requireOwnUpload(transaction, operator, { fileId, purpose: 'Certificate' });
    await transaction.database
      .insertInto('certificates')
      .values({ groupId, type, fileId, issuedAt: transaction.clock.getTime() })
      .execute();
    await recordAuditEntry(transaction, operator, {
      action: 'groupCertificateIssued',
      groupId,
      parameters: { certificateType: type, groupCode: group.code },
    });
    const tickets = await listSubscriberTickets(transaction, groupId);
    await publishDataChange(
      transaction,
      tickets.map(({ userId }) => userId),
    );
    return {};
  });
}

/** Adds or replaces a certificate that only the ticket's present holder can read. */
export function issueMembershipCertificate(
  context: Context,
  operator: Caller,
  membershipId: string,
  { type, fileId }: MembershipCertificateInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, membership } = await lockMembership(transaction, operator, membershipId);
    const { groupId, userId, ticketNumber } = membership;
    if (userId === null) {
      throw new ApiError('CERTIFICATE_HOLDER_MISSING', `membership ${membershipId} has no user`);
    }
    await requireOwnUpload(transaction, operator, { fileId, purpose: 'Certificate' });
    const issuedAt = transaction.clock.getTime();
    await transaction.database
      .insertInto('certificates')
      .values({ groupId, membershipId, userId, type, fileId, issuedAt })
      .execute();
    await recordAuditEntry(transaction, operator, {
      action: 'membershipCertificateIssued',
      groupId,
      userId,
      parameters: { certificateType: type, groupCode: group.code, ticketNumber },
    });
    await publishDataChange(transaction, [userId]);
    return {};
  });
}
