import { typedInLine, typedInLineDesktop, UNSENT } from '../appText/line';
import { NOTICE, type Cue, type Format, type FormatFor } from '../format';
import { isLeadIn } from '../leadIns';
import { textAt, type Line } from '../lines';
import { isCapitalised } from '../speakers';
import { isClockTime, isDate } from '../timestamps';

// Some text fields turn a tab into several spaces.
const COLUMNS = /^(.{4,16}?)(?:\t| {2,8})(?:(.{0,70}?)(?:\t| {2,8}))?/;
const DESKTOP_DAY = /^\d{4}[./-]\d\d?[./-]\d\d?[ (（][^\s\d]{1,16}$/;
const DESKTOP_TIME = /^\d\d:\d\d /;
const MOST_NAME_WORDS = 3;

/** The file's title with the date it was saved, and the date above each day. */
function titleOrDayAt(text: string, index: number, lines: readonly Line[]): Cue | null {
  const below = textAt(lines, index + 1);
  if (/^(?:\[LINE\]|Chat history (?:with|in) )/.test(text) && textAt(lines, index - 1) === '') {
    return { kind: 'notice', span: /^\D{2,30}[:：].{0,20}\d/.test(below) ? 2 : 1 };
  }
  const opensDay = textAt(lines, index - 1) === '' && isDate(text) && COLUMNS.test(below);
  return opensDay || DESKTOP_DAY.test(text) ? NOTICE : null;
}

/** Time, name and message in columns, as LINE exports on a phone. */
export const linePhone: Format = {
  cueAt(text, index, lines) {
    const [start = '', time = '', speaker] = COLUMNS.exec(text) ?? [];
    if (!isClockTime(time)) return titleOrDayAt(text, index, lines);
    const hasTabs = start.includes('\t');
    if (!speaker) return hasTabs ? NOTICE : null;
    const certain = hasTabs || isDate(textAt(lines, index - 1));
    return { kind: 'heading', speaker: speaker.trim(), text: text.slice(start.length), certain };
  },
  typedText: typedInLine,
};

const wordsAfterTime = (text: string) =>
  text.replace(DESKTOP_TIME, '').split(' ', MOST_NAME_WORDS + 1);

/** Only a space ends a name, so it is the words that all of one person's lines begin with. */
function sharedName([first = [], ...others]: readonly string[][]): string {
  const isInName = (word: string, position: number) =>
    /^[^a-z\d].|^[^ -~]/.test(word) &&
    [first, ...others].every(words => words[position] === word && position < words.length - 1);
  const end = first.findIndex((word, position) => position > 0 && !isInName(word, position));
  return first.slice(0, Math.max(end, 1)).join(' ');
}

/** `18:03 Sam hi` below `2027.01.04 Monday`, as LINE saves on a computer. */
export const lineDesktop: FormatFor = sample => {
  const hasDays = sample.some(({ text }) => DESKTOP_DAY.test(text));
  const linesByFirstWord = new Map<string | undefined, string[][]>();
  for (const { text } of hasDays ? sample : []) {
    if (!DESKTOP_TIME.test(text) || UNSENT.test(text)) continue;
    const words = wordsAfterTime(text);
    linesByFirstWord.set(words[0], [...(linesByFirstWord.get(words[0]) ?? []), words]);
  }
  const names = [...linesByFirstWord.values()].filter(lines => lines.length > 1).map(sharedName);

  return {
    cueAt(text, index, lines) {
      if (!hasDays) return null;
      if (!DESKTOP_TIME.test(text)) return titleOrDayAt(text, index, lines);
      if (UNSENT.test(text)) return NOTICE;
      const rest = text.replace(DESKTOP_TIME, '');
      const [firstWord = ''] = wordsAfterTime(text);
      const newcomer = rest !== firstWord && isCapitalised(firstWord) && !isLeadIn(firstWord);
      const speaker = names.find(name => rest.startsWith(`${name} `)) ?? (newcomer && firstWord);
      if (!speaker) return null;
      return { kind: 'heading', speaker, text: rest.slice(speaker.length + 1), certain: true };
    },
    typedText: typedInLineDesktop,
  };
};
