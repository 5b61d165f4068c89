import { isBlank } from '@wingline/contracts';

// A comma in brackets or in a number, as in "films (horror, mostly)" or "1,000", parts nothing.
const PUNCTUATION =
  /[,;，；、،](?![^()]{0,30}\)|\d{3}\b)|[\t•·・●◦|]|\s[+/–—-]\s|(?:^|\s)#(?=\p{L})/u;

/** These also occur inside an item, as in "AC/DC", so each counts only if it gives this many. */
const LESSER_SEPARATORS: [RegExp, number][] = [
  [/(?:^|\s)\d{1,2}(?:[.)]\s|\uFE0F?\u20E3)/, 2],
  [/(?<=\p{L}{4})[.!]\s/u, 2],
  [/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F|\u200D/u, 2],
  [/\s\s/, 3],
  [/\//, 3],
];

// A bullet is any sign that is no emoji. Numbers, letters and tick boxes mark items too.
const LIST_MARK =
  /^(?:(?:[-*+–—>‣\u2190-\u21ff\u25a0-\u25ff☐☑✓✔➤★]\uFE0F?|\[[ x]\]|\(?(?:\d{1,2}|[a-z])\)|\d{1,2}(?:\.(?!\d)| [-–](?= ))) ?){1,2}/u;
// The last "and" of a list may be that of "fish and chips". After an activity, it is not.
const PARTING_AND = /(?<=\p{L}{3}ing) and /u;
const CONJUNCTION = /^(?:and|&)(?: |$)/;
// Any other words before a colon may belong to the item, as in "Star Wars: Andor".
const HEADING =
  /^[^:]*:$|^(?:my )?(?:interests|hobbies|passions|likes)(?::| [-–] | are | include )|^i(?: like| love| enjoy|['’]?m into) /i;
const WRAPPING = /^["“'‘[](.*)["”'’\]]$|^([^.]*)(?:\.{1,3}|…)$/;
const unwrapped = (text: string) => text.replace(WRAPPING, '$1$2');

const partsOf = (text: string, separator: RegExp) =>
  text.split(separator).filter(part => !isBlank(part));

function itemsIn(line: string): string[] {
  const parts = partsOf(line.startsWith('#') ? line.replaceAll('#', ' #') : line, PUNCTUATION);
  const last = parts.at(-1) ?? '';
  if (parts.length > 1) return [...parts.slice(0, -1), ...partsOf(last, PARTING_AND)];
  for (const [separator, fewest] of LESSER_SEPARATORS) {
    const items = partsOf(last, separator);
    if (items.length >= fewest) return items;
  }
  return parts;
}

/** The items of a list as people write or paste one, without its heading, bullets and numbers. */
export function splitList(text: string): string[] {
  return partsOf(text.replaceAll('**', ''), /[\r\n\u2028]/)
    .map(line => line.trim().replace(LIST_MARK, '').replace(HEADING, ''))
    .flatMap(line => itemsIn(line.startsWith('[') ? unwrapped(line) : line))
    .map(item => item.replace(/\s+/g, ' ').trim().replace(CONJUNCTION, '').replace(LIST_MARK, ''))
    .map(unwrapped)
    .filter(item => !isBlank(item) && item !== 'etc');
}
