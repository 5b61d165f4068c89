import type { GenerationJob, GenerationOutcome } from '../generator';

/** Returns a function that sends an outcome's new suggestions, the first with what sits above it. */
export function createSender(onSuggestion: GenerationJob['onSuggestion']) {
  const sent: string[] = [];
  let hasAsked = false;
  return (outcome: GenerationOutcome): void => {
    const { suggestions, caution, reason, question, check, translation } = outcome;
    if (outcome.alreadyShortest) return;
    // A graver verdict has replaced what was sent, which only the final response can say.
    if (sent.some((line, at) => line !== suggestions[at])) return;
    const { messages, match, unreadScript } = outcome;
    const lead = { reason, check, translation, messages, match, unreadScript };
    for (const suggestion of suggestions.slice(sent.length)) {
      // A question that only the retry asked must still come with the first blank.
      const asking = !hasAsked && { question };
      onSuggestion?.({ suggestion, caution, ...asking, ...(sent.length === 0 && lead) });
      hasAsked = Boolean(question);
      sent.push(suggestion);
    }
  };
}
