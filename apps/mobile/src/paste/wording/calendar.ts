import { anyOf } from './patterns';

const MONTHS = anyOf(`
  jan(?:uar[yi]?|vier|v|eiro)?|feb(?:ruary?|ruari|rero|braio)?|f[eé]v(?:rier|r|ereiro)?|ene(?:ro)?
  gen(?:naio)?|mar(?:ch|s|[zç]o)?|märz?|maart|mrt|a[pbv]r(?:ile?)?|ma[yi]o?|mag(?:gio)?|mei
  ju[nl](?:[eiy]|[ih]o)?|juin|juil(?:let)?|giu(?:gno)?|lug(?:lio)?|aug(?:ust(?:us)?)?|ago(?:sto)?|août
  se[pt]t?(?:i?emb(?:er|re|ro))?|o[ckut]t(?:[ou]b(?:er|re|ro))?|(?:nov|d[eéi][cz])(?:i?emb(?:er|re|ro))?
  (?:янв|фев|мар|апр|мая|июн|июл|авг|сен|окт|ноя|дек)[а-я]{0,5}
`);

// Short forms that are also names or words, such as Sam and Dom, need their full stop.
export const WEEKDAYS = anyOf(String.raw`
  (?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch
  (?:lun|mar|mercre|jeu|vendre|same)di|dimanche|lunes|martes|miércoles|jueves|viernes|s[aá]ba[dt]o
  domingo|(?:segunda|terça|quarta|quinta|sexta)(?:-feira)?|(?:lune|marte|mercole|giove|vener)dì|domenica
  (?:maan|dins|woens|donder|vrij|zater|zon|m[aå]n|tir?s|ons|tors|fre|l[öø]r|s[öø]n)dag
  понедельник|вторник|среда|четверг|пятница|суббота|воскресенье|пн|вт|ср|чт|пт|сб|вс
  (?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun|lun|mié|jue|vie|sáb)\.?|.曜日|.요일|(?:星期|[周週])[一二三四五六日天]
  (?:mer|jeu|gio|ven|sa[mb]|d[io]m|se[gx]|ter|qu[ai]|m[oi]|d[io]|fr|s[ao])\.
`);

/** Tomorrow is absent, since no message is stamped with it. */
const RECENT_DAYS = anyOf(`
  today|yesterday|heute|gestern|hoy|ayer|hoje|ontem|aujourd.hui|hier|oggi|ieri|vandaag|gisteren
  dzisiaj|dziś|wczoraj|bugün|dün|i ?dag|i ?går|сегодня|вчера|今日|昨日|今天|昨天|오늘|어제
`);

const CALENDAR_WORD = new RegExp(`(${WEEKDAYS}|${RECENT_DAYS})|${MONTHS}`, 'gi');
export const DAY_WORD = '\ue000{2,14}';
const MONTH = '\ue001{3,10}';

/** Masks each letter of a day or a month, so that patterns need not repeat the lists above. */
export const maskCalendar = (text: string) =>
  text.replace(CALENDAR_WORD, (word, day, start: number) => {
    const endsName = start > 0 && /^(?:[A-Z]{2}|[A-Za-z][a-z])/.test(text.slice(start - 1));
    return endsName ? word : (day ? DAY_WORD : MONTH).charAt(0).repeat(word.length);
  });

const BEFORE_CLOCK = '(?:오[전후]|午[前後]|[上中下]午|[早晚]上|凌晨) ?';
const SECONDS = String.raw`[:.]\d\d(?:\.\d{1,6})?(?:Z| ?[+-]\d\d:?\d\d)?`;
const AFTER_CLOCK = String.raw` ?(?:[ap]\.? ?m\.?|uhr|(?:vor|nach)m\.|[fe]m|[πμ]\.μ\.|[صم]|น\.|UTC|GMT)(?![^\s,:;)\]"])`;
const DATE = anyOf(String.raw`
  \d{1,4}[./-] ?\d\d?[./-] ?\d{1,4}\.?|\d\d?/\d\d?|\d\d-\d\d|(?:\d{4}[年년] ?)?\d\d?[月월] ?\d\d?[日일]
  \d\d?(?:st|nd|rd|th|\.)?[ -](?:de )?${MONTH}\.?(?:,?[ -](?:de )?\d{4}(?: г\.)?|-\d\d)?
  ${MONTH}\.? \d\d?(?:st|nd|rd|th)?(?![\d:])(?:,? \d{4})?|\d\d?\.? [^\s\d]{3,12} 20\d\d
`);
export const AT = anyOf(String.raw`at|um|às?|a las?|alle(?: ore)?|om?|saat|kl[.o]|в|[·•|@-]`);
export const CLOCK = String.raw`(?:${BEFORE_CLOCK})?(?<!\d\.)[0-2]?\d[:：.h][0-5]\d(?:${SECONDS})?(?!\.?\d)(?:${AFTER_CLOCK}){0,2}`;
export const DAY = String.raw`(?:(?:${DAY_WORD},? )?${DATE}(?: ?[(（][^\s\d()]{1,9}[)）]| ?${DAY_WORD})?|(?:last )?${DAY_WORD})`;
export const DAY_AND_CLOCK = String.raw`${DAY}(?:,? ${AT} |"?[,;\t]"? ?|T| {0,2})${CLOCK}|${CLOCK},? ${DATE}`;
