import { DAY_MS } from '@chit/domain';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { settleNextMonth } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createPendingPayment,
  listPaymentEntries,
} from '@chit/test/factories/payments.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { openPayScreen, payByUpi } from '@chit/test/native/payment-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import {
  confirmSheet,
  fillField,
  pressButton,
  pressText,
  selectOption,
  toggleCheckbox,
} from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

import { IOS_UPI_APPS } from '../../device/upi-apps';

async function getLatestPayment(user) {
  return (await user.api.get('/payments')).data.items[0];
}

async function openPendingScreen() {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);
  const { device } = await renderApp({ server, user: member, path: `/payments/${payment.id}` });
  return { server, member, payment, device };
}

test('opens the UPI app with the amount of a part payment', async () => {
  const { member, device } = await openPayScreen();
  await toggleCheckbox();
  await fillField(t('payments.pay.partAmount'), '5,000');

  await payByUpi();

  await screen.findByText(t('payments.pending.status'));
  const { reference, groupCode } = await getLatestPayment(member);
  expect(device.state.openedUrls).toEqual([
    `upi://pay?pa=chits@okhdfcbank&pn=Sample%20Chits%20%26%20Co&tr=${reference}&tn=${reference}%20${groupCode}&am=5000.00&cu=INR`,
  ]);
});

describe("after this month's auction has created next month's instalment", () => {
  async function openPayScreenAfterAuction() {
    const server = await startTestServer();
    const { group, member } = await createGroupWithDues(server);
    await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });
    await renderApp({ server, user: member, path: `/chits/${member.membershipId}/pay` });
    return member;
  }

  test("pays only this month's instalment by default", async () => {
    const member = await openPayScreenAfterAuction();

    await payByUpi();

    await screen.findByText(t('payments.pending.status'));
    expect(await getLatestPayment(member)).toMatchObject({ amountPaise: 8_500_00 });
  });

  test('states the amount that is due when she includes the later one', async () => {
    await openPayScreenAfterAuction();

    await pressText(/^Also pay/);

    expect(await screen.findByText(/^₹8,500 due 9\sJan$/)).toBeOnTheScreen();
  });

  test('pays both instalments when she includes the later one', async () => {
    const member = await openPayScreenAfterAuction();
    await pressText(
      t('payments.pay.includeLater', { laterPaise: 10_000_00, dueDate: '2027-02-09' }),
    );

    await payByUpi();

    await screen.findByText(t('payments.pending.status'));
    expect(await getLatestPayment(member)).toMatchObject({ amountPaise: 18_500_00 });
  });
});

test('opens the UPI app that she chooses on iOS', async () => {
  const { device } = await openPayScreen({
    upiAvailability: { status: 'appList', apps: IOS_UPI_APPS },
  });
  await pressButton(t('payments.checkout.payByUpi'));

  await selectOption('PhonePe');
  await confirmSheet();

  await screen.findByText(t('payments.pending.status'));
  expect(device.state.openedUrls[0]).toMatch(/^phonepe:\/\/pay\?pa=/);
});

test('stays Pending, with no ledger entry, when she returns from the UPI app', async () => {
  const { server, member, device } = await openPayScreen();
  await payByUpi();
  await waitFor(() => expect(device.state.openedUrls).toHaveLength(1));

  device.setForeground(false);
  device.setForeground(true);

  expect(await screen.findByText(t('payments.pending.status'))).toBeOnTheScreen();
  expect(await listPaymentEntries(server, (await getLatestPayment(member)).id)).toEqual([]);
});

test('restores the Pending screen after a restart behind the UPI app', async () => {
  const { server, device } = await openPayScreen();
  // The app's process ends before the system answers.
  device.links.openUrl = jest.fn(() => new Promise(() => {}));
  await payByUpi();
  await waitFor(() => expect(device.links.openUrl).toHaveBeenCalled());

  await renderApp({ server, device });

  expect(await screen.findByText(t('payments.pending.status'))).toBeOnTheScreen();
});

test('shows the bank details when no UPI app opens', async () => {
  await openPayScreen({ canOpenUrls: false });

  await payByUpi();

  await screen.findByText(t('payments.checkout.upiFailed'));
  expect(await screen.findByText('50200012345678')).toBeOnTheScreen();
});

test('retries the same payment after no UPI app opened', async () => {
  const { member, device } = await openPayScreen({ canOpenUrls: false });
  await payByUpi();
  await screen.findByText(t('payments.checkout.upiFailed'));
  const { reference } = await getLatestPayment(member);

  device.state.canOpenUrls = true;
  await pressButton(t('payments.checkout.openUpiApp'));

  await screen.findByText(t('payments.pending.status'));
  expect(device.state.openedUrls).toEqual([expect.stringContaining(`tr=${reference}`)]);
});

test('disables paying on a rooted phone, and gives the reason', async () => {
  await openPayScreen({ isRooted: true });

  expect(await screen.findByText(t('auth.blockers.rooted.pay'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: t('payments.checkout.payByUpi') })).toBeDisabled();
});

test('holds a ticket when she joins by bank transfer', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server, { chitValuePaise: 10_00_000_00 });
  await renderApp({ server, user: await createSubscriber(server), path: `/join/${group.id}` });

  await pressButton(t('payments.checkout.payByTransfer'));
  await confirmSheet();
  await pressButton(t('payments.send.sent'));

  await screen.findByText(t('payments.pending.status'));
  expect(screen.getByText(/^Ticket 1 is held for you until 10\sJan/)).toBeOnTheScreen();
});

test('says that the ticket is released when her joining payment expires', async () => {
  const server = await startTestServer();
  const user = await createSubscriber(server);
  const hold = await createHold(server, user, (await createOpenGroup(server)).id);
  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  await renderApp({ server, user, path: `/payments/${hold.id}` });

  expect(await screen.findByText('Ticket 1 is no longer held for you.')).toBeOnTheScreen();
});

test("sends the UTR pasted from the bank's whole message", async () => {
  const { member, device } = await openPendingScreen();
  device.state.clipboardText =
    'Rs 8500.00 debited from A/c XX4821. UPI Ref:700944182635. Call 18002586161.';

  await pressButton(t('payments.reference.paste'));
  await screen.findByDisplayValue('7009 4418 2635');
  await pressButton(t('payments.reference.send'));

  await screen.findByText(t('payments.reference.sent'));
  expect((await getLatestPayment(member)).claimedBankReference).toBe('700944182635');
});

test('offers to pay again after she cancels', async () => {
  await openPendingScreen();

  await pressText(t('payments.pending.retryTitle'));
  await pressButton(t('payments.send.cancel'));
  await confirmSheet();

  expect(
    await screen.findByRole('button', { name: t('payments.failed.payAgain') }),
  ).toBeOnTheScreen();
});

test('turns the Pending screen into the receipt when the branch confirms', async () => {
  const { server, payment } = await openPendingScreen();
  await screen.findByText(t('payments.pending.status'));

  const { receiptNumber } = await confirmAsOperator(server, payment);

  expect(await screen.findByText(receiptNumber)).toBeOnTheScreen();
});
