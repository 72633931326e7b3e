import { createOpenGroup } from '../factories/groups.ts';
import { addMember, createRunningGroup } from '../factories/running-groups.ts';
import { createSubscriber, createUser } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const GENERIC_STATES = ['loading', 'error', 'offline'];
const PAST_MONTHS = [
  1_50_000_00, 1_32_000_00, 1_10_500_00, 92_000_00, 74_500_00, 51_000_00, 38_000_00,
].map((discountPaise) => ({ discountPaise }));

/** Drags the upper thumb of the value slider to a third of its track. */
async function narrowValueRange({ page, t }) {
  await page.getByText('Samruddhi').waitFor();
  const slider = page.getByRole('group', { name: t('plans.terms.chitValue') });
  const { x, y, width, height } = await slider.boundingBox();
  const trackY = y + height - 24;
  await page.mouse.move(x + width - 14, trackY);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, trackY, { steps: 5 });
  await page.mouse.up();
  await page.getByText('Samruddhi').waitFor({ state: 'hidden' });
}

test('explore without auction history', async ({ server, captureScreen }) => {
  const user = await createUser(server, { kycState: 'Submitted' });
  await captureScreen('explore', 'empty', { user, path: '/explore' });
  await captureScreen('vacant-tickets', 'empty', {
    user: await createSubscriber(server),
    path: '/vacant-tickets',
  });

  const group = await createOpenGroup(server, { memberCount: 50 });
  const path = `/plans/${group.id}`;
  await captureScreen('explore', 'no-estimate', { user, path: '/explore' });
  await captureScreen('plan-detail', 'kyc-required', {
    user,
    path,
    isViewportOnly: true,
    variants: 'narrow',
  });
  await captureScreen('plan-detail', 'bank-account-required', {
    user: await createUser(server, { kycState: 'Verified' }),
    path,
    isViewportOnly: true,
  });

  const fullGroup = await createOpenGroup(server, { memberCount: 2, foremanMonthNumber: 1 });
  await addMember(server, fullGroup.id);
  await captureScreen('plan-detail', 'full', {
    user,
    path: `/plans/${fullGroup.id}`,
    isViewportOnly: true,
  });
});

test('explore with auction history', async ({ server, captureScreen }) => {
  const runningGroup = await createRunningGroup(server, {
    planName: 'Akshaya',
    memberCount: 10,
    vacantCount: 2,
    pastMonths: PAST_MONTHS,
  });
  await createRunningGroup(server, {
    planName: 'Nidhi',
    chitValuePaise: 2_00_000_00,
    memberCount: 20,
    vacantCount: 1,
    pastMonths: [{ discountPaise: 60_000_00 }, { discountPaise: 54_500_00 }],
  });
  const group = await createOpenGroup(server, { memberCount: 50, foremanMonthNumber: 2 });
  await createOpenGroup(server, {
    planName: 'Vyapar',
    chitValuePaise: 10_00_000_00,
    memberCount: 10,
  });
  await createOpenGroup(server, {
    planName: 'Samruddhi',
    chitValuePaise: 1_00_00_000_00,
    memberCount: 40,
  });
  const user = await createSubscriber(server);

  await captureScreen('explore', 'default', {
    user,
    path: '/explore',
    variants: 'all',
    states: GENERIC_STATES,
  });
  await captureScreen('explore', 'filtered', {
    user,
    path: '/explore',
    interact: narrowValueRange,
  });
  await captureScreen('plan-detail', 'default', {
    user,
    path: `/plans/${group.id}`,
    variants: 'all',
    states: GENERIC_STATES,
  });
  await captureScreen('plan-detail', 'running', { user, path: `/plans/${runningGroup.id}` });

  const path = '/vacant-tickets';
  await captureScreen('vacant-tickets', 'default', {
    user,
    path,
    variants: 'narrow',
    states: GENERIC_STATES,
  });
  await captureScreen('vacant-tickets', 'kyc-required', { user: await createUser(server), path });
  await captureScreen('vacant-tickets', 'arrears', {
    user,
    path,
    isViewportOnly: true,
    interact: ({ page, t }) =>
      page
        .getByRole('button', { name: t('explore.arrears.byMonth') })
        .first()
        .click(),
  });
});
