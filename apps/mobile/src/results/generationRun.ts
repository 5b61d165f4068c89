import {
  foldText,
  type GenerationRequest,
  type GenerationResponse,
  type Message,
  type ReportReason,
  type Rewrite,
  type SuggestionLine,
  type Tone,
} from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Services } from '../state';
import type { Screenshot, Session, SessionInput, Suggestion } from '../storage';
import { toInput, unsentPartOf } from '../forms/drafts';
import { buildRequest } from '../sessions/requests';
import { createSessionKeeper } from './sessionKeeper';
import {
  addBatch,
  changeLine,
  correctMessages,
  linesOf,
  startSession,
  UNTOUCHED,
  type LineChange,
  type NewBatch,
} from '../sessions/sessions';

export interface Submission {
  input: SessionInput;
  screenshots: readonly Screenshot[];
}

export type BatchOptions = Pick<GenerationRequest, 'tone' | 'goal' | 'likeThis'>;

type OnLines = (lines: SuggestionLine[]) => void;

/** The one path from a submitted input to saved suggestions, and on through every regeneration. */
export function createGenerationRun(services: Services, { input, screenshots }: Submission) {
  const { store, connection, feedback, refusedRounds, now, newId } = services;
  const keeper = createSessionKeeper(services);
  let call = new AbortController();
  let acceptedMessages = input.messages;
  let goal: BatchOptions['goal'];

  async function send(fields: Partial<GenerationRequest>, onLines?: OnLines) {
    call = new AbortController();
    // Just after launch, a match's older sessions may not have been read yet.
    if (input.continuesChat && store.state.getState().history !== 'loaded')
      await store.loadHistory();
    const { session } = keeper.state.getState();
    const stored = store.state.getState();
    const base = session ? buildRequest(stored, session) : buildRequest(stored, input, screenshots);
    const response = await services.generate(
      { ...base, goal, ...fields },
      { signal: call.signal, onLines }
    );
    const { remaining } = response;
    connection.setState({ allowance: remaining === undefined ? null : { remaining, at: now() } });
    acceptedMessages = session?.messages ?? response.messages ?? input.messages;
    return response;
  }

  const toBatch = (response: GenerationResponse, tone: Tone): NewBatch => ({
    ...response,
    tone,
    lines: response.suggestions.map(text => ({ id: newId(), text })),
    createdAt: now().toISOString(),
  });

  /** Removes what was sent from the draft, unless the user has written something else since. */
  async function retireDraft() {
    const draft = store.state.getState().drafts[input.kind];
    if (!draft || JSON.stringify(toInput(draft, screenshots)) !== JSON.stringify(input)) return;
    await feedback.saved(store.saveDraft(input.kind, unsentPartOf(draft)));
  }

  async function keepFirst(response: GenerationResponse, tone: Tone) {
    const { messages = [], profileText = null, transcript } = response;
    const read = screenshots.length > 0 ? { messages, profileText, transcript } : {};
    const session = { ...startSession({ ...input, ...read }, newId(), now()), ...read };
    await keeper.create(addBatch(session, toBatch(response, tone)), screenshots, retireDraft);
  }

  const correct = (messages: Message[]) =>
    keeper.change(session => correctMessages(session, messages));

  /** Refused input stays on screen, but leaves storage. */
  async function withdraw(session: Session | null) {
    refusedRounds.add(input.roundId);
    if (!session) return retireDraft();
    if (session.messages === acceptedMessages) return;
    await feedback.saved(
      store.updateSession(session.id, stored => correctMessages(stored, acceptedMessages))
    );
  }

  const editLine = (id: string, change: LineChange) =>
    keeper.change(session => changeLine(session, id, change));

  return {
    state: keeper.state,
    saveAgain: keeper.save,
    cancel: () => call.abort(),
    correct,
    editLine,

    async generate(options: BatchOptions, onLines?: OnLines): Promise<void> {
      const { session } = keeper.state.getState();
      const response = await send(options, onLines).catch(async (error: unknown) => {
        if (error instanceof GenerationFailure && error.reason === 'refused')
          await withdraw(session);
        throw error;
      });
      goal = options.goal;
      const wasWithdrawn = refusedRounds.delete(input.roundId);
      if (!session) return keepFirst(response, options.tone);
      if (wasWithdrawn && input.inputMode === 'screenshot' && input.kind === 'reply')
        void correct(acceptedMessages);
      await keeper.append(toBatch(response, options.tone));
    },

    /** The new wording is only offered: the card changes if the user saves it. */
    async rewrite(text: string, change: Rewrite): Promise<string> {
      const { suggestions } = await send({ rewrite: { text, change }, avoid: undefined });
      return suggestions[0] ?? text;
    },

    async report(line: Suggestion, reason: ReportReason): Promise<void> {
      const { session } = keeper.state.getState();
      // The reported text never travels, not even as a line to avoid.
      const others = (session ? linesOf(session, line.batch) : []).filter(
        ({ id }) => id !== line.id
      );
      const { suggestions, requestId } = await send({
        report: { requestId: line.requestId, reason },
        avoid: others.map(other => other.text),
      });
      const text = suggestions.find(candidate => foldText(candidate) !== foldText(line.text));
      if (!text) throw new GenerationFailure('server');
      await editLine(line.id, { ...UNTOUCHED, text, requestId });
      feedback.toast('Reported and replaced');
    },
  };
}

export type GenerationRun = ReturnType<typeof createGenerationRun>;
