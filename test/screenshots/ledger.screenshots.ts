import { reversePayment } from '@chit/server/modules/payments/reverse-payment.ts';

import { createConfirmedPayment } from '../factories/money.ts';
import { createGroupWithDues } from '../factories/payments.ts';
import { createAcceptedSurety, createPayout } from '../factories/prizes.ts';
import { createUser, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

test('ledger', async ({ server, captureScreen }) => {
  const { member: user } = await createGroupWithDues(server, {
    code: 'SV-12',
    pastMonths: [{ discountPaise: 1_00_000_00 }, { discountPaise: 75_000_00 }],
  });
  await createAcceptedSurety(server, user);
  await createPayout(server, user.membershipId);
  const payment = await createConfirmedPayment(server, user.membershipId);
  await reversePayment(server.context, await getDefaultOperator(server), payment.id, 'Duplicate');
  const screen = { user, path: '/ledger' };

  await captureScreen('ledger', 'default', {
    ...screen,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('ledger', 'entry', {
    ...screen,
    variants: 'narrow',
    interact: ({ page, t }) => page.getByText(t('ledger.correction')).click(),
  });
  await captureScreen('ledger', 'no-matches', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('ledger.type') }).click();
      await page.getByRole('radio', { name: t('ui.ledgerEntryType.Refund') }).click();
    },
  });
  await captureScreen('ledger', 'statement', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('ledger.statement.action') }).click();
      await page.getByAltText('Page 1').waitFor();
    },
  });
  await captureScreen('ledger', 'empty', { ...screen, user: await createUser(server) });
});
