import { createSettledGroup } from '@chit/test/factories/completed-groups.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createPayout } from '@chit/test/factories/prizes.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

test('leads from a due instalment to its payment', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  await renderApp({ server, user: member });
  await screen.findByText('₹8,500 due today');

  await pressButton('Pay');

  expect(await screen.findByText(t('payments.checkout.payByUpi'))).toBeOnTheScreen();
});

test('updates her totals when a pending payment is confirmed', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);
  await renderApp({ server, user: member });
  await screen.findByText('₹8,500 sent');

  await confirmAsOperator(server, payment);

  expect(await screen.findByText('₹20,000')).toBeOnTheScreen();
  expect(screen.getByText('₹18,500')).toBeOnTheScreen();
});

test('shows a held ticket in place of "No chits yet"', async () => {
  const server = await startTestServer();
  const user = await createSubscriber(server);
  await createHold(server, user, (await createOpenGroup(server)).id);

  await renderApp({ server, user });

  expect(await screen.findByText(t('chits.held.status'))).toBeOnTheScreen();
  expect(screen.queryByText('No chits yet')).not.toBeOnTheScreen();
});

test('stops asking her to pay for a held ticket once she has sent the payment', async () => {
  const server = await startTestServer();
  const { member: user } = await createGroupWithDues(server);
  const hold = await createHold(server, user, (await createOpenGroup(server)).id);
  const alertTitle = t('alertMessages.ticketHeld.title', { ticketNumber: 1 });
  await renderApp({ server, user });
  await screen.findByText(alertTitle);

  await user.api.post(`/payments/${hold.id}/attempts`, { method: 'Upi' });

  await screen.findByText(t('chits.unconfirmed.Pending', hold));
  expect(screen.queryByText(alertTitle)).not.toBeOnTheScreen();
});

test('lists a chit that has not started when there is no payment to list', async () => {
  const server = await startTestServer();
  const user = await createSubscriber(server);
  const group = await createOpenGroup(server);
  await confirmAsOperator(server, await createHold(server, user, group.id));

  await renderApp({ server, user });

  expect(await screen.findByText('Waiting to start')).toBeOnTheScreen();
});

test('on a rooted phone, disables Pay and says how to pay and bid through the branch', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);

  await renderApp({ server, user: member, device: createFakeDevice({ isRooted: true }) });

  expect(await screen.findByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(
    screen.getByText(/rooted\. Pay at your branch\. To bid, give the branch/),
  ).toBeOnTheScreen();
});

test("lists the last month's prize until it is paid", async () => {
  const server = await startTestServer();
  const [winner] = (await createSettledGroup(server)).members;
  await renderApp({ server, user: winner });
  await screen.findByText('₹4,75,000 prize, before GST');

  await createPayout(server, winner.membershipId);

  await waitFor(() => expect(screen.queryByText(/prize, before GST/)).not.toBeOnTheScreen());
});

test('lists an excess as a refund after the last month', async () => {
  const server = await startTestServer();
  const [member] = (await createSettledGroup(server)).members;
  await createConfirmedPayment(server, member.membershipId, { amountPaise: 2_000_00 });

  await renderApp({ server, user: member });

  expect(await screen.findByText('₹2,000 refund')).toBeOnTheScreen();
});
