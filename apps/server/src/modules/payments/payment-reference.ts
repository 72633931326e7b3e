import { randomInt } from 'node:crypto';

/** Leaves out characters that people confuse, and vowels, so that no word or name is a reference. */
const REFERENCE_LETTERS = 'BCDFGHJKMNPQRSTVWXZ';
const REFERENCE_CHARACTERS = `${REFERENCE_LETTERS}23456789`;
const REFERENCE_LENGTH = 8;

export function generateReference(): string {
  const characters = Array.from({ length: REFERENCE_LENGTH }, (_, index) => {
    // A leading letter keeps a reference distinct from any number in a bank's narration.
    const alphabet = index === 0 ? REFERENCE_LETTERS : REFERENCE_CHARACTERS;
    return alphabet.charAt(randomInt(alphabet.length));
  });
  return characters.join('');
}

/** Returns each substring of `text` that could be the first `length` characters of a reference. */
export function findPaymentReferences(text: string, length = REFERENCE_LENGTH): string[] {
  // The lookahead finds overlapping matches, because a bank can join the note to its other fields.
  const pattern = new RegExp(
    `(?=([${REFERENCE_LETTERS}][${REFERENCE_CHARACTERS}]{${length - 1}}))`,
    'g',
  );
  // A wrapped narration has a space at an arbitrary position.
  const matches = text.toUpperCase().replaceAll(/\s/g, '').matchAll(pattern);
  return Array.from(matches, ([, reference = '']) => reference);
}
