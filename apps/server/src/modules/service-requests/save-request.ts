import { DAY_MS, type RequestRefusal } from '@chit/domain';
import type { Insertable, Updateable } from 'kysely';

import type { ServiceRequests } from '../../database/schema.generated.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { getRequest, type ServiceRequest } from './get-request.ts';

/** A transfer alerts another person, so repeated requests could be used to harass her. */
const MAXIMUM_REQUESTS_PER_WINDOW = 10;
const REQUEST_COUNT_WINDOW_MS = DAY_MS;

export function createRefusalError(refusal: RequestRefusal, userId: string): ApiError {
  return new ApiError(refusal, `the service request of user ${userId} is refused: ${refusal}`);
}

async function enforceRequestLimit({ clock, database }: Transaction, userId: string) {
  const { requestCount } = await database
    .selectFrom('serviceRequests')
    .select(({ fn }) => fn.countAll<number>().as('requestCount'))
    .where('userId', '=', userId)
    .where('createdAt', '>', new Date(clock.getTime().getTime() - REQUEST_COUNT_WINDOW_MS))
    .executeTakeFirstOrThrow();
  if (requestCount >= MAXIMUM_REQUESTS_PER_WINDOW) {
    throw new ApiError('RATE_LIMITED', `user ${userId} made ${requestCount} requests in 24 hours`);
  }
}

/** The caller holds the lock of `request.userId`. */
export async function insertRequest(
  transaction: Transaction,
  request: Omit<Insertable<ServiceRequests>, 'createdAt'>,
): Promise<ServiceRequest> {
  const { userId, startedBy } = request;
  if (startedBy === undefined) await enforceRequestLimit(transaction, userId);
  const { id } = await transaction.database
    .insertInto('serviceRequests')
    .values({ ...request, createdAt: transaction.clock.getTime() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createRefusalError('REQUEST_ALREADY_OPEN', userId));
  await publishDataChange(transaction, [userId]);
  return getRequest(transaction, id);
}

/** Writes `changes` and locks the row. Throws ALREADY_HANDLED for a Done or Rejected request. */
export async function updateWaitingRequest(
  transaction: Transaction,
  requestId: string,
  changes: Updateable<ServiceRequests>,
): Promise<ServiceRequest> {
  const { userId, recipientId } = await transaction.database
    .updateTable('serviceRequests')
    .set(changes)
    .where('id', '=', requestId)
    .where('closedAt', 'is', null)
    .returning(['userId', 'recipientId'])
    .executeTakeFirstOrThrow(
      () => new ApiError('ALREADY_HANDLED', `service request ${requestId} is closed`),
    );
  await publishDataChange(transaction, [userId, recipientId]);
  return getRequest(transaction, requestId);
}
