import { foldText } from '@wingline/contracts';

import { countLetters } from '../page';

const anyOf = (...groups: string[]) => `(?:${groups.join('|')})`;

const CLOCK = String.raw`\d{1,2}[:.] ?\d\d(?::\d\d)?(?: ?[ap]\.? ?m\b\.?)?|\d{3,4} ?[ap]m\b`;
const MONTH =
  anyOf('jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec') +
  '(?:r?uary|ch|il|e|y|ust|ember|ober)?';
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const MOMENT = anyOf(
  String.raw`\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}|\d{1,2}/\d{1,2}`,
  CLOCK,
  String.raw`(?:${MONTH}\.? ?${DAY}|${DAY} ?${MONTH})\b(?:,? \d{4})?`,
  String.raw`(?:\d+|an?|a few) ?(?:s|m|h|d|w|sec|second|min|minute|hr|hour|day|week|month|year)s? ago`,
  '(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun)(?:day)?',
  "today|yesterday|just now|now|hoy|ayer|aujourd'hui|hier|heute|gestern|hoje|ontem|oggi|ieri"
);
const RECEIPT = anyOf(
  'not delivered|delivered|read|seen|sent|sending|edited|received|sms|mms',
  'entregado|leido|visto|enviado|distribue|lu|vu|envoye|zugestellt|gelesen|entregue|lida|letto'
);

const PATTERNS = {
  moment: new RegExp(String.raw`\b${MOMENT}(?![a-z])`),
  stamp: new RegExp(`${MOMENT}|${RECEIPT}|^pm$`),
  stampParts: new RegExp(String.raw`\b(?:${MOMENT}|${RECEIPT}|at|on|via|[ap]m)(?![a-z])`, 'g'),
  clock: new RegExp(CLOCK),
  blurredClock: /^[0-2]?\d[0-5]\d(?: ?\D{1,3})?$/,
  reaction: /^(?:\S{1,2} ?)?\d{1,2}$/,
  fileName: /^(?:\S{1,2} )?[^\s/]+\.(?:pdf|zip|docx?|xlsx?|pptx?|txt|jpe?g|png|mp[34])$/,
  sendButton: /^send$/,
  composerHint: new RegExp(
    String.raw`^(?:\S{1,2} ){0,2}\W*` +
      anyOf(
        String.raw`(?:type|write|enter|send|say|start|compose|input|add)\b.{0,16}\b(?:message|something|here|typing|chat|text|reply)\b.{0,12}`,
        String.raw`(?:new |your |text |chat |signal |sms |rcs |i)?message(?: [@#]?\S+)?|aa|reply|send`,
        String.raw`(?:\S+ ){0,2}(?:mensaje|mensagem|messaggio|nachricht|un message|votre message)(?: \S+)?`
      ) +
      String.raw`\W*(?: \S{1,3}){0,3}$`
  ),
  notice:
    /\b(?:you matched with|is typing|end-to-end encrypted|(?:earlier|unread|new) messages|(?:double[ -])?tap (?:\S+ )?to|(?:joined|left) the)\b/,
};

export const hasClock = (text: string) => PATTERNS.clock.test(foldText(text));
export const isComposerHint = (text: string) => PATTERNS.composerHint.test(foldText(text));
export const isSendLabel = (text: string) => PATTERNS.sendButton.test(foldText(text));
export const isFileName = (text: string) => PATTERNS.fileName.test(foldText(text));
/** A time whose colon was too small to read, with any ticks after it. */
export const couldBeClock = (text: string) => PATTERNS.blurredClock.test(text);
/** A count, after whatever its emoji was read as. */
export const couldBeReaction = (text: string) => PATTERNS.reaction.test(text);
export const isNotice = (text: string) => PATTERNS.notice.test(foldText(text));

const LONGEST_NAME_WORDS = 3;

export const couldBeName = (text: string) =>
  text.split(' ').length <= LONGEST_NAME_WORDS && !/[?!,]/.test(text);

/** What comes before a time or date, or nothing when the text has none. */
export function beforeMoment(text: string): string | undefined {
  const folded = foldText(text);
  const start = folded.search(PATTERNS.moment);
  return start < 0 ? undefined : folded.slice(0, start);
}

// A pair of ticks reads as a letter or two.
const MOST_STRAY_LETTERS = 2;

/** Only a time, a date or a receipt. A message can be too, so its size and place decide. */
export function isStamp(text: string): boolean {
  const rest = countLetters(foldText(text).replace(PATTERNS.stampParts, ''));
  return (
    rest <= MOST_STRAY_LETTERS &&
    rest < countLetters(text) / 2 &&
    PATTERNS.stamp.test(foldText(text))
  );
}
