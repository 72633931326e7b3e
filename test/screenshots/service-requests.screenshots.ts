import { approveKyc } from '@chit/server/modules/kyc/review-kyc.ts';
import { acceptTransfer } from '@chit/server/modules/service-requests/answer-request.ts';
import { completeRequest } from '@chit/server/modules/service-requests/complete-request.ts';
import {
  rejectRequest,
  startRequestReview,
} from '@chit/server/modules/service-requests/review-request.ts';
import { requestPledgeRelease } from '@chit/server/modules/service-requests/ticket-requests.ts';

import { createKycSubmission } from '../factories/identity.ts';
import {
  createNumberChange,
  createPledgedTicket,
  createTransferableTicket,
  createTransferRequest,
} from '../factories/service-requests.ts';
import { createSubscriber, createUser, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const HOUR_MS = 3_600_000;
const MAIN_STATE = { variants: 'narrow', states: ['loading', 'error', 'offline'] } as const;

function buildButtonPress(labelKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(labelKey), exact: true }).click();
}

test('request forms', async ({ server, captureScreen }) => {
  const user = await createSubscriber(server, { name: 'Lakshmi Raman', phone: '+919876543210' });
  const transfer = { user, path: '/service-requests/transfer' };
  const pledgeRelease = { user, path: '/service-requests/pledge-release' };
  const numberChange = { user, path: '/service-requests/number-change' };
  const sendRequest = buildButtonPress('serviceRequests.send');
  await captureScreen('service-requests', 'empty', { user, path: '/service-requests' });
  await captureScreen('pledge-release', 'empty', pledgeRelease);

  await createPledgedTicket(server, { subscribers: [user], planName: 'Vyapar' });
  await captureScreen('pledge-release', 'default', { ...pledgeRelease, ...MAIN_STATE });
  await captureScreen('pledge-release', 'submitting', {
    ...pledgeRelease,
    prepareNetwork: (network) => network.holdRequests('POST', '/service-requests'),
    interact: sendRequest,
  });
  await captureScreen('transfer', 'blocked', transfer);

  await createTransferableTicket(server, { subscribers: [user], planName: 'Samruddhi' });
  await captureScreen('transfer', 'default', { ...transfer, ...MAIN_STATE });
  await captureScreen('transfer', 'invalid', { ...transfer, interact: sendRequest });
  await captureScreen('transfer', 'submitting', {
    ...transfer,
    async interact({ page, t, network }) {
      await page.getByLabel(t('serviceRequests.fields.recipientPhone')).fill('9444055555');
      await sendRequest({ page, t });
      await network.holdRequests('POST');
      await page.getByTestId('confirm-sheet-button').click();
    },
  });
  await captureScreen('number-change', 'default', {
    ...numberChange,
    variants: 'narrow',
    states: ['offline'],
  });
  await captureScreen('number-change', 'invalid', {
    ...numberChange,
    interact: buildButtonPress('auth.signIn.sendCode'),
  });
  await captureScreen('number-change', 'code', {
    ...numberChange,
    async interact({ page, t }) {
      await page.getByLabel(t('serviceRequests.fields.newPhone')).fill('9444055555');
      await buildButtonPress('auth.signIn.sendCode')({ page, t });
    },
  });
});

test('request progress and review', async ({ server, captureScreen }) => {
  const operator = await getDefaultOperator(server);
  const queue = { user: operator, path: '/operator/service-requests' };
  const buildReview = ({ id }) => ({ user: operator, path: `${queue.path}/${id}` });
  const buildDetail = (user, { id }) => ({ user, path: `/service-requests/${id}` });
  await captureScreen('request-queue', 'empty', queue);

  const user = await createSubscriber(server, { name: 'Lakshmi Raman', phone: '+919876543210' });
  const recipient = await createSubscriber(server, { name: 'Meena Nair', phone: '+919444055555' });
  const { member: pledgedTicket } = await createPledgedTicket(server, { subscribers: [user] });
  const { member } = await createTransferableTicket(server, { subscribers: [user] });
  const numberChange = await createNumberChange(server, user, '+919840011223');
  await rejectRequest(server.context, operator, numberChange.id, 'Please visit with your ID');
  const release = await requestPledgeRelease(server.context, user, {
    membershipId: pledgedTicket.membershipId,
    details: 'I can give gold as surety in its place.',
  });
  server.clock.advanceTime(26 * HOUR_MS);
  await startRequestReview(server.context, operator, release.id);
  const transfer = await createTransferRequest(server, member, recipient);
  const otherChange = await createNumberChange(server, recipient, '+919003077889');
  server.clock.advanceTime(2 * HOUR_MS);

  const offer = buildDetail(recipient, transfer);
  await captureScreen('service-requests', 'default', {
    user,
    path: '/service-requests',
    ...MAIN_STATE,
  });
  await captureScreen('service-request', 'default', {
    ...buildDetail(user, transfer),
    ...MAIN_STATE,
  });
  await captureScreen('service-request', 'rejected', buildDetail(user, numberChange));
  await captureScreen('service-request', 'offer', offer);
  await captureScreen('service-request', 'accepting', {
    ...offer,
    variants: 'narrow',
    interact: buildButtonPress('serviceRequests.answers.accept.label'),
  });
  await captureScreen('request-queue', 'default', { ...queue, ...MAIN_STATE });
  await captureScreen('request-review', 'blocked', buildReview(transfer));
  await captureScreen('request-review', 'pledge', buildReview(release));
  await captureScreen('request-review', 'rejecting', {
    ...buildReview(otherChange),
    interact: buildButtonPress('ui.actions.reject'),
  });

  await acceptTransfer(server.context, recipient, transfer.id);
  await captureScreen('request-review', 'default', { ...buildReview(transfer), ...MAIN_STATE });
  await captureScreen('request-review', 'confirming', {
    ...buildReview(transfer),
    interact: buildButtonPress('serviceRequests.operator.complete'),
  });
  await completeRequest(server.context, operator, transfer.id);
  await captureScreen('service-request', 'done', offer);
  await captureScreen('service-request', 'transferred', {
    ...buildDetail(user, transfer),
    variants: 'narrow',
  });
});

test('lost SIM', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const subscriber = await createUser(server, { name: 'Lakshmi Raman', phone: '+919876543210' });
  await approveKyc(server.context, user, (await createKycSubmission(server, subscriber)).id);
  const screen = { user, path: `/operator/subscribers/${subscriber.userId}/lost-sim` };

  await captureScreen('lost-sim', 'default', { ...screen, ...MAIN_STATE });
  await captureScreen('lost-sim', 'invalid', {
    ...screen,
    interact: buildButtonPress('auth.signIn.sendCode'),
  });
});
