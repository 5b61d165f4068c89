import { randomUUID } from 'node:crypto';

import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import {
  ERROR_STATUS,
  NDJSON,
  type ErrorResponse,
  type GenerationResponse,
  type SuggestionLine,
} from '@wingline/contracts';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

import type { ServiceError } from '../service-error';

export type NodeContext = Context<{ Bindings: HttpBindings }>;

const JSON_TYPE = 'application/json';

/**
 * Writes one request's answer in the form that its client asked for. Nothing is sent before the
 * first line, so a failure until then has its own status in both forms.
 */
export function openAnswer(context: NodeContext) {
  const { outgoing } = context.env;
  const requestId = randomUUID();
  const headers = {
    'Cache-Control': 'no-store, no-transform',
    'X-Content-Type-Options': 'nosniff',
    'X-Request-Id': requestId,
  };
  const supports = [JSON_TYPE, NDJSON];
  const streams = accepts(context, { header: 'Accept', supports, default: JSON_TYPE }) === NDJSON;

  function writeLine(line: SuggestionLine | GenerationResponse | ErrorResponse) {
    if (!outgoing.headersSent) {
      // Without the last header, nginx holds the lines back.
      outgoing.writeHead(200, { ...headers, 'Content-Type': NDJSON, 'X-Accel-Buffering': 'no' });
    }
    if (!outgoing.writableEnded) outgoing.write(`${JSON.stringify(line)}\n`);
  }

  function endWith(line: GenerationResponse | ErrorResponse): Response {
    writeLine(line);
    outgoing.end();
    return RESPONSE_ALREADY_SENT;
  }

  return {
    requestId,
    streams,
    hasStarted: () => outgoing.headersSent,
    suggest: (line: SuggestionLine) => writeLine(line),

    succeed(result: Omit<GenerationResponse, 'requestId'>): Response {
      const body = { ...result, requestId };
      return streams ? endWith(body) : context.json(body, 200, headers);
    },

    fail({ code, message, details: { retryAfter } }: ServiceError): Response {
      const body = { error: { code, message }, requestId, retryAfter };
      if (outgoing.headersSent) return endWith(body);
      if (retryAfter) context.header('Retry-After', String(retryAfter));
      return context.json(body, ERROR_STATUS[code], headers);
    },
  };
}

export type Answer = ReturnType<typeof openAnswer>;
