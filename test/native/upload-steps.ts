import { screen } from '@testing-library/react-native';

import { getSamplePdf } from '../factories/files.ts';
import type { FakeDevice } from '../fakes/fake-device.ts';
import { t } from './render-app.tsx';
import { pressText } from './user-actions.ts';

/** Opens the picker of the screen's upload field, and picks a PDF. */
export async function pickPdf(device: FakeDevice) {
  const content = await getSamplePdf();
  device.state.nextPickedFile = { name: 'scan.pdf', mimeType: 'application/pdf', content };
  await pressText(t('documents.upload.choose'));
}

export async function uploadPdf(device: FakeDevice) {
  await pickPdf(device);
  await screen.findByText(t('documents.upload.done'));
}
