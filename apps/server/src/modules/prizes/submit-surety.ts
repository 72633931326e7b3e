import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { requireOwnUpload } from '../files/queries.ts';
import { lockGroup } from '../groups/get-group.ts';
import { getVisibleMembership, lockMembership } from '../memberships/get-membership.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { getUser } from '../users/queries.ts';
import { pledgeTicket } from './pledges.ts';
import type { SuretyInput } from './schemas.ts';
import { findLatestSurety } from './sureties.ts';
import { parseGuarantors, requireSuretyFields } from './surety-input.ts';

/** Locks in id order, so that two pledges in opposite directions cannot deadlock. */
async function lockTicketGroups(transaction: Transaction, caller: Caller, membershipIds: string[]) {
  const groupIds = [];
  for (const membershipId of membershipIds) {
    groupIds.push((await getVisibleMembership(transaction, caller, membershipId)).groupId);
  }
  for (const groupId of groupIds.toSorted()) await lockGroup(transaction, groupId);
}

async function insertSurety(
  transaction: Transaction,
  caller: Caller,
  { membershipId, userId }: { membershipId: string; userId: string },
  input: SuretyInput,
) {
  const { database, clock } = transaction;
  const { id: suretyId } = await database
    .insertInto('sureties')
    .values({
      membershipId,
      type: input.type,
      description: input.description?.trim(),
      pledgedMembershipId: input.pledgedMembershipId,
      submittedBy: caller.userId,
      submittedAt: clock.getTime(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const subscriber = await getUser(transaction, userId);
  for (const { name, phone } of parseGuarantors(input, subscriber.phone)) {
    await database.insertInto('suretyGuarantors').values({ suretyId, name, phone }).execute();
  }
  for (const fileId of input.documentFileIds) {
    await requireOwnUpload(transaction, caller, { fileId, purpose: 'SuretyDocument' });
    await database.insertInto('suretyDocuments').values({ suretyId, fileId }).execute();
  }
  return { id: suretyId };
}

/** Gives surety for an SB ticket. The caller is its holder, or an operator who enters it for her. */
export function submitSurety(
  context: Context,
  caller: Caller,
  membershipId: string,
  input: SuretyInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { pledgedMembershipId } = input;
    if (pledgedMembershipId !== undefined) {
      await lockTicketGroups(transaction, caller, [membershipId, pledgedMembershipId]);
    }
    const { group, membership } = await lockMembership(transaction, caller, membershipId);
    requireSuretyFields(input);
    const { userId, status } = membership;
    if (status !== 'SB' || userId === null) {
      throw new ApiError('SURETY_NOT_NEEDED', `membership ${membershipId} is ${status}`);
    }
    if ((await findLatestSurety(transaction, membershipId))?.state === 'Submitted') {
      throw new ApiError('ALREADY_HANDLED', `membership ${membershipId} has a surety in review`);
    }

    if (pledgedMembershipId !== undefined) {
      await pledgeTicket(transaction, { userId, membershipId: pledgedMembershipId });
    }
    const surety = await insertSurety(transaction, caller, { membershipId, userId }, input);
    if (caller.userId === userId) {
      await publishDataChange(transaction, [userId]);
    } else {
      await reportTicketAction(transaction, caller, {
        type: 'suretyEntered',
        kind: 'Prize',
        group,
        membership,
      });
    }
    return surety;
  });
}
