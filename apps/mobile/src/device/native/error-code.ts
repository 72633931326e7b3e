/** Expo modules reject with an error whose `code` is derived from the native exception's name. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
