import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { FileStore } from './file-store.ts';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

/** Stores each key as one file in `directory`, which the first write creates. */
export function createDiskFileStore(directory: string): FileStore {
  // Encoding the path separators keeps every key inside `directory`.
  const getFilePath = (key: string) => path.join(directory, encodeURIComponent(key));

  return {
    async writeFile(key, bytes) {
      await fs.mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
      // rename(2) is atomic, so neither a reader nor a crash can expose a partial file.
      const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
      try {
        await fs.writeFile(temporaryPath, bytes, { mode: OWNER_ONLY_FILE_MODE, flush: true });
        await fs.rename(temporaryPath, getFilePath(key));
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
      await syncDirectory(directory);
    },
    readFile: (key) => fs.readFile(getFilePath(key)),
    deleteFile: (key) => fs.rm(getFilePath(key), { force: true }),
  };
}

/** A rename survives a power failure only after its directory has been flushed. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
