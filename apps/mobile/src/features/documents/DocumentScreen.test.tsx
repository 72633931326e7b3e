import { createPdfFile } from '@chit/test/factories/files.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

test('shares the PDF under its title', async () => {
  const server = await startTestServer();
  const user = await createUser(server);
  const fileId = await createPdfFile(server, user, 'SuretyDocument');
  const { device } = await renderApp({
    server,
    user,
    path: `/document?apiPath=/files/${fileId}&title=Deed`,
  });

  await pressButton(t('ui.actions.share'));

  expect(device.state.sharedFiles).toMatchObject([
    { name: 'Deed.pdf', mimeType: 'application/pdf' },
  ]);
});

test('downloads nothing for a link whose path is not relative to the API', async () => {
  const server = await startTestServer();
  const device = createFakeDevice();
  device.transfers.downloadFile = jest.fn();

  await renderApp({
    server,
    device,
    user: await createUser(server),
    path: '/document?apiPath=@other.test/a',
  });

  expect(await screen.findByText(t('auth.notFound.title'))).toBeOnTheScreen();
  expect(device.transfers.downloadFile).not.toHaveBeenCalled();
});
