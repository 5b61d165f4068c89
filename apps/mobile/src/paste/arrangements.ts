import { furnitureOf } from './furniture';
import type { Heading, Source } from './layout';
import { sampleOf, shapePattern, type Line } from './lines';
import { couldBeName, isFullName, readsAsName } from './speakers';
import { hasSeconds, type Stamp } from './stamps';
import { GROUP_CHANGE, NAME_TRIMMINGS, UNSENT } from './wording/exports';
import { isLeadIn } from './wording/leadIns';

export interface StampedHeading extends Required<Heading> {
  speaker: string;
  /** Nobody would type this by chance, so one is enough to show that the paste is a chat. */
  certain: boolean;
}

const CERTAIN_IF = {
  always: () => true,
  dated: ({ gives }: Stamp) => gives === 'dated' || gives === 'full',
  full: ({ gives }: Stamp) => gives === 'full',
  seconds: ({ text }: Stamp) => hasSeconds(text),
  never: () => false,
};

const LABEL = /(?!\*\*\* )([^\t]{0,100}?)(?::(?:\s|$|(?=[^\s\d/():]{2}))|：)/.source;
const NAME = /((?:[^:—\n§¤]|:\S){1,70}?)/.source;
const LONGEST_HEADING = { lines: 12, chars: 240 };

type Shape = [pattern: RegExp, certainIf: keyof typeof CERTAIN_IF];

/** Finds headings of any of the shapes. In each, `§` is the stamp and the one group is the name. */
function arrangement(source: Source, ...shapes: Shape[]) {
  const depth = shapes.some(([shape]) => shape.source.includes('\\n')) ? LONGEST_HEADING.lines : 1;
  const patterns = shapes.map(([shape, certainIf]) => ({
    pattern: shapePattern(shape.source.replace('LABEL', () => LABEL).replace('NAME', NAME)),
    isCertain: CERTAIN_IF[certainIf],
  }));
  return (lines: readonly Line[], index: number): StampedHeading | null => {
    const nearby = index < 0 ? [] : lines.slice(index, index + depth);
    if (!nearby.some(line => line.stamp)) return null;
    const joined = nearby.map(line => line.shape.slice(0, LONGEST_HEADING.chars)).join('\n');
    const fitting = patterns.find(({ pattern }) => pattern.test(joined));
    if (!fitting) return null;
    const [whole = '', name = ''] = fitting.pattern.exec(joined) ?? [];
    const speaker = name
      .replace(/^~ ?(?=.)/, '')
      .replace(NAME_TRIMMINGS, '')
      .trim();
    const [mark, span] = [whole.replace(name, ''), whole.split('\n').length];
    const stamp = nearby.find(line => line.stamp)?.stamp;
    if (!stamp || !couldBeName(speaker) || GROUP_CHANGE.test(speaker)) return null;
    // Little sets a window's headings apart from its messages, so more is asked of the name.
    const isWindow = source === 'window';
    const certain = fitting.isCertain(stamp) && !(isWindow && isLeadIn(speaker));
    const isDoubtful =
      !certain && !mark.includes('—') && !readsAsName(speaker) && !isFullName(speaker);
    if (isWindow && (isDoubtful || furnitureOf(nearby.find(line => line.text.includes(name)))))
      return null;
    const text = nearby[0]?.shape.slice(whole.length).trim() ?? '';
    return { source, speaker, text, stamp, mark, span, certain };
  };
}

/** The orders in which a stamp, a name and a message can stand. On a tie, the earlier wins. */
const ARRANGEMENTS = {
  columns: arrangement(
    'table',
    [/§\t([^\t]{1,70})\t(?:\+\d{7,15}\t)?/, 'always'],
    [/§(?: {3,8}| \| )(\S.{0,70}?)(?: {3,8}| \| )/, 'always'],
    [/§ {2}(\S.{0,70}?) {2}/, 'full'],
    [/"?§"?[,;] ?"?([^,;:"]{1,70})"?[,;] ?(?:"?\+?\d{7,15}"?[,;])?/, 'full']
  ),
  stampNameMessage: arrangement(
    'log',
    [/\[?§\]? <([^<>]{1,70})>(?: |$)/, 'always'],
    [/\[§\](?: -(?= )|:)? ?LABEL/, 'always'],
    [/§[,;]([^\s:][^:,;]{0,70}):/, 'full'],
    [/(?:\(§\)|§(?: [-–—|]|[,;:])?)\sLABEL/, 'full']
  ),
  nameStampMessage: arrangement(
    'log',
    [/\[([^\]]{1,70})\] \[§\](?: |$)/, 'always'],
    [/(.{1,130}?), {1,4}\[§\]:?(?: |$)/, 'always'],
    [/NAME [[(]§[\])] ?:(?: |$)/, 'full']
  ),
  fields: arrangement('log', [
    /(?=From|Type)(?:From: NAME(?: \(.*\))?\n)?(?:(?:To|Type): .*\n){0,2}(?:Sent|Date): §(?:\n(?:Received|Attachment|Reaction): .*)*/,
    'full',
  ]),
  stampBesideName: arrangement(
    'window',
    [/\[§\] NAME(?=\n(?!\[§))/, 'full'],
    [/§ (?:[-–—|] )?NAME(?=\n(?!§.))/, 'never']
  ),
  nameBesideStamp: arrangement(
    'window',
    [/NAME(?:\n(?:APP|BOT|OP|Role icon, .*))?\s{1,3}—\s{1,3}[§¤]$/, 'dated'],
    [/NAME(?:(?: [-–·•|] |,? {0,8}|\t)[[(]?§[\])]?(?::?$|: |\t)| [-–] ¤$)/, 'seconds']
  ),
  stampAboveName: arrangement('window', [/§(?: \(.{9,120}\))?\nNAME$/, 'seconds']),
  nameAboveStamp: arrangement('window', [/NAME\n§$/, 'never']),
};

export const YEAR_FIRST_DAY = /^\d{4}[./-]\d\d?[./-]\d\d?[ (（][^\s\d]{1,16}$/;

/** Adds `18:03 Sam Lee hi` below a date, where a name is the words that open all of one's lines. */
export function arrangementsFor(lines: readonly Line[]) {
  const texts = sampleOf(lines).map(line => line.text);
  if (!texts.some(text => YEAR_FIRST_DAY.test(text))) return Object.values(ARRANGEMENTS);
  const rows = texts
    .filter(text => /^\d\d:\d\d \S{1,40} /.test(text) && !UNSENT.test(text))
    .map(text => text.split(' ', 5).slice(1, -1));
  const names = rows.flatMap(row => {
    const own = rows.filter(other => other[0] === row[0]);
    const endsName = (word: string, n: number) =>
      n > 0 &&
      (!/^(?:[^a-z\d].|[^ -~]).{0,40}$/.test(word) || own.some(other => other[n] !== word));
    return own.length > 1 ? row.slice(0, [...row, ''].findIndex(endsName)).join(' ') : [];
  });
  const known = [...new Set(names)].map(name => `${name.replace(/[^\w ]/g, '\\$&')}|`).join('');
  const unpunctuated = arrangement('window', [
    new RegExp(`§ (${known}[^\\sa-z\\d]\\S{0,40}) `),
    'always',
  ]);
  return [...Object.values(ARRANGEMENTS), unpunctuated];
}
