import { createPendingPayment } from '../factories/payments.ts';
import {
  createAcceptedSurety,
  createExpiredNotice,
  createGroupWithDefaulter,
} from '../factories/prizes.ts';
import { getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const MAIN_STATE = { variants: 'narrow', states: ['loading', 'error', 'offline'] };

function openRemovalSheet({ page, t }) {
  return page.getByRole('button', { name: t('ui.actions.remove') }).click();
}

test('defaulters and removal', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const list = { user, path: '/operator/defaulters' };
  await captureScreen('defaulters', 'empty', list);

  const pastMonths = [{ discountPaise: 1_50_000_00 }];
  const { member } = await createGroupWithDefaulter(server, {
    code: 'VY-04',
    chitValuePaise: 10_00_000_00,
    ageDays: 40,
    pastMonths,
  });
  const { group, member: payer } = await createGroupWithDefaulter(server, { code: 'SV-12' });
  await createPendingPayment(server, payer);
  await createAcceptedSurety(server, group.members[1]);
  await captureScreen('defaulters', 'default', { ...list, ...MAIN_STATE });
  await captureScreen('defaulter', 'prized', {
    user,
    path: `${list.path}/${group.members[1].membershipId}`,
  });

  const screen = { user, path: `${list.path}/${member.membershipId}` };
  await captureScreen('defaulter', 'default', { ...screen, ...MAIN_STATE });
  await captureScreen('defaulter', 'confirm-notice', {
    ...screen,
    states: ['submitting'],
    interact: ({ page, t }) =>
      page.getByRole('button', { name: t('defaulters.notice.send') }).click(),
  });
  await createExpiredNotice(server, member.membershipId);
  await captureScreen('defaulter', 'removable', screen);
  await captureScreen('dashboard', 'notice-ended', { user: member, variants: 'narrow' });
  await captureScreen('defaulter', 'confirm-removal', {
    ...screen,
    variants: 'narrow',
    interact: openRemovalSheet,
  });
  await captureScreen('defaulter', 'invalid', {
    ...screen,
    async interact({ page, t }) {
      await openRemovalSheet({ page, t });
      await page.getByLabel(t('refunds.removalFee')).fill('90,000');
      await page.getByTestId('confirm-sheet-button').click();
    },
  });
  await captureScreen('defaulter', 'already-handled', {
    ...screen,
    async interact({ page, t }) {
      await openRemovalSheet({ page, t });
      await user.api.post(`${screen.path}/removal`, { feePaise: 2_000_00 });
      await page.getByText(t('errors.ALREADY_HANDLED')).waitFor();
    },
  });
  await captureScreen('defaulter', 'removed', screen);
});
