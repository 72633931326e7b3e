import { type Language, LANGUAGES } from '@chit/domain';
import { FONT_ASSETS, FONT_WEIGHTS, getFontFamily } from '@chit/mobile/src/ui/theme/fonts';
import { Asset } from 'expo-asset';

const UNICODE_RANGES: [Language, string][] = [
  ['hi', 'U+0900-097F'],
  ['ta', 'U+0B80-0BFF'],
  ['te', 'U+0C00-0C7F'],
  ['kn', 'U+0C80-0CFF'],
  ['ml', 'U+0D00-0D7F'],
];

/**
 * A phone draws a name in another script with a system font, which a computer may lack. This adds
 * the other scripts to each of the app's families. The browser fetches a file on its first use.
 */
export function registerFallbackFonts(): void {
  for (const [scriptLanguage, unicodeRange] of UNICODE_RANGES) {
    const otherLanguages = LANGUAGES.filter((language) => language !== scriptLanguage);
    for (const weight of FONT_WEIGHTS) {
      const source = `url("${Asset.fromModule(FONT_ASSETS[scriptLanguage][weight]).uri}")`;
      for (const language of otherLanguages) {
        document.fonts.add(new FontFace(getFontFamily(language, weight), source, { unicodeRange }));
      }
    }
  }
}
