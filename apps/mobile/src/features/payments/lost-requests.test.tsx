import { failRequests } from '@chit/test/native/fail-requests.ts';
import { openPayScreen, payByUpi } from '@chit/test/native/payment-steps.ts';
import { renderApp, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, toggleCheckbox } from '@chit/test/native/user-actions.ts';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { cleanup, screen, waitFor } from '@testing-library/react-native';

async function listUnconfirmedPayments({ api, membershipId }) {
  return (await api.get(`/memberships/${membershipId}/payment-quote`)).data.unconfirmedPayments;
}

test('retries a part payment with the same amount after its response is lost', async () => {
  const { restoreRequests } = failRequests('/payments', 'response');
  const { device, member } = await openPayScreen();
  await toggleCheckbox();
  await fillField(t('payments.pay.partAmount'), '5,000');
  await payByUpi();
  await screen.findByText(t('ui.outcomeUnknown'));
  await waitUntilPersisted(device, '"payablePaise":350000');
  restoreRequests();

  await confirmSheet();

  await screen.findByText(t('payments.pending.status'));
  expect(await listUnconfirmedPayments(member)).toMatchObject([{ amountPaise: 5_000_00 }]);
});

test('shows a payment opened in a UPI app as Pending although its report is lost', async () => {
  failRequests('/attempts', 'request');
  const { member } = await openPayScreen();

  await payByUpi();

  expect(await screen.findByText(t('payments.pending.status'))).toBeOnTheScreen();
  expect(await listUnconfirmedPayments(member)).toMatchObject([{ state: 'Initiated' }]);
});

test('repeats the lost report of a UPI attempt at a later launch', async () => {
  const { restoreRequests } = failRequests('/attempts', 'request');
  const { server, device, member } = await openPayScreen();
  await payByUpi();
  await screen.findByText(t('payments.pending.status'));
  device.setForeground(false);
  device.setForeground(true);
  await cleanup();
  restoreRequests();

  await renderApp({ server, device });

  await waitFor(async () =>
    expect(await listUnconfirmedPayments(member)).toMatchObject([{ state: 'Pending' }]),
  );
});
