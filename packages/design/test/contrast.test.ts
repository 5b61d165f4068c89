import { expect, it } from 'vitest';

import { palettes } from '../src/themes';

const INKS = ['text', 'muted', 'accent', 'favourite', 'danger', 'warning'];
const PAIRS = [
  ...INKS.flatMap(ink => ['background', 'surface', 'raised'].map(ground => [ink, ground])),
  ...['accent', 'danger', 'warning'].flatMap(hue =>
    [hue, 'text', 'accent'].map(ink => [ink, `${hue}Soft`])
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(Object.entries(palettes))('text reaches 5:1 in the %s theme', (_, colors) => {
  const weak = PAIRS.filter(pair => {
    const levels = pair.map(name => luminance(colors[name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 5;
  });
  expect(weak).toEqual([]);
});
