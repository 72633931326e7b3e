import { LANGUAGES } from '@chit/domain';

const NodePluralRules = Intl.PluralRules;

beforeAll(() => {
  // Hermes has none of these.
  delete Intl.PluralRules;
  delete Intl.Locale;
  delete Intl.ListFormat;
  delete globalThis.MessageEvent;
  jest.requireActual('./polyfills');
});

test.each(LANGUAGES)('selects the same plural categories as Node in %s', (language) => {
  const counts = [0, 1, 2, 21];
  const expected = counts.map((count) => new NodePluralRules(language).select(count));

  const pluralRules = new Intl.PluralRules(language);

  expect(pluralRules.resolvedOptions().locale).toBe(language);
  expect(counts.map((count) => pluralRules.select(count))).toEqual(expected);
});

test('dispatches a MessageEvent with its data', () => {
  const target = new EventTarget();
  const listener = jest.fn();
  target.addEventListener('message', (event) => listener(event.data));

  target.dispatchEvent(new MessageEvent('message', { data: 'heartbeat' }));

  expect(listener).toHaveBeenCalledWith('heartbeat');
});
