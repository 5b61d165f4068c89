import { foldText, LIMITS } from '@wingline/contracts';

import { excerpt, isRenamed, linesOf, titleSource } from '../sessions';
import { wordingOf, type Session } from '../storage';
import { textsOf, wordsOf } from './search';

const WORDS_BEFORE_MATCH = 2;

/** From just before the first word that the search found. */
function matchedLine(session: Session, query: string): string | undefined {
  const words = wordsOf(query);
  const score = (text: string) => words.filter(word => foldText(text).includes(word)).length;
  const [best] =
    words.length > 0
      ? textsOf(session)
          .filter(score)
          .sort((a, b) => score(b) - score(a))
      : [];
  const parts = best?.split(/\s+/);
  const skipped = (parts?.findIndex(score) ?? 0) - WORDS_BEFORE_MATCH;
  return skipped > WORDS_BEFORE_MATCH ? `…${parts?.slice(skipped).join(' ')}` : best;
}

/** A title is stored cut to length, perhaps inside a word, so an unchanged one is shown from its source. */
export const shownTitle = (session: Session) =>
  isRenamed(session)
    ? session.title
    : excerpt(titleSource(session), LIMITS.titleChars) || session.title;

/** The line under a row's name. */
export function rowDetail(session: Session, query: string, max: number): string {
  const isUntitled = !titleSource(session) && !isRenamed(session);
  const line =
    session.suggestions.findLast(({ sent, favourite }) => sent || favourite) ??
    linesOf(session, session.batches.at(-1)?.number)[0];
  const usual = isUntitled && line ? wordingOf(session, line) : shownTitle(session);
  return excerpt(matchedLine(session, query) ?? usual, max);
}
