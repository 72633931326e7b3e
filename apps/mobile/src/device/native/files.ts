import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, LocalFile, PickedFileKind } from '../device';
import { hasNativeErrorCode } from './error-code';
import { deleteIfExists, getPhotoDirectory, getTemporaryDirectory, moveFile } from './file-storage';
import { storePhoto } from './store-photo';

const PICKER_MIME_TYPES: Record<PickedFileKind, string[]> = {
  pdf: ['application/pdf'],
  pdfOrImage: ['application/pdf', 'image/*'],
  // Banks label their exports with arbitrary MIME types. The server detects the format.
  spreadsheet: ['*/*'],
};

/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickFile(kind: PickedFileKind): Promise<LocalFile | null> {
  // `copyToCacheDirectory` makes `uri` a copy, so moving or deleting it leaves the original intact.
  const { assets } = await getDocumentAsync({
    type: PICKER_MIME_TYPES[kind],
    copyToCacheDirectory: true,
  });
  if (!assets?.[0]) return null;

  const { uri, name } = assets[0];
  const mimeType = assets[0].mimeType ?? 'application/octet-stream';
  if (mimeType.startsWith('image/')) return storePhoto(uri, `${name.replace(/\.\w+$/, '')}.jpg`);
  return moveFile({ uri, name, mimeType }, getTemporaryDirectory());
}

/** Returns `name`, or `name` with a number before its extension if `directory` already has it. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber += 1) {
    unusedName = name.replace(/(\.\w+)?$/, (extension) => `-${copyNumber}${extension}`);
  }
  return unusedName;
}

async function exportFile(file: LocalFile): Promise<'saved' | 'cancelled'> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const source = new File(file.uri);
    const target = directory.createFile(findUnusedName(directory, source.name), file.mimeType);
    await target.write(await source.bytes());
    return 'saved';
  } catch (error) {
    if (PICKER_CANCELLED_CODES.some((code) => hasNativeErrorCode(error, code))) return 'cancelled';
    throw error;
  }
}

/** Deletes downloads, which are unencrypted and on an operator's phone include KYC photos. */
export function deleteTemporaryFiles(): void {
  deleteIfExists(getTemporaryDirectory());
}

export const files: Files = {
  pickFile,
  hasFile: (file) => Promise.resolve(new File(file.uri).exists),
  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name }),
  exportFile,
  deleteFile(file) {
    deleteIfExists(new File(file.uri));
    return Promise.resolve();
  },
  deleteAllFiles() {
    deleteIfExists(getPhotoDirectory());
    deleteTemporaryFiles();
    return Promise.resolve();
  },
};
