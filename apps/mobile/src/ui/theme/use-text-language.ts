import { LANGUAGES, type Language } from '@chit/domain';
import { useTranslation } from 'react-i18next';

export function useTextLanguage(): Language {
  const { i18n } = useTranslation();
  return LANGUAGES.find((language) => language === i18n.language) ?? 'en';
}
