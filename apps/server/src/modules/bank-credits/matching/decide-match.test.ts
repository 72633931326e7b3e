import { expect, test } from 'vitest';

import { decideMatch } from './decide-match.ts';

const CREDIT = {
  date: '2027-01-09',
  amountPaise: 8_500_00,
  bankReferences: ['700944182635'],
  narration: '',
  payerUpiAddress: null,
  balancePaise: 1_08_500_00,
  importedBy: 'operator',
  wasReversed: false,
};
const PENDING = {
  id: 'first',
  userId: 'payer',
  state: 'Pending',
  amountPaise: 8_500_00,
  creditId: null,
};
const CONFIRMED = { ...PENDING, state: 'Confirmed' };
const NO_EVIDENCE = { claimants: [], referenceHolders: [], postedCredits: [] };

test.each(['Initiated', 'Pending', 'Failed'])('confirms a sole claimant that is %s', (state) => {
  const match = decideMatch(CREDIT, { ...NO_EVIDENCE, claimants: [{ ...PENDING, state }] });

  expect(match).toEqual({ outcome: 'Matched', paymentId: 'first' });
});

test('recognizes a payment that an operator has confirmed', () => {
  const match = decideMatch(CREDIT, { ...NO_EVIDENCE, referenceHolders: [CONFIRMED] });

  expect(match).toEqual({ outcome: 'Known', paymentId: 'first' });
});

test.each([
  ['NoMatch', 'no payment claims it', {}],
  [
    'AmountDiffers',
    'the payment is one paisa more',
    { claimants: [{ ...PENDING, amountPaise: 8_500_01 }] },
  ],
  [
    'SeveralClaims',
    'two payments claim it',
    { claimants: [PENDING, { ...PENDING, id: 'second' }] },
  ],
  ['AlreadyPaid', 'other money has confirmed its claimant', { claimants: [CONFIRMED] }],
  ['Reversed', 'its claimant is Reversed', { claimants: [{ ...PENDING, state: 'Reversed' }] }],
  ['OwnPayment', 'its importer is the payer', { claimants: [{ ...PENDING, userId: 'operator' }] }],
  [
    'Duplicate',
    'an operator posted its UTR with another amount',
    { referenceHolders: [{ ...CONFIRMED, amountPaise: 850_00 }] },
  ],
  ['Duplicate', 'an equal credit is posted', { claimants: [PENDING], postedCredits: [CREDIT] }],
  [
    'ReferenceUsed',
    'a posted credit has its reference but another balance',
    { postedCredits: [{ ...CREDIT, balancePaise: 0 }] },
  ],
])('sends a credit to review as %s when %s', (reason, _condition, evidence) => {
  const match = decideMatch(CREDIT, { ...NO_EVIDENCE, ...evidence });

  expect(match).toEqual({ outcome: 'Review', reason });
});
