import { detect, toISO2 } from 'tinyld/light';

import { widthOf } from '../geometry';
import type { Language } from '../languages';
import { confidenceOf, textOf, type Word } from '../page';
import type { Ink } from './ink';
import { createRecogniser, type Recogniser } from './recogniser';

export type LinesReader = (inks: Ink[]) => Promise<Word[][]>;

const SAMPLE_LINES = 2;
/** Below this, the first language's reading says nothing about what language the text is in. */
const LEGIBLE = 0.7;
/** A model that has no accents is sure of "manana", so the text's own language wins near ties. */
const OWN_LANGUAGE_EDGE = 0.05;

/** Reads in the first language, then again in another when the text turns out to be in that one. */
export async function createLinesReader([first, ...others]: [
  Language,
  ...Language[],
]): Promise<LinesReader> {
  const readFirst = await createRecogniser(first.file);
  // Each language needs an engine of its own, so only the latest is kept.
  let latest: { file: string; read: Recogniser } | undefined;
  async function recogniserFor({ file }: Language) {
    if (latest?.file !== file) latest = { file, read: await createRecogniser(file) };
    return latest.read;
  }

  function byWording(words: Word[]) {
    const only = [first, ...others].map(({ code }) => toISO2(code));
    const detected = detect(textOf(words), { only });
    return others.find(({ code }) => toISO2(code) === detected);
  }

  async function byTrial(inks: Ink[]) {
    const sample = inks.toSorted((a, b) => widthOf(b) - widthOf(a)).slice(0, SAMPLE_LINES);
    // The bundled languages share a script, so where one finds nothing the rest will too.
    for (const language of others.filter(({ isBundled }) => !(isBundled && first.isBundled))) {
      if (confidenceOf(sample.flatMap(await recogniserFor(language))) >= LEGIBLE) return language;
    }
    return undefined;
  }

  return async inks => {
    const lines = inks.map(readFirst);
    const words = lines.flat();
    const language =
      (confidenceOf(words) < LEGIBLE ? await byTrial(inks) : undefined) ?? byWording(words);
    if (!language) return lines;
    const readAgain = await recogniserFor(language);
    return inks.map((ink, index) => {
      const [before, after] = [lines[index] ?? [], readAgain(ink)];
      return confidenceOf(after) + OWN_LANGUAGE_EDGE >= confidenceOf(before) ? after : before;
    });
  };
}
