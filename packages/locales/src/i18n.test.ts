import { expect, test } from 'vitest';

import { createI18n, getTranslator } from './i18n.ts';

function translateMessage(message, parameters, language = 'en') {
  const i18n = createI18n(language);
  i18n.addResource(language, 'translation', 'sample', message);
  return i18n.t('sample', parameters);
}

test('translates an error code into the requested language', () => {
  expect(getTranslator('ta')('errors.UNAUTHENTICATED')).toBe('மீண்டும் உள்நுழையுங்கள்.');
});

test('translates into the new language after changeLanguage', async () => {
  const i18n = createI18n('ta');

  await i18n.changeLanguage('en');

  expect(i18n.t('errors.RATE_LIMITED')).toBe('Try again later');
});

test('falls back to English for a missing message', () => {
  const i18n = createI18n('ml');

  i18n.addResource('en', 'translation', 'sample', 'English only');

  expect(i18n.t('sample')).toBe('English only');
});

test.each([
  '{{amountPaise}}',
  '{{- amountPaise}}',
  '{{',
  '$t(errors.FORBIDDEN)',
  '<b>A & B</b>',
  '$&',
])('inserts the parameter %s literally', (name) => {
  const text = translateMessage('{{name}} paid {{amountPaise, rupees}}', {
    name,
    amountPaise: 500_00,
  });

  expect(text).toBe(`${name} paid ₹500`);
});

test('does not complete a nested key from a parameter and the message around it', () => {
  expect(translateMessage('({{name}})', { name: '$t(errors.FORBIDDEN' })).toBe(
    '($t(errors.FORBIDDEN)',
  );
});

test.each([
  ['rupees', 4_25_000_00, '₹4,25,000'],
  ['lakhs', 2_00_000_00, '₹2 ಲಕ್ಷ'],
  ['percent', 450, '4.5%'],
  ['ticket', 7, '07'],
  ['weekdayDate', '2027-01-09', 'ಶನಿವಾರ 9\u00A0ಜನವರಿ'],
  ['dateTime', '2027-01-09T13:30:00Z', '9\u00A0ಜನವರಿ 2027, ಸಂಜೆ\u00A07:00'],
])('applies the %s format in Kannada', (format, value, expected) => {
  expect(translateMessage(`{{value, ${format}}}`, { value }, 'kn')).toBe(expected);
});
