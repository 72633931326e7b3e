import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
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
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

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

describe('after she cancels a payment whose response was lost', () => {
  async function payByTransfer() {
    await selectOption(new RegExp(t('ui.paymentMethod.BankTransfer')));
    await pressButton(t('payments.checkout.payByTransfer'));
    await confirmSheet();
  }

  async function cancelListedPayment() {
    await screen.findByText(t('ui.outcomeUnknown'));
    await pressButton(t('ui.actions.cancel'));
    await pressText(t('ui.paymentState.Initiated'));
    await pressButton(t('payments.send.cancel'));
    await confirmSheet();
    await screen.findByText(t('payments.failed.Cancelled'));
    await pressButton(t('ui.actions.back'));
  }

  async function setUpJoin(server) {
    const group = await createOpenGroup(server);
    return { user: await createSubscriber(server), path: `/join/${group.id}` };
  }

  async function setUpPay(server) {
    const { member } = await createGroupWithDues(server);
    return { user: member, path: `/chits/${member.membershipId}/pay` };
  }

  test.each([
    ['Join', '/join', setUpJoin],
    ['Pay', '/payments', setUpPay],
  ])('%s starts a new payment', async (_screenName, pathSuffix, setUpCheckout) => {
    const { restoreRequests } = failRequests(pathSuffix, 'response');
    const server = await startTestServer();
    const { user, path } = await setUpCheckout(server);
    await renderApp({ server, user, path });
    await payByTransfer();
    await cancelListedPayment();
    restoreRequests();

    router.navigate(path);
    await payByTransfer();

    expect(await screen.findByText(t('payments.send.status'))).toBeOnTheScreen();
  });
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
