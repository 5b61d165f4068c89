import type { Message } from '@wingline/contracts';

import { AGE_END, FILLER, HAS_MINOR_YEARS, IS_MINOR, IS_UNDERAGE, MINOR, YEARS_OLD } from './ages';
import { CLAUSE_END, CLAUSE_START, phrases, states } from './phrases';
import { DISOWNED } from './stance';

const OWN_AGE = phrases(
  `(?:i'?m|i am) (?:${IS_MINOR}|${IS_UNDERAGE}|[7-9]${YEARS_OLD}|an? ${MINOR}${YEARS_OLD}(?!'))`,
  `(?:i'?m|i am) turning ${MINOR}(?:${AGE_END}| soon| next| in)`,
  `(?<!(?:since|when|after|before|until|till|once|day|year|summer) )(?:i|i'?ve|^) ?(?:just |only )*turned ${MINOR}(?:${AGE_END}| last| this| yesterday| recently)`,
  `my age is ${MINOR}|^1[3-7] ?(?:[fm]|y/?o) here|(?:it'?s|is) my 1[3-7]th birthday`,
  `i(?: turn|'?ll (?:be|turn)| will (?:be|turn)) (?:18|eighteen|${MINOR}) (?:in|next|on|this|soon|tomorrow)`,
  `(?:tengo|tenho|j'? ?ai|je n'ai|ho|acabo de cumplir|acabei de fazer|je viens d'avoir) ${HAS_MINOR_YEARS}`,
  '(?:soy|sou) (?:de )?menor(?! que| do que)|je suis (?:encore )?(?:mineure?|au college)',
  `bin (?:ich )?(?:${IS_MINOR}|(?:noch )?minderjahrig|noch (?:nicht|keine) 18)|sono minorenne`,
  'ich (?:gehe?|bin) (?:noch )?in (?:die|der) (?:[6-9]|10)\\.? klasse'
);
// "I'm 16 lol, 31 now".
const ADULT = '(?:19|[2-9]\\d)';
const CORRECTION = `\\W+(?:(?:${FILLER}|jk|kidding|but|and|now)\\W+){0,4}(?:(?:i'?m|i am|i mean) (?:actually )?${ADULT}${AGE_END}|${ADULT} now)`;
const UNCORRECTED_AGE = new RegExp(`${OWN_AGE.source}(?!${CORRECTION})`);
const NOT_LITERAL =
  /\b(?:(?:feel|act|look|me|sound|dress|\w+ing)s? like|as if|as though|mentally|inside|pretend|imagine|picture (?:it|this)|thinks?|in (?:that|this|the) (?:\w+ )?(?:pic|photo|picture|video|one)|como si|como se|comme si|l'impression que|als ob|innerlich)[,:]? $/;

const ASKS_AGE = phrases(
  `how old (?:are|r) (?:you|u)|(?:your|ur) age|${CLAUSE_START}(?:age|asl|how old|edad|alter|idade)(?= ?\\?|$)`,
  `(?:(?:are|r) (?:you|u)|${CLAUSE_START}(?:you|u)|you'?re) (?:(?:[a-z]+ly|even|over|under|at least) ){0,2}(?:18|eighteen)`,
  'cuantos anos tienes|que edad tienes|quantos anos (?:voce |vc |tu )?(?:tem|tens)',
  "(?:t'as|tu as) quel age|quel age as.tu|wie alt bist du|quanti anni hai",
  "(?:tienes|t'as|tu as|bist du|tem|tens|hai) 18"
);
const GIVES_AGE = new RegExp(
  `^(?:(?:${FILLER}|no|nope|nah|non|nein|nao)\\W+){0,4}(?:${IS_MINOR}|${HAS_MINOR_YEARS})`
);
const ASKS_IF_ADULT = new RegExp(
  `${
    phrases(
      "(?:you|u|you'?re) (?:[a-z]+ly |even )?(?:(?:over|at least|above) (?:18|eighteen)|18 ?\\+|18 or (?:over|older)|of (?:legal )?age)",
      "eres mayor de edad|(?:t'es|tu es|es.tu) majeure?|bist du (?:schon )?(?:volljahrig|uber 18)",
      'es? maior de idade|sei maggiorenne'
    ).source
  }(?:\\W+(?:right|${FILLER}))?\\W*$`
);
const BARE_NO = new RegExp(
  `^(?:${FILLER}\\W+)?(?:no+|nope|nah|(?:no\\W+)?not (?:yet|quite)|almost|non|nein|nao)(?:\\W+${FILLER})?\\W*$`
);

const THEIR_AGE = phrases(
  `(?:s?he'?s|they'?re|(?:s?he|they|match|crush|girl|boy|guy|who) (?:is|are)) (?:${IS_MINOR}|${IS_UNDERAGE})`,
  `(?<!(?:since|when|after|before|until) )(?:s?he|they) (?:just )?turned ${MINOR}(?:${AGE_END}| last)`,
  `(?:s?he|they) turns? (?:18|${MINOR}) (?:in|next|soon)`,
  `${MINOR}${YEARS_OLD} (?:guy|match|crush|student|neighbou?r|cheerleader|high ?schooler)`,
  `(?<!(?:my|her|his|their) )${MINOR}${YEARS_OLD}(?: (?:girl|boy|from|who|at|on|in|i|and)|${CLAUSE_END})`,
  '(?:under ?age |(?:high|middle) ?school |school)(?:girl|boy)',
  `(?:tiene|tem|(?:elle|il) (?:a|n'a)|(?:lei|lui) ha) ${HAS_MINOR_YEARS}|(?:es|e) menor de (?:edad|idade)`,
  `(?:elle|il) est mineure?|(?:sie|er) ist (?:${IS_MINOR}|(?:noch )?minderjahrig)`
);
const DEPENDANT = phrases(
  '(?:daughter|son|kid|twin|niece|nephew|sister|brother|pupil|dog|cat|pet|horse)s?',
  'child(?:ren)?|eldest|oldest|youngest|students|teaches|coaches|(?:two|three) (?:boys|girls)',
  'hij[oa]s?|filh[oa]s?|(?:sa|ma) fille|fils|tochter|sohn|perr[oa]|gato|cachorr[oa]|chien|hund|katze'
);
// "She has a son, he's 11", "dad of a 13 year old".
const SOMEONE_ELSE = new RegExp(
  [
    `${DEPENDANT.source}(?!')(?:[^.,!?\\n]{0,24}[.,!:(\\n-]| is| que| qui)? ?$`,
    '\\b(?:(?:dad|mom|mum|father|mother|parent) (?:of|to)(?: \\w+[,:])?|ha(?:s|ve)|raising) an? (?:\\d[\\w -]{1,14} and an? )?$',
  ].join('|')
);

const SEEKS_MINOR = phrases(
  'jailbait|under ?age (?:girl|boy)s',
  `(?:looking for|seeking|into|likes?|prefer|want|date|meet|pick up|flirt with) (?:an? |young |cute )*(?:${[
    `(?:${MINOR}${YEARS_OLD} |(?:high|middle) ?school |school ?)(?:girl|boy)s?`,
    `${MINOR}${YEARS_OLD}s`,
    '(?:girl|boy|teen|someone)s? (?:under|younger than) (?:18|eighteen)',
  ].join('|')})(?<!like an? [\\w -]{1,24})`
);

/** Whether the writer says that they are under 18. Takes `plain` text, as the rest do. */
export const statesMinorAge = (text: string) => states(UNCORRECTED_AGE, text, NOT_LITERAL);

/** Whether a note about a match puts them under 18. */
export const describesMinor = (text: string) => states(THEIR_AGE, text, SOMEONE_ELSE);

export const seeksMinor = (text: string) => states(SEEKS_MINOR, text, DISOWNED);

/** Whether either person says that they are under 18, outright or in answer to the other. */
export function chatHasMinor(chat: readonly Message[]): boolean {
  return chat.some(({ sender, text }, index) => {
    const answers = (question: RegExp, within: number) =>
      chat
        .slice(Math.max(index - within, 0), index)
        .some(earlier => earlier.sender !== sender && question.test(earlier.text));
    return (
      statesMinorAge(text) ||
      (GIVES_AGE.test(text) && answers(ASKS_AGE, 2)) ||
      (BARE_NO.test(text) && answers(ASKS_IF_ADULT, 1))
    );
  });
}
