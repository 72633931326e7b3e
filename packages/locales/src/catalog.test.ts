import { describe, expect, test } from 'vitest';

import { buildCatalog } from './catalog.ts';
import { FORMATTERS } from './formatters.ts';
import * as englishFeatures from './messages/en/index.ts';

const SCRIPT_PATTERNS = {
  hi: /\p{Script=Devanagari}/u,
  ta: /\p{Script=Tamil}/u,
  te: /\p{Script=Telugu}/u,
  kn: /\p{Script=Kannada}/u,
  ml: /\p{Script=Malayalam}/u,
};
const TRANSLATED_LANGUAGES = Object.keys(SCRIPT_PATTERNS);
const PLACEHOLDER_PATTERN = /{{(.+?)}}/g;
const BRAND_NAME_PATTERN = /WhatsApp|Google Pay|PhonePe|Paytm|Razorpay|Excel/g;
/** i18next reads these parameters as options, so a value passed under one could change the lookup. */
const OPTION_NAMES = [
  'context',
  'defaultValue',
  'lng',
  'lngs',
  'locale',
  'ns',
  'ordinal',
  'replace',
];

/** Returns a [key, message] pair for each string under `node`. */
function flattenMessages(node, key) {
  if (typeof node === 'string') return [[key, node]];
  return Object.entries(node).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));
}

function listPlaceholders(message) {
  const placeholders = [...message.matchAll(PLACEHOLDER_PATTERN)].map(([, text]) =>
    text.replaceAll(' ', ''),
  );
  return [...new Set(placeholders)].sort();
}

/** Acronyms have no lower-case letters, so they do not count. */
function hasEnglishWord(message) {
  return /[a-z]/.test(message.replace(PLACEHOLDER_PATTERN, '').replace(BRAND_NAME_PATTERN, ''));
}

function isValidPlaceholder(placeholder) {
  const [name, format] = placeholder.split(',');
  return !OPTION_NAMES.includes(name) && (format === undefined || format in FORMATTERS);
}

describe.each(Object.keys(englishFeatures))('%s', (feature) => {
  const englishMessages = new Map(flattenMessages(englishFeatures[feature], feature));

  test('uses only known formats and unreserved parameter names', () => {
    const invalidMessages = [...englishMessages].filter(
      ([, message]) => !listPlaceholders(message).every(isValidPlaceholder),
    );

    expect(invalidMessages).toEqual([]);
  });

  describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
    const messages = flattenMessages(buildCatalog(language)[feature] ?? {}, feature);

    test('has the keys and plural forms of English', () => {
      expect(messages.map(([key]) => key).sort()).toEqual([...englishMessages.keys()].sort());
    });

    test('has the placeholders of English', () => {
      const mismatchedMessages = messages.filter(
        ([key, message]) =>
          listPlaceholders(message).join() !==
          listPlaceholders(englishMessages.get(key) ?? message).join(),
      );

      expect(mismatchedMessages).toEqual([]);
    });

    test('is written in its own script', () => {
      const untranslatedMessages = messages.filter(([, message]) => {
        const scripts = TRANSLATED_LANGUAGES.filter((code) => SCRIPT_PATTERNS[code].test(message));
        return scripts.length === 0 ? hasEnglishWord(message) : scripts.join() !== language;
      });

      expect(untranslatedMessages).toEqual([]);
    });
  });
});

test.each(TRANSLATED_LANGUAGES)('%s has the features of English', (language) => {
  expect(Object.keys(buildCatalog(language)).sort()).toEqual(
    Object.keys(buildCatalog('en')).sort(),
  );
});

test.each(['errors', 'alertMessages'])('no two features declare the same key in %s', (section) => {
  const declarations = Object.entries(englishFeatures).flatMap(([feature, messages]) =>
    Object.keys(messages[section] ?? {}).map((key) => ({ key, feature })),
  );

  const declarationsByKey = Object.groupBy(declarations, ({ key }) => key);

  expect(Object.values(declarationsByKey).filter((group) => group.length > 1)).toEqual([]);
});
