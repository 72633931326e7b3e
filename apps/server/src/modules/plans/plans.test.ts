import { createDraftGroup, createTestPlan, PLAN_INPUT } from '@chit/test/factories/draft-groups.ts';
import { createPdfFile } from '@chit/test/factories/files.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createOperator, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

function putPlan(planId, change, editor = operator) {
  return editor.api.put(`/operator/plans/${planId}`, { ...PLAN_INPUT, ...change });
}

test('finds a new plan by name, as a Draft', async () => {
  await operator.api.post('/operator/plans', { ...PLAN_INPUT, name: 'Samruddhi' });

  const { data } = await operator.api.get('/operator/plans?search=samru');

  expect(data.items).toMatchObject([{ name: 'Samruddhi', status: 'Draft', groupCount: 0 }]);
});

test.each([
  ['PLAN_VALUE_OUT_OF_RANGE', { chitValuePaise: 1_00_000_00 }],
  ['PLAN_VALUE_NOT_WHOLE_THOUSANDS', { chitValuePaise: 5_00_500_00 }],
  ['PLAN_MEMBER_COUNT_OUT_OF_RANGE', { memberCount: 0 }],
  ['PLAN_VALUE_NOT_DIVISIBLE', { memberCount: 30 }],
  ['PLAN_COMMISSION_OUT_OF_RANGE', { commissionBasisPoints: 501 }],
  ['INVALID_REQUEST', { tags: [] }],
])('returns %s for %j', async (code, change) => {
  const response = await operator.api.post('/operator/plans', { ...PLAN_INPUT, ...change });

  expect(response.error.code).toBe(code);
});

test('refuses a document that was uploaded for another purpose', async () => {
  const byeLawsFileId = await createPdfFile(server, operator, 'Certificate');

  const response = await operator.api.post('/operator/plans', { ...PLAN_INPUT, byeLawsFileId });

  expect(response.error.code).toBe('FILE_MISSING');
});

test("keeps one operator's document through another operator's edit", async () => {
  const byeLawsFileId = await createPdfFile(server, operator, 'PlanDocument');
  const plan = await createTestPlan(server, { byeLawsFileId });

  await putPlan(plan.id, { name: 'Vyapar', byeLawsFileId }, await createOperator(server));

  const { data } = await operator.api.get(`/operator/plans/${plan.id}`);
  expect(data).toMatchObject({ name: 'Vyapar', byeLawsFileId });
});

test('derives the status from the groups that have opened', async () => {
  const { planId } = await createOpenGroup(server);
  await createDraftGroup(server, { planId });

  const { data } = await operator.api.get(`/operator/plans/${planId}`);

  expect(data).toMatchObject({ status: 'Open', groupCount: 2 });
});

test('applies changed terms to Draft groups', async () => {
  const group = await createDraftGroup(server);

  await putPlan(group.planId, { memberCount: 20 });

  const { data } = await operator.api.get(`/operator/groups/${group.id}`);
  expect(data.memberCount).toBe(20);
});

test("refuses a member count below a Draft group's foreman month", async () => {
  const group = await createDraftGroup(server, { foremanMonthNumber: 5 });

  const response = await putPlan(group.planId, { memberCount: 4 });

  expect(response.error.code).toBe('PLAN_CONFLICTS_WITH_GROUP');
});

test('freezes the terms once a group has opened', async () => {
  const { planId } = await createOpenGroup(server);

  const response = await putPlan(planId, { commissionBasisPoints: 400 });

  expect(response.error.code).toBe('PLAN_TERMS_FROZEN');
});

test('accepts new tags after a group has opened', async () => {
  const { planId } = await createOpenGroup(server);

  const response = await putPlan(planId, { tags: ['Growth'] });

  expect(response.status).toBe(200);
});
