import { rejectBankAccount } from '@chit/server/modules/bank-accounts/review-bank-account.ts';

import { createImportedUser, createUnverifiedBankAccount } from '../factories/identity.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { createOperator, createSubscriber, createUser } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const states = ['loading', 'error', 'offline'] as const;

async function fillAccountForm({ page, t }, repeatedNumber: string, ifsc: string) {
  await page.getByLabel(t('bankAccounts.accountNumber'), { exact: true }).fill('30219876547390');
  await page.getByLabel(t('bankAccounts.form.repeatedAccountNumber')).fill(repeatedNumber);
  await page.getByLabel(t('bankAccounts.ifsc')).fill(ifsc);
}

test('own bank account', async ({ server, captureScreen }) => {
  const user = await createUser(server, { name: 'Lakshmi Raman' });
  const path = '/bank-account';

  await captureScreen('bank-account', 'empty', { user, path, variants: 'narrow' });
  await captureScreen('bank-account', 'invalid', {
    user,
    path,
    async interact(app) {
      await fillAccountForm(app, '30219876547309', 'SBINO000800');
      await app.page.getByRole('button', { name: app.t('bankAccounts.form.save') }).click();
    },
  });
  await captureScreen('bank-account', 'submitting', {
    user,
    path,
    async interact(app) {
      await fillAccountForm(app, '30219876547390', 'SBIN0000800');
      await app.network.holdRequests('POST');
      await app.page.getByRole('button', { name: app.t('bankAccounts.form.save') }).click();
    },
  });
  const { id } = await createUnverifiedBankAccount(server, user);
  await captureScreen('bank-account', 'waiting', { user, path });
  await rejectBankAccount(
    server.context,
    await createOperator(server),
    id,
    'The account number or IFSC is wrong',
  );
  await captureScreen('bank-account', 'rejected', { user, path });

  const subscriber = await createSubscriber(server);
  await captureScreen('bank-account', 'default', {
    user: subscriber,
    path,
    variants: 'narrow',
    states,
  });
  await captureScreen('bank-account-change', 'default', {
    user: subscriber,
    path: '/bank-account/change',
    states: ['offline'],
  });
  await captureScreen('bank-account-change', 'code', {
    user: subscriber,
    path: '/bank-account/change',
    variants: 'narrow',
    async interact(app) {
      await fillAccountForm(app, '30219876547390', 'SBIN0000800');
      await app.page.getByRole('button', { name: app.t('ui.actions.continue') }).click();
    },
  });
});

test('bank account review', async ({ server, captureScreen }) => {
  const user = await createOperator(server);
  const path = '/operator/bank-accounts';
  await captureScreen('bank-account-queue', 'empty', { user, path });

  await createUnverifiedBankAccount(server, await createUser(server), {
    ifsc: 'ICIC0006027',
    accountNumber: '602701558214',
  });
  server.clock.advanceTime(50 * 3_600_000);
  const winner = await createUser(server, { name: 'Meena Krishnan', kycState: 'Verified' });
  await createRunningGroup(server, {
    memberCount: 50,
    vacantCount: 49,
    subscribers: [winner],
    pastMonths: [{}],
  });
  await createUnverifiedBankAccount(server, winner, { holderName: 'Meena K' });
  await captureScreen('bank-account-queue', 'default', { user, path, variants: 'narrow', states });

  const review = { user, path: `${path}/${winner.userId}` };
  await captureScreen('bank-account-review', 'default', { ...review, variants: 'narrow', states });
  for (const action of ['reveal', 'verify']) {
    await captureScreen('bank-account-review', action, {
      ...review,
      interact: ({ page, t }) =>
        page.getByRole('button', { name: t(`bankAccounts.review.${action}`) }).click(),
    });
  }

  const importedUser = await createImportedUser(server);
  await captureScreen('bank-account-review', 'empty', {
    user,
    path: `${path}/${importedUser.userId}`,
  });
  await captureScreen('bank-account-entry', 'default', {
    user,
    path: `${path}/${importedUser.userId}/enter`,
    variants: 'narrow',
  });
});
