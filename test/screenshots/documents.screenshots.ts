import { readFile } from 'node:fs/promises';

import { createPdfFile } from '../factories/files.ts';
import { createOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

function getDocumentPath(fileId: string, title: string) {
  return `/document?${new URLSearchParams({ apiPath: `/files/${fileId}`, title })}`;
}

test('document', async ({ server, captureScreen }) => {
  const user = await createOperator(server);
  async function uploadFile(purpose: string, filePath: string) {
    const { data } = await user.api.post(`/files?purpose=${purpose}`, await readFile(filePath));
    return data.id;
  }

  const path = getDocumentPath(await createPdfFile(server, user, 'PlanDocument'), 'Bye-laws');
  await captureScreen('document', 'pdf', {
    user,
    path,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
    interact: ({ page }) => page.getByAltText('Page 1').waitFor(),
  });

  const imageId = await uploadFile('SuretyDocument', 'apps/mobile/assets/icon.png');
  const imagePath = getDocumentPath(imageId, 'Photo');
  await captureScreen('document', 'image', { user, path: imagePath });
  await captureScreen('document', 'zoomed', {
    user,
    path: imagePath,
    interact: ({ page }) => page.getByLabel('Photo').dblclick(),
  });

  const spreadsheetId = await uploadFile('Spreadsheet', 'test/fixtures/running-group.csv');
  await captureScreen('document', 'no-preview', {
    user,
    path: getDocumentPath(spreadsheetId, 'Members.csv'),
  });
});
