import { createSecondBranch, setUpCompany } from '../factories/company.ts';
import { createImportedHolder, readRunningGroupSheet } from '../factories/group-imports.ts';
import { createImportedUser } from '../factories/identity.ts';
import { createSubscriber, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';
import { saveScreenshot } from './support/save-screenshot.ts';

const VALID_SHEET = readRunningGroupSheet().toString();
const INVALID_SHEET = VALID_SHEET.replace('9000000006', '900000006')
  .replace('320000', '32000')
  .replace('13,Subscriber', '12,Subscriber');

function pressButton({ page, t }, key: string) {
  return page.getByRole('button', { name: t(key), exact: true }).click();
}

async function enterTerms({ page, t }) {
  const valuesByLabel = {
    'plans.editor.name': 'Vyapar',
    'plans.terms.chitValue': '10,00,000',
    'plans.terms.members': '20',
    'plans.terms.commission': '4',
    'groups.editor.code': 'VY-01',
    'groups.terms.registrationNumber': 'TN/CHN/41/2026',
    'groups.terms.startDate': '15072026',
    'groups.terms.foremanMonth': '2',
  };
  for (const [key, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(t(key), { exact: true }).fill(value);
  }
  await page.getByText(t('ui.actions.choose'), { exact: true }).click();
  await page.getByText('T. Nagar').click();
  await pressButton({ page, t }, 'ui.actions.continue');
}

async function chooseSheet(app, content: string, buttonKey = 'groupImports.sheet.choose') {
  const chooser = app.page.waitForEvent('filechooser');
  await pressButton(app, buttonKey);
  const file = {
    name: 'VY-01 subscribers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  };
  await (await chooser).setFiles(file);
}

async function openPreview(app) {
  await enterTerms(app);
  await chooseSheet(app, VALID_SHEET);
  await app.page.getByText(app.t('groupImports.preview.ready')).waitFor();
}

test('group import', async ({ server, captureScreen, openApp }) => {
  await setUpCompany(server);
  const options = { user: await getDefaultOperator(server), path: '/operator/group-import' };
  await captureScreen('group-import', 'terms', { ...options, variants: 'narrow' });
  await captureScreen('group-import', 'sheet', {
    ...options,
    variants: 'narrow',
    interact: enterTerms,
  });
  await captureScreen('group-import', 'preview', {
    ...options,
    variants: 'narrow',
    states: ['offline'],
    interact: openPreview,
  });
  await captureScreen('group-import', 'confirm', {
    ...options,
    states: ['submitting'],
    async interact(app) {
      await openPreview(app);
      await pressButton(app, 'groupImports.preview.action');
    },
  });

  const app = await openApp(options);
  const { page, t } = app;
  await pressButton(app, 'ui.actions.continue');
  await saveScreenshot(app, 'group-import', 'invalid');
  await enterTerms(app);
  await chooseSheet(app, '%PDF-1.7');
  await page.getByText(t('errors.SPREADSHEET_IS_PDF')).waitFor();
  await saveScreenshot(app, 'group-import', 'refused');
  await chooseSheet(app, INVALID_SHEET, 'groupImports.sheet.chooseAgain');
  await page.getByText(t('groupImports.problems.message')).waitFor();
  await saveScreenshot(app, 'group-import', 'problems');
  await chooseSheet(app, VALID_SHEET, 'groupImports.sheet.chooseAgain');
  await pressButton(app, 'groupImports.preview.action');
  await page.getByTestId('confirm-sheet-button').click();
  await page.getByText(t('groupImports.done.message')).waitFor();
  await saveScreenshot(app, 'group-import', 'success');
});

test('imported holders', async ({ server, captureScreen, openApp }) => {
  const user = await getDefaultOperator(server);
  const queuePath = '/operator/imported-holders';
  await captureScreen('match-queue', 'empty', { user, path: queuePath });

  await createSecondBranch(server);
  const { phone } = await createSubscriber(server, { name: 'Saroja Devi Raman' });
  const holder = await createImportedHolder(server, { name: 'R. Saroja Devi', phone });
  const relative = await createImportedUser(server, { name: 'K. Raman', phone });
  const options = { user, variants: 'narrow', states: ['loading', 'error', 'offline'] };
  const path = `${queuePath}/${holder.userId}`;
  await captureScreen('match-queue', 'default', { ...options, path: queuePath });
  await captureScreen('match-holder', 'default', { ...options, path });
  await captureScreen('subscriber', 'to-match', {
    user,
    path: `/operator/subscribers/${relative.userId}`,
  });
  await captureScreen('match-holder', 'confirm', {
    user,
    path,
    states: ['submitting'],
    interact: (app) => pressButton(app, 'groupImports.match.action'),
  });

  const app = await openApp({ user, path });
  await pressButton(app, 'groupImports.match.action');
  await app.page.getByTestId('confirm-sheet-button').click();
  await app.page.getByText(app.t('groupImports.match.done'), { exact: true }).waitFor();
  await saveScreenshot(app, 'match-holder', 'success');

  const absentHolder = await createImportedHolder(server, {
    name: 'Gopal Iyer',
    phone: '9444012345',
  });
  const absentOptions = { user, path: `${queuePath}/${absentHolder.userId}` };
  await captureScreen('match-holder', 'no-account', absentOptions);
  await captureScreen('match-holder', 'correct-number', {
    ...absentOptions,
    interact: (app) => pressButton(app, 'groupImports.phone.action'),
  });
});
