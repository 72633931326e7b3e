import { expect, test } from 'vitest';

import { describeAlert } from './describe-alert.ts';
import { getTranslator } from './i18n.ts';
import { translateReason } from './translate-reason.ts';

test("translates a preset reason into its reader's language", () => {
  const key = 'operatorPayments.reject.reasons.notInStatement';

  expect(translateReason(getTranslator('hi')(key), 'ml')).toBe(getTranslator('ml')(key));
});

test('keeps a typed reason', () => {
  expect(translateReason('Paid twice', 'ml')).toBe('Paid twice');
});

test.each([
  ['groupCancelled', 'groups.cancellation.reasons.tooFewSubscribers'],
  ['auctionRescheduled', 'operatorAuctions.reschedule.reasons.holiday'],
])("a %s alert gives a preset reason in its reader's language", (type, key) => {
  const parameters = { reason: getTranslator('en')(key), startsAt: '2027-01-10T12:30:00Z' };

  const { body } = describeAlert(getTranslator('ta'), { type, parameters });

  expect(body).toContain(getTranslator('ta')(key));
});
