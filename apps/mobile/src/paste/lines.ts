export interface Line {
  /** What a person sees: trimmed, with plain spaces and no invisible marks. */
  text: string;
  raw: string;
}

// Joiners and variation selectors are absent: emoji, Persian and Indic scripts need them.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
// eslint-disable-next-line no-control-regex -- a terminal's colour codes, and stray control codes
const CONTROL = /\x1b\[[\d;]{0,20}m|[\0-\x08\x0e-\x1f\x7f]/g;
const UNUSUAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f]/g;

export function visibleText(raw: string): string {
  return raw.replace(INVISIBLE, '').replace(CONTROL, '').replace(UNUSUAL_SPACE, ' ').trim();
}

/** One line at a time, so that a long export is never split in a single go. */
export function* linesOf(paste: string): Generator<Line> {
  const lineBreak = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/g;
  for (let start = 0; start < paste.length;) {
    const found = lineBreak.exec(paste);
    const raw = paste.slice(start, found?.index);
    yield { text: visibleText(raw), raw };
    start = found ? lineBreak.lastIndex : paste.length;
  }
}

/** Without the Markdown fence that comes along when a chat is copied out of a note or a post. */
export function withoutFence(lines: readonly Line[]): readonly Line[] {
  if (!/^```\w{0,12}$/.test(textAt(lines, 0))) return lines;
  let last = lines.length - 1;
  while (textAt(lines, last) === '') last -= 1;
  return last > 1 && textAt(lines, last) === '```' ? lines.slice(1, last) : lines;
}

/** Empty past either end. */
export function textAt(lines: readonly Line[], index: number): string {
  return lines[index]?.text ?? '';
}

export function joinLines(lines: readonly string[]): string {
  return lines.join('\n').trim();
}

/** Drops the opening lines that are blank or that `isDropped` picks. */
export function dropLeading(
  lines: readonly string[],
  isDropped: (line: string) => boolean
): string[] {
  const start = lines.findIndex(line => line !== '' && !isDropped(line));
  return start < 0 ? [] : lines.slice(start);
}
