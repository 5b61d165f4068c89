import { ERROR_STATUS, type SuggestionLine } from '@wingline/contracts';

import type { Settings } from '../config';
import type { Generate } from '../generation/generator';
import { createCapacity, type CapacitySettings, type Share } from '../limits/capacity';
import type { Limiter, LimitName } from '../limits/limiter';
import type { Logger } from '../logger';
import type { Metrics } from '../metrics';
import { ServiceError } from '../service-error';
import { openAnswer, type Answer, type NodeContext } from './answer';
import { clientAddress } from './client-address';
import { parseRequest } from './parse-request';
import { readBody } from './read-body';
import { startRecord, type RequestRecord } from './request-record';

export interface Services {
  generate: Generate;
  limiter: Limiter;
  logger: Logger;
  metrics: Metrics;
  settings: CapacitySettings & Pick<Settings, 'TRUST_PROXY'>;
}

const OVER_LIMIT: Record<LimitName, string> = {
  install: 'This install has used its generations for the hour.',
  address: 'This network has used its generations for the hour.',
  total: 'The service has used its generations for the hour.',
};

export const toServiceError = (error: unknown) =>
  error instanceof ServiceError ? error : new ServiceError('internal', 'Something went wrong.');

// Its own function, so that the raw body can be collected while the model writes.
async function receive({ env }: NodeContext, share: Share) {
  const body = await readBody(env.incoming, share.holdBytes);
  share.startWork();
  return parseRequest(body);
}

export function createGenerateRoute({ generate, limiter, logger, metrics, settings }: Services) {
  const openShare = createCapacity(settings, metrics);

  async function takeGeneration({ env, req }: NodeContext, installId: string) {
    const address = clientAddress({
      peer: env.incoming.socket.remoteAddress,
      forwardedFor: req.header('X-Forwarded-For'),
      trustedProxies: settings.TRUST_PROXY,
    });
    const verdict = await limiter.take({ installId, address });
    if (verdict.granted) return verdict;
    const { limit, retryAfter } = verdict;
    metrics.limited.inc({ limit });
    throw new ServiceError('rate_limited', OVER_LIMIT[limit], { retryAfter });
  }

  async function serve(context: NodeContext, share: Share, answer: Answer, record: RequestRecord) {
    const { signal } = context.req.raw;
    const job = await receive(context, share);
    record.understood(job);
    const { remaining, refund } = await takeGeneration(context, job.request.installId);

    function sendEarly(line: SuggestionLine) {
      if (!answer.hasStarted()) record.sentFirstSuggestion();
      answer.suggest(line);
    }

    try {
      const onSuggestion = answer.streams ? sendEarly : undefined;
      return { ...(await generate({ ...job, signal, onSuggestion })), remaining };
    } catch (error) {
      const isOurFailure = !signal.aborted && ERROR_STATUS[toServiceError(error).code] >= 500;
      if (isOurFailure) await refund();
      throw error;
    }
  }

  return async (context: NodeContext): Promise<Response> => {
    const answer = openAnswer(context);
    const record = startRecord(answer.requestId, logger, metrics);
    const share = openShare();
    try {
      const result = await serve(context, share, answer, record);
      record.answered(result);
      return answer.succeed(result);
    } catch (error) {
      const failure = toServiceError(error);
      if (context.req.raw.signal.aborted) record.clientLeft();
      else record.failed(failure, failure === error ? undefined : error);
      return answer.fail(failure);
    } finally {
      share.release();
    }
  };
}
