import { getTranslator } from '@chit/locales';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import {
  enterCode,
  findHomeTab,
  signIn,
  submitPhone,
  submitProfile,
} from '@chit/test/native/sign-in-steps.ts';
import { pressButton, selectOption } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

const PHONE = '+919876543210';

async function openCodeScreen() {
  const server = await startTestServer();
  await renderApp({ server });
  await submitPhone(PHONE);
  await screen.findByLabelText(t('auth.code.label'));
  const wrongCode = server.codeSender.getLastCode(PHONE) === '000000' ? '111111' : '000000';
  return { server, wrongCode };
}

async function enterFiveWrongCodes() {
  const { wrongCode } = await openCodeScreen();
  for (const count of [4, 3, 2, 1]) {
    await enterCode(wrongCode);
    await screen.findByText(t('auth.code.attemptsLeft', { count }));
  }
  await enterCode(wrongCode);
}

test('stores the profile of a new number', async () => {
  const server = await startTestServer();
  await renderApp({ server });

  await signIn(server, PHONE);
  await submitProfile({ name: 'Lakshmi Raman', dateOfBirth: '14031972' });

  expect(await findHomeTab()).toBeOnTheScreen();
  const users = await server.database.selectFrom('users').select(['name', 'dateOfBirth']).execute();
  expect(users).toEqual([{ name: 'Lakshmi Raman', dateOfBirth: '1972-03-14' }]);
});

test('skips the profile for a returning user', async () => {
  const server = await startTestServer();
  const user = await createUser(server);
  await renderApp({ server });

  await signIn(server, user.phone);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('sends no code to an incomplete number', async () => {
  const server = await startTestServer();
  await renderApp({ server });

  await submitPhone('98765');

  expect(await screen.findByText(t('ui.validation.phone'))).toBeOnTheScreen();
  expect(server.codeSender.messages).toEqual([]);
});

test('shows "Try again later" when the SMS gateway is down', async () => {
  const server = await startTestServer();
  server.codeSender.isDown = true;
  await renderApp({ server });

  await submitPhone(PHONE);

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
});

test('disables Send code offline', async () => {
  const server = await startTestServer();

  await renderApp({ server, device: createFakeDevice({ isOnline: false }) });

  expect(await screen.findByRole('button', { name: t('auth.signIn.sendCode') })).toBeDisabled();
});

test('shows "Code incorrect" and clears the field after a wrong code', async () => {
  const { wrongCode } = await openCodeScreen();

  await enterCode(wrongCode);

  expect(await screen.findByText('Code incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText(t('auth.code.label'))).toHaveDisplayValue('');
});

test('shows the end of the lockout after five wrong codes', async () => {
  await enterFiveWrongCodes();

  expect(await screen.findByText(/Too many wrong codes.*10:15/)).toBeOnTheScreen();
});

test('disables Resend until the end of a lockout', async () => {
  await enterFiveWrongCodes();

  expect(await screen.findByRole('button', { name: /Resend code in 1\d:/ })).toBeDisabled();
});

test('disables Resend during the first 30 seconds', async () => {
  await openCodeScreen();

  expect(screen.getByRole('button', { name: /Resend code in 00:/ })).toBeDisabled();
});

test('resends the code after 30 seconds', async () => {
  const { server } = await openCodeScreen();
  server.clock.advanceTime(30_000);
  jest.setSystemTime(Date.now() + 30_000);

  await pressButton(t('auth.code.resend'));

  await waitFor(() => expect(server.codeSender.messages).toHaveLength(2));
});

test('rejects a date of birth less than 18 years ago', async () => {
  const server = await startTestServer();
  await renderApp({ server, user: await createUser(server, { name: null }) });

  await submitProfile({ name: 'Arun Kumar', dateOfBirth: '10012009' });

  expect(await screen.findByText(t('errors.UNDER_AGE'))).toBeOnTheScreen();
});

test('starts in the first supported language of the system', async () => {
  const server = await startTestServer();

  await renderApp({ server, device: createFakeDevice({ languageCodes: ['mr', 'hi', 'en'] }) });

  expect(await screen.findByText(getTranslator('hi')('auth.signIn.headline'))).toBeOnTheScreen();
});

test('saves a language selected before sign-in to an existing account', async () => {
  const server = await startTestServer();
  const user = await createUser(server, { language: 'en' });
  await renderApp({ server });

  await pressButton('Language: English');
  await selectOption('தமிழ்');
  await signIn(server, user.phone, getTranslator('ta'));

  await waitFor(async () => expect((await user.api.get('/me')).data.language).toBe('ta'));
});
