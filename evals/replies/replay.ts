import type { LanguageModel, Prompt } from '../../apps/server/src/model/model';
import { ServiceError } from '../../apps/server/src/service-error';

/** A case's first call to the model is keyed by its ID, and later ones by `ID/2`, `ID/3`. */
export function createReplay(answers: Record<string, unknown>) {
  const unanswered = new Map<string, Prompt>();

  function modelFor(id: string): LanguageModel {
    let calls = 0;
    return {
      async *stream(prompt) {
        calls += 1;
        const key = calls === 1 ? id : `${id}/${calls}`;
        const answer = answers[key];
        if (answer === undefined) {
          unanswered.set(key, prompt);
          throw new ServiceError('unavailable', `There is no recorded answer for ${key}.`);
        }
        yield typeof answer === 'string' ? answer : JSON.stringify(answer);
      },
    };
  }

  /** The exact prompts that had no answer, each system message written once. */
  function describeUnanswered(): string {
    const bySystem = new Map<string, string[]>();
    for (const [key, { instructions, input }] of unanswered) {
      const requests = bySystem.get(instructions) ?? [];
      bySystem.set(instructions, [...requests, `## User message ${key}\n\n${input}\n`]);
    }
    return [...bySystem]
      .flatMap(([system, requests]) => [`# System message\n\n${system}\n`, ...requests])
      .join('\n');
  }

  return { modelFor, unanswered, describeUnanswered };
}
