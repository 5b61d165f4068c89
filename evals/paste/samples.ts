import { readFileSync } from 'node:fs';

const MESSAGE = /⟦(?:([^|⟧]{1,40})\|)?([^⟧]{1,400})⟧/g;

/**
 * A sample opens with `### Title | heading`, and marks each message as `⟦speaker|text⟧`. A `↩` is
 * where a bubble wraps: a line break in the paste, and a space in the message.
 */
export function samplesIn(set: 'tuning' | 'held-out') {
  const file = readFileSync(new URL(`${set}.txt`, import.meta.url), 'utf8');
  return file
    .split(/^### /m)
    .slice(1)
    .map(section => {
      const [firstLine = '', ...lines] = section.split('\n');
      const [title = '', heading = null] = firstLine.split(' | ');
      const marked = lines.join('\n');
      const messages = [...marked.matchAll(MESSAGE)].map(([, speaker = null, text = '']) => ({
        speaker,
        text: text.replaceAll('↩', ' '),
      }));
      return {
        title,
        heading,
        messages,
        paste: marked.replace(MESSAGE, '$2').replaceAll('↩', '\n'),
      };
    });
}
