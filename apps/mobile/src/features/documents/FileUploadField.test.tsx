import { createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pickPdf, uploadPdf } from '@chit/test/native/upload-steps.ts';
import { pressText } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

import { buildOptionalRule, Button, Screen, useValidatedForm } from '../../ui';
import { FILE_RULE } from './file-rule';
import { FileUploadField } from './FileUploadField';

function UploadForm({ rule, onSubmit }) {
  const form = useValidatedForm({ fileId: rule }, { fileId: '' });
  return (
    <Screen
      footer={<Button label="Submit" onPress={form.handleSubmit((values) => onSubmit(values))} />}
    >
      <FileUploadField control={form.control} name="fileId" label="Deed" purpose="SuretyDocument" />
    </Screen>
  );
}

async function openUploadForm(rule = buildOptionalRule(FILE_RULE)) {
  const server = await startTestServer();
  const onSubmit = jest.fn();
  const TestScreen = () => <UploadForm rule={rule} onSubmit={onSubmit} />;
  const { device } = await renderApp({ server, user: await createUser(server), TestScreen });
  return { server, device, onSubmit };
}

async function failUpload(device) {
  device.setOnline(false);
  await pickPdf(device);
  await screen.findByText(t('errors.NETWORK_ERROR'));
}

test('submits the id of the uploaded file', async () => {
  const { server, device, onSubmit } = await openUploadForm();
  await uploadPdf(device);

  await pressText('Submit');

  const { id } = await server.database.selectFrom('files').select('id').executeTakeFirstOrThrow();
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ fileId: id }));
});

test('asks for a required file that is missing', async () => {
  await openUploadForm(FILE_RULE);

  await pressText('Submit');

  expect(await screen.findByText(t('documents.upload.missing'))).toBeOnTheScreen();
});

test('opens the uploaded file', async () => {
  const { device } = await openUploadForm();
  await uploadPdf(device);

  await pressText(t('ui.actions.view'));

  expect(await screen.findByTestId('pdf-view')).toHaveTextContent('Deed.pdf');
});

test('retries a failed upload without picking again', async () => {
  const { device } = await openUploadForm();
  await failUpload(device);

  device.setOnline(true);
  await pressText(t('ui.actions.retry'));

  expect(await screen.findByText(t('documents.upload.done'))).toBeOnTheScreen();
});

test('blocks the form while the upload of an optional file is incomplete', async () => {
  const { device, onSubmit } = await openUploadForm();
  await failUpload(device);

  await pressText('Submit');

  expect(await screen.findByText(t('documents.upload.incomplete'))).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});
