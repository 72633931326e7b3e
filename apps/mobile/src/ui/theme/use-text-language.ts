import type { Language } from '@chit/domain';
import { resolveLanguage } from '@chit/locales';
import { useTranslation } from 'react-i18next';

export function useTextLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage(i18n.language);
}
