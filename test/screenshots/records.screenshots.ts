import { checkLedger } from '@chit/server/modules/records/check-ledger.ts';

import { createSecondBranch } from '../factories/company.ts';
import { confirmAsOperator, createPendingPayment } from '../factories/payments.ts';
import { advanceDays, createAcceptedSurety, createPayout } from '../factories/prizes.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { getDefaultOperator } from '../factories/users.ts';
import type { TestServer } from '../server/test-server.ts';
import { test } from './support/fixtures.ts';

async function createGroupWithPayout(server: TestServer) {
  const group = await createRunningGroup(server, {
    code: 'SV-12',
    chitValuePaise: 6_00_000_00,
    memberCount: 6,
    pastMonths: [{ discountPaise: 75_500_00, winnerTicketNumber: 1 }],
  });
  const [winner, ...payers] = group.members;
  await createAcceptedSurety(server, winner);
  for (const payer of payers.slice(0, 3)) {
    await confirmAsOperator(server, await createPendingPayment(server, payer));
  }
  advanceDays(server, 6);
  await createPayout(server, winner.membershipId);
  return group;
}

test('records', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const group = await createGroupWithPayout(server);
  await createSecondBranch(server);
  await checkLedger(server.context);
  const pathsByScreen = {
    'operator-records': '/operator/records',
    'operator-group-accounts': '/operator/records/accounts',
    'operator-group-account': `/operator/groups/${group.id}/account`,
    'operator-audit-log': '/operator/audit-log',
  };
  for (const [screen, path] of Object.entries(pathsByScreen)) {
    await captureScreen(screen, 'default', {
      user,
      path,
      variants: 'narrow',
      states: ['loading', 'error', 'offline'],
    });
  }
  for (const screen of ['operator-group-accounts', 'operator-audit-log']) {
    await captureScreen(screen, 'empty', {
      user,
      path: pathsByScreen[screen],
      async interact({ page, t }) {
        await page.getByRole('searchbox').fill('Zubair');
        await page.getByText(t('ui.noResults.title')).waitFor();
      },
    });
  }
  await captureScreen('operator-audit-log', 'date-filter', {
    user,
    path: '/operator/audit-log',
    interact: ({ page, t }) => page.getByLabel(t('records.columns.date'), { exact: true }).click(),
  });

  const dayBook = { user, path: '/operator/records/day-book' };
  await captureScreen('operator-export', 'default', {
    ...dayBook,
    variants: 'narrow',
    states: ['offline'],
  });
  await captureScreen('operator-export', 'group-filter', {
    user,
    path: '/operator/records/register',
    interact: ({ page, t }) => page.getByLabel(t('records.columns.group'), { exact: true }).click(),
  });
  await captureScreen('operator-export', 'invalid', {
    ...dayBook,
    async interact({ page, t }) {
      await page.getByLabel(t('records.exports.toDate'), { exact: true }).fill('31122026');
      await page.getByRole('button', { name: t('ui.actions.share') }).click();
    },
  });
  await captureScreen('operator-export', 'submitting', {
    ...dayBook,
    async interact({ page, t, network }) {
      await network.holdRequests('GET', '/operator/exports');
      await page.getByRole('button', { name: t('ui.actions.share') }).click();
    },
  });

  await server.database
    .updateTable('ledgerAccounts')
    .set({ balancePaise: 0 })
    .where('accountType', '=', 'Tax')
    .execute();
  await checkLedger(server.context);
  for (const screen of ['operator-records', 'operator-group-account']) {
    await captureScreen(screen, 'unbalanced', {
      user,
      path: pathsByScreen[screen],
      isViewportOnly: true,
    });
  }
});
