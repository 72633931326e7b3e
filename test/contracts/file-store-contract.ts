import { randomBytes, randomUUID } from 'node:crypto';

import type { FileStore } from '@chit/server/adapters/file-store.ts';
import { describe, expect, test } from 'vitest';

const LARGE_FILE_SIZE_BYTES = 10 * 1024 * 1024;

/** Declares the tests that every FileStore implementation must pass. */
export function describeFileStoreContract(createFileStore: () => FileStore) {
  describe('FileStore contract', () => {
    test.each([0, 1, LARGE_FILE_SIZE_BYTES])('reads back a file of %i bytes', async (sizeBytes) => {
      const fileStore = createFileStore();
      const key = randomUUID();
      const bytes = randomBytes(sizeBytes);

      await fileStore.writeFile(key, bytes);

      expect(bytes.equals(await fileStore.readFile(key))).toBe(true);
    });

    test('accepts a key that contains slashes', async () => {
      const fileStore = createFileStore();
      const key = `receipts/2027/${randomUUID()}.pdf`;

      await fileStore.writeFile(key, Buffer.from('receipt'));

      expect(await fileStore.readFile(key)).toEqual(Buffer.from('receipt'));
    });

    test('replaces the content of an existing key', async () => {
      const fileStore = createFileStore();
      const key = randomUUID();
      await fileStore.writeFile(key, Buffer.from('first version'));

      await fileStore.writeFile(key, Buffer.from('second'));

      expect(await fileStore.readFile(key)).toEqual(Buffer.from('second'));
    });

    test('keeps one complete version after concurrent writes to a key', async () => {
      const fileStore = createFileStore();
      const key = randomUUID();
      const versions = [4, 3, 2, 1].map((factor) => randomBytes(factor * 300_000));

      await Promise.all(versions.map((version) => fileStore.writeFile(key, version)));

      const storedBytes = await fileStore.readFile(key);
      expect(versions.some((version) => version.equals(storedBytes))).toBe(true);
    });

    test('rejects a read of a missing key', async () => {
      await expect(createFileStore().readFile(randomUUID())).rejects.toThrow(/ENOENT|NoSuchKey/);
    });

    test('deletes a file', async () => {
      const fileStore = createFileStore();
      const key = randomUUID();
      await fileStore.writeFile(key, Buffer.from('content'));

      await fileStore.deleteFile(key);

      await expect(fileStore.readFile(key)).rejects.toThrow(/ENOENT|NoSuchKey/);
    });

    test('ignores the deletion of a missing key', async () => {
      await expect(createFileStore().deleteFile(randomUUID())).resolves.toBeUndefined();
    });
  });
}
