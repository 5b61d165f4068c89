import { middleOf, type Box } from './geometry';
import { mean, perCharacter } from './statistics';

/** Luma, blue chroma and red chroma, as in JPEG. Grey has a chroma of zero. */
export type Colour = [number, number, number];

export interface Word extends Box {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** The font size. */
  size: number;
  /** How far the ink goes from its ground towards black or white, from 0 to 1. */
  strength: number;
}

export interface Line extends Box {
  words: Word[];
  /** The colour behind the text. */
  ground: Colour;
  /** Whether that is the page's own colour. */
  isOnPage: boolean;
  /** How far that colour reaches each way: a bubble, a field, or the page itself. */
  surface: Box;
}

/** A solid shape on the page, with or without words. */
export interface Figure extends Box {
  /** The share of its box that it covers. */
  fill: number;
  /** The share of its box that is not in its main colour: high for a photo, low for a bubble. */
  variety: number;
  isColourful: boolean;
  hasWaveform: boolean;
}

/**
 * What was seen in one image, before any of it is taken for a message.
 * Lengths are in hundredths of the screen's width, which apps size their bars and bubbles by.
 */
export interface Page {
  height: number;
  lines: Line[];
  figures: Figure[];
  /** Shapes of about a button's size. */
  icons: Box[];
  keyboardTop?: number;
}

export const offCentre = (box: Box) => Math.abs(middleOf(box) - 50);

export const colourDistance = (a: Colour, b: Colour) =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
export const chromaOf = ([, blue, red]: Colour) => Math.sqrt(blue ** 2 + red ** 2);

export const textOf = (parts: { text: string }[]) => parts.map(part => part.text).join(' ');
export const confidenceOf = (words: Word[]) => mean(perCharacter(words, word => word.confidence));
export const countLetters = (text: string) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
