import { sendRemovalNotice } from '@chit/server/modules/defaulters/send-removal-notice.ts';
import { closeGroup } from '@chit/server/modules/groups/lifecycle.ts';

import { scheduleAuction } from '../factories/auctions.ts';
import { createCancelledChit } from '../factories/chits.ts';
import { createCompletedGroup } from '../factories/completed-groups.ts';
import { createOpenGroup } from '../factories/groups.ts';
import { createHold, createPendingPayment } from '../factories/payments.ts';
import {
  createAcceptedSurety,
  createGroupWithDefaulter,
  createGroupWithNotice,
  createGroupWithWinner,
  createRefund,
  createRemoval,
} from '../factories/prizes.ts';
import { addMember, type TestMember } from '../factories/running-groups.ts';
import { createUser, getDefaultOperator } from '../factories/users.ts';
import { createPortfolio } from './support/create-portfolio.ts';
import { test } from './support/fixtures.ts';

const EVERY_STATE = { variants: 'all', states: ['loading', 'error', 'offline'] };

function buildDetailScene(user: TestMember) {
  return { user, path: `/chits/${user.membershipId}` };
}

test('running chits', async ({ server, captureScreen }) => {
  const { group, saver, winner } = await createPortfolio(server);
  await scheduleAuction(server, group);
  const list = { user: saver, path: '/chits' };
  const detail = buildDetailScene(saver);

  await captureScreen('my-chits', 'default', { ...list, ...EVERY_STATE });
  await captureScreen('my-chits', 'rooted', { ...list, simulation: { isRooted: true } });
  await captureScreen('my-chits', 'empty', { ...list, user: await createUser(server) });
  await captureScreen('chit-detail', 'default', { ...detail, ...EVERY_STATE });
  await captureScreen('chit-detail', 'won', buildDetailScene(winner));
  await captureScreen('chit-detail', 'instalments', {
    ...buildDetailScene(winner),
    isViewportOnly: true,
    interact: ({ page, t }) => page.getByText(t('chits.allInstalments')).click(),
  });
  for (const tabName of ['certificates', 'plan']) {
    await captureScreen('chit-detail', tabName, {
      ...detail,
      variants: 'narrow',
      interact: ({ page, t }) =>
        page.getByRole('tab', { name: t(`chits.tabs.${tabName}`), exact: true }).click(),
    });
  }
});

test('chits in other states', async ({ server, captureScreen }) => {
  const operator = await getDefaultOperator(server);
  const completedGroup = await createCompletedGroup(server);
  await closeGroup(server.context, operator, completedGroup.id);
  const [user] = completedGroup.members;
  const subscribers = [user];

  const { member: removed } = await createGroupWithDefaulter(server, { subscribers });
  await createRemoval(server, removed.membershipId, { feePaise: 2_000_00 });
  const { member: overdue } = await createGroupWithDefaulter(server, { subscribers });
  const { group, winner } = await createGroupWithWinner(server, { subscribers });
  const pledged = await addMember(server, group.id, user);
  await createAcceptedSurety(server, winner, {
    type: 'Pledge',
    pledgedMembershipId: pledged.membershipId,
    documentFileIds: [],
  });
  const plan = { planName: 'Samruddhi', chitValuePaise: 1_00_00_000_00, memberCount: 50 };
  const cancelled = await createCancelledChit(server, user, plan);
  const openGroup = await createOpenGroup(server, plan);
  const waiting = await addMember(server, openGroup.id, user);
  await createHold(server, user, openGroup.id);

  const membersByState = { waiting, overdue, pledged, removed, cancelled, closed: user };
  for (const [state, member] of Object.entries(membersByState)) {
    await captureScreen('chit-detail', state, buildDetailScene(member));
  }
  await sendRemovalNotice(server.context, operator, overdue.membershipId);
  await captureScreen('my-chits', 'mixed', { user, path: '/chits', variants: 'narrow' });
  await captureScreen('dashboard', 'removal-notice', { user });
});

test('a notice whose amount is sent, and a refunded chit', async ({ server, captureScreen }) => {
  const { member: user } = await createGroupWithNotice(server, { code: 'SV-12' });
  await createPendingPayment(server, user);
  const refunded = await createCancelledChit(server, user, { code: 'SV-15', memberCount: 50 });
  await createRefund(server, refunded.membershipId);

  await captureScreen('my-chits', 'notice-pending', { user, path: '/chits', variants: 'narrow' });
  await captureScreen('chit-detail', 'notice-pending', buildDetailScene(user));
  await captureScreen('dashboard', 'notice-pending', { user });
  await captureScreen('chit-detail', 'refunded', buildDetailScene(refunded));
});
