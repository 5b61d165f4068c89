import type { Message } from '@wingline/contracts';

import type { Generate, GenerationOutcome } from '../../apps/server/src/generation';
import type { EvalCase } from './cases';

export interface Result extends EvalCase {
  outcome?: GenerationOutcome;
  error?: string;
  retried: boolean;
  /** A practice as it went, with the hint after each turn. */
  played?: (Message & { hint?: string })[];
}

export async function runCase(generate: Generate, evalCase: EvalCase): Promise<Result> {
  const { request, turns } = evalCase;
  const result: Result = { ...evalCase, retried: false };

  function ask(fields: Partial<typeof request> = {}) {
    let calls = 0;
    return generate({
      request: { ...request, ...fields },
      images: [],
      signal: new AbortController().signal,
      onModelCall: () => (result.retried ||= (calls += 1) > 1),
    });
  }

  try {
    if (!turns || !request.practice) return Object.assign(result, { outcome: await ask() });
    const messages: Result['played'] = (result.played = [...(request.messages ?? [])]);
    for (const text of turns) {
      const said = { sender: 'me', text } as const;
      const {
        suggestions: [reply],
        coach,
      } = await ask({ messages: [...messages, said] });
      // As in the app, a line that is refused is left out and the practice goes on.
      if (reply) messages.push(said, { sender: 'them', text: reply, hint: coach?.note });
    }
    result.outcome = await ask({ messages, practice: { ...request.practice, step: 'feedback' } });
  } catch (error) {
    result.error = String(error);
  }
  return result;
}
