import { confirmAsOperator, createPendingPayment } from '@chit/test/factories/payments.ts';
import {
  createAcceptedSurety,
  createGroupWithWinner,
  createPayout,
  createSubmittedSurety,
} from '@chit/test/factories/prizes.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { screen } from '@testing-library/react-native';

async function renderPayablePrize(options = {}) {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server, options);
  await createAcceptedSurety(server, winner);
  const path = `/operator/prizes/${winner.membershipId}`;
  await renderApp({ server, user: await createOperator(server), path });
  await screen.findByText(t('prizes.payout.record'));
  return { server, winner };
}

test('offers the payout once a surety from the queue is accepted', async () => {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  await createSubmittedSurety(server, winner);
  await renderApp({ server, user: await createOperator(server), path: '/operator/prizes' });

  await pressText(winner.name);
  await pressButton(t('prizes.review.accept'));
  await confirmSheet();

  expect(await screen.findByRole('button', { name: t('prizes.payout.record') })).toBeEnabled();
});

test('records a payout with its bank reference', async () => {
  await renderPayablePrize();

  await pressButton(t('prizes.payout.record'));
  await fillField(t('payments.fields.bankReference'), '7009 4418 2635');
  await confirmSheet();

  expect(await screen.findByRole('button', { name: t('prizes.voucher.title') })).toBeOnTheScreen();
  expect(screen.getByText('₹4,20,500')).toBeOnTheScreen();
  expect(screen.getByText('700944182635')).toBeOnTheScreen();
});

test('warns the operator when the amount to send changes on her screen', async () => {
  const { server, winner } = await renderPayablePrize({ startDate: '2026-11-20' });

  await confirmAsOperator(server, await createPendingPayment(server, winner));

  const warning = t('errors.PAYOUT_AMOUNT_CHANGED', { amountPaise: 4_20_500_00 });
  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('tells the second operator that the prize was just paid', async () => {
  const { server, winner } = await renderPayablePrize();
  await pressButton(t('prizes.payout.record'));

  await createPayout(server, winner.membershipId);

  expect(await screen.findByText(t('errors.ALREADY_HANDLED'))).toBeOnTheScreen();
});

test('shows her prize after an offline start, without a prior visit to the chit', async () => {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  const { device } = await renderApp({ server, user: winner });
  await waitUntilPersisted(device, 'pledgeableTickets');

  device.setOnline(false);
  await renderApp({ server, device, path: `/chits/${winner.membershipId}` });

  expect(await screen.findByText('₹4,20,500')).toBeOnTheScreen();
});
