import { CAUTION_TIPS, CAUTIONS } from '@wingline/contracts';

import type { Answer } from '../answer/answer';
import type { Brief } from '../brief';
import { chooseLines } from '../checks/choose-lines';
import { failsToShorten, tidy } from '../checks/lines';
import { gravest, type Verdict } from '../checks/verdict';
import type { GenerationOutcome } from '../generator';
import { matchIn, remark, reviewIn, translationIn, whatWasRead } from './parts';

/** The user may lift a warning that protects them, but not a no from the other person. */
function verdictOf({ verdict }: Answer, { request }: Brief): Verdict | undefined {
  const isLifted = verdict && verdict === request.dismissedCaution && verdict !== 'declined';
  return isLifted ? 'ok' : verdict;
}

/** One answer, taking each part from the first that has it. */
function combine(answers: readonly Answer[]): Answer {
  const parts = answers.flatMap(answer => Object.entries(answer)).reverse();
  return Object.fromEntries(parts.filter(([, part]) => part?.length));
}

/** What the answers so far amount to. Until there is a known verdict, it holds no suggestions. */
export function toOutcome(brief: Brief, answers: readonly Answer[]): GenerationOutcome {
  const { request, task, reading } = brief;
  const verdict = gravest(answers.map(answer => verdictOf(answer, brief)));
  // Lines written under a milder verdict, or none, do not suit the one that stands.
  const standing = answers.filter(answer => verdict && verdictOf(answer, brief) === verdict);
  const answer = combine(standing);
  const reason = remark(answer.reason, brief);
  const read = whatWasRead(brief);
  const nothing = { suggestions: [], transcript: null };

  if (verdict === 'refuse') return { ...nothing, refused: true, reason };
  if (verdict === 'minor') {
    // The phone needs these to tell which match to mark.
    const match = matchIn({ name: combine(answers).name }, brief);
    return { ...nothing, refused: true, underage: true, reason, match, messages: read.messages };
  }
  if (reading && (verdict === 'none' || reading.found === 'nothing')) {
    return { ...nothing, noConversation: true, unreadScript: read.unreadScript };
  }
  if (verdict === 'none') return nothing;

  const caution = CAUTIONS.find(name => name === verdict);
  const warning = { caution, reason: caution && reason };
  const lines = chooseLines(standing, brief);
  const attempts = standing.flatMap(({ suggestions = [] }) => suggestions);
  const staysLong =
    !lines.length && attempts.some(line => failsToShorten(tidy(line, brief), brief));
  if (request.rewrite && staysLong) {
    return { ...read, ...warning, suggestions: [request.rewrite.text], alreadyShortest: true };
  }

  const { call, interest } = answer;
  const [note, next] = [answer.note, answer.next].map(text => remark(text, brief));
  return {
    suggestions: lines.map(({ text }) => text),
    ...read,
    ...warning,
    question: remark(answer.question, brief),
    check: request.draft && call ? { call, reason: remark(answer.why, brief) ?? '' } : undefined,
    translation: translationIn(answer, lines, brief),
    match: matchIn(answer, brief),
    coach: note
      ? { note, next, interest, tipId: caution ? CAUTION_TIPS[caution] : task.tip }
      : undefined,
    review: reviewIn(answer, brief),
  };
}
