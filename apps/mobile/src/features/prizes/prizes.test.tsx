import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import {
  createAcceptedSurety,
  createGroupWithWinner,
  createPayout,
  createSubmittedSurety,
} from '@chit/test/factories/prizes.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pickPdf, uploadPdf } from '@chit/test/native/upload-steps.ts';
import {
  confirmSheet,
  fillField,
  pressButton,
  pressText,
  selectOption,
} from '@chit/test/native/user-actions.ts';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { screen, waitFor } from '@testing-library/react-native';

async function renderPayablePrize(options = {}) {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server, options);
  await createAcceptedSurety(server, winner);
  const path = `/operator/prizes/${winner.membershipId}`;
  await renderApp({ server, user: await createOperator(server), path });
  await screen.findByText(t('prizes.payout.record'));
  return { server, winner };
}

test('submits a guarantor with a document for review', async () => {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  const { device } = await renderApp({
    server,
    user: winner,
    path: `/chits/${winner.membershipId}`,
  });

  await pressButton(t('prizes.surety.give'));
  await selectOption(new RegExp(t('ui.suretyType.Guarantors')));
  await fillField(t('operatorPayments.counter.guarantorName'), 'Gopal Iyer');
  await fillField(t('auth.signIn.phone'), '94440 12345');
  await uploadPdf(device);
  await pressButton(t('prizes.surety.send'));
  await confirmSheet();

  expect(await screen.findByText(t('prizes.card.won', { monthNumber: 1 }))).toBeOnTheScreen();
  expect(await screen.findByText(t('prizes.timeline.inReview'))).toBeOnTheScreen();
});

test('removes a document whose upload gets no response', async () => {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  const path = `/chits/${winner.membershipId}/surety`;
  const { device } = await renderApp({ server, user: winner, path });
  let rejectUpload;
  device.transfers.uploadFile = () => new Promise((_resolve, reject) => (rejectUpload = reject));
  await selectOption(new RegExp(t('ui.suretyType.Guarantors')));
  await pickPdf(device);
  await screen.findByText('scan.pdf');

  await pressButton(t('ui.actions.remove'));
  rejectUpload(new Error('The connection was reset'));

  await waitFor(() => expect(screen.queryByText('scan.pdf')).not.toBeOnTheScreen());
});

test('lets an operator enter the pledge of another ticket for her', async () => {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  await createGroupWithDues(server, { code: 'VY-04', subscribers: [winner] });
  const path = `/operator/prizes/${winner.membershipId}`;
  await renderApp({ server, user: await createOperator(server), path });

  await pressButton(t('prizes.surety.enter'));
  await selectOption(new RegExp(t('ui.suretyType.Pledge')));
  await selectOption(/VY-04/);
  await pressButton(t('prizes.surety.send'));
  await confirmSheet();

  expect(await screen.findByRole('button', { name: /VY-04/ })).toBeOnTheScreen();
});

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
