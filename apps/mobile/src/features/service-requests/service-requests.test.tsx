import { getTranslator } from '@chit/locales';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import {
  createAcceptedTransfer,
  createNumberChange,
  createPledgedTicket,
  createTransferableTicket,
  createTransferRequest,
  transferTicket,
} from '@chit/test/factories/service-requests.ts';
import { createOperator, createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { enterReceivedCode } from '@chit/test/native/sign-in-steps.ts';
import {
  confirmSheet,
  fillField,
  pressButton,
  pressText,
  toggleCheckbox,
} from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

const NEW_PHONE = '+919444055555';

test('offers her ticket to a number', async () => {
  const server = await startTestServer();
  const { member } = await createTransferableTicket(server);
  await renderApp({ server, user: member, path: '/service-requests/transfer' });

  await fillField(t('serviceRequests.fields.recipientPhone'), '94440 55555');
  await pressButton(t('serviceRequests.send'));
  await confirmSheet();

  expect(await screen.findByText(t('serviceRequests.steps.awaitingRecipient'))).toBeOnTheScreen();
});

test('says why a ticket with dues cannot be transferred', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);

  await renderApp({ server, user: member, path: '/service-requests/transfer' });

  expect(await screen.findByText(t('errors.TRANSFER_WITH_DUES'))).toBeOnTheScreen();
});

test('lets the recipient accept an offer from her list', async () => {
  const server = await startTestServer();
  const { member } = await createTransferableTicket(server);
  const recipient = await createSubscriber(server, { name: 'Meena Nair' });
  await createTransferRequest(server, member, recipient);
  await renderApp({ server, user: recipient, path: '/service-requests' });

  await pressText(t('serviceRequests.answerNeeded'));
  await pressButton(t('serviceRequests.answers.accept.label'));
  await confirmSheet();

  expect(await screen.findByText('Meena Nair accepted')).toBeOnTheScreen();
});

test('gives one offline reason for both answers to an offer', async () => {
  const server = await startTestServer();
  const { member } = await createTransferableTicket(server);
  const recipient = await createSubscriber(server);
  const { id } = await createTransferRequest(server, member, recipient);
  const { device } = await renderApp({ server, user: recipient, path: `/service-requests/${id}` });
  await screen.findByRole('button', { name: t('serviceRequests.answers.accept.label') });

  device.setOnline(false);

  expect(await screen.findAllByText(t('ui.offline.actionDisabled'))).toHaveLength(1);
});

test('gives the offline reason once on the review screen', async () => {
  const server = await startTestServer();
  const { id } = await createNumberChange(server, await createUser(server));
  const path = `/operator/service-requests/${id}`;
  const { device } = await renderApp({ server, user: await createOperator(server), path });
  await screen.findByText(t('serviceRequests.operator.startReview'));

  device.setOnline(false);

  expect(await screen.findAllByText(t('ui.offline.actionDisabled'))).toHaveLength(1);
});

test('carries out a transfer that an operator marks Done', async () => {
  const server = await startTestServer();
  const { member } = await createTransferableTicket(server);
  const recipient = await createSubscriber(server);
  await createAcceptedTransfer(server, member, recipient);
  const user = await createOperator(server);
  await renderApp({ server, user, path: '/operator/service-requests' });

  await pressText(member.name);
  await pressButton(t('serviceRequests.operator.complete'));
  await confirmSheet();

  await screen.findByText(t('serviceRequests.operator.emptyTitle'));
  expect((await recipient.api.get(`/chits/${member.membershipId}`)).status).toBe(200);
});

test('opens her receipts from a completed transfer', async () => {
  const server = await startTestServer();
  const { member } = await createTransferableTicket(server);
  await transferTicket(server, member, await createSubscriber(server));
  await renderApp({ server, user: member, path: '/service-requests' });

  await pressText(t('ui.serviceRequestState.Done'));
  await pressText('₹8,500');

  expect(await screen.findByRole('button', { name: t('payments.receipt.view') })).toBeEnabled();
});

test("sends a preset rejection reason in the subscriber's language", async () => {
  const server = await startTestServer();
  const subscriber = await createUser(server, { language: 'ta' });
  const { id } = await createNumberChange(server, subscriber);
  const user = await createOperator(server);
  await renderApp({ server, user, path: '/operator/service-requests' });

  await pressText(subscriber.name);
  await pressButton(t('ui.actions.reject'));
  await pressText(t('serviceRequests.operator.reasons.visit'));
  await confirmSheet();

  await screen.findByText(t('serviceRequests.operator.emptyTitle'));
  const { data } = await subscriber.api.get(`/service-requests/${id}`);
  expect(data.rejectionReason).toBe(getTranslator('ta')('serviceRequests.operator.reasons.visit'));
});

test('lets her withdraw a pledge release that she has requested', async () => {
  const server = await startTestServer();
  const { member } = await createPledgedTicket(server);
  await renderApp({ server, user: member, path: '/service-requests/pledge-release' });
  await pressButton(t('serviceRequests.send'));

  await pressButton(t('serviceRequests.answers.withdraw.label'));
  await confirmSheet();

  await screen.findAllByText(t('serviceRequests.outcomes.Withdrawn'));
  const { items } = (await member.api.get('/service-requests')).data;
  expect(items).toMatchObject([{ type: 'PledgeRelease', rejectionCause: 'Withdrawn' }]);
});

test('requests a number change with the code sent to the new number', async () => {
  const server = await startTestServer();
  const user = await createUser(server);
  await renderApp({ server, user, path: '/service-requests/number-change' });

  await fillField(t('serviceRequests.fields.newPhone'), NEW_PHONE);
  await pressButton(t('auth.signIn.sendCode'));
  await enterReceivedCode(server, NEW_PHONE);
  await pressButton(t('serviceRequests.send'));

  expect(await screen.findByText(t('serviceRequests.steps.review'))).toBeOnTheScreen();
});

test('leaves a lost-SIM change for a second operator to approve', async () => {
  const server = await startTestServer();
  const { userId } = await createUser(server);
  const user = await createOperator(server);
  await renderApp({ server, user, path: `/operator/subscribers/${userId}` });

  await pressText(t('serviceRequests.lostSim.title'));
  await fillField(t('serviceRequests.lostSim.check'), 'Voter ID');
  await fillField(t('serviceRequests.fields.newPhone'), NEW_PHONE);
  await toggleCheckbox();
  await pressButton(t('auth.signIn.sendCode'));
  await enterReceivedCode(server, NEW_PHONE);
  await pressButton(t('serviceRequests.send'));

  expect(await screen.findByText(t('errors.SELF_APPROVAL'))).toBeOnTheScreen();
});
