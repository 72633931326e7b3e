import { expect, test } from 'vitest';

import { findBankReferences } from './bank-references.ts';

const DATE = '2027-01-04';

test.each([
  ['UPI-PAYER-919000000001@YBL-SBIN0000001-006516300001-CHIT', '006516300001'],
  ['UPI-700411112222-payer@ybl', '700411112222'],
  ['UPI/paytm-123456789012@paytm/312345678901/CHIT', '312345678901'],
  ['UPI-000401234567-ICIC0000004-700411112222-CHIT', '700411112222'],
  ['IMPS/P2A/312345678901/PAYER/500401234567', '312345678901'],
  ['IMPS/919000000001/312345678901', '312345678901'],
  ['UPI/CR/916512345678/PAYER', '916512345678'],
  ['UPI/700411112222/RAMESH9876543210', '700411112222'],
  ['UPI-PAYER-A@YBL-SBIN0000001-916512345678-CHIT', '916512345678'],
  ['UPI/700411112222/PAYER/AFTER 700311110000', '700411112222'],
  ['IMPS700411112222 PAYER', '700411112222'],
  ['NEFT CR-SBIN0000001-PAYER-500401234567-N004271234567890', 'N004271234567890'],
  ['RTGS-hdfcr52027010412345678-PAYER', 'HDFCR52027010412345678'],
])('finds only the reference in %s', (narration, expectedReference) => {
  expect(findBankReferences({}, narration, DATE)).toEqual([expectedReference]);
});

test.each([
  'TRANSFER FROM 500401234567',
  'BY TRF A/C NO. 500401234567',
  'CASH DEPOSIT BY PAYER 500401234567',
  'PAYER 919000000001',
  'UPI-PAYER-500401234567-2@YBL',
  'UPI/500401234567@ICIC0000004.ifsc.npci/CHIT',
  'NEFT-PAYER-XXXXXXXX12345678',
])('finds no reference in %s', (narration) => {
  expect(findBankReferences({}, narration, DATE)).toEqual([]);
});

test('removes the zero padding of the reference column', () => {
  expect(findBankReferences({ reference: '0000006516300001' }, 'UPI-PAYER', DATE)).toEqual([
    '006516300001',
  ]);
});

test.each(['0000000000000000', '0000000000000412', 'TRANSFER FROM 489773000001'])(
  'finds no reference in the reference cell %s',
  (reference) => {
    expect(findBankReferences({ reference }, 'DEPOSIT', DATE)).toEqual([]);
  },
);

test('keeps only the candidate that the reference column confirms', () => {
  const references = findBankReferences(
    { reference: '0000312345678901' },
    'UPI-500401234567-ICIC0000004-312345678901',
    DATE,
  );

  expect(references).toEqual(['312345678901']);
});

test('ignores a reference in the note when the row has a UTR column', () => {
  const references = findBankReferences(
    { utr: '700411112222' },
    'Second part, after 700311110000',
    DATE,
  );

  expect(references).toEqual(['700411112222']);
});
