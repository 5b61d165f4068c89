import { LIMITS } from '@wingline/contracts';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { sourceWorker } from '../../dev/source-worker';
import { createScreenshotReader, decodeImages } from '../../src/screenshots';

const blank = (width = 40, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const base64Of = async image => (await image.toBuffer()).toString('base64');
const { signal } = new AbortController();

describe('decodeImages', () => {
  it.each(['jpeg', 'png', 'webp'])('accepts %s', async format => {
    const image = await blank().toFormat(format).toBuffer();
    expect(await decodeImages([image.toString('base64')])).toEqual([image]);
  });

  it('accepts base64 that is wrapped into lines', async () => {
    const image = await blank().png().toBuffer();
    expect(await decodeImages([image.toString('base64').replace(/.{76}/g, '$&\r\n')])).toEqual([
      image,
    ]);
  });

  it.each([
    ['nothing', () => '', 'invalid_request'],
    ['bad base64', () => 'not base64!', 'invalid_request'],
    [
      'a data URL',
      async () => `data:image/png;base64,${await base64Of(blank().png())}`,
      'invalid_request',
    ],
    ['text', () => btoa('just some words'), 'unsupported_media'],
    ['a GIF', () => base64Of(blank().gif()), 'unsupported_media'],
    [
      'an SVG',
      () => btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'unsupported_media',
    ],
    ['too many bytes', () => Buffer.alloc(LIMITS.imageBytes + 1).toString('base64'), 'too_large'],
    ['too many pixels', () => base64Of(blank(4200, 4200).png()), 'too_large'],
    [
      'too many pixels for 16-bit colour',
      () => base64Of(blank(3400, 3400).toColourspace('rgb16').png()),
      'too_large',
    ],
  ])('refuses %s and names the field', async (_, upload, code) => {
    await expect(decodeImages([await upload()])).rejects.toMatchObject({
      code,
      message: expect.stringMatching(/^imageBase64/),
    });
  });

  it('names moreImagesBase64 for a later image', async () => {
    await expect(decodeImages([await base64Of(blank().png()), '!'])).rejects.toThrow(
      /^moreImagesBase64/
    );
  });
});

describe('the model reader', () => {
  const reader = createScreenshotReader({ kind: 'model' });

  it('hands over an upright JPEG within the size rule and without metadata', async () => {
    const sideways = await blank(2560, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Somebody' } })
      .webp()
      .toBuffer();
    expect(sideways.includes('Somebody')).toBe(true);

    const { images } = await reader.read([sideways], 'chat', signal);
    const metadata = await sharp(images[0]).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 500, height: 1280 });
    expect(metadata.exif).toBeUndefined();
  });

  it('decodes large images one at a time across requests, while small ones go ahead', async () => {
    const large = await blank(3000, 3000).png({ progressive: true }).toBuffer();
    const small = await blank().png().toBuffer();
    const waiting = new AbortController();
    const first = reader.read([large], 'chat', signal);
    await vi.waitUntil(() => sharp.counters().process > 0, { interval: 1 });
    const second = reader.read([large], 'chat', waiting.signal);

    await reader.read([small], 'chat', signal);
    expect(sharp.counters().process).toBe(1);

    waiting.abort();
    await expect(second).rejects.toMatchObject({ name: 'AbortError' });
    expect(await first).toMatchObject({ found: 'images' });
  });

  it('does not enlarge a small image', async () => {
    const { images } = await reader.read([await blank().png().toBuffer()], 'chat', signal);
    expect(await sharp(images[0]).metadata()).toMatchObject({ width: 40, height: 40 });
  });
});

it.each(['model', 'ocr'])('the %s reader blames the field for an image cut short', async kind => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const whole = await sharp({ create: { width: 300, height: 300, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const images = await decodeImages([whole.subarray(0, whole.length / 2).toString('base64')]);
  const reader = createScreenshotReader({ kind, worker: sourceWorker });
  await expect(reader.read(images, 'chat', signal)).rejects.toMatchObject({
    code: 'invalid_request',
    message: 'imageBase64: is damaged or cut short',
  });
  await reader.close();
});
