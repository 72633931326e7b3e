import { setUpCompany } from '../factories/company.ts';
import { createOtherBranches } from '../factories/other-branches.ts';
import { createUser } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const states = ['loading', 'error', 'offline'] as const;

async function shareLocation({ page, t }) {
  await page.getByRole('button', { name: t('support.branches.locate') }).click();
}

test('support', async ({ server, captureScreen }) => {
  await setUpCompany(server);
  const screen = { user: await createUser(server), path: '/support' };

  await captureScreen('support', 'default', { ...screen, states });
  await captureScreen('support', 'answer', {
    ...screen,
    variants: 'all',
    async interact({ page, t }) {
      await page.getByText(t('support.faqs.dividend.question')).click();
    },
  });
});

test('branch locator', async ({ server, captureScreen }) => {
  const screen = { user: await createUser(server), path: '/branches' };
  await captureScreen('branch-locator', 'empty', screen);
  await setUpCompany(server);
  await createOtherBranches(server);

  await captureScreen('branch-locator', 'default', { ...screen, states });
  const locatedScreen = { ...screen, interact: shareLocation };
  await captureScreen('branch-locator', 'located', { ...locatedScreen, variants: 'narrow' });
  for (const location of ['denied', 'unavailable'] as const) {
    await captureScreen('branch-locator', location, { ...locatedScreen, simulation: { location } });
  }
});
