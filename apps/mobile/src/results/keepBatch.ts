import type { GenerationResponse } from '@wingline/contracts';

import { GenerationFailure } from '../api';
import {
  addBatch,
  choicesOf,
  describeBatch,
  hasRoomForBatch,
  startSession,
  UNTOUCHED,
  wasReported,
  type Choices,
  type NewLine,
} from '../sessions';
import type { Session } from '../storage';
import type { Results } from './createResults';
import { hashSource } from './sameForm';

/** A response's suggestions, with whatever the user did to them as they arrived. */
export function linesIn(results: Results, response: GenerationResponse): NewLine[] {
  const { newId, now } = results.services;
  const { marks } = results.state.getState();
  const { suggestions, translation, requestId } = response;
  const createdAt = now().toISOString();
  return suggestions
    .map((text, at) => ({ text, meaning: translation?.suggestions[at] || null, ...UNTOUCHED }))
    .filter(({ text }) => !wasReported(results.session(), text))
    .map((line, position) => ({
      ...line,
      ...marks[line.text],
      id: newId(),
      position,
      requestId,
      createdAt,
    }));
}

/** Empties the box of the words that were sent from it, unless others have been typed since. */
export function withoutSentWords(session: Session, { intent, ownMessage }: Choices): Session {
  const wereSent = [intent, ownMessage].includes(session.pendingText.trim());
  return wereSent ? { ...session, pendingText: '' } : session;
}

/** Where a new batch goes once every batch of a session holds a line that must be kept. */
function successorOf({ services }: Results, full: Session): Session {
  const { reported, dismissedCaution, pendingText } = full;
  const input = { ...full, basedOn: full.id };
  return {
    ...startSession(input, services.newId(), services.now()),
    reported,
    dismissedCaution,
    pendingText,
  };
}

interface Written {
  choices: Choices;
  response: GenerationResponse;
  /** The match whose memory went with the request. */
  memoryUsed: string | null;
}

/** Adds the cards to the session in the same instant that it takes their marks, so no tap is lost. */
export function keepBatch(results: Results, session: Session, written: Written): Promise<boolean> {
  const { choices, response, memoryUsed } = written;
  const lines = linesIn(results, response);
  if (lines.length === 0) throw new GenerationFailure('server');

  // What the model noted with one match's memory before it must not pass to another.
  const isTheirs = memoryUsed === null || memoryUsed === session.matchId;
  const facts = [...new Set([...session.facts, ...((isTheirs && response.match?.facts) || [])])];
  const home = hasRoomForBatch(session) ? session : successorOf(results, session);
  const batch = {
    ...describeBatch(choices, response),
    answer: results.state.getState().answer,
    createdAt: results.services.now().toISOString(),
  };
  const next = addBatch(withoutSentWords(home, choicesOf(batch)), batch, lines);

  const saving = results.save({ ...next, facts, sourceHash: hashSource(results.submission) });
  results.dispatch({ type: 'wrote', batch: next.batches.at(-1)?.number ?? 1, memoryUsed });
  return saving;
}
