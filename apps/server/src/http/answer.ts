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
import type { RequestIdVariables } from 'hono/request-id';

import type { ServiceError } from '../service-error';

export interface NodeEnvironment {
  Bindings: HttpBindings;
  Variables: RequestIdVariables;
}
export type NodeContext = Context<NodeEnvironment>;

const JSON_TYPE = 'application/json';

/**
 * Writes one request's answer in the form that its client asked for. Nothing is sent before the
 * first line, so a failure until then has its own status in both forms.
 */
export function openAnswer(context: NodeContext) {
  const { outgoing } = context.env;
  const requestId = context.get('requestId');
  const supports = [JSON_TYPE, NDJSON];
  const streams = accepts(context, { header: 'Accept', supports, default: JSON_TYPE }) === NDJSON;

  function writeLine(line: SuggestionLine | GenerationResponse | ErrorResponse) {
    if (!outgoing.headersSent) {
      // Without the last header, nginx holds the lines back.
      outgoing.writeHead(200, { 'Content-Type': NDJSON, 'X-Accel-Buffering': 'no' });
    }
    if (!outgoing.writableEnded) outgoing.write(`${JSON.stringify(line)}\n`);
  }

  function endWith(line: GenerationResponse | ErrorResponse): Response {
    writeLine(line);
    outgoing.end();
    return RESPONSE_ALREADY_SENT;
  }

  return {
    streams,
    hasStarted: () => outgoing.headersSent,
    suggest: (line: SuggestionLine) => writeLine(line),

    succeed(result: Omit<GenerationResponse, 'requestId'>): Response {
      const body = { ...result, requestId };
      return streams ? endWith(body) : context.json(body);
    },

    fail({ code, message, details: { retryAfter, limit } }: ServiceError): Response {
      const body = { error: { code, message }, requestId, retryAfter, limit };
      if (outgoing.headersSent) return endWith(body);
      if (retryAfter) context.header('Retry-After', String(retryAfter));
      return context.json(body, ERROR_STATUS[code]);
    },
  };
}

export type AnswerWriter = ReturnType<typeof openAnswer>;
