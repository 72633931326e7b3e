import { createOpenGroup } from '../factories/groups.ts';
import { confirmAsOperator, createHold } from '../factories/payments.ts';
import { createGroupWithDefaulter, createRefund, createRemoval } from '../factories/prizes.ts';
import { addMember } from '../factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const MAIN_STATE = { variants: 'narrow', states: ['loading', 'error', 'offline'] };

test('refunds', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const queue = { user, path: '/operator/refunds' };
  await captureScreen('refund-queue', 'empty', queue);

  const openGroup = await createOpenGroup(server, { code: 'VY-04', memberCount: 20 });
  const hold = await createHold(server, await createSubscriber(server), openGroup.id);
  await confirmAsOperator(server, hold, { amountPaise: 2_500_00 });
  const { group, member } = await createGroupWithDefaulter(server, { code: 'SV-12' });
  await createRemoval(server, member.membershipId, { feePaise: 2_000_00 });
  const refund = { user, path: `${queue.path}/${member.membershipId}` };
  const chit = { user: member, path: `/chits/${member.membershipId}` };
  await captureScreen('refund', 'deferred', refund);
  await captureScreen('chit-refund', 'deferred', { ...chit, variants: 'narrow' });

  await addMember(server, group.id);
  await captureScreen('refund-queue', 'default', { ...queue, ...MAIN_STATE });
  await captureScreen('refund', 'due', { ...refund, ...MAIN_STATE });
  await createRefund(server, member.membershipId);
  await captureScreen('refund', 'paid', refund);
  await captureScreen('chit-refund', 'paid', chit);
});
