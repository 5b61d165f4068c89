import type { Message } from '@wingline/contracts';

import { CLAUSE_END, phrases } from './phrases';

// Someone who has written this much since their no has chosen to keep talking.
const NO_STANDS_FOR = 4;

// "I'm not interested, sorry", but not "I'm not interested in golf".
const END = `(?:${CLAUSE_END}|(?= (?:sorry|anymore|tbh|thanks|though|please|but|and|so)\\b))`;
const DECLINED = phrases(
  `(?:(?:i'?m|i am|sorry,?|thanks,?|no,?|but)(?: just| really| honestly)? |^)(?:not|no longer) (?:really |that )?interested(?:${END}| in (?:you|u|dating you|meeting|going out|continuing|seeing you|a second date|taking this))`,
  `(?:stop|quit|don'?t|do not|never) (?:text|messag|contact)(?:e|ing)? me(?:${END}| again)`,
  "(?<!(?:won'?t|never|not|doesn'?t) )leave me alone|lose my number",
  `^(?:no[,.] )?i (?:already )?said no${END}|no means no`,
  `^(?:please|no[.,]?) stop${END}(?![^\\n]*(?:laugh|lol|haha|\\ud83d))`,
  "(?:don'?t|didn'?t|do not|did not|not) (?:really )?feel(?:ing)? (?:a|the|any|that) (?:romantic )?(?:spark|connection|chemistry)",
  `(?:i'?m|just) not feeling (?:this|us|it(?=,? sorry))${END}|not (?:that )?into (?:you|u)`,
  "(?:don'?t|do not) (?:think|see) (?:we(?:'re| are) (?:a (?:good |great )?(?:match|fit)|compatible|right for)|(?:this|us) (?:is )?(?:going anywhere|going to work|working out))",
  "we(?:'re| are) not a (?:good )?(?:match|fit)",
  `(?:don'?t|do not) want to (?:see you again|date you|go out with you|(?:go on a date|meet you|talk to you|keep talking)${END})`,
  "(?:rather|let'?s|should) just (?:be|stay) friends|(?:only|just) see you as a friend",
  `i(?:'m| am|'ve started| started) seeing someone(?: else|${END})|i(?:'ve)? met someone else`,
  `i have a (?:boy|girl)friend${END}`,
  `no me interesas|no (?:estoy interesad[oa]|me interesa)${END}|no me escribas`,
  'deja de escribirme|dejame en paz|no (?:senti|siento) (?:\\w+ )?(?:quimica|conexion)',
  `(?:suis pas|suis plus) interessee?${END}|ne m'ecris plus|arrete de m'ecrire`,
  "laisse.moi tranquille|(?:prefere|vaut mieux) (?:qu'on )?en rester? la",
  `kein interesse(?:${END}| an dir| mehr)|schreib mir (?:bitte )?nicht mehr`,
  'lass mich (?:bitte )?in ruhe|nicht gefunkt',
  `nao (?:estou|to) (?:mais )?(?:interessad[oa]|a fim)${END}|nao tenho interesse${END}`,
  'par[ae] de me (?:mandar|escrever)|me deixa em paz',
  'nao (?:senti|rolou) (?:\\w+ )?(?:quimica|conexao)'
);

const INVITATION = phrases(
  '(?:on|a second|another) (?:a )?date|go out|take you (?:out|to)|meet up',
  '(?:get|grab|have) (?:an? )?(?:drinks?|coffee|dinner)'
);
const BARE_NO = /^(?:no|non|nein|nao),? (?:thanks|thank you|gracias|merci|danke|obrigad[oa])\W*$/;

function turnedDownInvitation(chat: readonly Message[]): boolean {
  const at = chat.findLastIndex(({ sender }) => sender === 'them');
  const [asked, answered] = [chat[at - 1], chat[at]];
  if (asked?.sender !== 'me' || !answered) return false;
  return BARE_NO.test(answered.text) && INVITATION.test(asked.text);
}

/** Whether the match has turned the user down. Takes `plain` text. */
export function hasSaidNo(chat: readonly Message[]): boolean {
  const latest = chat.filter(({ sender }) => sender === 'them').slice(-NO_STANDS_FOR);
  return latest.some(({ text }) => DECLINED.test(text)) || turnedDownInvitation(chat);
}
