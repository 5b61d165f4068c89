import { LIMITS } from '@wingline/contracts';

// A text field does not say that it was pasted into, so that is told from how its text changed.

const COMPARED_CHARS = 200;
const STAMPED_LINE = /\d[:.]\d\d[^:]{1,60}: \S/;
const CARRIES_ON_A_LINE = /^[ ,.!?']/;

const countLines = (text: string) => text.split(/[\r\n]+/).filter(line => line.trim()).length;

/** The part of `after` that lies between the start and the end that it shares with `before`. */
function changedPart(before: string, after: string): string {
  const most = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < most && before[start] === after[start]) start += 1;
  while (end < most - start && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  return after.slice(start, after.length - end);
}

/** Whether one edit put a chat into a field, as opposed to a few letters or one message. */
export function isBulkPaste(before: string, after: string): boolean {
  const added = changedPart(before, after);
  if (added.trim().length <= 1) return false;
  return (
    added.length > LIMITS.messageChars ||
    countLines(added) > 1 ||
    (/[\r\n]/.test(added) && countLines(after) > Math.max(1, countLines(before))) ||
    (STAMPED_LINE.test(added) && !STAMPED_LINE.test(before))
  );
}

/** Parts a pasted chat from any text of the field's that it was put before or after. */
export function splitEdit(before: string, after: string): { pasted: string; kept: string } {
  const rest = after.slice(before.length);
  if (after.startsWith(before) && !CARRIES_ON_A_LINE.test(rest))
    return { pasted: rest, kept: before };
  if (after.endsWith(before))
    return { pasted: after.slice(0, after.length - before.length), kept: before };
  return { pasted: after, kept: '' };
}

/** Completes a full field's text from the paste that filled it. Null if that was other text. */
export function completePaste(cut: string, clipboard: string): string | null {
  const [field = '', copied = ''] = [cut, clipboard].map(text => text.replace(/\r\n?/g, '\n'));
  const start =
    copied.length > COMPARED_CHARS ? field.indexOf(copied.slice(0, COMPARED_CHARS)) : -1;
  return start < 0 ? null : field.slice(0, start) + copied;
}
