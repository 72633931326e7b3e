import { createLiveAuction } from '../factories/auctions.ts';
import { createSettledGroup } from '../factories/completed-groups.ts';
import { createOpenGroup } from '../factories/groups.ts';
import { createConfirmedPayment } from '../factories/money.ts';
import { confirmAsOperator, createHold } from '../factories/payments.ts';
import { createSubscriber, createUser } from '../factories/users.ts';
import { createPortfolio } from './support/create-portfolio.ts';
import { test } from './support/fixtures.ts';

test('dashboard with chits', async ({ server, captureScreen }) => {
  const { group, saver: user } = await createPortfolio(server);
  await createLiveAuction(server, group);

  await captureScreen('dashboard', 'default', {
    user,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('dashboard', 'rooted', { user, simulation: { isRooted: true } });
  await createConfirmedPayment(server, user.membershipId);
  await captureScreen('dashboard', 'paid', { user });
});

test('dashboard of a newcomer', async ({ server, captureScreen }) => {
  await captureScreen('dashboard', 'empty', { user: await createUser(server), variants: 'all' });

  const user = await createSubscriber(server);
  const group = await createOpenGroup(server, { memberCount: 50 });
  const hold = await createHold(server, user, group.id);
  await captureScreen('dashboard', 'held', { user, variants: 'narrow' });
  await user.api.post(`/payments/${hold.id}/attempts`, { method: 'Upi' });
  await captureScreen('dashboard', 'held-sent', { user });
  await confirmAsOperator(server, hold);
  await captureScreen('dashboard', 'joined', { user });
});

test('dashboard after the last month', async ({ server, captureScreen }) => {
  const [user] = (await createSettledGroup(server)).members;
  await createConfirmedPayment(server, user.membershipId, { amountPaise: 2_000_00 });

  await captureScreen('dashboard', 'payouts', { user, variants: 'narrow' });
});
