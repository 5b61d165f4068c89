import { arrangementsFor, YEAR_FIRST_DAY, type StampedHeading } from './arrangements';
import { headerOf } from './frame';
import { furnitureOf, isLoneStamp } from './furniture';
import type { Cue, Layout } from './layout';
import { sampleOf, shapePattern, type Line } from './lines';
import type { ForEachSliced } from './slices';
import { isCapitalised, readsAsName, recurring } from './speakers';
import { followsClosely, hasOddMinute, isExported, patternOf } from './stamps';
import { CHAT_NOTICE, FILE_FURNITURE, FILE_TITLE, UNSENT } from './wording/exports';
import { unlistedPlaceholders } from './wording/media';

type HeadingAt = (index: number) => StampedHeading | null;
type Chat = NonNullable<ReturnType<typeof chatIn>>;

/** The layout of a paste whose messages carry a stamp and a name. Null for any other. */
export async function stampedLayout(lines: readonly Line[], forEach: ForEachSliced) {
  const chats: Chat[] = [];
  await forEach(arrangementsFor(lines), arrangement => {
    const chat = chatIn(lines, index => arrangement(lines, index));
    if (chat && chat.fit > (chats[0]?.fit ?? 0)) chats.unshift(chat);
  });
  return chats[0] ? layoutOf(lines, chats[0]) : null;
}

/** Tells an arrangement's headings from typed lines of the same shape, and says how well it fits. */
function chatIn(lines: readonly Line[], shapeAt: HeadingAt) {
  const sample = sampleOf(lines);
  const candidates = sample.flatMap(({ index }) => shapeAt(index) ?? []);
  const model = candidates.find(heading => heading.certain) ?? candidates[0];
  if (!model) return null;
  const regulars = recurring(candidates.map(heading => heading.speaker));
  const isExport = isExported(model.stamp);

  // In a log, a stamp that is vaguer than the first was typed or quoted by someone.
  const isQuoted = ({ source, stamp }: StampedHeading) =>
    source === 'log' &&
    (isExport ? !isExported(stamp) : stamp.gives === 'time' && model.stamp.gives !== 'time');
  const isMessage = (line?: Line) =>
    line && !shapeAt(line.index) && !(isLoneStamp(line) && hasOddMinute(line.stamp?.text));
  const headingAt: HeadingAt = index => {
    const heading = shapeAt(index);
    if (!heading || isQuoted(heading)) return null;
    const { certain, mark, speaker, text, span } = heading;
    if (!certain && model.certain && mark !== model.mark) return null;
    if (certain || regulars.has(speaker)) return heading;
    const isNewcomer = readsAsName(speaker.replace(', ', ' ')) && !opensMessage(shapeAt, index);
    return isNewcomer && (text || isMessage(lines[index + span])) ? heading : null;
  };

  const start = sample.find(({ index }) => headingAt(index))?.index ?? 0;
  const headings = sample.flatMap(({ index }) => {
    const heading = headingAt(index);
    const below = lines[index + (heading?.span ?? 0)];
    return heading && (heading.text || (heading.certain ? below : isMessage(below))) ? heading : [];
  });
  const isEvident = headings.some(({ certain, mark }) => certain || (mark.includes('—') && !start));
  // With a time on every bubble, a few short messages can pass for names, but most cannot.
  const timed = sample.filter(line => hasOddMinute(line.text.slice(-9))).length;
  // Screens that are pasted together each open with the status bar's clock and the same name.
  const areHeaders =
    start < headerOf(lines).end && headings.every(one => one.speaker === model.speaker);
  if (!isEvident && (areHeaders || !takeTurns(headings) || headings.length * 2 < timed))
    return null;

  // A chat may quote a longer one from another app, and the outer one opens the paste. A lone
  // heading with no date does not count, as it may be the tail of a message that was cut.
  const opensPaste =
    start === 0 || patternOf(lines[0]?.stamp?.text) === patternOf(model.stamp.text);
  const isOuter = (isExport ? opensPaste : start === 0) && (headings.length > 1 || isExport);
  return { headingAt, headings, model, start, fit: headings.length + (isOuter ? lines.length : 0) };
}

/** Unlike a timetable's entries, people speak more than once, or at times that are not round. */
function takeTurns(headings: readonly StampedHeading[]): boolean {
  const speakers = new Set(headings.map(heading => heading.speaker)).size;
  if (headings.length !== 2) return speakers > 1 && headings.length > speakers;
  return (
    headings.every(
      ({ speaker, text }) => !text || (readsAsName(speaker) && isCapitalised(speaker))
    ) &&
    headings.some(
      ({ stamp, text }) => hasOddMinute(stamp.text) || (!text && stamp.gives !== 'time')
    )
  );
}

/** Whether a line comes straight after a heading that has no text of its own. */
const opensMessage = (headingAt: HeadingAt, index: number) =>
  [1, 2, 3, 4].some(n => headingAt(index - n)?.span === n && !headingAt(index - n)?.text);

const LONGEST_TITLE = 8;
const COLUMN_NAMES = /^"?(?:Date|Time)[^\t,;]{0,20}[\t,;]\S/i;
const OPENING = shapePattern(/[[(]?§(?:[\])\t]| [-–] |[,:]? )/.source);
const openingOf = ({ shape, stamp }: Line) =>
  OPENING.exec(shape)?.[0].concat(patternOf(stamp?.text));

function layoutOf(lines: readonly Line[], { headingAt, headings, model, start }: Chat): Layout {
  const isWindow = model.source === 'window';
  const openings = new Set(sampleOf(lines).map(line => headingAt(line.index) && openingOf(line)));
  const placeholders = unlistedPlaceholders(headings.map(heading => heading.text));
  const hasDayLines =
    model.source !== 'log' || model.stamp.gives === 'time' || /^., /.test(model.mark);
  const top = start <= LONGEST_TITLE ? lines.slice(0, start) : [];
  const title = top.flatMap(line => FILE_TITLE.exec(line.text)?.slice(1) ?? []).find(Boolean);
  const header = title ? { title, end: start } : headerOf(isWindow ? top : []);
  const speakers = new Set(headings.map(heading => heading.speaker));
  const opener = lines.slice(-1).every(isLoneStamp) && top.find(line => readsAsName(line.text));
  let latestStamp = '';

  /** A line with a stamp like the chat's own, but no name. */
  const isNotice = (line: Line) => {
    const opening = openingOf(line);
    if (!opening || line.stamp?.gives === 'time')
      return opening && (opening.includes('\t') || UNSENT.test(line.text));
    return openings.has(opening) || CHAT_NOTICE.test(line.shape.replace(OPENING, '').trim());
  };
  const isAside = (line: Line) => {
    const { kind, weight = 0 } = (isWindow || line.stamp ? furnitureOf(line) : null) ?? {};
    const [{ text }, next] = [line, lines[line.index + 1]];
    if (kind === 'clock') return isWindow && (text[0] === '[' || followsClosely(latestStamp, text));
    if ((isWindow && weight > 0) || FILE_FURNITURE.test(text)) return true;
    const below = next && headingAt(next.index);
    const isAvatar = below?.span === 2 && text === below.speaker.replace(/(\S)\S* ?/g, '$1');
    const isDay = kind === 'stamp' ? /\d/.test(text) || !model.certain : YEAR_FIRST_DAY.test(text);
    return (
      isAvatar || (hasDayLines && isDay && (!next || below || line.index < start || isNotice(next)))
    );
  };
  const cueOf = (line: Line): Cue | null => {
    const heading = headingAt(line.index);
    latestStamp = heading?.stamp.text ?? latestStamp;
    if (heading) return placeholders.has(heading.text) ? { ...heading, text: '' } : heading;
    const namesColumns = model.source === 'table' && start === 1 && COLUMN_NAMES.test(line.text);
    if (line.index < header.end || namesColumns || isNotice(line)) return 'notice';
    // Where stamps close the messages, the first name has none above it.
    const isFirstName = line.index < start && (speakers.has(line.text) || line === opener);
    if (isFirstName && isWindow) return { ...model, speaker: line.text, span: 1, text: '' };
    return isAside(line) && !opensMessage(headingAt, line.index) ? 'aside' : null;
  };
  return { cueOf, title: header.title, namesAreGuessed: false };
}
