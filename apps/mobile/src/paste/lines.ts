import { stampIn, type Stamp } from './stamps';

export interface Line {
  index: number;
  /** What a person sees: trimmed, with plain spaces and no invisible marks. */
  text: string;
  raw: string;
  blanksAbove: number;
  stamp: Stamp | null;
  /** The text with one control code in place of its stamp, for `shapePattern` to match. */
  shape: string;
}

// Joiners and variation selectors are absent: emoji, Persian and Indic scripts need them.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
// eslint-disable-next-line no-control-regex -- a terminal's colour codes, and stray control codes
const CONTROL = /\x1b\[[\d;]{0,20}m|[\0-\x08\x0e-\x1f\x7f]/g;
const UNUSUAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f]/g;
const [TIME_CODE, DAY_CODE] = ['\x01', '\x02'];
const SIGNS: Record<string, string> = { '§': TIME_CODE, '¤': DAY_CODE, $: '(?=\n|$)' };
const SAMPLED = 150;

export function visibleText(raw: string): string {
  return raw.replace(INVISIBLE, '').replace(CONTROL, '').replace(UNUSUAL_SPACE, ' ').trim();
}

/** One line at a time, so that a long export is never split in a single go. */
export function* linesOf(paste: string) {
  const lineBreak = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/g;
  for (let start = 0, blanksAbove = 0; start < paste.length;) {
    const found = lineBreak.exec(paste);
    const raw = paste.slice(start, found?.index);
    const text = visibleText(raw);
    yield { text, raw, blanksAbove };
    blanksAbove = text ? 0 : blanksAbove + 1;
    start = found ? lineBreak.lastIndex : paste.length;
  }
}

export function withShape(line: Pick<Line, 'text' | 'raw' | 'blanksAbove'>, index: number): Line {
  const { text, raw, blanksAbove } = line;
  const stamp = stampIn(text);
  const code = stamp?.gives === 'day' ? DAY_CODE : TIME_CODE;
  const shape =
    stamp && text.slice(0, stamp.start) + code + text.slice(stamp.start + stamp.text.length);
  return { index, text, raw, blanksAbove, stamp, shape: shape ?? text };
}

/** Matches the start of a shape. `§` stands for a stamp with a time, and `¤` for a day alone. */
export const shapePattern = (source: string) =>
  new RegExp(`^(?:${source.replace(/[§¤]|(?<!\\)\$/g, sign => SIGNS[sign] ?? sign)})`);

/** The lines from which a paste's layout is learnt. */
export const sampleOf = (lines: readonly Line[]) =>
  lines.length > 2 * SAMPLED ? [...lines.slice(0, SAMPLED), ...lines.slice(-SAMPLED)] : lines;
