import { getTextStyle } from './typography';

/** Anek Telugu SemiBold. `inkTopEm` is the height of the vowel sign in సెల్ఫీ above the baseline. */
const TELUGU_FONT = { ascentEm: 0.9, descentEm: 0.6, inkTopEm: 1.06 };

test("the Telugu line box clips under half a dp of the font's tallest vowel sign", () => {
  const { ascentEm, descentEm, inkTopEm } = TELUGU_FONT;

  const { fontSize, lineHeight } = getTextStyle('te', 'body');

  const boxTopDp = (lineHeight + fontSize * (ascentEm - descentEm)) / 2;
  expect(fontSize * inkTopEm - boxTopDp).toBeLessThan(0.5);
});
