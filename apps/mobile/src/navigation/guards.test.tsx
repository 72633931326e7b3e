import { createPdfFile } from '@chit/test/factories/files.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { findHomeTab, signIn, submitProfile } from '@chit/test/native/sign-in-steps.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

afterEach(() => jest.restoreAllMocks());

async function createDocumentLink() {
  const server = await startTestServer();
  const user = await createUser(server);
  const fileId = await createPdfFile(server, user, 'SuretyDocument');
  return { server, user, path: `/document?apiPath=/files/${fileId}&title=Deed` };
}

test('opens the link that launched the app after sign-in', async () => {
  const { server, user, path } = await createDocumentLink();
  await renderApp({ server, path });

  await signIn(server, user.phone);

  expect(await screen.findByText('Deed.pdf')).toBeOnTheScreen();
});

test('opens a link received on the sign-in screen after sign-in', async () => {
  const { server, user, path } = await createDocumentLink();
  await renderApp({ server });
  await screen.findByLabelText(t('auth.signIn.phone'));

  await act(() => router.navigate(path));
  await signIn(server, user.phone);

  expect(await screen.findByText('Deed.pdf')).toBeOnTheScreen();
});

test('keeps a link through the profile setup', async () => {
  const server = await startTestServer();
  await renderApp({ server, path: '/explore' });

  await signIn(server, '+919876543210');
  await submitProfile({ name: 'Lakshmi Raman', dateOfBirth: '14031972' });

  expect(
    await screen.findByRole('tab', { name: t('ui.tabs.explore'), selected: true }),
  ).toBeOnTheScreen();
});

test('leaves no sign-in screen in the history', async () => {
  const server = await startTestServer();
  const user = await createUser(server);
  await renderApp({ server });

  await signIn(server, user.phone);
  await findHomeTab();

  expect(router.canGoBack()).toBe(false);
});

test('does not open the screen of a revoked session for the next user', async () => {
  const { server, user, path } = await createDocumentLink();
  const nextUser = await createUser(server);
  const { device } = await renderApp({ server, user, path });
  await screen.findByText('Deed.pdf');

  await server.database.deleteFrom('sessions').execute();
  device.setForeground(false);
  device.setForeground(true);
  await signIn(server, nextUser.phone);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('blocks the operator area for a subscriber', async () => {
  const server = await startTestServer();

  await renderApp({ server, user: await createUser(server), path: '/operator' });

  expect(await screen.findByText(t('auth.operatorOnly.title'))).toBeOnTheScreen();
});

test('reports an error during rendering', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('PdfView failed to render');
  const device = createFakeDevice();
  device.PdfView = () => {
    throw error;
  };

  await renderApp({ ...(await createDocumentLink()), device });

  expect(await screen.findByText(t('auth.crash.message'))).toBeOnTheScreen();
  await waitFor(() => expect(device.state.reportedErrors).toEqual([error]));
});
