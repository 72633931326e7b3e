import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns the nonce, the ciphertext and the authentication tag, concatenated in that order. */
export function encryptBytes(key: Buffer, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBytes(key: Buffer, encrypted: Buffer): Buffer {
  const nonce = encrypted.subarray(0, NONCE_BYTE_COUNT);
  const ciphertext = encrypted.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT });
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

export function encryptText(key: Buffer, text: string): Buffer {
  return encryptBytes(key, Buffer.from(text));
}

export function decryptText(key: Buffer, encrypted: Buffer): string {
  return decryptBytes(key, encrypted).toString();
}
