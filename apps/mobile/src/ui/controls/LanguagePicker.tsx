import { LANGUAGES, type Language } from '@chit/domain';
import { LANGUAGE_NAMES } from '@chit/locales';
import { StyleSheet } from 'react-native';

import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useLanguageFonts } from '../theme/fonts';
import { OptionRow } from './OptionRow';

/** `englishName` lets branch staff choose a language whose script they cannot read. */
const LANGUAGE_DETAILS: Record<Language, { firstLetter: string; englishName?: string }> = {
  en: { firstLetter: 'A' },
  hi: { firstLetter: 'अ', englishName: 'Hindi' },
  ta: { firstLetter: 'அ', englishName: 'Tamil' },
  te: { firstLetter: 'అ', englishName: 'Telugu' },
  kn: { firstLetter: 'ಅ', englishName: 'Kannada' },
  ml: { firstLetter: 'അ', englishName: 'Malayalam' },
};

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
  const fontLanguage = isFontLoaded ? language : 'en';
  const isSelected = language === value;
  const { firstLetter, englishName } = LANGUAGE_DETAILS[language];

  return (
    <OptionRow
      label={LANGUAGE_NAMES[language]}
      description={englishName}
      language={fontLanguage}
      selected={isSelected}
      trailing={
        <Stack
          aria-hidden
          align="center"
          justify="center"
          radius="md"
          background={isSelected ? 'primary' : 'primarySubtle'}
          style={styles.letterTile}
        >
          <Text
            variant="heading"
            language={fontLanguage}
            color={isSelected ? 'onPrimary' : 'primary'}
          >
            {firstLetter}
          </Text>
        </Stack>
      }
      onPress={() => onChange(language)}
    />
  );
}

const styles = StyleSheet.create({
  letterTile: { minWidth: 48, minHeight: 48 },
});
