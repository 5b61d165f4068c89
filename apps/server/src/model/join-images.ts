import pLimit from 'p-limit';
import sharp from 'sharp';

import type { Prompt } from './model';

// A wider sheet would be shrunk by the model until its text could not be read.
const MOST_ACROSS = 4;
const DIVIDER = { shim: 16, background: 'magenta' };
const NOTE =
  'Some images hold several screenshots, divided by magenta bars. Read them left to right, then ' +
  "down. A bubble's side is its side within its own screenshot.";

// Shared by every request, since a sheet is large while it is being made.
const queue = pLimit(2);

async function join(images: Buffer[], signal: AbortSignal): Promise<Buffer[]> {
  signal.throwIfAborted();
  if (images.length === 1) return images;
  const across = Math.min(images.length, MOST_ACROSS);
  const sheet = sharp(images, { join: { across, ...DIVIDER } }).flatten(DIVIDER);
  return [await sheet.jpeg({ quality: 85 }).toBuffer()];
}

/** Brings a prompt within `most` images by setting neighbours side by side, and says so in it. */
export async function joinImages(
  prompt: Prompt,
  most: number,
  signal: AbortSignal
): Promise<Prompt> {
  const { images, input } = prompt;
  if (images.length <= most) return prompt;
  const startOf = (sheet: number) => Math.ceil((sheet * images.length) / most);
  const groups = Array.from({ length: most }, (_, at) =>
    images.slice(startOf(at), startOf(at + 1))
  );
  const sheets = await queue.map(groups, group => join(group, signal));
  return { ...prompt, images: sheets.flat(), input: `${NOTE}\n\n${input}` };
}
