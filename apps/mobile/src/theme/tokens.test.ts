import { describe, expect, it } from 'vitest';
import { themes } from './tokens';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['textPrimary', 'textSecondary', 'textAccent', 'textError'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ['onAccent', 'accent'],
  ['onAccentSecondary', 'accent'],
  ['white', 'danger'],
  ['white', 'success'],
  ['white', 'partner'],
];

describe.each(Object.values(themes))('the $name theme', ({ colors }) => {
  it.each(COLOR_PAIRS)('has a contrast ratio of at least 4.5 for %s on %s', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
