import type { GenerationJob, GenerationOutcome } from '../generator';

/** Returns a function that sends an outcome's new suggestions, the first with what sits above it. */
export function createSender(onSuggestion: GenerationJob['onSuggestion']) {
  const sent: string[] = [];
  return (outcome: GenerationOutcome): void => {
    const { suggestions, caution, reason, question, check, translation } = outcome;
    if (outcome.alreadyShortest) return;
    // A graver verdict has replaced what was sent, which only the final response can say.
    if (sent.some((line, at) => line !== suggestions[at])) return;
    const { messages, match, unreadScript } = outcome;
    const lead = { reason, question, check, translation, messages, match, unreadScript };
    for (const suggestion of suggestions.slice(sent.length)) {
      onSuggestion?.({ suggestion, caution, ...(sent.length === 0 && lead) });
      sent.push(suggestion);
    }
  };
}
