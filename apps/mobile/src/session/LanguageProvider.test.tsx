import { getTranslator } from '@chit/locales';
import { createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer } from '@chit/test/native/render-app.tsx';
import { findHomeTab, signIn, signOutFromSettings } from '@chit/test/native/sign-in-steps.ts';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

const translateToTamil = getTranslator('ta');

async function signOutTamilUser() {
  const server = await startTestServer();
  const user = await createUser(server, { language: 'ta' });
  const { device } = await renderApp({ server, user, path: '/settings' });
  await signOutFromSettings(translateToTamil);
  await screen.findByText('+91');
  return { server, device };
}

test('keeps the language after a sign-out and a restart', async () => {
  const { server, device } = await signOutTamilUser();
  await screen.unmount();

  await renderApp({ server, device });

  expect(await screen.findByText(translateToTamil('auth.signIn.headline'))).toBeOnTheScreen();
});

test("applies the next user's own language", async () => {
  const { server } = await signOutTamilUser();
  const nextUser = await createUser(server, { language: 'en' });

  await signIn(server, nextUser.phone, translateToTamil);

  expect(await findHomeTab()).toHaveAccessibleName('Home');
});

test('switches from English with one press on the sign-in screen', async () => {
  await renderApp({ server: await startTestServer() });

  await pressButton('தமிழ்');

  expect(await screen.findByText(translateToTamil('auth.signIn.headline'))).toBeOnTheScreen();
});
