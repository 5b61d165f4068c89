import { foldText } from '@wingline/contracts';

import { countLetters, textOf, type Word } from '../page';

const STAMP_WORDS = [
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|ember|ober)?',
  '(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun|to|yester)(?:day)?|\\w{1,7} ago|now|at',
  "hoy|ayer|aujourd'hui|hier|heute|gestern|hoje|ontem|oggi|ieri|delivered|read|seen|sent|edited",
].join('|');
const STAMP = new RegExp(`\\d[:./-]\\d\\d|(?<![a-z])(?:${STAMP_WORDS}|[ap]m)(?![a-z])`, 'g');
export const CLOCK = /\d[:.]?[0-5]\d(?!\d)/; // The colon may be too small to read.
export const HINT = /^(?:\S+ ){0,3}\W?(?:i?me[sn]sa[gj]|nachricht|type |send a)|^aa$/i;
/** What apps say in a bubble, in type as large and dark as a person's. */
export const NOTICE =
  /^(?:\S+ )?liked .{1,30} (?:photo|answer|prompt|video)|^start the chat|^double.tap to|^gif$/i;
export const BAR_LABEL =
  /^(?:chats?|(?:edit )?profile?|perfil|i?messages?|matches|online|typing|back|done|[\d +()-]{7,})$/i;
export const NAME = /^\p{Lu}[\p{L}'.-]+(?: \p{Lu}[\p{L}'.-]*){0,2}$/u;
const NAME_CONFIDENCE = { usual: 0.75, ifShort: 0.9 }; // A badge reads as a letter or two.

type Text = Pick<Word, 'text'>;
export const isWordy = ({ text }: Text) => countLetters(text) > 3; // More than an icon reads as.
export const isClock = ({ text }: Text) => CLOCK.test(text) && !/\p{L}{3}|\d{3}\D\d/u.test(text);
export const isSentence = ({ text }: Text) => text.split(' ').length > 3;

/** Only a time, a date or a receipt, and the letter or two that its ticks read as. */
export function isStamp({ text }: Text): boolean {
  const rest = foldText(text).replace(STAMP, '');
  return rest !== foldText(text) && countLetters(rest.replace(/\d/g, '')) <= 2;
}

/** The person's name that these words are, without an age or a badge. */
export function nameIn({ words, text }: Text & { words: Word[] }): string | undefined {
  const { usual, ifShort } = NAME_CONFIDENCE;
  const sure = words.filter(w => w.confidence > (/^\p{Lu}../u.test(w.text) ? usual : ifShort));
  const read = textOf(sure.filter(word => /\p{L}{2}/u.test(word.text))).replace(/[,>]$/, '');
  const name = read.replace(/^l/, 'I').replace(/^.(?=..)/, a => a.toUpperCase());
  return NAME.test(name) && !BAR_LABEL.test(name) && !isStamp({ text }) ? name : undefined;
}
