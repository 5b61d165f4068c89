import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createOCREngine } from 'tesseract-wasm';

import { heightOf, widthOf } from '../geometry';
import { confidenceOf, type Word } from '../page';
import { localContrasts, measureInk, withWideSpaces, type Ink } from './ink';

export type Recogniser = (ink: Ink) => Word[];

interface Attempt {
  /** Tesseract's page segmentation mode. */
  mode: string;
  /** Pixels. */
  textHeight: number;
  margin: number;
  /** How many times wider than in the image the text is drawn. Its spaces widen more. */
  stretch: number;
}

const FITTED_LINE: Attempt = { mode: '7', textHeight: 36, margin: 10, stretch: 1 };
// Skips the search for a baseline, which goes wrong on a word or two.
const RAW_LINE: Attempt = { mode: '13', textHeight: 32, margin: 8, stretch: 1 };
// Parts narrow letters that ran together, as in "it is" or "!!".
const WIDE_LINE: Attempt = { ...FITTED_LINE, stretch: 1.35 };
/** One wrong word spoils a short line, and reading it again costs little. */
const CRAMPED = { mostWords: 4, word: /\p{L}{4}/u, confidence: 0.92 };
const FEW_WORDS = 2;
/** Below this confidence, a line is read again as a raw one. */
const SURE = { ofFew: 0.8, ofMany: 0.6 };
/** Ink fainter than this share of the text's contrast is JPEG noise. */
const NOISE_FLOOR = 0.12;
/** In font sizes, for the usual sans-serif faces. */
const EXTENT = { xHeight: 0.55, ascender: 0.75, descender: 0.2 };

function toBlackOnWhite(ink: Ink, { textHeight, margin, stretch }: Attempt) {
  const columns = stretch > 1 ? withWideSpaces(ink) : [...Array(widthOf(ink)).keys()];
  const [stride, rows] = [widthOf(ink), heightOf(ink)];
  const scale = textHeight / rows;
  const scaleAcross = scale * stretch;
  const width = Math.ceil(columns.length * scaleAcross) + 2 * margin;
  const height = textHeight + 2 * margin;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const local = localContrasts(ink);
  const contrasts = columns.map(column => local[column]);
  const depthAt = (x: number, y: number) =>
    x < 0 || y < 0 || x >= columns.length || y >= rows
      ? 0
      : (ink.depths[y * stride + (columns[x] ?? 0)] ?? 0);
  const blend = (from: number, to: number, share: number) => from + (to - from) * share;
  for (let y = margin; y < height - margin; y += 1) {
    const sourceY = (y - margin + 0.5) / scale - 0.5;
    const row = Math.floor(sourceY);
    for (let x = margin; x < width - margin; x += 1) {
      const sourceX = (x - margin + 0.5) / scaleAcross - 0.5;
      const column = Math.floor(sourceX);
      const above = blend(depthAt(column, row), depthAt(column + 1, row), sourceX - column);
      const below = blend(depthAt(column, row + 1), depthAt(column + 1, row + 1), sourceX - column);
      const darkness = blend(above, below, sourceY - row) / (contrasts[column] ?? ink.contrast);
      const at = (y * width + x) * 4;
      data[at] = data[at + 1] = data[at + 2] = (255 * (1 - darkness)) / (1 - NOISE_FLOOR);
    }
  }
  const onPage = (x: number) =>
    ink.left + (columns[Math.max(0, Math.round((x - margin) / scaleAcross))] ?? stride);
  return { data, width, height, onPage };
}

function extentOf(text: string): number {
  const above = /^[acegmnopqrsuvwxyz.,:-]+$/.test(text) ? EXTENT.xHeight : EXTENT.ascender;
  return above + (/[gjpqyç,;()@¿¡]/.test(text) ? EXTENT.descender : 0);
}

const isUnsure = (words: Word[]) =>
  confidenceOf(words) < (words.length > FEW_WORDS ? SURE.ofMany : SURE.ofFew);

const mayBeCramped = (words: Word[]) =>
  words.length <= CRAMPED.mostWords &&
  words.some(word => CRAMPED.word.test(word.text) && word.confidence < CRAMPED.confidence);

/** With no words around them, Tesseract takes "?" for a digit and "!" for a letter. */
const asPunctuation = (text: string) =>
  /^[27?1lI|!]\P{L}*$|^[lI|!]+$/u.test(text)
    ? text.replace(/[1lI|]/g, '!').replace(/[^!]/g, '?')
    : text;

const surer = (a: Word[], b: Word[]) => (confidenceOf(b) > confidenceOf(a) ? b : a);

/** Loads Tesseract with one language's `.traineddata` file, gzipped or not. */
export async function createRecogniser(modelFile: string): Promise<Recogniser> {
  const library = dirname(createRequire(import.meta.url).resolve('tesseract-wasm'));
  const engine = await createOCREngine({
    wasmBinary: await readFile(join(library, 'tesseract-core.wasm')),
  });
  const model = await readFile(modelFile);
  engine.loadModel(modelFile.endsWith('.gz') ? gunzipSync(model) : model);
  engine.setVariable('tessedit_do_invert', '0');

  function read(ink: Ink, attempt: Attempt): Word[] {
    const image = toBlackOnWhite(ink, attempt);
    engine.loadImage(image);
    engine.setVariable('tessedit_pageseg_mode', attempt.mode);
    const found = engine.getTextBoxes('word').filter(({ text }) => text.trim());
    engine.clearImage();
    return found.map(({ text, confidence, rect }) => {
      const [left, right] = [image.onPage(rect.left), image.onPage(rect.right)];
      const { standsOnDots, ...measures } = measureInk(ink, left, right);
      const word = { confidence, left, right, ...measures };
      const size = heightOf(word) / extentOf(text);
      return { ...word, size, text: standsOnDots ? asPunctuation(text) : text };
    });
  }

  return ink => {
    const first = read(ink, FITTED_LINE);
    const best = isUnsure(first) ? surer(first, read(ink, RAW_LINE)) : first;
    return mayBeCramped(best) ? surer(best, read(ink, WIDE_LINE)) : best;
  };
}
