import { CLAUSE_END } from './phrases';

// Parts of patterns for a number that is plainly an age, and not a time, a distance or a count.

export const MINOR = `(?:${[
  '1[0-7]',
  'twelve|thirteen|fourteen|fifteen|sixteen|seventeen',
  'doce|trece|catorce|quince|dieciseis|diecisiete',
  'douze|treize|quatorze|quinze|seize|dix[- ]sept',
  'zwolf|dreizehn|vierzehn|funfzehn|sechzehn|siebzehn',
  'doze|treze|catorze|dez[ea]sseis|dez[ea]ssete',
  'dodici|tredici|quattordici|quindici|sedici|diciassette',
].join('|')})`;

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?|oct|nov|dec|[a-z]+[em]mber|october)';

export const FILLER =
  '(?:lol+|lmf?ao+|(?:ha|he|ja){2,}h?|xd|btw|tbh|fyi|ngl|tho|though|sorry|sadly|actually|really|ok|okay|um+|uh+|well|oops|mdr|(?:rs)+|k{3,})';

// Words that start a new thought, so they cannot be what the number counts.
const NEW_THOUGHT = [
  FILLER,
  'guys|bro|dude|man|babe|sir|yes|yeah|pls|please|thanks|anyways?|unfortunately|honestly|rn|now|today',
  'and(?! a half [a-z])|n|but|so(?! far)|because|cause|cos|coz|cuz|bc|if|unless|until|till|too|as well|not',
  "i|im|my|you|u|hbu|wbu|it'?s|that'?s|is (?:that|this|it)|do|does|don'?t|are|can|what|whats|how|hope",
  `wanna|just so|turning|almost|nearly|still|living|looking|right now|in (?:${MONTH}|real life)|irl`,
  'y|pero|porque|aunque|tu|te|no (?:te|se|me|le|importa)|en (?:realidad|serio|verdad)',
  'et|mais|donc|toi|ca|en (?:fait|vrai)',
  'und|aber|falls|wenn|weil|also|du|ist das|ubrigens',
  'e|mas (?!que|do que|de )\\w+|voce|vc|na (?:verdade|real)',
].join('|');

/** Follows a number that counts nothing: "I'm 15 lol", but not "I'm 15 minutes away". */
export const AGE_END = `(?! ?['"%/+$€£°]|[.,:]\\d|, \\d+ min| ?[-–] ?\\d|-[a-z])(?:${CLAUSE_END}|(?= (?:${NEW_THOUGHT})\\b))`;

export const YEARS_OLD = '[ -]?(?:(?:years?|yrs?)(?:[ -]old| of age)|y[/.]?o|jahre alt)';

const HEDGES =
  '(?:(?:only|actually|really|literally|honestly|currently|technically|secretly|barely|nearly|just|still|almost|also|legit|lowkey|erst|noch|doch|nur|eigentlich|ubrigens|fast) )*';

/** Follows "I am" or "ich bin". */
export const IS_MINOR = `${HEDGES}${MINOR}(?:${YEARS_OLD}(?! at heart| inside| in th)|(?:[fm]| years| yrs| jahre)?${AGE_END}|(?<!10) from (?!(?:the|your?s?|ur?s?|t?here|home|work|town|being)\\b)[a-z]+)`;

// "Tengo 15 años de experiencia" and "j'ai 15 ans de plus" count something else.
const OF_SOMETHING =
  " (?:de|d'\\w+|d[ai]|en|em|in|com[oe]|sin|sem|mas|menos|piu|a mais|na|no|\\w+ndo)\\b";

/** Follows "tengo", "j'ai", "tenho" or "ho". */
export const HAS_MINOR_YEARS = `(?:(?:[a-z]+mente?|solo|apenas|so|que) )?${MINOR}(?: (?:anos|ans|anni)(?:${AGE_END}|(?!${OF_SOMETHING}))|${AGE_END})`;

/** Follows "I am", and says under 18 without giving the age. */
export const IS_UNDERAGE = `${HEDGES}(?:${[
  'in (?:the )?(?:(?:[6-9]|1[01])th|seventh|eighth|ninth|tenth|eleventh) grade',
  'in (?:year|grade) (?:[7-9]|1[01])(?! of)',
  'in (?:middle|high) ?school(?! (?:admin|education|teaching|sports))',
  'a (?:freshman|sophomore|junior) in high ?school',
  'a high ?school (?:freshman|sophomore|junior|student)',
  `under ?age|under (?:18|eighteen)|a minor${AGE_END}`,
  'not (?:even|yet) (?:18|eighteen)|not (?:18|eighteen)(?= yet| btw| tho|[.!]*$)',
  `(?:almost|nearly|turning) (?:18|eighteen)(?:${AGE_END}| soon| next| in)`,
].join('|')})`;
