/** Text selected from a screenshot or a window holds the app's furniture among the messages. */

import { areTimed, splitTime, wrappedIn } from './bubbles';
import { footerStart, headerOf, repeatsHeader } from './frame';
import { furnitureOf, isLoneStamp, matchNamedIn, SURE } from './furniture';
import { sampleOf, withShape, type Line } from './lines';
import { hasOddMinute } from './stamps';

/** The weight of the signs that a paste is a screen's. */
function evidenceIn(header: readonly Line[], title: string | null, body: readonly Line[]): number {
  const beside = header.filter(line => line.text !== title).length;
  const found = body.flatMap(line => furnitureOf(line) ?? []);
  const evidence = found.reduce(
    (sum, { weight }) => sum + weight,
    title ? beside : Math.sign(beside)
  );

  // Lines such as "Sent" can tip the balance, but never add up to a screen. Nor can they tip a
  // "Delivered", which may be an answer too, unless a stamp opens the paste.
  const opening = body[0] && isLoneStamp(body[0]) ? body[0].stamp : null;
  const restsOnAWord =
    !beside && body.every(line => !furnitureOf(line)?.weight || line.text === 'Delivered');
  const tips = found.some(({ kind, weight }) => !weight && kind !== 'clock' && kind !== 'weekday');
  const opensAsAnApp = opening?.gives === 'dated' && /(?:\d\d:\d\d| [AP]M)$/.test(opening.text);
  return evidence + Number(opensAsAnApp || (tips && (!restsOnAWord || !!opening)));
}

/** People speak to their match, so `Start the chat with Sam` is the app speaking of them. */
const speaksOf = (title: string | null, text: string) =>
  text.endsWith(` with ${title}`) && /^[A-Z][a-z]{3,9} (?:the|a|your) \S+ with /.test(text);

/** Gives what a person wrote on each line, which is all of it unless the paste is a screen's. */
export function withoutFurniture(lines: readonly Line[]) {
  const { end, title } = headerOf(lines);
  const body = sampleOf(lines).slice(end);
  const evidence = evidenceIn(lines.slice(0, end), title, body);
  const dayStamp = body.find(line => isLoneStamp(line) && furnitureOf(line)?.weight === SURE);
  // An app that stamps the day and time between bubbles does not also time each one.
  const timesBubbles = areTimed(
    title ? body : sampleOf(lines),
    dayStamp ? 0 : evidence - Number(!title)
  );
  if (!timesBubbles && evidence < SURE) {
    return { title: null, typedIn: (line: Line) => line.text, wrapped: new Set<number>() };
  }

  const footer = footerStart(lines);
  const inBubble = (line: Line) => {
    const text = timesBubbles ? splitTime(line).words : line.text;
    const inner = text === line.text ? null : furnitureOf(withShape({ ...line, text }, line.index));
    return inner?.kind === 'notice' || speaksOf(title, text) ? '' : text;
  };
  const typedIn = (line: Line) => {
    const { index, text, stamp } = line;
    if (index < end || index >= footer || (title && repeatsHeader(lines, end, line))) return '';
    const kind = furnitureOf(line)?.kind;
    if (!kind) return inBubble(line);
    // "7:30" and "Friday" are messages unless this screen writes its own stamps that way.
    const isDay = stamp?.gives === 'day' && kind !== 'receipt' && kind !== 'notice';
    if (isDay && (dayStamp || /^[\d/-]{3,5}$|^[a-z]\D*$/.test(text))) return text;
    if ((kind !== 'clock' && kind !== 'weekday') || hasOddMinute(text)) return '';
    if (timesBubbles) return furnitureOf(lines[index + 1])?.kind === 'clock' ? text : '';
    if (isDay) return lines[index - 1]?.text.endsWith('?') ? text : '';
    if (dayStamp && dayStamp.text.endsWith('M') !== text.endsWith('M')) return text;
    return (kind === 'clock' ? /[^M]$/ : / at |^[a-z]/).test(text) ? text : '';
  };
  const isWhole = end + body.length === lines.length;
  return {
    title: title ?? body.map(matchNamedIn).find(Boolean) ?? null,
    typedIn,
    wrapped: wrappedIn(isWhole ? lines.map(typedIn) : []),
  };
}
