import { getTranslator } from '@chit/locales';
import { createKycSubmission } from '@chit/test/factories/identity.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, pressButton, selectOption } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function openReview() {
  const server = await startTestServer();
  const applicant = await createUser(server, { name: 'Zubaida Menon', language: 'ta' });
  const submission = await createKycSubmission(server, applicant);
  await renderApp({ server, user: await createOperator(server), path: '/operator/kyc' });
  await pressButton(/Zubaida Menon/);
  return { server, applicant, submission };
}

test('returns to the emptied queue after an approval', async () => {
  await openReview();

  await pressButton(t('ui.actions.approve'));
  await confirmSheet();

  expect(await screen.findByText(t('kyc.queue.emptyTitle'))).toBeOnTheScreen();
});

test("sends a preset reason in the applicant's language", async () => {
  const { applicant } = await openReview();
  const reasonKey = 'kyc.review.reasons.unmasked';

  await pressButton(t('ui.actions.reject'));
  await selectOption(t(reasonKey));
  await confirmSheet();

  await screen.findByText(t('kyc.queue.emptyTitle'));
  expect((await applicant.api.get('/me')).data.kycReason).toBe(getTranslator('ta')(reasonKey));
});

test('closes the open sheet and names the other operator who reviewed first', async () => {
  const { server, submission } = await openReview();
  const otherOperator = await createOperator(server, { name: 'Ravi Shankar' });
  await pressButton(t('ui.actions.reject'));

  await otherOperator.api.post(`/operator/kyc/${submission.id}/approve`);

  expect(await screen.findByText(/Approved by Ravi Shankar/)).toBeOnTheScreen();
  expect(screen.queryByTestId('confirm-sheet-button')).not.toBeOnTheScreen();
});
