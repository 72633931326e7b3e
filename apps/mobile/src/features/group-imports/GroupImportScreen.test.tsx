import { setUpCompany } from '@chit/test/factories/company.ts';
import { readRunningGroupSheet } from '@chit/test/factories/group-imports.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillPlanTerms } from '@chit/test/native/setup-steps.ts';
import { confirmSheet, fillField, pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

async function enterTerms({ cap = '40' } = {}) {
  const server = await startTestServer();
  await setUpCompany(server);
  const { device } = await renderApp({
    server,
    user: await getDefaultOperator(server),
    path: '/operator/group-import',
  });
  await fillPlanTerms({ name: 'Vyapar', chitValue: '10,00,000', memberCount: '20' });
  await fillField(t('plans.terms.commission'), '4');
  await fillField(t('groups.editor.code'), 'vy-01');
  await fillField(t('groups.terms.registrationNumber'), 'TN/CHN/41/2026');
  await fillField(t('groups.terms.startDate'), '15072026');
  await fillField(t('groups.terms.cap'), cap);
  await fillField(t('groups.terms.foremanMonth'), '2');
  await pressText(t('ui.actions.choose'));
  await pressText('T. Nagar');
  await pressButton(t('ui.actions.continue'));
  return device;
}

async function chooseSheet(device) {
  device.state.nextPickedFile = {
    name: 'vy-01.csv',
    mimeType: 'text/csv',
    content: readRunningGroupSheet(),
  };
  await pressButton(t('groupImports.sheet.choose'));
}

test('imports a sheet after its preview', async () => {
  await chooseSheet(await enterTerms());
  await screen.findByText('₹73,000 in arrears');

  await pressButton(t('groupImports.preview.action'));
  await confirmSheet();

  expect(await screen.findByText('VY-01 is imported')).toBeOnTheScreen();
});

test('checks the same sheet again after the terms are corrected', async () => {
  await chooseSheet(await enterTerms({ cap: '34' }));
  await screen.findByText(/^Row 8, Discount: “3,50,000” must be from ₹40,000 to ₹3,40,000/);

  await pressButton(t('groupImports.terms.edit'));
  await fillField(t('groups.terms.cap'), '35');
  await pressButton(t('ui.actions.continue'));

  expect(await screen.findByText(t('groupImports.preview.ready'))).toBeOnTheScreen();
});

test('shares the template', async () => {
  const device = await enterTerms();

  await pressButton(t('groupImports.sheet.shareTemplate'));

  await waitFor(() =>
    expect(device.state.sharedFiles).toMatchObject([{ name: 'running-group.csv' }]),
  );
});
