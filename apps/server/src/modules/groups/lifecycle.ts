import type { GroupRequirementType, GroupStatus } from '@chit/domain';
import type { ErrorCode } from '@chit/locales';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { createTickets } from '../memberships/create-tickets.ts';
import { changeGroupStatus } from './change-status.ts';
import { lockGroup, type Group } from './get-group.ts';
import { getGroupDetail } from './queries.ts';
import { listSubscriberTickets } from './roster.ts';

const REFUSAL_CODES: Record<GroupRequirementType, ErrorCode> = {
  RegistrationNumber: 'GROUP_REGISTRATION_MISSING',
  PSO: 'GROUP_PSO_MISSING',
  StartDate: 'GROUP_START_DATE_PASSED',
  TicketsTaken: 'GROUP_TICKETS_VACANT',
  CC: 'GROUP_CC_MISSING',
  MonthsSettled: 'GROUP_MONTHS_UNSETTLED',
  AccountsCleared: 'GROUP_ACCOUNTS_UNCLEARED',
};

/** Locks a group that has one of `expectedStatuses` and meets every requirement for leaving it. */
async function lockReadyGroup(
  transaction: Transaction,
  groupId: string,
  expectedStatuses: GroupStatus[],
): Promise<Group> {
  const group = await lockGroup(transaction, groupId);
  if (!expectedStatuses.includes(group.status)) {
    throw new ApiError(
      'ALREADY_HANDLED',
      `group ${groupId} is ${group.status}, expected ${expectedStatuses.join(' or ')}`,
    );
  }
  const { requirements } = await getGroupDetail(transaction, groupId);
  const unmetType = requirements.find(({ isMet }) => !isMet)?.type;
  if (unmetType !== undefined) {
    throw new ApiError(REFUSAL_CODES[unmetType], `group ${groupId} fails requirement ${unmetType}`);
  }
  return group;
}

async function alertSubscribers(
  transaction: Transaction,
  group: Group,
  type: 'groupStarted' | 'groupClosed',
): Promise<void> {
  const tickets = await listSubscriberTickets(transaction, group.id);
  await createAlerts(
    transaction,
    tickets.map(({ id, userId, ticketNumber }) => ({
      userId,
      kind: 'Enrolment',
      type,
      parameters: { planName: group.planName, groupCode: group.code, ticketNumber },
      path: `/chits/${id}`,
    })),
  );
}

/** Freezes the terms and offers the tickets. */
export function openGroup(context: Context, operator: Caller, groupId: string) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockReadyGroup(transaction, groupId, ['Draft']);
    await changeGroupStatus(transaction, operator, group, { status: 'Open' });
    await createTickets(transaction, group);
    return { id: groupId };
  });
}

export function startGroup(context: Context, operator: Caller, groupId: string) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockReadyGroup(transaction, groupId, ['Open', 'Full']);
    await changeGroupStatus(transaction, operator, group, { status: 'Running' });
    await alertSubscribers(transaction, group, 'groupStarted');
    return { id: groupId };
  });
}

export function closeGroup(context: Context, operator: Caller, groupId: string) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockReadyGroup(transaction, groupId, ['Running']);
    await changeGroupStatus(transaction, operator, group, { status: 'Closed' });
    await alertSubscribers(transaction, group, 'groupClosed');
    return { id: groupId };
  });
}
