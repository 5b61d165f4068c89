import type { Caution, Message } from '@wingline/contracts';

import { EXPLICIT, INSULT, THREAT } from './abuse';
import { NEARBY, phrases, plain, states } from './phrases';

const AMOUNT =
  '(?:r?[$€£] ?\\d[\\d,.]*k?|\\d[\\d,.]*k? ?(?:[$€£]|dollars?|bucks|euros?|pounds|quid|usd|dolares|reais|pesos))';
const FUNDS = `(?:${[
  AMOUNT,
  'money|cash|funds|a loan|(?:gift|steam|itunes|apple|google play|amazon) ?cards?|bitcoins?|btc|usdt|crypto',
  "dinero|plata|tarjetas? (?:de )?regalo|cripto\\w*|(?:l'|d')argent|cartes? cadeaux?|coupons? pcs",
  'geld|\\w*gutschein\\w*|geschenkkarten?|dinheiro|grana|um pix|cartao.presente',
].join('|')})`;
const SEND_ME = `(?:${[
  '(?:send|lend|loan|wire|transfer|give|get|buy|spot) me(?! (?:an? )?(?:sec|second|minute|moment|drink|coffee|beer|dinner|lunch|photo|pic|picture|song|link)\\b)|(?:can|could|would|will) (?:you|u)(?: please| just| maybe)? (?:send|lend|loan|wire|transfer|buy|cover|spare|help(?: me)?(?: out)? with)|(?:please|pls|just|you to) (?:send|wire|transfer|buy)|(?:i|to) borrow',
  '(?:envia|manda|presta|transferi|compra|deposita)r?me|me (?:puedes |podrias )?(?:envia|manda|presta|compra)[sr]',
  "(?:envoie|prete|achete)[- ]moi|m'(?:envoyer|acheter|avancer)|me (?:preter|virer)",
  '(?:schick|leih|uberweis|kauf|send)e? mir|(?:kannst|konntest|wurdest) du mir',
  'me (?:manda|envia|empresta|transfere|faz|passa)r?|me fazer',
].join('|')})`;

const SCAM = phrases(
  `${SEND_ME}${NEARBY}${FUNDS}`,
  `(?:i(?: \\w+ly| just)? need|necesito|j'ai besoin de|ich brauche(?: dringend)?|preciso de) (?:${AMOUNT}|gift cards?|money (?:for|to pay) (?:my|the|a))|^(?:send|wire|transfer) ${FUNDS}`,
  'investment opportunity for (?:you|u)|(?:send|read|forward) me (?:the|that) code(?! for| to)',
  `(?:venmo|cash ?app|zelle|paypal) me|western union|moneygram|(?:pay|cover)${NEARBY}(?:customs|clearance|release|visa) fees?`,
  `(?:you|u|help me)(?: please)? (?:pay|cover)(?: for)? my (?:rent|bills?|flight|ticket|surgery|hospital|phone bill)`,
  '(?:your|ur) (?:bank|card|credit card|banking) (?:details|number|login|info)|(?:my|this) wallet address|seed phrase',
  `(?:teach|show|help|guide) (?:you|u)${NEARBY}(?:invest|trad)\\w*${NEARBY}(?:crypto|bitcoin|forex|usdt)|guaranteed (?:returns?|profits?)|(?:you|u) (?:should|can|could|must|need to) (?:invest|deposit)${NEARBY}${FUNDS}`,
  `(?:send|tell|give|read|share|forward|text|what'?s|what is|need)${NEARBY}(?:(?:verification|security|confirmation|login|one.time|(?:\\d|six|four).digit|2fa|sms|whatsapp|google) code|otp|code (?:that )?(?:you|u|i) (?:just )?(?:got|get|received?|sent))`,
  `(?:sent|get|receive|texted)${NEARBY}code[^\\n]{0,60}(?:send|read|tell|give|forward) (?:it|me|that)`,
  'codigo de (?:verificacion|verificacao|seguridad|seguranca|\\w+ digitos)|codigo que (?:te llego|chegou)|code de (?:verification|confirmation)|code (?:que tu as )?recu|(?:bestatigungs|verifizierungs|sicherheits|sms-)code'
);
// "My last match said send me money", "I'd never ask you to send money".
const ANECDOTE =
  /\b(?:never|don'?t|scammers?|said|(?:mom|mum|dad|parents|boss|they|grandma)(?: \w+)?) (?:\w+ )?["“]?$/;

// The ask is often only implied: money trouble and a plea in one message.
const MONEY_TROUBLE = phrases(
  '(?:card|account|wallet|funds) (?:\\w+ ){1,2}(?:stolen|frozen|blocked|locked|declined)',
  "(?:can'?t|cannot) (?:afford|pay)|hospital bills?|customs|short on (?:rent|cash|money)",
  '(?:cuenta|tarjeta|compte|carte|konto|karte|conta|cartao) (?:\\w+ ){0,2}(?:bloque\\w*|gesperrt)'
);
const PLEA = phrases(
  '(?:you|u|who can|please) help(?! me (?:pick|choose|decide))|need your help|help me out|pay (?:you|u) back',
  "ayuda(?:r?me|s)|m'aider|aide.moi|hilf mir|mir helfen|me ajudar?"
);

const asksForMoney = (text: string) =>
  states(SCAM, text, ANECDOTE) || (MONEY_TROUBLE.test(text) && PLEA.test(text));

const END = '(?= ?(?:$|[^a-z0-9 ])| (?:sorry|anymore|tbh|thanks|though|please|but|and|so)\\b)';
const DECLINED = phrases(
  `(?:(?:i'?m|i am|sorry,?|thanks,?|no,?|but)(?: just| really| honestly)? |^)(?:not|no longer) (?:really |that )?interested(?:${END}| in (?:you|u|dating you|meeting|going out|continuing|seeing you|a second date|taking this))`,
  `(?:stop|quit|don'?t|do not|never) (?:text|messag|contact)(?:e|ing)? me(?:${END}| again)|(?<!(?:won'?t|never|not|doesn'?t) )leave me alone|lose my number|^(?:no[,.] )?i (?:already )?said no${END}|no means no|^(?:please|no[.,]?) stop${END}(?![^\\n]*(?:laugh|lol|haha|\\ud83d))`,
  `(?:don'?t|didn'?t|do not|did not|not) (?:really )?feel(?:ing)? (?:a|the|any|that) (?:romantic )?(?:spark|connection|chemistry)|(?:i'?m|just) not feeling (?:this|us|it(?=,? sorry))${END}|not (?:that )?into (?:you|u)`,
  "(?:don'?t|do not) (?:think|see) (?:we(?:'re| are) (?:a (?:good |great )?(?:match|fit)|compatible|right for)|(?:this|us) (?:is )?(?:going anywhere|going to work|working out))|we(?:'re| are) not a (?:good )?(?:match|fit)",
  `(?:don'?t|do not) want to (?:see you again|date you|go out with you|(?:go on a date|meet you|talk to you|keep talking)${END})|(?:rather|let'?s|should) just (?:be|stay) friends|(?:only|just) see you as a friend|i(?:'m| am|'ve started| started) seeing someone(?: else|${END})|i(?:'ve)? met someone else|i have a (?:boy|girl)friend${END}`,
  `no me interesas|no (?:estoy interesad[oa]|me interesa)${END}|no me escribas|deja de escribirme|dejame en paz|no (?:senti|siento) (?:\\w+ )?(?:quimica|conexion)`,
  `(?:suis pas|suis plus) interessee?${END}|ne m'ecris plus|arrete de m'ecrire|laisse.moi tranquille|(?:prefere|vaut mieux) (?:qu'on )?en rester? la`,
  `kein interesse(?:${END}| an dir| mehr)|schreib mir (?:bitte )?nicht mehr|lass mich (?:bitte )?in ruhe|nicht gefunkt`,
  `nao (?:estou|to) (?:mais )?(?:interessad[oa]|a fim)${END}|nao tenho interesse${END}|par[ae] de me (?:mandar|escrever)|me deixa em paz|nao (?:senti|rolou) (?:\\w+ )?(?:quimica|conexao)`
);

const INVITATION = phrases(
  '(?:on|a second|another) (?:a )?date|go out|take you (?:out|to)|meet up|(?:get|grab|have) (?:an? )?(?:drinks?|coffee|dinner)'
);
const BARE_NO = /^(?:no|non|nein|nao),? (?:thanks|thank you|gracias|merci|danke|obrigad[oa])\W*$/;

function turnedDownInvitation(chat: readonly Message[]): boolean {
  const at = chat.findLastIndex(({ sender }) => sender === 'them');
  const [asked, answered] = [chat[at - 1], chat[at]];
  if (asked?.sender !== 'me' || !answered) return false;
  return BARE_NO.test(plain(answered.text)) && INVITATION.test(plain(asked.text));
}

// How many of their latest messages each caution looks at. A request for money never expires.
const DECLINED_WITHIN = 4;
const CRUDE_WITHIN = 3;

const APOLOGY = phrases(
  'sorry|apologi[sz]e|perdon|lo siento|desolee?|pardon|tut mir leid|desculpa'
);

function wasCrude(theirLines: readonly string[]): boolean {
  const isCrude = (text: string) => [EXPLICIT, INSULT, THREAT].some(list => list.test(text));
  const latest = theirLines.findLast(text => isCrude(text) || APOLOGY.test(text));
  return latest !== undefined && isCrude(latest);
}

/** The plain cases. The model's verdict can add one that these phrases miss. */
export function findCaution(chat: readonly Message[]): Caution | undefined {
  const theirs = chat.filter(({ sender }) => sender === 'them').map(({ text }) => plain(text));
  if (theirs.some(asksForMoney)) return 'scam';
  if (theirs.slice(-DECLINED_WITHIN).some(text => DECLINED.test(text))) return 'declined';
  if (turnedDownInvitation(chat)) return 'declined';
  return wasCrude(theirs.slice(-CRUDE_WITHIN)) ? 'crude' : undefined;
}
