import { LANGUAGES, type Language } from '@chit/domain';
import { createI18n, resolveLanguage } from '@chit/locales';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useDevice, type System } from '../device';
import { loadLanguageFonts } from '../ui';
import { getSelectedLanguage } from './session-store';
import { useSessionState } from './SessionProvider';

function getSystemLanguage(system: System): Language {
  const supportedCode = system
    .getLanguageCodes()
    .find((code) => LANGUAGES.some((language) => language === code));
  return resolveLanguage(supportedCode);
}

/** Applies the selected language, or the system's if none was ever selected. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { system } = useDevice();
  const language = useSessionState(getSelectedLanguage) ?? getSystemLanguage(system);
  const [i18n] = useState(() => createI18n(language));
  const [hasFonts, setHasFonts] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    void loadLanguageFonts(language).then(async () => {
      if (!isCurrent) return;
      await i18n.changeLanguage(language);
      setHasFonts(true);
    });
    return () => {
      isCurrent = false;
    };
  }, [i18n, language]);

  return hasFonts ? <I18nextProvider i18n={i18n}>{children}</I18nextProvider> : null;
}
