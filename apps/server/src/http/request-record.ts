import { ERROR_STATUS, type RequestKind } from '@wingline/contracts';

import type { GenerationJob, GenerationOutcome } from '../generation';
import type { Logger } from '../logger';
import type { Metrics } from '../metrics';
import type { ServiceError } from '../service-error';

/** All that the log and the metrics learn about a request. None of it is a user's text. */
export function startRecord(requestId: string, logger: Logger, metrics: Metrics) {
  const startedAt = performance.now();
  const seconds = () => (performance.now() - startedAt) / 1000;
  const elapsedMs = () => Math.round(seconds() * 1000);
  let kind: RequestKind | 'unknown' = 'unknown';
  let input: 'text' | 'image' | undefined;

  function finish(outcome: string, level: 'info' | 'error' = 'info', details?: object) {
    metrics.requests.inc({ kind, outcome });
    logger[level]({ requestId, kind, input, outcome, ms: elapsedMs(), ...details }, 'generate');
  }

  return {
    elapsedMs,

    understood({ request, images }: Pick<GenerationJob, 'request' | 'images'>) {
      kind = request.kind;
      input = images.length ? 'image' : 'text';
      // Counted here, so a report reaches the operator even if its replacement is refused.
      if (request.report) metrics.reports.inc({ reason: request.report.reason });
    },

    sentFirstSuggestion: () => metrics.firstSuggestionSeconds.observe({ input }, seconds()),

    answered({ refused, noConversation }: GenerationOutcome) {
      if (refused) return finish('refused');
      if (noConversation) return finish('no_conversation');
      metrics.answerSeconds.observe({ input }, seconds());
      finish('suggestions');
    },

    failed({ code, message, details, cause }: ServiceError) {
      const level = ERROR_STATUS[code] >= 500 ? 'error' : 'info';
      finish(code, level, { problem: message, hint: details.hint, cause });
    },

    clientLeft: () => finish('client_left'),
  };
}

export type RequestRecord = ReturnType<typeof startRecord>;
