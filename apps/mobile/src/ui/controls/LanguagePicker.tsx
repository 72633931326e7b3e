import { LANGUAGES, type Language } from '@chit/domain';
import { LANGUAGE_NAMES } from '@chit/locales';

import { Stack } from '../primitives/Stack';
import { useLanguageFonts } from '../theme/fonts';
import { OptionRow } from './OptionRow';

interface LanguagePickerProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguagePicker(props: LanguagePickerProps) {
  return (
    <Stack role="radiogroup" gap="sm">
      {LANGUAGES.map((language) => (
        <LanguageOption key={language} language={language} {...props} />
      ))}
    </Stack>
  );
}

/** Until the language's font loads, the system supplies the glyphs that the Latin font lacks. */
function LanguageOption({
  language,
  value,
  onChange,
}: LanguagePickerProps & { language: Language }) {
  const isFontLoaded = useLanguageFonts(language);

  return (
    <OptionRow
      label={LANGUAGE_NAMES[language]}
      language={isFontLoaded ? language : 'en'}
      selected={language === value}
      onPress={() => onChange(language)}
    />
  );
}
