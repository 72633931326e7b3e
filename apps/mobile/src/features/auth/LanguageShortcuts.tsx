import { LANGUAGES, type Language } from '@chit/domain';
import { LANGUAGE_NAMES } from '@chit/locales';

import { useAppLanguage } from '../../session';
import { ChoiceChip, Row, useLanguageFonts } from '../../ui';

const INDIAN_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** Many phones are set to English although their user cannot read it, or `LanguageButton`. */
export function LanguageShortcuts() {
  const { language: appLanguage } = useAppLanguage();
  if (appLanguage !== 'en') return null;

  return (
    <Row wrap>
      {INDIAN_LANGUAGES.map((language) => (
        <LanguageChip key={language} language={language} />
      ))}
    </Row>
  );
}

function LanguageChip({ language }: { language: Language }) {
  const { setLanguage } = useAppLanguage();
  const isFontLoaded = useLanguageFonts(language, 'semibold');

  return (
    <ChoiceChip
      label={LANGUAGE_NAMES[language]}
      language={isFontLoaded ? language : 'en'}
      onPress={() => setLanguage(language)}
    />
  );
}
