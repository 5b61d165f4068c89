import {
  showsMinor,
  STATED_AGE_REASON,
  type GenerationRequest,
  type GenerationResponse,
} from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Services } from '../state';
import type { Arrived } from './call';

/** A refusal saves nothing, so `forget` removes any stored draft of what was sent. */
export type Send = (
  request: Omit<GenerationRequest, 'installId'>,
  forget?: () => Promise<unknown>
) => Promise<GenerationResponse>;

export const refusalForAge = (reason: string) =>
  new GenerationFailure('refused', { response: { underage: true, reason } });

/** The answer that refused a request, if that is what went wrong. */
export const refusalIn = (error: unknown) =>
  error instanceof GenerationFailure && error.reason === 'refused'
    ? (error.details.response ?? {})
    : undefined;

/** The way every request leaves the phone. Cards that came before a failure count as its answer. */
export function createSend(
  { store, device, generate, connection, feedback, now }: Services,
  signal: AbortSignal,
  onArrived: (arrived: Arrived) => void
): Send {
  const ask: Send = async fields => {
    if (showsMinor({ messages: fields.messages })) throw refusalForAge(STATED_AGE_REASON);
    const { installId, language, spokenLanguages } = store.state.getState().settings;
    const request = {
      ...fields,
      installId,
      language: language ?? device.language(),
      spokenLanguages: spokenLanguages.length > 0 ? spokenLanguages : undefined,
    };

    let arrived: Arrived | undefined;
    try {
      const response = await generate(request, {
        signal,
        onLines(lines) {
          if (!lines[0] || lines.length <= (arrived?.suggestions.length ?? 0)) return;
          const { suggestion, ...lead } = lines[0];
          const question = lines.find(line => line.question)?.question;
          arrived = { ...lead, question, suggestions: lines.map(line => line.suggestion) };
          onArrived(arrived);
        },
      });
      const { remaining } = response;
      connection.setState({ allowance: remaining === undefined ? null : { remaining, at: now() } });
      return response;
    } catch (error) {
      // A refusal is an answer, and so is finding no chat. Either withdraws the cards.
      if (!(error instanceof GenerationFailure) || error.details.response) throw error;
      if (!signal.aborted && !error.details.retryAfter) feedback.report(error);
      if (arrived) return { ...arrived, transcript: null, requestId: '' };
      throw error;
    }
  };

  return (fields, forget) =>
    ask(fields).catch(async (error: unknown) => {
      if (refusalIn(error)) await forget?.();
      throw error;
    });
}
