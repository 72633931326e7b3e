import { createSecondBranch, setUpCompany } from '../factories/company.ts';
import { createOperator, createUser, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const QUERY_STATES = ['loading', 'error', 'offline'];

function pressButton({ page, t }, key: string, parameters = {}) {
  return page.getByRole('button', { name: t(key, parameters), exact: true }).click();
}

test('company', async ({ server, captureScreen }) => {
  const screen = { user: await getDefaultOperator(server), path: '/operator/company' };
  await captureScreen('operator-company', 'invalid', {
    ...screen,
    interact: (app) => pressButton(app, 'ui.actions.save'),
  });

  await setUpCompany(server);
  await captureScreen('operator-company', 'default', {
    ...screen,
    variants: 'narrow',
    states: QUERY_STATES,
  });
  await captureScreen('operator-company', 'submitting', {
    ...screen,
    isViewportOnly: true,
    async interact(app) {
      await app.network.holdRequests('PUT');
      await pressButton(app, 'ui.actions.save');
    },
  });
  await captureScreen('operator-company', 'code', {
    ...screen,
    isViewportOnly: true,
    async interact(app) {
      await app.page.getByLabel(app.t('company.upiAddress'), { exact: true }).fill('chits@sbi');
      await pressButton(app, 'ui.actions.save');
    },
  });
});

test('operators', async ({ server, captureScreen }) => {
  const screen = { user: await getDefaultOperator(server), path: '/operator/operators' };
  await captureScreen('operator-operators', 'single', screen);

  await createOperator(server, { name: 'Meena Krishnan', email: 'meena@example.com' });
  await createOperator(server, { name: null, phone: '+919444055555' });
  await createUser(server, { name: 'Nirmala Rao', phone: '+919840012345' });
  await captureScreen('operator-operators', 'default', {
    ...screen,
    variants: 'narrow',
    states: QUERY_STATES,
  });
  for (const [state, phone] of Object.entries({
    add: '98400 12345',
    'add-unknown': '98400 12346',
  })) {
    await captureScreen('operator-operators', state, {
      ...screen,
      states: state === 'add' ? ['submitting'] : [],
      async interact(app) {
        await pressButton(app, 'operators.add.title');
        await app.page.getByLabel(app.t('operators.add.phone')).fill(phone);
      },
    });
  }
  await captureScreen('operator-operators', 'invalid', {
    ...screen,
    async interact(app) {
      await pressButton(app, 'operators.add.title');
      await pressButton(app, 'ui.actions.add');
    },
  });
  await captureScreen('operator-operators', 'remove', {
    ...screen,
    interact: (app) => pressButton(app, 'operators.remove.title', { name: 'Meena Krishnan' }),
  });
});

test('branches', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const path = '/operator/branches';
  await captureScreen('operator-branches', 'empty', { user, path });

  const { branchId } = await setUpCompany(server);
  await createSecondBranch(server);
  await captureScreen('operator-branches', 'default', {
    user,
    path,
    variants: 'narrow',
    states: QUERY_STATES,
  });

  const editor = { user, path: `${path}/${branchId}` };
  await captureScreen('operator-branch-editor', 'default', {
    ...editor,
    variants: 'narrow',
    states: QUERY_STATES,
  });
  await captureScreen('operator-branch-editor', 'location-denied', {
    ...editor,
    simulation: { location: 'denied' },
    interact: (app) => pressButton(app, 'branches.location.usePhone'),
  });
  await captureScreen('operator-branch-editor', 'submitting', {
    ...editor,
    async interact(app) {
      await app.network.holdRequests('PUT');
      await pressButton(app, 'ui.actions.save');
    },
  });
  await captureScreen('operator-branch-editor', 'invalid', {
    user,
    path: `${path}/new`,
    interact: (app) => pressButton(app, 'ui.actions.save'),
  });
});
