import { COLORS_BY_SCHEME, TONE_COLORS } from './colors';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_CONTROL_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(scheme, pairs, minimumContrast = MINIMUM_TEXT_CONTRAST) {
  return pairs.filter((colorNames) => {
    const luminances = colorNames.map((name) => calculateLuminance(COLORS_BY_SCHEME[scheme][name]));
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < minimumContrast;
  });
}

function pairWithSurfaces(colorNames) {
  return colorNames.flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]);
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  test('has a contrast of 4.5 for text on its surfaces', () => {
    const pairs = pairWithSurfaces([
      'text',
      'textMuted',
      'primary',
      'earnings',
      'success',
      'warning',
      'danger',
      'info',
    ]);

    expect(findLowContrastPairs(scheme, pairs)).toEqual([]);
  });

  test('has a contrast of 4.5 in every tone', () => {
    const pairs = Object.values(TONE_COLORS).map((tone) => [tone.foreground, tone.background]);

    expect(findLowContrastPairs(scheme, pairs)).toEqual([]);
  });

  test('has a contrast of 4.5 on filled buttons and badges', () => {
    const pairs = [
      ['onPrimary', 'primary'],
      ['onPrimary', 'danger'],
      ['textMuted', 'border'],
      ['white', 'live'],
      ['white', 'ticket'],
    ];

    expect(findLowContrastPairs(scheme, pairs)).toEqual([]);
  });

  test('has a contrast of 3 for the borders of inputs', () => {
    const pairs = pairWithSurfaces(['controlBorder']);

    expect(findLowContrastPairs(scheme, pairs, MINIMUM_CONTROL_CONTRAST)).toEqual([]);
  });
});

test("text has a contrast of 4.5 at both ends of the summary card's gradient", () => {
  const pairs = pairWithSurfaces(['text', 'textMuted', 'earnings']);

  expect(findLowContrastPairs('summary', pairs)).toEqual([]);
});
