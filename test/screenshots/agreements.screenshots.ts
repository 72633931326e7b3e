import { getAgreementPath, signAgreement, SIGNER_DETAILS } from '../factories/agreements.ts';
import { createCancelledChit } from '../factories/chits.ts';
import { createGroupWithDues } from '../factories/payments.ts';
import { test } from './support/fixtures.ts';

function submitForm({ page, t }) {
  return page.getByRole('button', { name: t('agreements.form.submit') }).click();
}

async function openCodeSheet({ page, t }) {
  for (const [name, value] of Object.entries(SIGNER_DETAILS)) {
    await page.getByLabel(t(`agreements.form.${name}`)).fill(value);
  }
  await page.getByRole('checkbox').click();
  await submitForm({ page, t });
}

test('agreement', async ({ server, captureScreen }) => {
  const { member: user } = await createGroupWithDues(server, { code: 'SV-12' });
  const screen = { user, path: getAgreementPath(user) };

  await captureScreen('agreement', 'default', {
    ...screen,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('agreement', 'invalid', {
    ...screen,
    isViewportOnly: true,
    variants: 'narrow',
    interact: submitForm,
  });
  await captureScreen('agreement', 'code', {
    ...screen,
    isViewportOnly: true,
    interact: openCodeSheet,
  });
  server.clock.advanceTime(60_000);
  await captureScreen('agreement', 'submitting', {
    ...screen,
    isViewportOnly: true,
    async interact({ page, t, network }) {
      await network.holdRequests('POST', '/agreement');
      await openCodeSheet({ page, t });
      await page.getByLabel(t('auth.code.label')).fill('482913');
      await page
        .getByRole('button', { name: t('agreements.confirmation.action'), exact: true })
        .click();
    },
  });

  server.clock.advanceTime(60_000);
  await signAgreement(server, user);
  await captureScreen('agreement', 'success', { ...screen, variants: 'narrow' });
  await captureScreen('agreement', 'document', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('agreements.signed.view') }).click();
      await page.getByAltText('Page 1').waitFor();
    },
  });
  const path = getAgreementPath(await createCancelledChit(server, user));
  await captureScreen('agreement', 'ended', { user, path });
});
