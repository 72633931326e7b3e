import { toInstant } from '@chit/domain';
import { markAllAlertsRead } from '@chit/server/modules/alerts/inbox.ts';
import { sendDueAlerts } from '@chit/server/modules/alerts/send-due-alerts.ts';

import { createAlert } from '../factories/alerts.ts';
import { scheduleAuction } from '../factories/auctions.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '../factories/payments.ts';
import { createSubscriber } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

test('alerts', async ({ server, captureScreen }) => {
  const user = await createSubscriber(server);
  const path = '/alerts';
  await captureScreen('alerts', 'empty', { user, path });

  const { group, member } = await createGroupWithDues(server, { subscribers: [user] });
  const now = server.clock.getTime();
  server.clock.setTime(toInstant('2026-12-08', '15:20'));
  await createAlert(server, user);
  server.clock.setTime(toInstant('2027-01-06', '09:00'));
  await sendDueAlerts(server.context);
  await markAllAlertsRead(server.context, user, Number.MAX_SAFE_INTEGER);
  server.clock.setTime(toInstant('2027-01-09', '09:00'));
  await sendDueAlerts(server.context);
  server.clock.setTime(now);
  await scheduleAuction(server, group);
  const payment = await createPendingPayment(server, member, { amountPaise: 5_000_00 });
  await confirmAsOperator(server, payment);

  await captureScreen('alerts', 'default', {
    user,
    path,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('alerts', 'denied', { user, path, simulation: { notifications: 'denied' } });
  await captureScreen('dashboard', 'notification-prompt', {
    user,
    path: '/',
    variants: 'narrow',
    simulation: { notifications: 'undetermined' },
  });
});
