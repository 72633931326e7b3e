import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { describeFileStoreContract } from '@chit/test/contracts/file-store-contract.ts';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createDiskFileStore } from './disk-file-store.ts';

const BYTES = Buffer.from('content');

let parentDirectory;
let directory;

beforeEach(async () => {
  parentDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'chit-file-store-'));
  directory = path.join(parentDirectory, 'files');
});

afterEach(() => fs.rm(parentDirectory, { recursive: true }));

const getPermissions = async (filePath) => (await fs.stat(filePath)).mode & 0o777;

describeFileStoreContract(() => createDiskFileStore(directory));

test('grants access to the owner only', async () => {
  await createDiskFileStore(directory).writeFile('key', BYTES);

  expect(await getPermissions(directory)).toBe(0o700);
  expect(await getPermissions(path.join(directory, 'key'))).toBe(0o600);
});

test('keeps a key with a parent segment inside the directory', async () => {
  await createDiskFileStore(directory).writeFile('../key', BYTES);

  expect(await fs.readdir(parentDirectory)).toEqual(['files']);
});

test('removes the temporary file of a failed write', async () => {
  await fs.mkdir(path.join(directory, 'subdirectory'), { recursive: true });

  const write = createDiskFileStore(directory).writeFile('subdirectory', BYTES);

  await expect(write).rejects.toThrow('EISDIR');
  expect(await fs.readdir(directory)).toEqual(['subdirectory']);
});
