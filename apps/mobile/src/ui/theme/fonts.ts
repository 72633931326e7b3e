import type { Language } from '@chit/domain';
import { AnekDevanagari_400Regular } from '@expo-google-fonts/anek-devanagari/400Regular';
import { AnekDevanagari_500Medium } from '@expo-google-fonts/anek-devanagari/500Medium';
import { AnekDevanagari_600SemiBold } from '@expo-google-fonts/anek-devanagari/600SemiBold';
import { AnekKannada_400Regular } from '@expo-google-fonts/anek-kannada/400Regular';
import { AnekKannada_500Medium } from '@expo-google-fonts/anek-kannada/500Medium';
import { AnekKannada_600SemiBold } from '@expo-google-fonts/anek-kannada/600SemiBold';
import { AnekLatin_400Regular } from '@expo-google-fonts/anek-latin/400Regular';
import { AnekLatin_500Medium } from '@expo-google-fonts/anek-latin/500Medium';
import { AnekLatin_600SemiBold } from '@expo-google-fonts/anek-latin/600SemiBold';
import { AnekMalayalam_400Regular } from '@expo-google-fonts/anek-malayalam/400Regular';
import { AnekMalayalam_500Medium } from '@expo-google-fonts/anek-malayalam/500Medium';
import { AnekMalayalam_600SemiBold } from '@expo-google-fonts/anek-malayalam/600SemiBold';
import { AnekTamil_400Regular } from '@expo-google-fonts/anek-tamil/400Regular';
import { AnekTamil_500Medium } from '@expo-google-fonts/anek-tamil/500Medium';
import { AnekTamil_600SemiBold } from '@expo-google-fonts/anek-tamil/600SemiBold';
import { AnekTelugu_400Regular } from '@expo-google-fonts/anek-telugu/400Regular';
import { AnekTelugu_500Medium } from '@expo-google-fonts/anek-telugu/500Medium';
import { AnekTelugu_600SemiBold } from '@expo-google-fonts/anek-telugu/600SemiBold';
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

export const FONT_WEIGHTS = ['regular', 'medium', 'semibold'] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

export const FONT_ASSETS: Record<Language, Record<FontWeight, number>> = {
  en: {
    regular: AnekLatin_400Regular,
    medium: AnekLatin_500Medium,
    semibold: AnekLatin_600SemiBold,
  },
  hi: {
    regular: AnekDevanagari_400Regular,
    medium: AnekDevanagari_500Medium,
    semibold: AnekDevanagari_600SemiBold,
  },
  ta: {
    regular: AnekTamil_400Regular,
    medium: AnekTamil_500Medium,
    semibold: AnekTamil_600SemiBold,
  },
  te: {
    regular: AnekTelugu_400Regular,
    medium: AnekTelugu_500Medium,
    semibold: AnekTelugu_600SemiBold,
  },
  kn: {
    regular: AnekKannada_400Regular,
    medium: AnekKannada_500Medium,
    semibold: AnekKannada_600SemiBold,
  },
  ml: {
    regular: AnekMalayalam_400Regular,
    medium: AnekMalayalam_500Medium,
    semibold: AnekMalayalam_600SemiBold,
  },
};

export function getFontFamily(language: Language, weight: FontWeight): string {
  return `anek-${language}-${weight}`;
}

/** Large amounts and ticket numbers use the Latin font in every language. */
function getFontSources(language: Language, onlyWeight?: FontWeight): Record<string, number> {
  const weights = onlyWeight === undefined ? FONT_WEIGHTS : [onlyWeight];
  const entries = weights.flatMap((weight): [string, number][] => [
    [getFontFamily('en', weight), FONT_ASSETS.en[weight]],
    [getFontFamily(language, weight), FONT_ASSETS[language][weight]],
  ]);
  return Object.fromEntries(entries);
}

/**
 * Await this before changing the language: mounted text is not measured again when its font loads.
 * It resolves after a failure too, because the system font is still legible.
 */
export async function loadLanguageFonts(
  language: Language,
  onlyWeight?: FontWeight,
): Promise<void> {
  await Promise.allSettled([loadAsync(getFontSources(language, onlyWeight))]);
}

/** Loads the fonts of `language`, and returns whether its text can be rendered. */
export function useLanguageFonts(language: Language, onlyWeight?: FontWeight): boolean {
  const [settledLanguage, setSettledLanguage] = useState<Language | null>(null);

  useEffect(() => {
    void loadLanguageFonts(language, onlyWeight).then(() => setSettledLanguage(language));
  }, [language, onlyWeight]);

  return (
    settledLanguage === language ||
    Object.keys(getFontSources(language, onlyWeight)).every(isLoaded)
  );
}
