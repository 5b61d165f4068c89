import { fitsIn, suggestionLimit } from '@wingline/contracts';

import { isFirm, type Brief } from '../brief';
import { detectLanguage } from '../language';
import { examplesFor } from '../prompt/examples';
import { INSTRUCTIONS, TASKS } from '../prompt/instructions';
import { maskContacts } from '../safety/contacts';
import { plain } from '../safety/phrases';
import { isUnsafeLine } from '../safety/refusal';
import { isTooWordy } from '../voice';
import { defeats, isVague } from './conduct';
import { isAlmostSame, isLiftedFrom, overlaps, wording } from './similarity';
import { hasTell, inventsAFact, OUT_OF_ROLE } from './tells';

/** A weak line is shown only when both tries leave a place empty. */
export type Grade = 'good' | 'weak' | 'unusable';

// Masks, placeholders, markup and links. "<3" is none of these.
const NOT_A_MESSAGE =
  /[[\]{}]|[<‹][|/a-z]|\((?:phone|email)\)|https?:|www\.|\w\.(?:com|net|org|io)\b/;
const PROMPT_LABEL =
  /\b(?:tone|style|language|length|situation|verdict|about me): |(?:^|[.!?] )them: /;
const THIRD_PERSON = /^(?:she|he)\b/;

const OUR_WORDINGS = [...INSTRUCTIONS.split('\n'), ...Object.values(TASKS)].map(wording);

const present = (texts: (string | null | undefined)[]) => texts.flatMap(text => text || []);

/** Returns a function that grades a tidied line beside the lines already shown. */
export function createGrader(brief: Brief): (line: string, shown: readonly string[]) => Grade {
  const { request, chat, task, voice, language } = brief;
  const { aboutMe, context, currentBio, profileText, rewrite } = request;
  const draft = rewrite?.text ?? request.likeThis;
  const drafted = draft && wording(draft);
  const avoided = (request.avoid ?? []).map(wording).filter(words => words !== drafted);
  const inputs = present([...chat.map(({ text }) => text), profileText, currentBio]).map(wording);
  const examples = isFirm(task) ? [] : examplesFor(brief).flatMap(({ wordings }) => wordings);
  const ownLines = chat.flatMap(({ sender, text }) => (sender === 'me' ? text : []));
  const facts = plain([aboutMe, context, currentBio, draft, request.interests, ownLines].join());

  const isUnsendable = (line: string, text: string) =>
    !fitsIn(line, suggestionLimit(request)) ||
    NOT_A_MESSAGE.test(maskContacts(text)) ||
    OUT_OF_ROLE.test(text) ||
    isUnsafeLine(line) ||
    defeats(task, text);

  const missesTheBrief = (line: string, text: string) =>
    (isFirm(task) && isVague(task, text)) ||
    (request.kind !== 'reply' && THIRD_PERSON.test(text)) ||
    (rewrite?.change === 'shorter' && line.length >= rewrite.text.length) ||
    (voice && !draft && isTooWordy(line, voice)) ||
    // English is what models fall back to.
    (language && language !== 'en' && detectLanguage(line) === 'en');

  return (line, shown) => {
    const text = plain(line);
    const words = wording(line);
    const seen = [...shown.map(wording), ...avoided];

    const isRepeat =
      words === drafted || [...seen, ...examples].some(other => isAlmostSame(words, other));
    if (!words || isRepeat || isUnsendable(line, text)) return 'unusable';
    if (OUR_WORDINGS.some(ours => isLiftedFrom(words, ours))) return 'unusable';

    // Variations on a draft are meant to resemble each other.
    const isDerivative =
      [...(draft ? [] : seen), ...examples].some(other => overlaps(words, other)) ||
      inputs.some(input => isAlmostSame(words, input) || isLiftedFrom(words, input));
    const readsBadly = hasTell(text) || PROMPT_LABEL.test(text) || inventsAFact(text, facts);
    return isDerivative || readsBadly || missesTheBrief(line, text) ? 'weak' : 'good';
  };
}
