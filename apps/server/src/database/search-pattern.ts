/** Returns the LIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text: string): string {
  return `%${text.trim().replaceAll(/[\\%_]/g, '\\$&')}%`;
}
