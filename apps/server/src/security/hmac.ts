import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC-SHA256 of `message` as lowercase hex. */
export function calculateHmac(key: Buffer | string, message: Buffer | string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Compares `hmacHex` with the HMAC of `message` in constant time. */
export function isValidHmac(
  key: Buffer | string,
  message: Buffer | string,
  hmacHex: string,
): boolean {
  const expected = Buffer.from(calculateHmac(key, message));
  const actual = Buffer.from(hmacHex);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
