import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { LocalFile } from '../device';
import type { FileContent } from '../download-file';

/** File systems allow 255 bytes, and a character of an Indic script takes 3. */
const MAXIMUM_FILE_NAME_LENGTH = 80;

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/**
 * Android evicts its cache directory readily, which would lose a draft's photos. iOS includes its
 * document directory in backups, which must not hold identity documents.
 */
export function getPhotoDirectory(): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'photos');
}

/** Each file gets its own directory, so that the share sheet shows `name` without a suffix. */
function allocateFile(parentDirectory: Directory, name: string): File {
  const directory = new Directory(parentDirectory, randomUUID());
  directory.create({ intermediates: true });
  const safeName = name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-').slice(-MAXIMUM_FILE_NAME_LENGTH);
  return new File(directory, safeName);
}

export async function writeFile({ name, mimeType, content }: FileContent): Promise<LocalFile> {
  const file = allocateFile(getTemporaryDirectory(), name);
  file.create();
  await file.write(content);
  return { uri: file.uri, name, mimeType, sizeBytes: file.size };
}

export async function moveFile(
  { uri, name, mimeType }: Omit<LocalFile, 'sizeBytes'>,
  targetDirectory: Directory,
): Promise<LocalFile> {
  const file = allocateFile(targetDirectory, name);
  await new File(uri).move(file);
  return { uri: file.uri, name, mimeType, sizeBytes: file.size };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
