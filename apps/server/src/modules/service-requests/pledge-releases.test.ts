import { updateMembership } from '@chit/test/factories/groups.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createPledgedTicket } from '@chit/test/factories/service-requests.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getMembership } from '../memberships/get-membership.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

function requestRelease({ api, membershipId }) {
  return api.post('/service-requests/pledge-releases', { membershipId });
}

test('releases the pledge when the request is marked Done', async () => {
  const { member } = await createPledgedTicket(server);
  const { data } = await requestRelease(member);

  await operator.api.post(`/operator/service-requests/${data.id}/complete`);

  expect((await getMembership(server.context, member.membershipId)).isPledged).toBe(false);
});

test("does not release a new holder's pledge on the previous holder's request", async () => {
  const { member } = await createPledgedTicket(server);
  const { data } = await requestRelease(member);
  const { userId } = await createSubscriber(server);
  await updateMembership(server, member.membershipId, { userId });

  const response = await operator.api.post(`/operator/service-requests/${data.id}/complete`);

  expect(response.error.code).toBe('REQUEST_TICKET_ENDED');
});

test('refuses a ticket that is not pledged', async () => {
  const { member } = await createGroupWithDues(server);

  expect((await requestRelease(member)).error.code).toBe('TICKET_NOT_PLEDGED');
});

test('shows the operator what the prized ticket has left to pay', async () => {
  const { member, winner } = await createPledgedTicket(server);
  const { data } = await requestRelease(member);

  const response = await operator.api.get(`/operator/service-requests/${data.id}`);

  expect(response.data.securedTicket).toMatchObject({
    membershipId: winner.membershipId,
    remainingPaise: 4_89_000_00,
  });
});

test('lists each of her tickets with what prevents a request', async () => {
  const { member, winner } = await createPledgedTicket(server);
  await requestRelease(member);

  const { data } = await member.api.get('/service-requests/tickets?type=PledgeRelease');

  expect(Object.fromEntries(data.items.map((item) => [item.membershipId, item.refusal]))).toEqual({
    [winner.membershipId]: 'TICKET_NOT_PLEDGED',
    [member.membershipId]: 'REQUEST_ALREADY_OPEN',
  });
});
