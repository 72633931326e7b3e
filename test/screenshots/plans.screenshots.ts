import { createTestPlan } from '../factories/draft-groups.ts';
import { createOpenGroup } from '../factories/groups.ts';
import { getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

async function fillPlan({ page, t }, memberCount: string) {
  await page.getByLabel(t('plans.editor.name'), { exact: true }).fill('Suvarna');
  await page.getByLabel(t('plans.terms.chitValue'), { exact: true }).fill('5,00,000');
  await page.getByLabel(t('plans.terms.members'), { exact: true }).fill(memberCount);
}

function pressSave({ page, t }) {
  return page.getByRole('button', { name: t('ui.actions.save') }).click();
}

test('plans', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  await captureScreen('operator-plans', 'empty', { user, path: '/operator/plans' });

  const { planId } = await createOpenGroup(server, {
    memberCount: 50,
    tags: ['Popular', 'Dividend'],
  });
  await createTestPlan(server, {
    name: 'Vyapar',
    chitValuePaise: 10_00_000_00,
    memberCount: 40,
    tags: ['Growth'],
  });
  await captureScreen('operator-plans', 'default', {
    user,
    path: '/operator/plans',
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('operator-plan-editor', 'frozen', {
    user,
    path: `/operator/plans/${planId}`,
    states: ['loading', 'error', 'offline'],
  });

  const path = '/operator/plans/new';
  await captureScreen('operator-plan-editor', 'default', {
    user,
    path,
    variants: 'narrow',
    interact: (app) => fillPlan(app, '50'),
  });
  await captureScreen('operator-plan-editor', 'invalid', {
    user,
    path,
    async interact(app) {
      await fillPlan(app, '30');
      await pressSave(app);
    },
  });
  await captureScreen('operator-plan-editor', 'submitting', {
    user,
    path: `/operator/plans/${planId}`,
    async interact(app) {
      await app.network.holdRequests('PUT');
      await pressSave(app);
    },
  });
});
