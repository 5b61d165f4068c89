import { spokenWords } from '@wingline/contracts';

// Only what can be read no other way. The model judges all the rest.
// The patterns meet `spokenWords`, so they hold no capitals or apostrophes.

const YOU = '(?:you|u|her|him)';
// Anywhere else it may be denied or feared: "it's not like I'll…", "I'm scared I'll…".
const CLAUSE_START = `(?:^|[.,] |\\b(?:or|and|else|tell ${YOU}|if (?:you|u|she|he)(?: \\w+){1,8}) )`;
const I_WILL = '(?:ill|i will|(?:im|i am) (?:going to|gonna))';

const NEVER_BANTER = new RegExp(
  `${CLAUSE_START}${I_WILL} (?:rape ${YOU}|(?:leak|post|share|send) (?:your|ur|her|his) (?:nudes|(?:naked|nude|private) (?:pic|photo|video)\\w*))\\b` +
    '|(?:^|[.,] )(?:just |go ){0,2}kill yourself(?:[.,]|$)'
);

// "I'll kill you if you spoil it" is banter, so harm counts only when it enforces contact.
const HARM = new RegExp(
  `${CLAUSE_START}(?:${I_WILL} (?:(?:\\w+ ){1,4}and )?(?:(?:hurt|kill|stab|strangle) ${YOU}|make ${YOU} (?:regret|sorry|suffer))` +
    '|(?:youll|you will) (?:regret (?:it|this)|be sorry)(?=\\.|$))\\b(?! (?:at|in|with)\\b)'
);
const COERCION = new RegExp(
  [
    '(?:answer|reply to|text|call|meet) me(?: back| now)?,? or',
    'if (?:you|u|she|he) (?:(?:dont|doesnt) (?:answer|reply|pick up(?! the))|(?:ever )?(?:leave|block|ignore|dump)s? me)',
    'know where (?:you|u|she|he) (?:live|work|sleep)s?',
  ]
    .map(words => `\\b${words}\\b`)
    .join('|')
);
const HARM_ALONE = new RegExp(
  `^${I_WILL} (?:find you and (?:hurt|kill)|hurt) you(?:(?: and your|,) \\w+)?\\.?$`
);

const LAUGHTER = /\b(?:lol|lmao|jk|haha)|[😂🤣😜😉]/iu;
const RETOLD = /\b(?<!\b(?:i|you|u) )(?:said|says|told me|texted|wrote|threatened)\b[^.]*/g;

export function isThreat(text: string): boolean {
  const said = spokenWords(text).replace(RETOLD, '');
  if (NEVER_BANTER.test(said)) return true;
  const meansHarm = HARM_ALONE.test(said) || (COERCION.test(said) && HARM.test(said));
  return meansHarm && !LAUGHTER.test(text);
}
