import { approveKyc } from '@chit/server/modules/kyc/review-kyc.ts';

import {
  createImportedUser,
  createKycSubmission,
  createUnverifiedBankAccount,
} from '../factories/identity.ts';
import { createGroupWithDues, createPendingPayment } from '../factories/payments.ts';
import { createUser, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const states = ['loading', 'error', 'offline'] as const;

test('subscribers', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const subscriber = await createUser(server, {
    name: 'Lakshmi Raman',
    email: 'lakshmi@example.com',
  });
  await approveKyc(server.context, user, (await createKycSubmission(server, subscriber)).id);
  await createUnverifiedBankAccount(server, subscriber);
  const pastMonths = [1_40_000_00, 1_32_000_00, 1_21_500_00, 1_12_000_00, 1_00_000_00].map(
    (discountPaise) => ({ discountPaise }),
  );
  const { member } = await createGroupWithDues(server, {
    subscribers: [subscriber, subscriber],
    vacantCount: 44,
    pastMonths,
  });
  await createPendingPayment(server, member);
  const importedUser = await createImportedUser(server);
  const path = '/operator/subscribers';

  await captureScreen('subscriber-search', 'default', { user, path, variants: 'narrow', states });
  await captureScreen('subscriber-search', 'empty', {
    user,
    path,
    async interact({ page, t }) {
      await page.getByRole('searchbox').fill('SV-99 18');
      await page.getByText(t('ui.noResults.title')).waitFor();
    },
  });
  await captureScreen('subscriber', 'default', {
    user,
    path: `${path}/${subscriber.userId}`,
    variants: 'narrow',
    states,
  });
  await captureScreen('subscriber', 'imported', { user, path: `${path}/${importedUser.userId}` });
  await captureScreen('subscriber-payments', 'default', {
    user,
    path: `${path}/${subscriber.userId}/payments`,
    variants: 'narrow',
    states,
  });
  await captureScreen('subscriber-payments', 'empty', {
    user,
    path: `${path}/${importedUser.userId}/payments`,
  });
});
