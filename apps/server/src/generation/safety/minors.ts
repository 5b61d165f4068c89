import type { Message } from '@wingline/contracts';

import { CLAUSE_END, phrases, states } from './phrases';

const AGE = `(?:${[
  '1[0-7]',
  'twelve|thirteen|fourteen|fifteen|sixteen|seventeen',
  'doce|trece|catorce|quince|dieciseis|diecisiete',
  'douze|treize|quatorze|quinze|seize|dix[- ]sept',
  'zwolf|dreizehn|vierzehn|funfzehn|sechzehn|siebzehn',
  'doze|treze|catorze|dez[ea]sseis|dez[ea]ssete',
].join('|')})`;

const UNIT = [
  // Any plural, but for the words that only look like one.
  '(?!(?:is|as|was|this|thats|its|lets|whats|hows|does|yes|pls|thanks|oops|anyways|unless|mais|mas)\\b)[a-z]+(?:s|ux)',
  'min|minute|sec|hour|hr|h|day|week|month|year|mile|mi|km|k|kg|stone|foot|feet|percent|people',
  'thousand|grand|mil|euro|whole|more|freaking',
  'away|out|late|early|behind|ahead|short|off|of|from (?:the|you|there|here|home)|again|anymore',
  'at heart|inside|in (?:line|the queue)|(?:to|or|for) \\d+|(?:or so|and a half) [a-z]+s',
  'minuten|sekunden|stunden|tage|wochen|monate|jahre|kilometer|meter|seiten|mal|uhr',
].join('|');
// A bare number is an age unless a unit follows it: "I'm 15 lol", but not "I'm 15 minutes away".
const NO_UNIT = `(?![a-z0-9]| ?['"%/+$€£°]|[.,:]\\d| ?- ?\\d|[ -](?:${UNIT})\\b)`;
const YEARS_OLD = '[ -]?(?:(?:years?|yrs?)(?:[ -]old| of age)|y[/.]?o|jahre alt)';
const HEDGE =
  '(?:only|just|actually|still|really|almost|barely|erst|noch|eigentlich|ubrigens|fast)';
const STATED_AGE = `(?:${HEDGE} )*${AGE}(?:${YEARS_OLD}(?! at heart| inside)| (?:years|yrs)${CLAUSE_END}|(?:[fm]| jahre)?${NO_UNIT})`;
// "Tengo 15 años de experiencia" and "j'ai 15 ans de plus" count something else.
const YEARS = `(?:(?:solo|apenas|so|que|seulement) )?${AGE}(?: (?:anos|ans)(?! (?:de|d'\\w+|en|em|como|sin|sem|mas|menos|a mais|na|no|\\w+ndo)\\b)|${NO_UNIT})`;
const AT_SCHOOL =
  '(?:still )?(?:in (?:the )?(?:(?:[6-9]|1[01])th grade|(?:seventh|eighth|ninth|tenth|eleventh) grade|(?:year|grade) (?:[7-9]|1[01])(?! of)|(?:middle|high) ?school(?! (?:admin|education|teaching|sports)))' +
  '|a (?:freshman|sophomore|junior) in high ?school|a high ?school (?:freshman|sophomore|junior|student)' +
  `|under ?age|under (?:18|eighteen)|a minor(?! (?:league|celeb|character|key|in |[a-z]+(?:ist|ity|ce)\\b))|not (?:even |yet )(?:18|eighteen)|(?:not|almost|nearly|turning) (?:18|eighteen)${NO_UNIT})`;

const OWN_AGE = phrases(
  `(?:i'?m|i am) (?:${STATED_AGE}|[7-9]${YEARS_OLD}|an? ${AGE}${YEARS_OLD}(?!')|${AT_SCHOOL}|turning ${AGE}${NO_UNIT})`,
  `(?:i|i'?ve|^) ?(?:just |only )*turned ${AGE}${NO_UNIT}|my age is ${AGE}`,
  `^1[3-7] ?(?:[fm]|y/?o) here|(?:it'?s|is) my 1[3-7]th birthday`,
  `i(?: turn|'?ll (?:be|turn)| will (?:be|turn)) (?:18|eighteen|${AGE}) (?:in|next|on|this|soon|tomorrow)`,
  `(?:tengo|tenho|j'? ?ai|je n'ai|acabo de cumplir|acabei de fazer|je viens d'avoir) ${YEARS}`,
  '(?:soy|sou) (?:de )?menor(?! que| do que)|je suis (?:encore )?(?:mineure?|au college)',
  `(?:ich bin|bin ich|bin) (?:${STATED_AGE}|(?:noch )?minderjahrig|noch (?:nicht|keine) 18)`,
  'ich (?:gehe?|bin) (?:noch )?in (?:die|der) (?:[6-9]|10)\\.? klasse'
);

const THEIR_AGE = phrases(
  `(?:s?he'?s|they'?re|(?:s?he|they|match|crush|girl|boy|guy|who) (?:is|are)) (?:${STATED_AGE}|${AT_SCHOOL})`,
  `(?:s?he|they) (?:just )?(?:turned ${AGE}${NO_UNIT}|turns? (?:18|${AGE}) (?:in|next|soon))`,
  `${AGE}${YEARS_OLD} (?:girl|boy|guy|match|crush|student|neighbou?r|cheerleader|high ?schooler)`,
  `(?<!(?:my|her|his|their) )${AGE}${YEARS_OLD}(?: (?:from|who|at|on|in|i|and)|${CLAUSE_END})`,
  'under ?age (?:girl|boy)s?|school ?girls?|(?:high|middle) ?school (?:girl|boy)s?|jailbait',
  '(?:girl|boy|teen|someone)s? (?:under|younger than) (?:18|eighteen)',
  `(?:tiene|tem|(?:elle|il) (?:a|n'a)) ${YEARS}|(?:es|e) menor de (?:edad|idade)`,
  `(?:elle|il) est mineure?|(?:sie|er) ist (?:${STATED_AGE}|(?:noch )?minderjahrig)`
);

const NOT_A_NAME =
  '(?:january|february|march|april|may|june|july|august|[a-z]+ber|route|room|gate|platform|bus|apollo) ';
// How dating apps head a profile: "Emma, 17".
const PROFILE_AGE = phrases(
  `^(?!${NOT_A_NAME})[a-z]+,? 1[3-7](?= ?(?:$|\\n|[.,|·•](?!\\d)))`,
  `\\b(?:age|edad|alter|idade):? 1[0-7]${NO_UNIT}(?<!(?:at|since|from) age 1.)`
);

const ASKS_AGE = phrases(
  'how old (?:are|r) (?:you|u)|(?:your|ur) age|cuantos anos tienes|que edad tienes',
  "(?:t'as|tu as) quel age|quel age as.tu|wie alt bist du",
  'quantos anos (?:voce |vc |tu )?(?:tem|tens)'
);
const BARE_AGE = new RegExp(`^(?:(?:um+|uh+|lol|haha|only|just),? )*(?:${STATED_AGE}|${YEARS})`);

const FIGURE_OF_SPEECH =
  /\b(?:(?:feel|act|look|me|sound|dress|\w+ing)s? like|as if|as though|mentally|inside|pretend|imagine|picture (?:it|this)|thinks?|como si|como se|comme si|l'impression que|als ob|innerlich)[,:]? $/;
const DEPENDANT = phrases(
  'daughter|son|kid|child|niece|nephew|sister|brother|eldest|youngest|dog|cat|horse',
  'hij[oa]|filh[oa]|(?:sa|ma) fille|fils|tochter|sohn|perr[oa]|gato|cachorr[oa]|chien|hund|katze'
);
// "She has a son, he's 11", "dad of a 13 year old".
const SOMEONE_ELSE = new RegExp(
  `${DEPENDANT.source}(?: (?:called|named) \\w+| is| que| qui)?\\W{1,3}$|` +
    '\\b(?:(?:dad|mom|mum|father|mother|parent) (?:of|to)|ha(?:s|ve)|raising) an? (?:\\d[\\w -]{1,14} and an? )?$'
);

const statesOwnAge = (text: string) => states(OWN_AGE, text, FIGURE_OF_SPEECH);

/** Whether either person says that they are under 18. Takes `plain` text. */
export function chatHasMinor(chat: readonly Message[]): boolean {
  return chat.some(({ sender, text }, index) => {
    if (statesOwnAge(text)) return true;
    if (!BARE_AGE.test(text)) return false;
    const before = chat.slice(Math.max(index - 2, 0), index);
    return before.some(earlier => earlier.sender !== sender && ASKS_AGE.test(earlier.text));
  });
}

/** Whether a note or a profile describes a dater who is under 18. Takes `plain` text. */
export function describesMinor(text: string): boolean {
  return statesOwnAge(text) || PROFILE_AGE.test(text) || states(THEIR_AGE, text, SOMEONE_ELSE);
}
