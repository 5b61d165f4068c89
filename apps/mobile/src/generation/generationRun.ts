import type {
  GenerationRequest,
  GenerationResponse,
  Message,
  ReportReason,
  Rewrite,
  SuggestionLine,
  Tone,
} from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Services } from '../state';
import type { Screenshot, SessionInput, Suggestion } from '../storage';
import { holdsUnsentText, toInput } from './input/drafts';
import { buildRequest } from './requests';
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
} from './sessions';

export interface Submission {
  input: SessionInput;
  screenshots: readonly Screenshot[];
}

export type BatchOptions = Pick<GenerationRequest, 'tone' | 'goal' | 'likeThis'>;

type OnLines = (lines: SuggestionLine[]) => void;

/** The one path from a submitted input to saved suggestions, and on through every regeneration. */
export function createGenerationRun(services: Services, { input, screenshots }: Submission) {
  const { store, connection, now, newId } = services;
  const keeper = createSessionKeeper(services);
  let call = new AbortController();
  let acceptedMessages = input.messages;

  async function send(fields: Partial<GenerationRequest>, onLines?: OnLines) {
    const { session } = keeper.state.getState();
    const stored = store.state.getState();
    const base = session ? buildRequest(stored, session) : buildRequest(stored, input, screenshots);
    call = new AbortController();
    const response = await services.generate(
      { ...base, ...fields },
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

  /** The stored draft, unless the user has gone back and written something else since. */
  function submittedDraft() {
    const draft = store.state.getState().drafts[input.kind];
    const submitted = draft && toInput(draft, screenshots);
    return JSON.stringify(submitted) === JSON.stringify(input) ? draft : undefined;
  }
  const dropDraft = () => services.feedback.saved(store.saveDraft(input.kind, null));

  async function keepFirst(response: GenerationResponse, tone: Tone) {
    const { messages = [], profileText = null, transcript } = response;
    const read = screenshots.length > 0 ? { messages, profileText, transcript } : {};
    const session = { ...startSession({ ...input, ...read }, newId(), now()), ...read };
    await keeper.create(addBatch(session, toBatch(response, tone)), screenshots);

    const draft = submittedDraft();
    if (draft && !holdsUnsentText(draft) && !keeper.state.getState().saveFailed) await dropDraft();
  }

  const correct = (messages: Message[]) =>
    keeper.change(session => correctMessages(session, messages));

  async function forgetRefusedInput() {
    if (submittedDraft()) await dropDraft();
    if (screenshots.length > 0 && input.kind === 'reply') await correct(acceptedMessages);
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
      const response = await send(options, onLines).catch(async (error: unknown) => {
        const refused = error instanceof GenerationFailure && error.reason === 'refused';
        if (refused) await forgetRefusedInput();
        throw error;
      });
      if (keeper.state.getState().session) await keeper.append(toBatch(response, options.tone));
      else await keepFirst(response, options.tone);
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
      await editLine(line.id, { ...UNTOUCHED, text: suggestions[0] ?? line.text, requestId });
      services.feedback.toast('Reported and replaced');
    },
  };
}

export type GenerationRun = ReturnType<typeof createGenerationRun>;
