import { normalizeDigits } from '@chit/domain';

/** Removes the spaces and dashes that people type inside a number or a reference. */
export function compactIdentifier(text: string): string {
  return normalizeDigits(text)
    .replaceAll(/(?<=\w)[\s-]+/g, '')
    .toUpperCase();
}
