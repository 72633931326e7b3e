import { type Language, LANGUAGES } from '@chit/domain';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import { buildCatalog, type Catalog } from './catalog.ts';
import { FORMATTERS } from './formatters.ts';
import { FALLBACK_LANGUAGE, resolveLanguage } from './language.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export type Translator = TFunction;

const translatorsByLanguage = new Map<Language, Translator>();

/** Returns an initialized instance with every language loaded, so `changeLanguage` needs no I/O. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [code, { translation: buildCatalog(code) }]),
    ),
    initAsync: false,
    // Each output (React, mail, PDF) escapes for itself. `skipOnVariables` keeps `{{…}}` and
    // `$t(…)` in a parameter literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });

  for (const [name, format] of Object.entries(FORMATTERS)) {
    i18n.services.formatter?.add(name, (value, code) =>
      format(value as never, resolveLanguage(code)),
    );
  }
  return i18n;
}

/** Returns a `t` function fixed to `language`, for text that the server writes. */
export function getTranslator(language: Language): Translator {
  const translator =
    translatorsByLanguage.get(language) ?? createI18n(language).getFixedT(language);
  translatorsByLanguage.set(language, translator);
  return translator;
}
