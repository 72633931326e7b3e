import { listAlerts } from '@chit/test/factories/alerts.ts';
import { createCompletedGroup } from '@chit/test/factories/completed-groups.ts';
import { createDraftGroup, uploadGroupCertificate } from '@chit/test/factories/draft-groups.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  createGroupWithDefaulter,
  createPayout,
  createRefund,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);

function postTransition(group, transition) {
  return api.post(`/operator/groups/${group.id}/${transition}`);
}

async function readGroup(group) {
  return (await api.get(`/operator/groups/${group.id}`)).data;
}

async function createSanctionedDraft(options = {}) {
  const group = await createDraftGroup(server, options);
  await uploadGroupCertificate(server, group.id, 'PSO');
  return group;
}

describe('open', () => {
  test("creates vacant tickets, and the foreman's", async () => {
    const group = await createSanctionedDraft({ foremanMonthNumber: 2 });

    await postTransition(group, 'open');

    const { status, roster } = await readGroup(group);
    expect(status).toBe('Open');
    expect(roster.map(({ isVacant }) => isVacant)).toEqual([false, true, true, true, true]);
  });

  test('requires a PSO', async () => {
    const group = await createDraftGroup(server);

    const response = await postTransition(group, 'open');

    expect(response.error.code).toBe('GROUP_PSO_MISSING');
  });

  test.each([
    ['GROUP_REGISTRATION_MISSING', { registrationNumber: null }],
    ['GROUP_START_DATE_PASSED', { startDate: '2020-01-05' }],
  ])('returns %s for a group with %j', async (code, options) => {
    const group = await createSanctionedDraft(options);

    const response = await postTransition(group, 'open');

    expect(response.error.code).toBe(code);
  });

  test('refuses the second of two concurrent requests', async () => {
    const group = await createSanctionedDraft();

    const responses = await Promise.all([
      postTransition(group, 'open'),
      postTransition(group, 'open'),
    ]);

    expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
  });
});

describe('start', () => {
  async function createFullGroup() {
    const group = await createOpenGroup(server, { memberCount: 2, foremanMonthNumber: 1 });
    return { group, member: await addMember(server, group.id) };
  }

  test('makes a Full group Running', async () => {
    const { group } = await createFullGroup();

    await postTransition(group, 'start');

    expect(await readGroup(group)).toMatchObject({ status: 'Running' });
  });

  test('alerts each subscriber', async () => {
    const { group, member } = await createFullGroup();

    await postTransition(group, 'start');

    expect(await listAlerts(server, member)).toMatchObject([
      { type: 'groupStarted', path: `/chits/${member.membershipId}` },
    ]);
  });

  test('requires every ticket to be taken', async () => {
    const group = await createOpenGroup(server, { memberCount: 2 });
    await addMember(server, group.id);

    const response = await postTransition(group, 'start');

    expect(response.error.code).toBe('GROUP_TICKETS_VACANT');
  });

  test('requires a CC', async () => {
    const { group } = await createFullGroup();
    await server.database
      .deleteFrom('certificates')
      .where('groupId', '=', group.id)
      .where('type', '=', 'CC')
      .execute();

    const response = await postTransition(group, 'start');

    expect(response.error.code).toBe('GROUP_CC_MISSING');
  });
});

describe('close', () => {
  test('closes a group whose balances are all zero', async () => {
    const group = await createCompletedGroup(server);

    await postTransition(group, 'close');

    expect(await readGroup(group)).toMatchObject({
      status: 'Closed',
      endedAt: server.clock.getTime().toISOString(),
    });
  });

  test('requires every month to be settled', async () => {
    const group = await createRunningGroup(server, { memberCount: 2, pastMonths: [{}] });

    const response = await postTransition(group, 'close');

    expect(response.error.code).toBe('GROUP_MONTHS_UNSETTLED');
  });

  test("is refused until a removed subscriber's refund is paid", async () => {
    const { group, member } = await createGroupWithDefaulter(server, {
      memberCount: 2,
      vacantCount: 0,
    });
    const vacancy = await createRemoval(server, member.membershipId);
    await settleNextMonth(server, group.id, { winnerTicketNumber: member.ticketNumber });
    await createConfirmedPayment(server, vacancy.id);
    await createPayout(server, vacancy.id);
    await createPayout(server, group.members[1].membershipId);

    const responseBeforeRefund = await postTransition(group, 'close');
    await createRefund(server, member.membershipId);
    const responseAfterRefund = await postTransition(group, 'close');

    expect(responseBeforeRefund.error.code).toBe('GROUP_ACCOUNTS_UNCLEARED');
    expect(responseAfterRefund.status).toBe(200);
  });

  test('requires every prize to be paid', async () => {
    const group = await createRunningGroup(server, { memberCount: 2, pastMonths: [{}, {}] });

    const response = await postTransition(group, 'close');

    expect(response.error.code).toBe('GROUP_ACCOUNTS_UNCLEARED');
  });
});
