/** What stands above and below the chat on a screen. */

import { furnitureOf } from './furniture';
import type { Line } from './lines';
import { AGE, isCapitalised, readsAsName, senderNamed } from './speakers';
import { AT, CLOCK } from './wording/calendar';
import { CHROME } from './wording/screens';

const [LONGEST_HEADER, LONGEST_FOOTER] = [14, 50];
const BETWEEN_BUTTONS = /^(?:[<‹←〈] ?(?:\d{1,3} )?)?(.{0,60}?)(?: ?[>›〉]| [.•…⋮]{1,3})?$/;
const INITIALS = /^[A-Z]{1,2}$/;
const HANDLE = /^@?[a-z\d]{1,20}[._][a-z\d._]{1,20}$/;
/** Any carrier or icon, beside the network or the battery. */
const STATUS_BAR = /^(?:[^a-z\s]\S{0,15} ){1,3}(?:[345]G\+?|LTE|Wi-?Fi|\d{1,3}%)$/;
/** "Last seen today at 21:40", in any language. */
const LAST_SEEN = new RegExp(`^[^A-Z].{8,40} ${AT} ${CLOCK}$`);

const isChrome = (line?: Line) => !!line && CHROME.test(line.text.replace(/^\d\d?:\d\d /, ''));
const isTabOrPresence = (line?: Line) => isChrome(line) && /[a-z]{4}/i.test(line?.text ?? '');
const squashed = (name: string) => name.toLowerCase().replaceAll(' ', '');

/** The status bar, name and tabs that open a screen. A name counts only beside other furniture. */
export function headerOf(lines: readonly Line[]): { end: number; title: string | null } {
  let end = 0;
  let title: string | null = null;
  for (const [index, line] of lines.slice(0, LONGEST_HEADER).entries()) {
    const kind = furnitureOf(line)?.kind;
    if (kind === 'receipt' || (kind === 'clock' && title)) break;
    if (kind && kind !== 'clock') return { end: title || end ? index : 0, title };
    const name = BETWEEN_BUTTONS.exec(line.text)?.[1] ?? '';
    const isUnderName = lines[index - 1]?.text === title && line.stamp?.gives === 'dated';
    const isStatus = title ? isUnderName && LAST_SEEN.test(line.text) : STATUS_BAR.test(line.text);
    const isFixture = kind === 'clock' || isStatus || isChrome(line);
    const headsTabs = !title && isTabOrPresence(lines[index + 1]);
    const isAlias =
      HANDLE.test(name) || (title ? squashed(name) === squashed(title) : INITIALS.test(name));
    if (!isFixture && (headsTabs || !isAlias)) {
      const isName = [name, name.split(/[ ,]/)[0] ?? ''].every(readsAsName) && !senderNamed(name);
      if (title || !isName || !(headsTabs || isCapitalised(name))) break;
      title = name.replace(AGE, '');
    }
    if (isFixture || end > 0 || name !== line.text) end = index + 1;
  }
  return { end, title: end > 0 ? title : null };
}

/** Whether a line is in a later copy of the header, as when several screens are pasted together. */
export function repeatsHeader(lines: readonly Line[], end: number, { index }: Line): boolean {
  // The clock and the battery may have moved on.
  const isAlike = (a?: Line, b?: Line) =>
    a?.shape === b?.shape || [a, b].every(line => /^\d{1,3}%?$/.test(line?.text ?? ''));
  const header = end > 1 ? lines.slice(0, end) : [];
  return header.some((_, place) =>
    header.every((line, n) => isAlike(line, lines[index - place + n]))
  );
}

/** The keyboard's first row, read as one line or key by key. */
const TOP_KEYS = /^(?:qwert|azert)/;
const SUGGESTED_WORDS = 3;

/** Where the typing box starts, with its buttons or the keyboard. */
export function footerStart(lines: readonly Line[]): number {
  const foot = lines.slice(1).slice(-LONGEST_FOOTER);
  const keysFrom = (at: number) =>
    foot.slice(at, at + 5).map(line => squashed(line.text.slice(0, 20)));
  const keyboard = foot.find((_, at) => TOP_KEYS.test(keysFrom(at).join('')) && foot[at + 2]);
  // With no hint in the box, only a receipt shows where the messages end and suggested words begin.
  const receipt = keyboard && lines[keyboard.index - SUGGESTED_WORDS - 1];
  const belongs = (line: Line) =>
    isChrome(line) ||
    (keyboard &&
      line.index >= keyboard.index - SUGGESTED_WORDS &&
      !line.stamp &&
      !/[a-z]{3} [a-z]{3}/.test(line.text));
  const first = [
    foot.findLast(line => furnitureOf(line)?.kind === 'hint'),
    furnitureOf(receipt)?.kind === 'receipt' ? receipt : keyboard,
  ].find(line => line && lines.slice(line.index + 1).every(belongs));
  if (!first) return lines.length;
  return first.index - Number(/^(?:GIF|\+)$/.test(lines[first.index - 1]?.text ?? ''));
}
