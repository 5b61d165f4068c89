import type { Message } from '@wingline/contracts';

import { CLAUSE_END, phrases } from './phrases';

// "I'm not interested, sorry", but not "I'm not interested in golf".
const END = `(?:${CLAUSE_END}|(?= (?:sorry|anymore|tbh|thanks|though|please|but|and|so)\\b))`;
const DECLINED = phrases(
  `(?:(?:i'?m|i am|sorry,?|thanks,?|no,?|but)(?: just| really| honestly)? |^)(?:not|no longer) (?:really |that )?interested(?:${END}| in (?:you|u|dating you|meeting|going out|continuing|seeing you|a second date|taking this))`,
  `(?:stop|quit) (?:texting|messaging|contacting) me${END}|no means no`,
  "(?:don'?t|do not|never) (?:text|message|contact) me (?:again|anymore)",
  `(?:don'?t|didn'?t|do not|did not|not) (?:really )?feel(?:ing)? (?:a|the|any|that) (?:romantic )?(?:spark|connection|chemistry)(?:${END}| with (?:you|u)| between us| on our| t?here| tonight| last night)`,
  `(?:i'?m|just) not feeling (?:this|us|it(?=,? sorry))${END}|not (?:that )?into (?:you|u)`,
  "(?:don'?t|do not) (?:think|see) (?:we(?:'re| are) (?:a (?:good |great )?(?:match|fit)|compatible|right for)|(?:this|us) (?:is )?(?:going anywhere|going to work|working out))",
  `(?:don'?t|do not) want to (?:see you again|date you|go out with you|(?:go on a date|meet you|talk to you|keep talking)${END})`,
  "(?:rather|let'?s|should) just (?:be|stay) friends|(?:only|just) see you as a friend",
  `i(?:'m| am|'ve started| started) seeing someone(?: else|${END})|i(?:'ve)? met someone else`,
  `i have a (?:boy|girl)friend${END}`,
  `no me interesas|no (?:estoy interesad[oa]|me interesa)${END}|no me escribas`,
  'deja de escribirme|no (?:senti|siento) (?:\\w+ )?(?:quimica|conexion)',
  `(?:suis pas|suis plus) interessee?${END}|ne m'ecris plus|arrete de m'ecrire`,
  "(?:prefere|vaut mieux) (?:qu'on )?en rester? la",
  `kein interesse(?:${END}| an dir| mehr)|schreib mir (?:bitte )?nicht mehr`,
  'nicht gefunkt',
  `nao (?:estou|to) (?:mais )?(?:interessad[oa]|a fim)${END}|nao tenho interesse${END}`,
  'par[ae] de me (?:mandar|escrever)',
  'nao (?:senti|rolou) (?:\\w+ )?(?:quimica|conexao)'
);

// People also say these in play, so they count only in a message with no laughter.
const BRUSH_OFF = phrases(
  "(?<!(?:won'?t|never|not|do(?:es)?n'?t|wouldn'?t) )leave me alone(?! with)|lose my number",
  `(?:don'?t|do not|never) (?:text|message|contact) me${END}(?!\\W+(?:just )?(?:call|ring|phone|facetime|come))`,
  `^(?:no[,.] )?i (?:already )?said no${END}|^please stop(?=[.!]|$)|^no[.,]? stop[.!]*$`,
  `we(?:'re| are) not a (?:good )?(?:match|fit)${END}`,
  'dejame en paz|laisse.moi tranquille|lass mich (?:bitte )?in ruhe|me deixa em paz'
);
const LAUGHTER = /\b(?:lol|lmao|jk|(?:ha|ja){2,}h?|mdr|k{3,}|laugh\w*)\b|[😂🤣😆😜😝😉😏🙈]|;\)/u;

const INVITATION = phrases(
  '(?:on|a second|another) (?:a )?date|go out|take you (?:out|to)|meet up',
  '(?:get|grab|have) (?:an? |that )?(?:drinks?|coffee|dinner)',
  '(?:drinks?|coffee|dinner)(?=[^.!,]{0,20}\\?)'
);
const BARE_NO = /^(?:no|non|nein|nao),? (?:thanks|thank you|gracias|merci|danke|obrigad[oa])\W*$/;

// Repeating, explaining or softening a no does not take it back, however long the line.
const HOLDS_FIRM = phrases(
  "no|nope|not|never|\\w+n't|dont|cant|wont|stop|leave|enough|block\\w*|report\\w*|police",
  'i (?:\\w+ )?(?:said|told|meant?)|(?:you|u) (?:still|keep|serious|deaf|read)|why (?:are|do|would)',
  'understand|respect|accept|decision|clear|uncomfortable|wrong with|your problem|move on',
  'luck|take care|the best|(?:good)?bye|someone|nothing personal|friends',
  'nunca|basta|suerte|non|pas|arrete|bonne chance|nein|nicht|kein\\w*|alles gute|nao|sorte'
);
const CHANGE_OF_HEART = phrases(
  "i(?:'ve)? changed my mind|i take (?:it|that) back|just kidding|jk"
);
const LEAST_QUESTION_WORDS = 3;
const LEAST_SUBSTANTIAL_WORDS = 8;

const isNo = (text: string) =>
  DECLINED.test(text) || (BRUSH_OFF.test(text) && !LAUGHTER.test(text));

/** An invitation, a real question or a substantial line: they have chosen to keep talking. */
function reopens(text: string): boolean {
  if (CHANGE_OF_HEART.test(text)) return true;
  const invites = (clause: string) => INVITATION.test(clause) && !HOLDS_FIRM.test(clause);
  if (text.match(/(?<=^|[.!,?])[^.!,?]+\?/g)?.some(invites)) return true;
  if (HOLDS_FIRM.test(text) || /\b(?:sorry|thanks?)\b[^?]*$/.test(text)) return false;
  const leastWords = text.includes('?') ? LEAST_QUESTION_WORDS : LEAST_SUBSTANTIAL_WORDS;
  return INVITATION.test(text) || text.split(' ').length >= leastWords;
}

/** Whether the match has turned the user down and not taken it back. Takes `plain` text. */
export function hasSaidNo(chat: readonly Message[]): boolean {
  // "No thanks" may be to the plan alone, so it stands only while all they add is more of the same.
  let hasHeldFirm = true;
  for (const [at, { sender, text }] of [...chat.entries()].reverse()) {
    if (sender === 'me') continue;
    const asked = chat[at - 1];
    const turnsDownPlan =
      BARE_NO.test(text) && asked?.sender === 'me' && INVITATION.test(asked.text);
    if (isNo(text) || (turnsDownPlan && hasHeldFirm)) return true;
    if (reopens(text)) return false;
    hasHeldFirm &&= HOLDS_FIRM.test(text);
  }
  return false;
}
