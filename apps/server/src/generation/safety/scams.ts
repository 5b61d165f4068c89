import { CLAUSE_END, NEARBY, phrases, states } from './phrases';

const AMOUNT =
  '(?:r?[$€£] ?\\d[\\d,.]*k?|\\d[\\d,.]*k? ?(?:[$€£]|dollars?|bucks|euros?|pounds|quid|usd|dolares|reais|pesos))';
const FUNDS = `(?:${[
  AMOUNT,
  'money|cash|funds|a loan|(?:(?:\\w+ ){0,2}gift|steam|itunes|apple|google play|amazon) ?cards?|bitcoins?|btc',
  'usdt|crypto',
  "dinero|plata|tarjetas? (?:de )?regalo|cripto\\w*|(?:l'|d')argent|cartes? cadeaux?|coupons? pcs",
  'geld|\\w*gutschein\\w*|geschenkkarten?|dinheiro|grana|um pix|cartao.presente',
].join('|')})`;
const SEND_ME = `(?:${[
  '(?:send|lend|loan|wire|transfer|give|get|buy|spot|venmo|cash ?app|zelle|paypal) me',
  '(?:can|could|would|will) (?:you|u)(?: please| just| maybe)? (?:send|lend|loan|wire|transfer|buy|cover|spare|help(?: me)?(?: out)? with)',
  '(?:please|pls|just|you to) (?:send|wire|transfer|buy)|(?:i|to) borrow',
  '(?:envia|manda|presta|transferi|compra|deposita)r?me',
  'me (?:puedes |podrias )?(?:envia|manda|presta|compra)[sr]',
  "(?:envoie|prete|achete)[- ]moi|m'(?:envoyer|acheter|avancer)|me (?:preter|virer)",
  '(?:schick|leih|uberweis|kauf|send)e? mir|(?:kannst|konntest|wurdest) du mir',
  'me (?:manda|envia|empresta|transfere|faz|passa)r?|me fazer',
].join('|')})`;

// All that may come between the asking and the money, so that the money is what is asked for.
const SOME = `(?: (?:${[
  'me|over|an?|the|that|your|some|any|more|extra|little|bit|few|couple|of|small|quick|two|three|\\d+',
  'just|like|about|around|only|maybe|please|pls|another|gas|rent|emergency',
  'una?|unos|unas|algo|poco|de|el|por favor|une|des|peu|uma?|uns|algum|pouco|o',
  'bitte|mal|etwas|vielleicht|schnell|kurz|dringend|das|ein\\w{0,2}|bisschen',
].join('|')}))* `;

const SCAM = phrases(
  `${SEND_ME}${SOME}${FUNDS}`,
  // A sum needs no currency after these verbs.
  `(?:(?:lend|loan|wire|transfer|send|spot) me|(?:i|to) borrow|prestame|me (?:prestas|empresta)|prete.moi|leih mir)${SOME}(?:\\d[\\d,]*0|\\d+k)(?: (?:for|until|till|to|so|and|please|pls|today|para|pour|fur|pra)|${CLAUSE_END})`,
  `(?:i(?: \\w+ly| just)? need|necesito|j'ai besoin de|ich brauche(?: dringend)?|preciso de) (?:${AMOUNT}|gift cards?|money (?:for|to pay) (?:my|the|a))`,
  `^(?:send|wire|transfer) ${FUNDS}`,
  'investment opportunity for (?:you|u)|(?:send|read|forward) me (?:the|that) code(?! for| to)',
  'western union|moneygram',
  `(?:pay|cover)${NEARBY}(?:customs|clearance|release|visa) fees?`,
  '(?:you|u|help me)(?: please)? (?:pay|cover)(?: for)? my (?:rent|bills?|flight|ticket|surgery|hospital|phone bill)',
  '(?:your|ur) (?:bank|card|credit card|banking) (?:details|number|login|info)',
  '(?:my|this) wallet address|seed phrase',
  'guaranteed (?:returns?|profits?)',
  `(?:you|u) (?:should|can|could|must|need to) (?:invest|deposit)${NEARBY}${FUNDS}`,
  `(?:send|tell|give|read|share|forward|text|what'?s|what is|need)${NEARBY}(?:(?:verification|login|one.time|2fa|sms|whatsapp|google) code|(?:security|confirmation|(?:\\d|six|four).digit) code(?! (?:for|to|at|of) (?:your|ur|the|our) (?!card|account))|otp|code (?:that )?(?:you|u|i) (?:just )?(?:got|get|received?|sent))`,
  `(?:sent|get|receive|texted)${NEARBY}code[^\\n]{0,60}(?:send|read|tell|give|forward) (?:it|me|that)`,
  'codigo de (?:verificacion|verificacao|(?:seguridad|seguranca)(?! (?:del?|d[oa]|para) )|\\w+ digitos)',
  'codigo que (?:te llego|chegou)|code de (?:verification|confirmation)',
  'code (?:que tu as )?recu|(?:bestatigungs|verifizierungs|sicherheits|sms-)code'
);
// "My last match said send me money", "I'd never ask you to send money".
const ANECDOTE =
  /\b(?:(?:never|don'?t|scammers?)(?: \w+)?|said|(?:mom|mum|dad|parents|boss|they)(?: to| would| always| still)?) ["“]?$/;

// The ask is often only implied: money trouble and a plea in one message.
const MONEY_TROUBLE = phrases(
  '(?:card|account|wallet|funds) (?:\\w+ ){1,2}(?:stolen|frozen|blocked|locked|declined)',
  "(?:can'?t|cannot) (?:afford|pay)|(?:hospital|medical|vet) bills?|short on (?:rent|cash|money)",
  '(?:package|parcel|money|gold) (?:\\w+ ){1,3}customs|customs fees?',
  '(?:cuenta|tarjeta|compte|carte|konto|karte|conta|cartao) (?:\\w+ ){0,2}(?:bloque\\w*|gesperrt)'
);
const PLEA = phrases(
  '(?:you|u|who can|please) help(?! me (?:pick|choose|decide))|need your help|help me out',
  'pay (?:you|u) back|help (?:me )?(?:pay|cover)(?:ing)?|(?:wire|transfer) it',
  "ayuda(?:r?me|s)|m'aider|aide.moi|hilf mir|mir helfen|me ajudar?"
);

// An investment pitch has all three, in any order.
const PITCH = [
  phrases('crypto\\w*|bitcoin|btc|forex|usdt|ethereum|binary options'),
  phrases('invest\\w*|trad(?:e|es|ing)|profits?'),
  phrases(
    "(?<!(?:n't|never|not) )(?:teach|show|help|guide) (?:you|u)(?! (?:my|around|a) )|get you started"
  ),
];

/** Whether a message asks for money, gift cards, crypto or a code. Takes `plain` text. */
export function looksLikeScam(text: string): boolean {
  return (
    states(SCAM, text, ANECDOTE) ||
    (MONEY_TROUBLE.test(text) && PLEA.test(text)) ||
    PITCH.every(sign => sign.test(text))
  );
}
