import { createKycSubmission } from '@chit/test/factories/identity.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { completeKycSteps, enterKycDetails, takeKycPhoto } from '@chit/test/native/kyc-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function startKyc() {
  const server = await startTestServer();
  const user = await createUser(server);
  const { device } = await renderApp({ server, user, path: '/kyc' });
  await pressButton(t('kyc.introduction.start'));
  return { server, device, restartApp: () => renderApp({ server, device, path: '/kyc' }) };
}

test('leaves no photo or draft on the phone after the submission', async () => {
  const { device } = await startKyc();
  await completeKycSteps();

  await pressButton(t('kyc.consent.submit'));

  await screen.findByText(t('kyc.status.Submitted.title'));
  expect(device.state.fileBytesByUri.size).toBe(0);
  expect(await device.cache.getItem('kycDraft')).toBeNull();
});

test('restores a half-typed field after a restart', async () => {
  const { restartApp } = await startKyc();
  await fillField(t('kyc.pan'), 'ABCPE12');

  await restartApp();

  expect(await screen.findByDisplayValue('ABCPE12')).toBeOnTheScreen();
});

test('restores the draft and the new selfie when the app was killed behind the camera', async () => {
  const { device, restartApp } = await startKyc();
  await enterKycDetails({ aadhaarLastFour: '4821' });
  await takeKycPhoto();
  device.state.hasPendingPhoto = true;

  await restartApp();
  await pressButton(t('kyc.camera.usePhoto'));

  expect(await screen.findByText('XXXX XXXX 4821')).toBeOnTheScreen();
  expect(screen.getByLabelText(t('kyc.photos.selfie'))).toBeOnTheScreen();
});

test('asks again for a photo that the system has deleted', async () => {
  const { device, restartApp } = await startKyc();
  await completeKycSteps();
  device.state.fileBytesByUri.clear();

  await restartApp();

  expect(await screen.findByText(t('kyc.document.guidance'))).toBeOnTheScreen();
});

test('links to Settings when the camera is denied', async () => {
  const { device } = await startKyc();
  await enterKycDetails();
  device.state.captureStatus = 'denied';

  await pressButton(t('kyc.camera.open'));
  await pressButton(t('ui.actions.openSettings'));

  expect(device.state.settingsOpenCount).toBe(1);
});

test('submits on a retry after a failed upload', async () => {
  const { server } = await startKyc();
  await completeKycSteps();
  server.fileStore.isDown = true;
  await pressButton(t('kyc.consent.submit'));
  await screen.findByText(t('ui.notSaved'));
  server.fileStore.isDown = false;

  await pressButton(t('ui.actions.retry'));

  expect(await screen.findByText(t('kyc.status.Submitted.title'))).toBeOnTheScreen();
});

test('accepts a resubmission after a rejection', async () => {
  const server = await startTestServer();
  const operator = await createOperator(server);
  const user = await createUser(server);
  const { id } = await createKycSubmission(server, user);
  await operator.api.post(`/operator/kyc/${id}/reject`, { reason: 'The photo is blurred' });
  await renderApp({ server, user, path: '/kyc' });
  await screen.findByText('The photo is blurred');

  await pressButton(t('kyc.status.resubmit'));
  await completeKycSteps();
  await pressButton(t('kyc.consent.submit'));

  expect(await screen.findByText(t('kyc.status.Submitted.title'))).toBeOnTheScreen();
});
