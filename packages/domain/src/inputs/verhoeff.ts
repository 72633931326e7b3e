/** Multiplication in the dihedral group D5, one row a string. */
const MULTIPLICATION_TABLE = [
  '0123456789',
  '1234067895',
  '2340178956',
  '3401289567',
  '4012395678',
  '5987604321',
  '6598710432',
  '7659821043',
  '8765932104',
  '9876543210',
];
const PERMUTATION_TABLE = [
  '0123456789',
  '1576283094',
  '5803796142',
  '8916043527',
  '9453126870',
  '4286573901',
  '2793806415',
  '7046913258',
];

function getTableEntry(table: readonly string[], rowIndex: number, columnIndex: number): number {
  return Number(table[rowIndex]?.[columnIndex]);
}

export function hasValidVerhoeffChecksum(digits: string): boolean {
  const reversedDigits = Array.from(digits, Number).reverse();
  let checksum = 0;
  for (const [index, digit] of reversedDigits.entries()) {
    const permutedDigit = getTableEntry(PERMUTATION_TABLE, index % PERMUTATION_TABLE.length, digit);
    checksum = getTableEntry(MULTIPLICATION_TABLE, checksum, permutedDigit);
  }
  return checksum === 0;
}
