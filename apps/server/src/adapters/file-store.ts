/** Stores opaque bytes under a key that the server generates, never one from a user. */
export interface FileStore {
  writeFile(key: string, bytes: Buffer): Promise<void>;
  /** Rejects when `key` does not exist. */
  readFile(key: string): Promise<Buffer>;
  /** Resolves also when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
