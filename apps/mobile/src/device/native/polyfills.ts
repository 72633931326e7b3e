// Hermes has no Intl.PluralRules, which i18next needs. Locale data must follow the polyfill.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/kn.js';
import '@formatjs/intl-pluralrules/locale-data/ml.js';
import '@formatjs/intl-pluralrules/locale-data/ta.js';
import '@formatjs/intl-pluralrules/locale-data/te.js';

/** partysocket constructs a global `MessageEvent` for each message, and React Native has none. */
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data ?? null;
  }
}

if (!('MessageEvent' in globalThis)) {
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}
