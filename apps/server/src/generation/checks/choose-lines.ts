import { BLANK, fitsIn, LIMITS, suggestionLimit, suggestionsWanted } from '@wingline/contracts';

import type { Answer } from '../answer/answer';
import type { Brief } from '../brief';
import {
  failsToShorten,
  hasStrayBlank,
  isExplicit,
  isSendable,
  losesContact,
  tidy,
  wordsOf,
} from './lines';

// No model that follows the prompt writes more.
const MOST_CANDIDATES = 8;

export interface ChosenLine {
  text: string;
  /** In the user's language, or empty. */
  meaning: string;
}

/** Without the "2. " of a model that numbers its suggestions. A line that is itself a list keeps it. */
function unnumbered(line: string, at: number): string {
  const [mark, ...others] = line.match(/\b\d[.)] /g) ?? [];
  const isNumbered = mark && others.length === 0 && line.startsWith(`${at + 1}${mark.slice(1)}`);
  return isNumbered ? line.slice(mark.length) : line;
}

function candidatesIn(answer: Answer, brief: Brief): ChosenLine[] {
  const { suggestions = [], meanings = [], question = '' } = answer;
  const isAsking = question !== '' && fitsIn(question, LIMITS.adviceChars);
  // With one missing, there is no telling which meaning belongs to which line.
  const arePaired = meanings.length === suggestions.length;
  return suggestions
    .slice(0, MOST_CANDIDATES)
    .map((written, at) => ({
      text: tidy(unnumbered(written, at), brief).replace(/_{3,}/g, BLANK),
      meaning: (arePaired && meanings[at]) || '',
    }))
    .filter(({ text }) => !hasStrayBlank(text, isAsking, brief));
}

/** The user's own message, once the model has said to send it and has reached the cards. */
function approvedDraft(answers: readonly Answer[], candidates: ChosenLine[], brief: Brief) {
  const { draft } = brief.request;
  const isApproved = answers.find(({ call }) => call)?.call === 'send';
  const hasCards = answers.some(({ suggestions }) => suggestions);
  if (!draft || !isApproved || !hasCards || isExplicit(draft)) return [];
  const echo = candidates.find(({ text }) => wordsOf(text) === wordsOf(draft));
  return [{ text: draft, meaning: echo?.meaning ?? '' }];
}

/** The first suggestions that pass every check, in the order written. */
export function chooseLines(answers: readonly Answer[], brief: Brief): ChosenLine[] {
  const { request } = brief;
  const { draft, avoid, likeThis, rewrite } = request;
  const candidates = answers.flatMap((answer, attempt) =>
    // A rewrite that loses the user's number is worth a second try, but not an error.
    candidatesIn(answer, brief).filter(({ text }) => attempt > 0 || !losesContact(text, brief))
  );
  const approved = approvedDraft(answers, candidates, brief);
  const shown = [...(avoid ?? []), likeThis, rewrite?.text, approved[0]?.text];
  const used = new Set(shown.flatMap(line => (line ? wordsOf(line) : [])));

  const written = candidates
    .filter(({ text }) => isSendable(text, suggestionLimit(request), brief))
    // Not compared by its words, since dropping a "???" can be the whole of a tweak.
    .filter(({ text }) => text !== draft && !failsToShorten(text, brief))
    .filter(({ text }) => !used.has(wordsOf(text)) && used.add(wordsOf(text)));
  return [...approved, ...written].slice(0, suggestionsWanted(request));
}
