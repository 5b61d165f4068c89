import { ERROR_STATUS, type LimitName, type SuggestionLine } from '@wingline/contracts';

import type { Settings } from '../config';
import { UnusableAnswer, type Generate } from '../generation';
import { createCapacity, type CapacitySettings, type Share } from '../limits/capacity';
import type { Limiter } from '../limits/limiter';
import type { Logger } from '../logger';
import type { Metrics } from '../metrics';
import { ModelUnreachable, RequestRejected } from '../model/upstream-error';
import { ServiceError, toServiceError } from '../service-error';
import { openAnswer, type AnswerWriter, type NodeContext } from './answer';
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
    const taken = await limiter.take({ installId, address });
    if (taken.granted) return taken;
    const { limit, retryAfter } = taken;
    metrics.limited.inc({ limit });
    throw new ServiceError('rate_limited', OVER_LIMIT[limit], { limit, retryAfter });
  }

  async function serve(
    context: NodeContext,
    share: Share,
    answer: AnswerWriter,
    record: RequestRecord
  ) {
    const { signal } = context.req.raw;
    const { request, images } = await receive(context, share);
    record.understood({ request, images });
    const { remaining, refundCaller, refundTotal } = await takeGeneration(
      context,
      request.installId
    );

    function sendEarly(line: SuggestionLine) {
      if (!answer.hasStarted()) record.sentFirstSuggestion();
      answer.suggest(line);
    }

    let modelCalls = 0;
    try {
      const outcome = await generate({
        request,
        images,
        signal,
        spentMs: record.elapsedMs(),
        onModelCall: () => (modelCalls += 1),
        onSuggestion: answer.streams ? sendEarly : undefined,
      });
      return { ...outcome, remaining };
    } catch (error) {
      if (error instanceof ModelUnreachable) modelCalls -= 1;
      const isOurFailure = !signal.aborted && ERROR_STATUS[toServiceError(error).code] >= 500;
      // A caller can bring these two about at will, by what they send.
      const isProvokable = error instanceof UnusableAnswer || error instanceof RequestRejected;
      if (isOurFailure) await refundCaller({ isOutage: !isProvokable });
      throw error;
    } finally {
      // The total caps the bill, so it keeps whatever reached the model, however that ended.
      if (!modelCalls) await refundTotal();
    }
  }

  return async (context: NodeContext): Promise<Response> => {
    const answer = openAnswer(context);
    const record = startRecord(context.get('requestId'), logger, metrics);
    const share = openShare();
    try {
      const result = await serve(context, share, answer, record);
      record.answered(result);
      return answer.succeed(result);
    } catch (error) {
      const failure = toServiceError(error);
      if (context.req.raw.signal.aborted) record.clientLeft();
      else record.failed(failure);
      return answer.fail(failure);
    } finally {
      share.release();
    }
  };
}
