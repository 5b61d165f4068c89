import { REPORT_REASONS } from '@wingline/contracts';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.01, 0.1, 0.25, 0.5, 1, 2, 3, 5, 8, 12, 20, 30];

/** Every label's values come from a fixed list, so no metric can hold a user's text or ID. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];

  const reports = new Counter({
    name: 'wingline_reports_total',
    help: 'Suggestions that users reported.',
    labelNames: ['reason'],
    registers,
  });
  // A series that first appears at 1 would hide that report from increase().
  for (const reason of REPORT_REASONS) reports.inc({ reason }, 0);

  return {
    registry,
    reports,
    requests: new Counter({
      name: 'wingline_requests_total',
      help: 'Finished requests to /generate.',
      labelNames: ['kind', 'outcome'],
      registers,
    }),
    limited: new Counter({
      name: 'wingline_limited_total',
      help: 'Requests turned away, by the limit that did it.',
      labelNames: ['limit'],
      registers,
    }),
    answerSeconds: new Histogram({
      name: 'wingline_answer_seconds',
      help: 'Time to the end of an answer that holds suggestions.',
      labelNames: ['input'],
      buckets: SECONDS,
      registers,
    }),
    firstSuggestionSeconds: new Histogram({
      name: 'wingline_first_suggestion_seconds',
      help: 'Time to the first suggestion of a streamed answer.',
      labelNames: ['input'],
      buckets: SECONDS,
      registers,
    }),
    requestsInFlight: new Gauge({
      name: 'wingline_requests_in_flight',
      help: 'Requests being worked on.',
      registers,
    }),
    bytesInFlight: new Gauge({
      name: 'wingline_bytes_in_flight',
      help: 'Body bytes of the requests being received or worked on.',
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
