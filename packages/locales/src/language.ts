import { type Language, LANGUAGES } from '@chit/domain';

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each name is in its own script, so that it is readable whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  kn: 'ಕನ್ನಡ',
  ml: 'മലയാളം',
};

/** Narrows a language code, such as i18next's or the device's, to a supported language. */
export function resolveLanguage(languageCode: string | null | undefined): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? FALLBACK_LANGUAGE;
}
