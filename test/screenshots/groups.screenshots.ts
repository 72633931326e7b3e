import { addDays, addMonths, toBusinessDate } from '@chit/domain';
import { createBranch } from '@chit/server/modules/branches/commands.ts';
import { cancelGroup } from '@chit/server/modules/groups/cancel-group.ts';
import { closeGroup } from '@chit/server/modules/groups/lifecycle.ts';

import { createCompletedGroup } from '../factories/completed-groups.ts';
import {
  createDraftGroup,
  createTestPlan,
  uploadGroupCertificate,
} from '../factories/draft-groups.ts';
import { createOpenGroup, listMemberships } from '../factories/groups.ts';
import { createConfirmedPayment } from '../factories/money.ts';
import { addMember, createRunningGroup } from '../factories/running-groups.ts';
import { createPledgedTicket } from '../factories/service-requests.ts';
import { getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const MAIN_STATE = { variants: 'narrow', states: ['loading', 'error', 'offline'] };

function createPress(messageKey: string, role = 'button') {
  return ({ page, t }) =>
    page
      .getByRole(role, { name: t(messageKey) })
      .first()
      .click();
}

async function createVyaparDraft(server) {
  const plan = await createTestPlan(server, {
    name: 'Vyapar',
    chitValuePaise: 10_00_000_00,
    memberCount: 40,
  });
  return createDraftGroup(server, { planId: plan.id, code: 'VY-05', foremanMonthNumber: 2 });
}

/** Month 4 fell due ten days ago. Two subscribers are Overdue, and one of them has paid a part. */
async function createGroupWithArrears(server) {
  const group = await createRunningGroup(server, {
    code: 'SV-12',
    memberCount: 10,
    vacantCount: 1,
    startDate: addDays(addMonths(toBusinessDate(server.clock.getTime()), -3), -10),
    pastMonths: [
      { discountPaise: 1_20_000_00, winnerTicketNumber: 2 },
      { discountPaise: 1_05_000_00 },
      { discountPaise: 90_000_00 },
    ],
  });
  for (const member of group.members.slice(2)) {
    await createConfirmedPayment(server, member.membershipId);
  }
  await createConfirmedPayment(server, group.members[1].membershipId, { amountPaise: 20_000_00 });
  return group;
}

test('group list and editor', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  await captureScreen('operator-groups', 'empty', { user, path: '/operator/groups' });

  const draft = await createVyaparDraft(server);
  const openGroup = await createOpenGroup(server, {
    code: 'SV-14',
    memberCount: 20,
    foremanMonthNumber: 1,
  });
  await addMember(server, openGroup.id);
  await createGroupWithArrears(server);
  await createBranch(server.context, user, {
    name: 'Gandhipuram',
    city: 'Coimbatore',
    address: '41, Cross Cut Road',
    hours: 'Mon to Sat, 10 am to 6 pm',
    latitude: 11.0168,
    longitude: 76.9558,
  });
  await captureScreen('operator-groups', 'default', {
    user,
    path: '/operator/groups',
    ...MAIN_STATE,
  });
  await captureScreen('operator-groups', 'empty-branch', {
    user,
    path: '/operator/groups',
    variants: 'narrow',
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('groups.branch'), exact: true }).click();
      await page.getByRole('radio', { name: 'Gandhipuram' }).click();
    },
  });

  const path = '/operator/groups/new';
  await captureScreen('operator-group-editor', 'choose-plan', { user, path });
  await captureScreen('operator-group-editor', 'invalid', {
    user,
    path,
    async interact(app) {
      await app.page.getByText('Vyapar').click();
      await createPress('ui.actions.save')(app);
    },
  });
  await captureScreen('operator-group-editor', 'default', {
    user,
    path: `/operator/groups/${draft.id}/edit`,
    ...MAIN_STATE,
  });
  await captureScreen('operator-group-editor', 'submitting', {
    user,
    path: `/operator/groups/${draft.id}/edit`,
    isViewportOnly: true,
    async interact(app) {
      await app.network.holdRequests('PUT');
      await createPress('ui.actions.save')(app);
    },
  });
  await captureScreen('operator-group-editor', 'frozen', {
    user,
    path: `/operator/groups/${openGroup.id}/edit`,
  });
});

test('group before it starts', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const draft = await createVyaparDraft(server);
  const draftScene = { user, path: `/operator/groups/${draft.id}` };
  await captureScreen('operator-group', 'draft', { ...draftScene, variants: 'narrow' });
  await captureScreen('operator-group', 'upload', {
    ...draftScene,
    isViewportOnly: true,
    interact: createPress('groups.requirements.PSO'),
  });
  await uploadGroupCertificate(server, draft.id, 'PSO');
  await captureScreen('operator-group', 'confirm-open', {
    ...draftScene,
    states: ['submitting'],
    isViewportOnly: true,
    interact: createPress('groups.transitions.open.action'),
  });
  await captureScreen('operator-group', 'already-handled', {
    ...draftScene,
    isViewportOnly: true,
    async interact(app) {
      await createPress('groups.transitions.open.action')(app);
      await user.api.post(`${draftScene.path}/open`);
      await app.page.getByText(app.t('errors.ALREADY_HANDLED')).waitFor();
    },
  });

  const openGroup = await createOpenGroup(server, { memberCount: 20 });
  await addMember(server, openGroup.id);
  const openScene = { user, path: `/operator/groups/${openGroup.id}` };
  await captureScreen('operator-group', 'open', openScene);
  await captureScreen('operator-group', 'confirm-cancel', {
    ...openScene,
    isViewportOnly: true,
    interact: createPress('groups.cancellation.action'),
  });
  await cancelGroup(server.context, user, openGroup.id, { reason: 'Too few subscribers joined' });
  await captureScreen('operator-group', 'cancelled', openScene);
});

test('running group, roster and ticket', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const group = await createGroupWithArrears(server);
  await captureScreen('operator-group', 'default', {
    user,
    path: `/operator/groups/${group.id}`,
    ...MAIN_STATE,
  });
  await captureScreen('operator-roster', 'default', {
    user,
    path: `/operator/groups/${group.id}/roster`,
    ...MAIN_STATE,
  });
  await captureScreen('operator-roster', 'empty', {
    user,
    path: `/operator/groups/${group.id}/roster`,
    interact: ({ page }) => page.getByRole('searchbox').fill('Zubair'),
  });

  const scene = { user, path: `/operator/memberships/${group.members[1].membershipId}` };
  await captureScreen('operator-ticket', 'default', { ...scene, ...MAIN_STATE });
  await captureScreen('operator-ticket', 'payments', {
    ...scene,
    interact: createPress('groups.ticket.tabs.payments', 'tab'),
  });
  await captureScreen('operator-ticket', 'certificates', {
    ...scene,
    interact: createPress('groups.ticket.tabs.certificates', 'tab'),
  });
  const vacantTicket = (await listMemberships(server, group.id)).at(-1);
  await captureScreen('operator-ticket', 'vacant', {
    user,
    path: `/operator/memberships/${vacantTicket.id}`,
  });
});

test('pledged ticket', async ({ server, captureScreen }) => {
  const { member } = await createPledgedTicket(server);
  const scene = {
    user: await getDefaultOperator(server),
    path: `/operator/memberships/${member.membershipId}`,
  };

  await captureScreen('operator-ticket', 'pledged', { ...scene, variants: 'narrow' });
  await captureScreen('operator-ticket', 'release-pledge', {
    ...scene,
    interact: createPress('groups.ticket.releasePledge'),
  });
});

test('group closure', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const unpaidGroup = await createRunningGroup(server, {
    memberCount: 2,
    pastMonths: [{ discountPaise: 75_000_00 }, {}],
  });
  await captureScreen('operator-roster', 'uncleared', {
    user,
    path: `/operator/groups/${unpaidGroup.id}/roster?filter=uncleared`,
  });

  const group = await createCompletedGroup(server);
  const scene = { user, path: `/operator/groups/${group.id}`, isViewportOnly: true };
  await captureScreen('operator-group', 'confirm-close', {
    ...scene,
    interact: createPress('groups.transitions.close.action'),
  });
  await closeGroup(server.context, user, group.id);
  await captureScreen('operator-group', 'closed', scene);
});
