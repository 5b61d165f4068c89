import { detect, toISO2 } from 'tinyld/light';

import { widthOf } from '../geometry';
import type { Language } from '../languages';
import { confidenceOf, textOf, type Word } from '../page';
import type { Ink } from './ink';
import { createRecogniser, type Recogniser } from './recogniser';

export type LinesReader = (inks: Ink[]) => Promise<Word[][]>;

/** How many lines another language is tried on before the rest are read in it. */
const SAMPLE_LINES = 3;
/** The strength below which text is an app's label. */
const GREY_TEXT = 0.68;
const WORD = /\p{L}{2}/u;
const ACCENT = /[\p{M}ßæøł¿¡]/u;
const PHRASE = /\p{L}{2}\S* \S+ \p{L}{2}/u;
/** Below this, the first language's reading says nothing about what language the text is in. */
const LEGIBLE = 0.8;
/** A model that has no accents is sure of "manana", so the text's own language wins near ties. */
const OWN_LANGUAGE_EDGE = 0.05;

/** An accent that a model lacks lowers its confidence in that word. */
const doubt = (words: Word[]) =>
  PHRASE.test(textOf(words)) ? 1 - Math.min(...words.map(word => word.confidence)) : 0;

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

  /** Each line votes, but not the app's labels, which are often in another language. */
  function byWording(lines: Word[][]) {
    const only = [first, ...others].map(({ code }) => toISO2(code));
    const phrases = lines
      .filter(words => words.some(word => word.strength > GREY_TEXT))
      .map(textOf)
      .filter(text => PHRASE.test(text));
    const votes = phrases.map(text => detect(text, { only })).filter(Boolean);
    const votesFor = ({ code }: Language) => votes.filter(vote => vote === toISO2(code)).length;
    const [favourite] = others.toSorted((a, b) => votesFor(b) - votesFor(a));
    return favourite && votesFor(favourite) >= Math.max(1, votesFor(first)) ? favourite : undefined;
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
    const lines = inks.map(ink => ({ ink, words: readFirst(ink) }));
    const readings = lines.map(line => line.words);
    const script = confidenceOf(readings.flat()) < LEGIBLE ? await byTrial(inks) : undefined;
    const language = script ?? byWording(readings);
    if (!language) return readings;

    const read = await recogniserFor(language);
    const doubtfulFirst = lines
      .filter(({ words }) => script || WORD.test(textOf(words)))
      .sort((a, b) => doubt(b.words) - doubt(a.words));
    let isWorthwhile = script !== undefined;
    for (const [index, line] of doubtfulFirst.entries()) {
      if (index >= SAMPLE_LINES && !isWorthwhile) break;
      const words = read(line.ink);
      if (confidenceOf(words) + OWN_LANGUAGE_EDGE < confidenceOf(line.words)) continue;
      line.words = words;
      isWorthwhile ||= ACCENT.test(textOf(words).normalize('NFD'));
    }
    return lines.map(line => line.words);
  };
}
