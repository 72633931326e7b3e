import { expect, test } from 'vitest';

import { findPaymentReferences } from './payment-reference.ts';

test.each([
  ['between separators', 'UPI/700411112222/K7M2Q9XD/0000'],
  ['in lower case', 'upi/700411112222/k7m2q9xd sv-12'],
  ['split by a line wrap', 'UPI/700411112222/K7M2 Q9XD'],
  ['joined to other fields', 'NEFT HDFCK7M2Q9XDSV12'],
])('finds a reference %s', (_position, narration) => {
  expect(findPaymentReferences(narration)).toContain('K7M2Q9XD');
});

test('finds nothing in a truncated reference', () => {
  expect(findPaymentReferences('UPI/700411112222/K7M2Q9')).toEqual([]);
});
