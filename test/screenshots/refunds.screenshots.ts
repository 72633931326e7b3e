import { createOpenGroup } from '../factories/groups.ts';
import { confirmAsOperator, createHold } from '../factories/payments.ts';
import { createGroupWithDefaulter, createRefund, createRemoval } from '../factories/prizes.ts';
import { addMember } from '../factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const MAIN_STATE = { variants: 'narrow', states: ['loading', 'error', 'offline'] };
const BANK_REFERENCE = 'HDFCN27009004512';

async function enterBankReference({ page, t }, bankReference: string) {
  await page.getByRole('button', { name: t('refunds.record') }).click();
  await page.getByLabel(t('payments.fields.bankReference')).fill(bankReference);
}

test('refunds', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const queue = { user, path: '/operator/refunds' };
  await captureScreen('refund-queue', 'empty', queue);

  const openGroup = await createOpenGroup(server, { code: 'VY-04', memberCount: 20 });
  const payer = await createSubscriber(server);
  const hold = await createHold(server, payer, openGroup.id);
  await confirmAsOperator(server, hold, { amountPaise: 2_500_00 });
  const { group, member } = await createGroupWithDefaulter(server, { code: 'SV-12' });
  await createRemoval(server, member.membershipId, { feePaise: 2_000_00 });
  const refund = { user, path: `${queue.path}/${member.membershipId}` };
  const chit = { user: member, path: `/chits/${member.membershipId}` };
  await captureScreen('refund', 'deferred', refund);
  await captureScreen('chit-refund', 'deferred', { ...chit, variants: 'narrow' });
  await captureScreen('dashboard', 'refund', { user: member, variants: 'narrow' });

  await addMember(server, group.id);
  await captureScreen('refund-queue', 'default', { ...queue, ...MAIN_STATE });
  await captureScreen('refund', 'due', { ...refund, ...MAIN_STATE });
  await captureScreen('refund', 'confirm', {
    ...refund,
    states: ['submitting'],
    interact: (app) => enterBankReference(app, BANK_REFERENCE),
  });
  await captureScreen('refund', 'invalid', {
    ...refund,
    async interact(app) {
      await enterBankReference(app, '45');
      await app.page.getByTestId('confirm-sheet-button').click();
    },
  });
  await captureScreen('refund', 'already-handled', {
    ...refund,
    async interact(app) {
      await enterBankReference(app, BANK_REFERENCE);
      await createRefund(server, member.membershipId);
      await app.page.getByText(app.t('errors.ALREADY_HANDLED')).waitFor();
    },
  });
  await captureScreen('refund', 'paid', refund);
  await captureScreen('chit-refund', 'paid', chit);

  await createRefund(server, hold.id);
  await captureScreen('payment', 'refunded', {
    user: payer,
    path: `/payments/${hold.id}`,
    variants: 'narrow',
  });
});
