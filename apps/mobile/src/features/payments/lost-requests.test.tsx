import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** The member owes ₹8,500. */
async function openPayScreen() {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const path = `/chits/${member.membershipId}/pay`;
  const { device } = await renderApp({ server, user: member, path });

  async function listUnconfirmedPayments() {
    const quote = await member.api.get(`/memberships/${member.membershipId}/payment-quote`);
    return quote.data.unconfirmedPayments;
  }

  return { server, device, listUnconfirmedPayments };
}

async function payByUpi() {
  await pressButton(t('payments.checkout.payByUpi'));
  await confirmSheet();
}

test('retries a part payment with the same amount after its response is lost', async () => {
  const { restoreRequests } = failRequests('/payments', 'response');
  const { device, listUnconfirmedPayments } = await openPayScreen();
  await fireEvent.press(await screen.findByRole('checkbox'));
  await fillField(t('payments.pay.partAmount'), '5,000');
  await payByUpi();
  await screen.findByText(t('ui.outcomeUnknown'));
  await waitFor(async () =>
    expect(await device.cache.getItem('queries')).toContain('"payablePaise":350000'),
  );
  restoreRequests();

  await confirmSheet();

  await screen.findByText(t('payments.pending.status'));
  expect(await listUnconfirmedPayments()).toMatchObject([{ amountPaise: 5_000_00 }]);
});

test('shows a payment opened in a UPI app as Pending although its report is lost', async () => {
  failRequests('/attempts', 'request');
  const { listUnconfirmedPayments } = await openPayScreen();

  await payByUpi();

  expect(await screen.findByText(t('payments.pending.status'))).toBeOnTheScreen();
  expect(await listUnconfirmedPayments()).toMatchObject([{ state: 'Initiated' }]);
});

test('repeats the lost report of a UPI attempt at a later launch', async () => {
  const { restoreRequests } = failRequests('/attempts', 'request');
  const { server, device, listUnconfirmedPayments } = await openPayScreen();
  await payByUpi();
  await screen.findByText(t('payments.pending.status'));
  device.setForeground(false);
  device.setForeground(true);
  await cleanup();
  restoreRequests();

  await renderApp({ server, device });

  await waitFor(async () =>
    expect(await listUnconfirmedPayments()).toMatchObject([{ state: 'Pending' }]),
  );
});
