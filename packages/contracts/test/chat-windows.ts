import fc from 'fast-check';

import type { Message } from '../src';

/** Lines that start with ">" are the user's own. */
export const chat = (...lines: string[]): Message[] =>
  lines.map(line => ({
    sender: line.startsWith('>') ? 'me' : 'them',
    text: line.replace(/^>/, ''),
  }));

export const linesOf = (messages: readonly Message[]) =>
  messages.map(({ sender, text }) => (sender === 'me' ? `>${text}` : text));

export const SENTENCES = [
  'my greyhound stole a whole croissant this morning',
  'does he need a lawyer or is he pleading guilty',
  'I finally finished the puzzle that covered my table',
  'which city would you most like to wake up in',
  'the sofa got stuck halfway up the stairs',
  'we lost the pub quiz on a question about rivers',
  'my sister is teaching me to make proper dumplings',
  'that bookshop by the canal has a resident cat',
  'I burnt the first loaf but the second was decent',
  'night trains are the only civilised way to travel',
  'work sent me to a conference about spreadsheets',
  'there is a pottery class I keep meaning to try',
  'swimming outdoors in March was a terrible idea',
  'tell me your most controversial pizza opinion',
] as const;

const sender = fc.constantFrom('', '>');
const filler = fc.tuple(sender, fc.constantFrom('haha', 'ok', '😀')).map(parts => parts.join(''));

/**
 * A chat, and windows that cover it, shuffled. Short lines recur all through it. Each window starts
 * on a sentence, which the window before it also shows.
 */
export const chatInWindows = fc
  .array(
    fc.record({
      side: sender,
      fillers: fc.array(filler, { maxLength: 3 }),
      startsWindow: fc.boolean(),
      overshoot: fc.nat(6),
    }),
    { minLength: 1, maxLength: SENTENCES.length, size: 'max' }
  )
  .chain(turns => {
    const lines: string[] = [];
    const cuts: { at: number; overshoot: number }[] = [];
    turns.forEach(({ side, fillers, startsWindow, overshoot }, index) => {
      if (index === 0 || startsWindow) cuts.push({ at: lines.length, overshoot });
      lines.push(side + SENTENCES[index], ...fillers);
    });
    const windows = cuts.map(({ at }, index) => {
      const next = cuts[index + 1];
      return lines.slice(at, next && next.at + 1 + next.overshoot);
    });
    const shuffled = fc.shuffledSubarray(windows, { minLength: windows.length });
    return fc.record({ lines: fc.constant(lines), windows: shuffled });
  });
