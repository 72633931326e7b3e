import { createI18n, getTranslator } from '@chit/locales';

import { translateReason } from './translate-reason';

const PRESET_KEY = 'operatorPayments.reject.notInStatement';
const i18n = createI18n('en');

test("translates a preset reason into its reader's language", () => {
  const reason = translateReason(i18n, i18n.t(PRESET_KEY), [PRESET_KEY], 'ml');

  expect(reason).toBe(getTranslator('ml')(PRESET_KEY));
});

test('keeps a typed reason', () => {
  expect(translateReason(i18n, 'Paid twice', [PRESET_KEY], 'ml')).toBe('Paid twice');
});
