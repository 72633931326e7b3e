import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { writeFile } from './file-storage';
import { deleteTemporaryFiles, files } from './files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@chit/test/fakes/fake-image-manipulator.ts'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function pickFile(kind, { name, mimeType }) {
  const copy = new File(Paths.cache, 'picker-copy');
  await copy.write('content');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name, mimeType }],
  });
  return files.pickFile(kind);
}

function writeCsvFile({ name = 'arrears.csv', text = 'a,b' } = {}) {
  return writeFile({ name, mimeType: 'text/csv', content: text });
}

test('returns a picked PDF unchanged', async () => {
  const file = await pickFile('pdf', { name: 'FDR 2027.pdf', mimeType: 'application/pdf' });

  expect(file).toMatchObject({ name: 'FDR 2027.pdf', mimeType: 'application/pdf', sizeBytes: 7 });
  expect(await new File(file.uri).text()).toBe('content');
});

test('converts a picked HEIC image to JPEG', async () => {
  const file = await pickFile('pdfOrImage', { name: 'deed.HEIC', mimeType: 'image/heic' });

  expect(file).toMatchObject({ name: 'deed.jpg', mimeType: 'image/jpeg' });
  expect(await new File(file.uri).json()).toMatchObject({ format: 'jpeg' });
});

test('accepts a spreadsheet whose MIME type is unknown', async () => {
  const file = await pickFile('spreadsheet', { name: 'statement.xls', mimeType: undefined });

  expect(file.mimeType).toBe('application/octet-stream');
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile('pdf')).toBeNull();
});

test('keeps two files of the same name apart', async () => {
  const firstFile = await writeCsvFile({ text: 'first' });

  await writeCsvFile({ text: 'second' });

  expect(await new File(firstFile.uri).text()).toBe('first');
});

test('replaces path separators and URI syntax in a file name', async () => {
  const file = await writeCsvFile({ name: 'RC/2027/#12 100%.csv' });

  expect(new File(file.uri).name).toBe('RC-2027-12-100-.csv');
});

test('shares a file with its MIME type', async () => {
  const file = await writeCsvFile();

  await files.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/csv',
    dialogTitle: 'arrears.csv',
  });
});

test('exports a file to the picked directory', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

  const result = await files.exportFile(await writeCsvFile());

  expect(result).toBe('saved');
  expect(await new File(Paths.document, 'arrears.csv').text()).toBe('a,b');
});

test('exports under another name when the picked directory has that name', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  await new File(Paths.document, 'ledger.csv').write('earlier');

  await files.exportFile(await writeCsvFile({ name: 'ledger.csv', text: 'later' }));

  expect(await new File(Paths.document, 'ledger.csv').text()).toBe('earlier');
  expect(await new File(Paths.document, 'ledger-2.csv').text()).toBe('later');
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'reports %s as a cancelled export',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await files.exportFile(await writeCsvFile())).toBe('cancelled');
  },
);

test('deletes a file idempotently', async () => {
  const file = await writeCsvFile();

  await files.deleteFile(file);
  await files.deleteFile(file);

  expect(await files.hasFile(file)).toBe(false);
});

test('deletes photos and documents together', async () => {
  const photo = await pickFile('pdfOrImage', { name: 'pan.png', mimeType: 'image/png' });
  const report = await writeCsvFile();

  await files.deleteAllFiles();

  expect([await files.hasFile(photo), await files.hasFile(report)]).toEqual([false, false]);
});

test('deleteTemporaryFiles keeps the photos that a draft refers to', async () => {
  const photo = await pickFile('pdfOrImage', { name: 'pan.png', mimeType: 'image/png' });
  const report = await writeCsvFile();

  deleteTemporaryFiles();

  expect([await files.hasFile(photo), await files.hasFile(report)]).toEqual([true, false]);
});
