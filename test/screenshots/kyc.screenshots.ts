import { approveKyc, rejectKyc } from '@chit/server/modules/kyc/review-kyc.ts';

import { createKycSubmission } from '../factories/identity.ts';
import { createOperator, createUser } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const HOUR_MS = 3_600_000;

function pressButton({ page, t }, messageKey: string) {
  return page.getByRole('button', { name: t(messageKey), exact: true }).click();
}

function openDetailsStep(app) {
  return pressButton(app, 'kyc.introduction.start');
}

async function submitDetails(app, { idNumber = '0000', pan = 'abcpe1234f' } = {}) {
  await openDetailsStep(app);
  await app.page.getByLabel(app.t('kyc.details.aadhaarLastFour')).fill(idNumber);
  await app.page.getByLabel(app.t('kyc.pan'), { exact: true }).fill(pan);
  await pressButton(app, 'ui.actions.continue');
}

async function captureDocument(app) {
  await submitDetails(app);
  await pressButton(app, 'kyc.camera.open');
}

async function openSelfieStep(app) {
  await captureDocument(app);
  await pressButton(app, 'kyc.camera.usePhoto');
}

async function captureSelfie(app) {
  await openSelfieStep(app);
  await pressButton(app, 'kyc.camera.open');
}

async function openConsentStep(app) {
  await captureSelfie(app);
  await pressButton(app, 'kyc.camera.usePhoto');
}

async function giveConsent(app) {
  await openConsentStep(app);
  await app.page.getByRole('checkbox').click();
}

test('KYC flow', async ({ server, captureScreen }) => {
  const flow = { user: await createUser(server, { name: 'Lakshmi Raman' }), path: '/kyc' };
  const step = { ...flow, variants: 'narrow' } as const;

  await captureScreen('kyc', 'default', { ...step, states: ['loading', 'error', 'offline'] });
  await captureScreen('kyc-details', 'default', { ...step, interact: openDetailsStep });
  await captureScreen('kyc-details', 'invalid', {
    ...flow,
    interact: (app) => submitDetails(app, { idNumber: '48', pan: 'ABCDE1234' }),
  });
  await captureScreen('kyc-document', 'default', {
    ...flow,
    variants: 'all',
    interact: (app) => submitDetails(app),
  });
  await captureScreen('kyc-document', 'preview', { ...step, interact: captureDocument });
  await captureScreen('kyc-document', 'denied', {
    ...flow,
    simulation: { camera: 'denied' },
    interact: captureDocument,
  });
  await captureScreen('kyc-selfie', 'default', { ...step, interact: openSelfieStep });
  await captureScreen('kyc-selfie', 'preview', { ...flow, interact: captureSelfie });
  await captureScreen('kyc-consent', 'default', {
    ...step,
    states: ['offline'],
    interact: giveConsent,
  });
  await captureScreen('kyc-consent', 'invalid', {
    ...flow,
    async interact(app) {
      await openConsentStep(app);
      await pressButton(app, 'kyc.consent.submit');
    },
  });
  await captureScreen('kyc-consent', 'submitting', {
    ...flow,
    async interact(app) {
      await giveConsent(app);
      await app.network.holdRequests('POST', '/me/kyc');
      await pressButton(app, 'kyc.consent.submit');
    },
  });
  await captureScreen('kyc-consent', 'error', {
    ...flow,
    async interact(app) {
      await giveConsent(app);
      await app.network.failRequests('POST', '/files');
      await pressButton(app, 'kyc.consent.submit');
    },
  });
});

test('KYC status', async ({ server, captureScreen }) => {
  const operator = await createOperator(server);
  const user = await createUser(server);
  const options = { user, path: '/kyc' };

  const firstSubmission = await createKycSubmission(server, user);
  await captureScreen('kyc', 'submitted', options);
  await rejectKyc(server.context, operator, firstSubmission.id, 'The ID photo is not clear');
  await captureScreen('kyc', 'rejected', { ...options, variants: 'narrow' });
  const secondSubmission = await createKycSubmission(server, user);
  await approveKyc(server.context, operator, secondSubmission.id);
  await captureScreen('kyc', 'verified', options);
});

test('KYC review', async ({ server, captureScreen }) => {
  const operator = await createOperator(server, { name: 'Ravi Shankar' });
  const queue = { user: operator, path: '/operator/kyc' };
  await captureScreen('kyc-queue', 'empty', queue);

  const applicant = await createUser(server, { name: 'Venkatalakshmi Subramanian' });
  const submission = await createKycSubmission(server, applicant);
  for (const hourCount of [46, 3, 0.4]) {
    server.clock.advanceTime(hourCount * HOUR_MS);
    await createKycSubmission(server, await createUser(server), {
      idType: 'VoterId',
      idNumber: 'TNX4417093',
    });
  }
  await captureScreen('kyc-queue', 'default', {
    ...queue,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });

  const review = { user: operator, path: `/operator/kyc/${applicant.userId}` };
  await captureScreen('kyc-review', 'default', {
    ...review,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('kyc-review', 'approve', {
    ...review,
    interact: (app) => pressButton(app, 'ui.actions.approve'),
  });
  await captureScreen('kyc-review', 'reject', {
    ...review,
    interact: (app) => pressButton(app, 'ui.actions.reject'),
  });
  await approveKyc(server.context, operator, submission.id);
  await captureScreen('kyc-review', 'approved', review);
  await createKycSubmission(server, operator);
  await captureScreen('kyc-review', 'own', {
    user: operator,
    path: `/operator/kyc/${operator.userId}`,
  });
});
