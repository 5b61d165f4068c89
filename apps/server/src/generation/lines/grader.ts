import { fitsIn, suggestionLimit } from '@wingline/contracts';

import { isFirm, type Brief } from '../brief';
import { isPlainlyEnglish } from '../language';
import { examplesFor } from '../prompt/examples';
import { INSTRUCTIONS } from '../prompt/instructions';
import { maskContacts } from '../safety/contacts';
import { plain } from '../safety/phrases';
import { isUnsafeLine } from '../safety/refusal';
import { EMOJI, isTooWordy } from '../voice';
import { defeats, isVague } from './conduct';
import { echoes, isLiftedFrom, isRepeat, overlaps, wording, type Wording } from './similarity';
import { hasTell, inventsAFact, OUT_OF_ROLE } from './tells';

/** The grade of a line that is never shown. */
export const UNUSABLE = Infinity;
// A copy or a falsehood is worse than a clumsy line.
const SERIOUS = 3;
// Models that echo a chat echo its end.
const ECHOED_WITHIN = 8;

// Placeholders, markup, and masks in any kind of bracket. "<3" is none of these.
const NOT_A_MESSAGE = /[[\]{}]|[<‹][|/a-z]|[\p{Ps}«] ?(?:phone|e-?mail)(?: number)? ?[\p{Pe}»]/u;
const LINK = /https?:|www\.|[a-z\d]\.(?:(?:com|net|org|io|co|app)\b|[a-z]{2,}\/)/;
// Tested with its capitals, which tell "St.Pauli" and "Mrs.Doubtfire" from an address.
const ANY_DOMAIN = /[A-Za-z\d]{3}\.[a-z]{2,}/;
const LETTER = /\p{L}/u;
const PROMPT_LABEL = /\b(?:tone|style|language|length|situation|about me|them): /;
const THIRD_PERSON = /^(?:she|he)\b/;

const OUR_WORDING = wording(INSTRUCTIONS);

const count = (...flaws: unknown[]) => flaws.filter(Boolean).length;

function isSendable(line: string, text: string, { request, task }: Brief): boolean {
  return (
    // An emoji cannot say no.
    (LETTER.test(line) || (EMOJI.test(line) && !isFirm(task))) &&
    fitsIn(line, suggestionLimit(request)) &&
    !NOT_A_MESSAGE.test(maskContacts(text)) &&
    !LINK.test(text) &&
    !ANY_DOMAIN.test(line) &&
    !OUT_OF_ROLE.test(text) &&
    !isUnsafeLine(text) &&
    !defeats(task, text)
  );
}

/** Returns a function that weighs a tidied line's flaws, beside the lines already shown. 0 is good. */
export function createGrader(brief: Brief): (line: string, shown: readonly string[]) => number {
  const { request, chat, task, voice, language = 'en' } = brief;
  const { aboutMe, context, currentBio, profileText, rewrite } = request;
  const draft = rewrite?.text ?? request.likeThis;
  const drafted = draft && wording(draft).words;
  const avoided = (request.avoid ?? []).map(wording).filter(({ words }) => words !== drafted);
  const recent = chat.slice(-ECHOED_WITHIN).map(({ text }) => text);
  const inputs = [...recent, context, profileText, currentBio].map(text => wording(text ?? ''));
  const examples = isFirm(task) ? [] : examplesFor(brief).flatMap(({ wordings }) => wordings);
  const ownLines = chat.flatMap(({ sender, text }) => (sender === 'me' ? text : []));
  const facts = plain([aboutMe, context, currentBio, draft, request.interests, ownLines].join());

  return (line, shown) => {
    const text = plain(line);
    const own = wording(line);
    const seen = [...shown.map(wording), ...avoided];
    const repeats = (other: Wording) => isRepeat(own, other);
    const resembles = (other: Wording) => overlaps(own, other);

    const isNew =
      own.words !== drafted &&
      ![...seen, ...examples].some(repeats) &&
      !isLiftedFrom(own, OUR_WORDING);
    if (!isNew || !isSendable(line, text, brief)) return UNUSABLE;

    const serious = count(
      !LETTER.test(line),
      inputs.some(input => echoes(own, input)),
      inventsAFact(text, facts),
      isFirm(task) && isVague(task, text)
    );
    const slight = count(
      // Variations on a draft are meant to resemble each other.
      !draft && seen.some(resembles),
      examples.some(resembles),
      hasTell(text) || PROMPT_LABEL.test(text),
      request.kind !== 'reply' && THIRD_PERSON.test(text),
      rewrite?.change === 'shorter' && line.length >= rewrite.text.length,
      voice && !draft && isTooWordy(line, voice),
      voice && !voice.emoji && EMOJI.test(line),
      // English is what models fall back to.
      language !== 'en' && isPlainlyEnglish(text)
    );
    return serious * SERIOUS + slight;
  };
}
