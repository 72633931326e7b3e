// A hyphen belongs to the address between slashes. Elsewhere it separates the narration's fields,
// except in a numeric suffix such as name-1@okaxis.
const ADDRESS_BETWEEN_SLASHES = /(?<=\/)[a-z][\w.-]{0,63}@[a-z]*(?=\/|$)/;
const ADDRESS_ELSEWHERE = /(?<![\w.*])[\w.*]+(?:-\d\d?)?@[a-z]*/;
const UPI_ADDRESS = new RegExp(
  `${ADDRESS_BETWEEN_SLASHES.source}|${ADDRESS_ELSEWHERE.source}`,
  'gi',
);
const ADDRESS_CELL = /^[\w.-]{1,64}@[a-z]{1,64}$/i;
const MASKED_OR_INCOMPLETE = /\*|^xx|xxx|@$/;

/** Returns the payer's address in lower case. The bank may have truncated the part after "@". */
export function findUpiAddress(addressCell: string | undefined, narration: string): string | null {
  const match = addressCell?.match(ADDRESS_CELL) ?? narration.match(UPI_ADDRESS);
  const address = match?.[0].toLowerCase();
  return address === undefined || MASKED_OR_INCOMPLETE.test(address) ? null : address;
}

export function removeUpiAddresses(narration: string): string {
  return narration.replace(UPI_ADDRESS, '@');
}
