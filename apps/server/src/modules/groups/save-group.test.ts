import { randomUUID } from 'node:crypto';

import { createDraftGroup, uploadGroupCertificate } from '@chit/test/factories/draft-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);

function putGroup(group, change) {
  return api.put(`/operator/groups/${group.id}`, { ...group.input, ...change });
}

test("creates a Draft with its plan's terms and no tickets", async () => {
  const group = await createDraftGroup(server);

  const { data } = await api.get(`/operator/groups/${group.id}`);

  expect(data).toMatchObject({ status: 'Draft', chitValuePaise: 5_00_000_00, roster: [] });
});

test("refuses a code that differs from another group's only in case and spacing", async () => {
  const { planId, input } = await createDraftGroup(server, { code: 'VY-04' });

  const response = await api.post('/operator/groups', { planId, ...input, code: ' vy-04 ' });

  expect(response.error.code).toBe('GROUP_CODE_TAKEN');
});

test.each([
  ['GROUP_CAP_OUT_OF_RANGE', { capBasisPoints: 4001 }],
  ['GROUP_CAP_OUT_OF_RANGE', { capBasisPoints: 500 }],
  ['GROUP_FOREMAN_MONTH_OUT_OF_RANGE', { foremanMonthNumber: 6 }],
])('returns %s for %j', async (code, change) => {
  const group = await createDraftGroup(server);

  const response = await putGroup(group, change);

  expect(response.error.code).toBe(code);
});

test('refuses a branch that does not exist', async () => {
  const group = await createDraftGroup(server);

  const response = await putGroup(group, { branchId: randomUUID() });

  expect(response.error.code).toBe('NOT_FOUND');
});

describe('after opening', () => {
  async function openDraftGroup() {
    const group = await createDraftGroup(server);
    await uploadGroupCertificate(server, group.id, 'PSO');
    await api.post(`/operator/groups/${group.id}/open`);
    return group;
  }

  test.each([
    ['GROUP_TERMS_FROZEN', { capBasisPoints: 3000 }],
    ['GROUP_TERMS_FROZEN', { startDate: '2030-01-01' }],
    ['GROUP_TERMS_FROZEN', { foremanMonthNumber: 1 }],
    ['GROUP_REGISTRATION_MISSING', { registrationNumber: null }],
  ])('returns %s for %j', async (code, change) => {
    const group = await openDraftGroup();

    const response = await putGroup(group, change);

    expect(response.error.code).toBe(code);
  });

  test('stores a corrected registration number', async () => {
    const group = await openDraftGroup();

    await putGroup(group, { registrationNumber: 'TN/CBE/77/2027' });

    const { data } = await api.get(`/operator/groups/${group.id}`);
    expect(data.registrationNumber).toBe('TN/CBE/77/2027');
  });
});
