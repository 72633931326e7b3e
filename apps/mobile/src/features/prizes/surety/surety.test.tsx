import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createGroupWithWinner, createSubmittedSurety } from '@chit/test/factories/prizes.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pickPdf, uploadPdf } from '@chit/test/native/upload-steps.ts';
import {
  confirmSheet,
  fillField,
  pressButton,
  selectOption,
} from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

async function openSuretyForm() {
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  const path = `/chits/${winner.membershipId}/surety`;
  const { device } = await renderApp({ server, user: winner, path });
  return { server, winner, device, restartApp: () => renderApp({ server, device, path }) };
}

async function enterGuarantor() {
  await selectOption(new RegExp(t('ui.suretyType.Guarantors')));
  await fillField(t('operatorPayments.counter.guarantorName'), 'Gopal Iyer');
  await fillField(t('auth.signIn.phone'), '94440 12345');
}

async function submitPledge() {
  await selectOption(/VY-04/);
  await pressButton(t('prizes.surety.send'));
  await confirmSheet();
}

async function getPrize({ api, membershipId }) {
  return (await api.get(`/memberships/${membershipId}/prize`)).data;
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
  await enterGuarantor();
  await uploadPdf(device);
  await pressButton(t('prizes.surety.send'));
  await confirmSheet();

  expect(await screen.findByText(t('prizes.card.won', { monthNumber: 1 }))).toBeOnTheScreen();
  expect(await screen.findByText(t('prizes.timeline.inReview'))).toBeOnTheScreen();
});

test('removes a document whose upload gets no response', async () => {
  const { device } = await openSuretyForm();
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
  await submitPledge();

  expect(await screen.findByRole('button', { name: /VY-04/ })).toBeOnTheScreen();
});

test('submits the same pledge again after a lost response and a rejection', async () => {
  const { restoreRequests } = failRequests('/sureties', 'response');
  const server = await startTestServer();
  const { winner } = await createGroupWithWinner(server);
  await createGroupWithDues(server, { code: 'VY-04', subscribers: [winner] });
  await renderApp({ server, user: winner, path: `/chits/${winner.membershipId}/surety` });
  await selectOption(new RegExp(t('ui.suretyType.Pledge')));
  await submitPledge();
  await screen.findByText(t('prizes.timeline.inReview'));
  const { surety } = await getPrize(winner);
  const { api } = await createOperator(server);
  await api.post(`/operator/sureties/${surety.id}/reject`, { reason: 'Pay its dues first' });
  await screen.findByText('Pay its dues first');
  restoreRequests();

  await submitPledge();

  await screen.findByText(t('prizes.surety.sent'));
  expect((await getPrize(winner)).stage).toBe('SuretyReview');
});

test('restores the draft after a restart', async () => {
  const { device, restartApp } = await openSuretyForm();
  await enterGuarantor();
  await uploadPdf(device);

  await restartApp();

  expect(await screen.findByDisplayValue('Gopal Iyer')).toBeOnTheScreen();
  expect(screen.getByText(t('documents.upload.done'))).toBeOnTheScreen();
});

test('leaves an unfinished upload out of the restored draft', async () => {
  const { device, restartApp } = await openSuretyForm();
  device.transfers.uploadFile = () => Promise.reject(new Error('The connection was reset'));
  await enterGuarantor();
  await pickPdf(device);
  await screen.findByText(t('errors.NETWORK_ERROR'));

  await restartApp();

  await screen.findByDisplayValue('Gopal Iyer');
  expect(screen.queryByText(t('documents.upload.replace'))).not.toBeOnTheScreen();
});

test('deletes the draft once the server has a newer surety', async () => {
  const { server, winner, device } = await openSuretyForm();
  const readDraft = () => device.cache.getItem(`suretyDraft.${winner.membershipId}`);
  await enterGuarantor();
  await waitFor(async () => expect(await readDraft()).toContain('Gopal Iyer'));

  await createSubmittedSurety(server, winner);

  await waitFor(async () => expect(await readDraft()).toBeNull());
});
