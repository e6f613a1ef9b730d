import { COLORS, SKY_GRADIENTS, TONE_COLORS } from './tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'primary', 'negative'].flatMap((text) =>
    ['background', 'backgroundInset', 'surface'].map((background) => [text, background]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ...['primary', 'success', 'negative'].map((background) => ['onPrimary', background]),
];

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  it.each(TEXT_PAIRS)('has 4.5:1 contrast for %s on %s', (text, background) => {
    expect(calculateContrast(COLORS[scheme][text], COLORS[scheme][background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.entries(SKY_GRADIENTS))('has 4.5:1 contrast for text on the %s sky', (_, [top, middle]) => {
  const contrasts = [top, middle].map((stop) => calculateContrast(COLORS.light.onSky, stop));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
