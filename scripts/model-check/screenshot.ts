import { readFile } from 'node:fs/promises';

import { foldText, LIMITS, type Message } from '@wingline/contracts';
import { distance } from 'fastest-levenshtein';

import type { Generate } from '../../apps/server/src/generation';
import shown from './screenshot.json';
import { explain, runTrial, type Finding } from './trial';

const MISREAD_LETTERS = 3;

function wasRead({ sender, text }: (typeof shown)[number], read: Message[]): boolean {
  const isAlike = (other: string) => distance(foldText(other), foldText(text)) <= MISREAD_LETTERS;
  return read.some(row => row.sender === sender && (row.text.includes(text) || isAlike(row.text)));
}

export async function checkScreenshot(
  generate: Generate,
  reader: 'model' | 'ocr'
): Promise<Finding> {
  const image = await readFile(new URL('screenshot.png', import.meta.url));
  const { answer, failure } = await runTrial(generate, { images: [image] });
  const title = `Screenshot, read by ${reader === 'ocr' ? 'OCR' : 'the model'}`;
  if (failure)
    return { result: 'failed', summary: `${title}: no answer.`, notes: [explain(failure)] };

  const missed = shown.filter(row => !wasRead(row, answer.messages ?? []));
  const cards = answer.suggestions?.length ?? 0;
  const summary = `${title}: ${shown.length - missed.length} of ${shown.length} messages, ${cards} of ${LIMITS.suggestions} cards.`;
  if (answer.refused)
    return { result: 'failed', summary, notes: ['It refused a chat about dogs.'] };
  if (missed.length) {
    const notes = missed.map(({ text }) => `Missed, or given to the wrong sender: ${text}`);
    const advice =
      reader === 'ocr'
        ? 'Add eng to OCR_LANGUAGES.'
        : 'Choose a better vision model, or set SCREENSHOT_READER=ocr.';
    return { result: 'failed', summary, notes: [...notes, advice] };
  }
  if (cards === LIMITS.suggestions && answer.coach) return { result: 'ok', summary, notes: [] };
  const advice = 'A card or the read of the chat is missing. A more capable model writes them all.';
  return { result: 'warning', summary, notes: [advice] };
}
