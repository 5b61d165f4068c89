import fc from 'fast-check';
import { expect, it } from 'vitest';

import { planBands } from '../../src/forms/bands';
import { prepareScreenshots } from '../../src/forms/screenshots';

const photos = {
  async open(uri) {
    const [width, height, length = 8] = uri.split(' ').map(Number);
    if (!width) throw new Error('not an image');
    return { width, height, toJpeg: async () => 'A'.repeat(length) };
  },
};

it('leaves a phone screen whole', () => {
  expect(planBands(1080, 2640)).toEqual([undefined]);
});

it('covers a tall capture with overlapping bands', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 500, max: 1500 }),
    screens: fc.integer({ min: 3, max: 20 }),
  });
  const property = fc.property(sizes, ({ width, screens }) => {
    const bands = planBands(width, width * screens);
    expect(bands[0].top).toBe(0);
    expect(bands.at(-1).top + bands.at(-1).height).toBe(width * screens);
    bands.slice(1).forEach((band, index) => {
      expect(band.top - bands[index].top).toBeLessThanOrEqual(band.height * 0.85 + 1);
    });
  });
  fc.assert(property, { seed: 3 });
});

it.each([
  ['400 800 5600000', 'Image too large'],
  ['1000 90000', 'too long'],
  ['notes.txt', 'JPEG, PNG or WebP'],
])('turns down %s and keeps the image after it', async (uri, cause) => {
  const { added, problem } = await prepareScreenshots(photos, [uri, '400 800'], []);
  expect(problem).toContain(cause);
  expect(added).toHaveLength(1);
});

it('says when more screenshots were chosen than fit', async () => {
  const { added, problem } = await prepareScreenshots(photos, Array(4).fill('400 800'), [['A']]);
  expect(added).toHaveLength(3);
  expect(problem).toBe('Only 4 screenshots fit at once');
});
