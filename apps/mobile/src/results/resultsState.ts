import type { ReportReason } from '@wingline/contracts';

import { callReducer, IDLE, isRefusal, type Call, type CallEvent } from '../calls';
import { chosenAs, type Recognition } from '../matches';
import type { Choices, LineChange, WhatWasRead } from '../sessions';
import type { Session, Suggestion } from '../storage';

/** A new set of cards, or one card in place of a reported one. */
export interface Ask {
  choices: Choices;
  likeThis?: string;
  replaces?: Pick<Suggestion, 'batch' | 'position' | 'requestId'> & { reason: ReportReason };
}

/** What a reading of the screenshots showed beside their words. */
interface ReadingNotes {
  app?: string;
  unreadScript?: boolean;
  /** The chat came after the cards, so it is drawn in the room that was kept for it. */
  cameLate?: boolean;
}

/** All that Results knows and the store does not. */
export interface ResultsState {
  sessionId: string;
  /** The session while the store lags: before its first cards, during a write or after one fails. */
  unsaved: Session | null;
  /** What to do about a write that failed. */
  saveAdvice: string | null;

  call: Call<Ask>;
  /** Holds until an answer comes, so that a later failure brings no cards back. */
  refused: boolean;
  /** What the user did to cards that are still arriving, by their text. */
  marks: Record<string, LineChange>;
  /** The answer to the question above cards that are still arriving. */
  answer: string;
  /** Null for the set that is arriving, or else the newest. */
  shownBatch: number | null;

  reading: ReadingNotes;
  showsReading: boolean;
  /** `before` is what was last answered, which a refusal puts back. */
  corrections: { before: WhatWasRead; now: WhatWasRead } | null;

  /** Null while it has yet to be worked out. After that, only the user changes it. */
  recognition: Recognition | null;
  /** The match whose age mark stopped the last request. */
  ageStop: { matchId: string; mayBeAnother: boolean } | null;
  /** Matches that the user has said this is not. */
  ruledOut: string[];
  /** The match whose memory each batch of this visit was written with, or null for none. */
  memoryUsed: Record<number, string | null>;
}

export type ResultsEvent =
  | CallEvent<Ask>
  | { type: 'wrote'; batch: number; memoryUsed: string | null }
  | { type: 'marked'; text: string; change: LineChange }
  | { type: 'answered'; answer: string }
  | { type: 'paged'; batch: number }
  | { type: 'read'; notes: ReadingNotes }
  | { type: 'toggledReading' }
  | { type: 'corrected'; corrections: ResultsState['corrections'] }
  | { type: 'recognised'; recognition: Recognition }
  | { type: 'stoppedForAge'; ageStop: ResultsState['ageStop'] }
  | { type: 'ruledOut'; matchId: string }
  | { type: 'changed' | 'saved'; session: Session }
  | { type: 'saveFailed'; advice: string };

export function startingState(start: { session: Session; isFiled: boolean }): ResultsState {
  const { session, isFiled } = start;
  return {
    sessionId: session.id,
    unsaved: session.batches.length === 0 ? session : null,
    saveAdvice: null,
    call: IDLE,
    refused: false,
    marks: {},
    answer: '',
    shownBatch: null,
    reading: {},
    showsReading: false,
    corrections: null,
    recognition: isFiled ? chosenAs(session.matchId) : null,
    ageStop: null,
    ruledOut: [],
    memoryUsed: {},
  };
}

export function resultsReducer(state: ResultsState, event: ResultsEvent): ResultsState {
  const { call, marks, reading } = state;
  switch (event.type) {
    case 'started': {
      const started = { ...state, call: callReducer(call, event), marks: {}, ageStop: null };
      if (event.ask.replaces) return started;
      const folded = { showsReading: false, reading: { ...reading, cameLate: false } };
      return { ...started, ...folded, answer: '', shownBatch: null };
    }
    case 'arrived':
    case 'ended':
    case 'failed': {
      const next = callReducer(call, event);
      return { ...state, call: next, refused: state.refused || isRefusal(next) };
    }
    case 'wrote': {
      const memoryUsed = { ...state.memoryUsed, [event.batch]: event.memoryUsed };
      return { ...state, memoryUsed, shownBatch: event.batch, refused: false, corrections: null };
    }
    case 'marked':
      return {
        ...state,
        marks: { ...marks, [event.text]: { ...marks[event.text], ...event.change } },
      };
    case 'answered':
      return { ...state, answer: event.answer };
    case 'paged':
      return { ...state, shownBatch: event.batch };

    case 'read': {
      const arrived = call.status === 'running' ? call.arrived : undefined;
      const cameLate = !!arrived?.suggestions.length && !arrived.messages;
      return { ...state, reading: { ...event.notes, cameLate }, recognition: null };
    }
    case 'toggledReading':
      return {
        ...state,
        showsReading: !state.showsReading,
        reading: { ...reading, cameLate: false },
      };
    case 'corrected':
      return { ...state, corrections: event.corrections };

    case 'recognised':
      return { ...state, recognition: event.recognition };
    case 'stoppedForAge':
      return { ...state, ageStop: event.ageStop };
    case 'ruledOut':
      return { ...state, ruledOut: [...state.ruledOut, event.matchId] };

    case 'changed':
      return { ...state, sessionId: event.session.id, unsaved: event.session };
    case 'saved':
      return state.unsaved === event.session
        ? { ...state, unsaved: null, saveAdvice: null }
        : state;
    case 'saveFailed':
      return { ...state, saveAdvice: event.advice };
  }
}
