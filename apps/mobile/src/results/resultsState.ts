import type { ReportReason } from '@wingline/contracts';

import { callReducer, IDLE, isRefusal, type Call, type CallEvent } from '../calls';
import type { Recognition } from '../matches';
import type { Choices, LineChange, WhatWasRead } from '../sessions';
import type { Session, Suggestion } from '../storage';

/** A new set of cards, or one card in place of a reported one. */
export interface Ask {
  choices: Choices;
  likeThis?: string;
  replaces?: Pick<Suggestion, 'batch' | 'position' | 'requestId'> & { reason: ReportReason };
}

/** All that Results knows and the store does not. */
export interface ResultsState {
  sessionId: string | null;
  call: Call<Ask>;
  /** Holds until an answer comes, so that a later failure brings no cards back. */
  refused: boolean;
  /** What the user did to cards that are still arriving, by their text. */
  marks: Record<string, LineChange>;
  /** The answer to a question, as it is being typed. */
  answer: string | null;
  /** Null for the newest. */
  shownBatch: number | null;
  /** `before` is what was last answered, which a refusal puts back. */
  corrections: { before: WhatWasRead; now: WhatWasRead } | null;
  showsReading: boolean;
  /** The chat came after the cards, so it is drawn in the room that was kept for it. */
  chatCameLate: boolean;
  unreadScript: boolean;
  /** Null until the first answer. */
  recognition: Recognition | null;
  /** Matches that the user has said this is not. */
  ruledOut: string[];
  /** The match whose memory the newest cards were written with. */
  rememberedId: string | null;
  /** A session that the store could not take. */
  unsaved: { session: Session; advice: string } | null;
}

export type ResultsEvent =
  | CallEvent<Ask>
  | { type: 'marked'; text: string; change: LineChange }
  | { type: 'answered'; answer: string }
  | { type: 'paged'; batch: number }
  | { type: 'corrected'; before: WhatWasRead; now: WhatWasRead }
  | { type: 'toggledReading' }
  | { type: 'metUnreadScript' }
  | { type: 'recognised'; recognition: Recognition }
  | { type: 'ruledOut'; matchId: string }
  | { type: 'remembered'; matchId: string | null }
  | { type: 'saved'; sessionId: string }
  | { type: 'saveFailed'; session: Session; advice: string };

export const startingState = (sessionId: string | null): ResultsState => ({
  sessionId,
  call: IDLE,
  refused: false,
  marks: {},
  answer: null,
  shownBatch: null,
  corrections: null,
  showsReading: false,
  chatCameLate: false,
  unreadScript: false,
  recognition: null,
  ruledOut: [],
  rememberedId: null,
  unsaved: null,
});

export function resultsReducer(state: ResultsState, event: ResultsEvent): ResultsState {
  switch (event.type) {
    case 'started': {
      const started = { ...state, call: callReducer(state.call, event), marks: {} };
      if (event.ask.replaces) return started;
      return {
        ...started,
        answer: null,
        shownBatch: null,
        showsReading: false,
        chatCameLate: false,
      };
    }
    case 'arrived': {
      const chatCameLate = state.sessionId ? state.chatCameLate : !event.arrived.messages;
      return { ...state, call: callReducer(state.call, event), chatCameLate };
    }
    case 'failed': {
      const call = callReducer(state.call, event);
      return { ...state, call, refused: state.refused || isRefusal(call) };
    }
    case 'ended':
      return { ...state, call: IDLE, refused: false, corrections: null };
    case 'marked':
      return {
        ...state,
        marks: { ...state.marks, [event.text]: { ...state.marks[event.text], ...event.change } },
      };
    case 'answered':
      return { ...state, answer: event.answer };
    case 'paged':
      return { ...state, shownBatch: event.batch, answer: null };
    case 'corrected':
      return {
        ...state,
        corrections: { before: state.corrections?.before ?? event.before, now: event.now },
      };
    case 'toggledReading':
      return { ...state, showsReading: !state.showsReading, chatCameLate: false };
    case 'metUnreadScript':
      return { ...state, unreadScript: true };
    case 'recognised':
      return { ...state, recognition: event.recognition };
    case 'ruledOut':
      return { ...state, ruledOut: [...state.ruledOut, event.matchId] };
    case 'remembered':
      return { ...state, rememberedId: event.matchId };
    case 'saved':
      return { ...state, sessionId: event.sessionId, unsaved: null };
    case 'saveFailed':
      return { ...state, unsaved: { session: event.session, advice: event.advice } };
  }
}
