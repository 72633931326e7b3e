import { expect, test } from 'vitest';

import { buildUpiLink } from './upi-link.ts';

const PAYMENT = {
  payeeAddress: 'chits@okhdfcbank',
  payeeName: 'Sample Chits & Co',
  amountPaise: 9_000_00,
  reference: 'K7M2Q9XD',
  note: 'SV-12 month 14',
};

test('encodes spaces as %20 and keeps the @ of the address', () => {
  expect(buildUpiLink(PAYMENT)).toBe(
    'upi://pay?pa=chits@okhdfcbank&pn=Sample%20Chits%20%26%20Co&tr=K7M2Q9XD&tn=SV-12%20month%2014&am=9000.00&cu=INR',
  );
});

test('includes the merchant code when there is one', () => {
  expect(buildUpiLink({ ...PAYMENT, merchantCode: '6012' })).toContain('&mc=6012&');
});

test("uses an app's own link prefix", () => {
  expect(buildUpiLink({ ...PAYMENT, linkPrefix: 'tez://upi/pay' })).toMatch(
    /^tez:\/\/upi\/pay\?pa=/,
  );
});

test('truncates the note to 50 characters without splitting a surrogate pair', () => {
  const link = buildUpiLink({ ...PAYMENT, note: `${'a'.repeat(49)}🙏🙏` });

  expect(new URL(link).searchParams.get('tn')).toBe(`${'a'.repeat(49)}🙏`);
});

test.each([{ reference: 'A&am=1' }, { reference: 'A'.repeat(36) }, { amountPaise: 0 }])(
  'rejects %o',
  (overrides) => {
    expect(() => buildUpiLink({ ...PAYMENT, ...overrides })).toThrow(RangeError);
  },
);
