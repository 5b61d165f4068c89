import type { Box } from './geometry';
import { mean, perCharacter } from './statistics';

/** Luma, blue chroma and red chroma, as in JPEG. Grey has a chroma of zero. */
export type Colour = [number, number, number];

export interface Word extends Box {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** The font size in pixels. */
  size: number;
  /** The luma between the ink and what it is written on. */
  contrast: number;
}

export interface Line extends Box {
  words: Word[];
  /** The colour behind the text. */
  ground: Colour;
  /** How far that colour reaches each way: a bubble, a field, or the page itself. */
  surface: Box;
}

/** What was seen in one image, before any of it is taken for a message. */
export interface Page {
  width: number;
  height: number;
  lines: Line[];
  /** Shapes of about a button's size. */
  icons: Box[];
  keyboardTop?: number;
}

export const colourDistance = (a: Colour, b: Colour) =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
export const chromaOf = ([, blue, red]: Colour) => Math.sqrt(blue ** 2 + red ** 2);

export const textOf = (parts: { text: string }[]) => parts.map(part => part.text).join(' ');
export const confidenceOf = (words: Word[]) => mean(perCharacter(words, word => word.confidence));
export const countLetters = (text: string) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
