import { foldText } from '@wingline/contracts';

import { countLetters, textOf, type Word } from '../page';

const STAMP_WORDS = [
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|ember|ober)?',
  '(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun|to|yester)(?:day)?|\\w{1,7} ago|now|at',
  "hoy|ayer|aujourd'hui|hier|heute|gestern|hoje|ontem|oggi|ieri|delivered|read|seen|sent|edited",
].join('|');
const STAMP = new RegExp(`\\d[:./-]\\d\\d|(?<![a-z])(?:${STAMP_WORDS}|[ap]m)(?![a-z])`, 'g');
/** A time, even if its colon was too small to read. */
export const CLOCK = /\d[:.]?[0-5]\d(?!\d)/;
export const VOICE_NOTE_LENGTH = /(?:^|\s)(?:0:?|0?[0-5]:)\d\d?\b(?! ?[ap]m)/i;
export const HINT = /^(?:\S+ ){0,3}\W?(?:i?me[sn]sa[gj]|nachricht|type |send a)|^aa$/i;
/** What apps say in a bubble, in type as large and dark as a person's. */
export const NOTICE =
  /^(?:\S+ )?liked \S+ (?:photo|answer|prompt|video)|^start the chat|^double.tap to|^(?:send|gif)$/i;
export const BAR_LABEL =
  /^(?:chats?|(?:edit )?profile?|perfil|i?messages?|matches|online|typing|back|done|[\d +()-]{7,})$/i;
export const NAME = /^\p{Lu}[\p{L}'.-]+(?: \p{Lu}[\p{L}'.-]*){0,2}$/u;

type Text = Pick<Word, 'text'>;
/** Longer than what an icon or an avatar's initials read as. */
export const isWordy = ({ text }: Text) => countLetters(text) > 3;
export const isClock = ({ text }: Text) => CLOCK.test(text) && !/\p{L}{3}|\d{3}\D\d/u.test(text);
export const isSentence = ({ text }: Text) => text.split(' ').length > 3;

/** Only a time, a date or a receipt, and the letter or two that its ticks read as. */
export function isStamp({ text }: Text): boolean {
  const rest = foldText(text).replace(STAMP, '');
  return rest !== foldText(text) && countLetters(rest.replace(/\d/g, '')) <= 2;
}

/** The person's name that these words are, without an age or a badge. */
export function nameIn({ words, text }: Text & { words: Word[] }): string | undefined {
  const sure = words.filter(word => word.confidence > (/^\p{Lu}../u.test(word.text) ? 0.75 : 0.9));
  const read = textOf(sure.filter(word => /\p{L}{2}/u.test(word.text))).replace(/[,>]$/, '');
  const name = read.replace(/^l(?![aeiouy])/, 'I').replace(/^.(?=..)/, a => a.toUpperCase());
  return NAME.test(name) && !BAR_LABEL.test(name) && !isStamp({ text }) ? name : undefined;
}
