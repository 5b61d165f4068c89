import { BLANK, suggestionLimit, suggestionsWanted } from '@wingline/contracts';

import type { Answer } from '../answer/answer';
import type { Brief } from '../brief';
import { failsToShorten, hasStrayBlank, isSendable, tidy, wordsOf } from './lines';

// No model that follows the prompt writes more.
const MOST_CANDIDATES = 8;

export interface ChosenLine {
  text: string;
  /** In the user's language, or empty. */
  meaning: string;
}

function candidatesIn(answer: Answer, brief: Brief): ChosenLine[] {
  const { suggestions = [], meanings = [] } = answer;
  // With one missing, there is no telling which meaning belongs to which line.
  const arePaired = meanings.length === suggestions.length;
  return suggestions
    .slice(0, MOST_CANDIDATES)
    .map((written, at) => ({
      text: tidy(written, brief).replace(/_{3,}/g, BLANK),
      meaning: (arePaired && meanings[at]) || '',
    }))
    .filter(({ text }) => !hasStrayBlank(text, Boolean(answer.question), brief));
}

/** The first suggestions that pass every check, in the order written. */
export function chooseLines(answers: readonly Answer[], brief: Brief): ChosenLine[] {
  const { request } = brief;
  const { draft, avoid, likeThis, rewrite } = request;
  const candidates = answers.flatMap(answer => candidatesIn(answer, brief));
  const shown = [...(avoid ?? []), likeThis, draft, rewrite?.text];
  const used = new Set(shown.flatMap(line => (line ? wordsOf(line) : [])));

  if (draft && candidates.length && answers.find(({ call }) => call)?.call === 'send') {
    const echo = candidates.find(({ text }) => wordsOf(text) === wordsOf(draft));
    candidates.unshift({ text: draft, meaning: echo?.meaning ?? '' });
    used.delete(wordsOf(draft));
  }
  return candidates
    .filter(({ text }) => isSendable(text, suggestionLimit(request), brief))
    .filter(({ text }) => !failsToShorten(text, brief))
    .filter(({ text }) => !used.has(wordsOf(text)) && used.add(wordsOf(text)))
    .slice(0, suggestionsWanted(request));
}
