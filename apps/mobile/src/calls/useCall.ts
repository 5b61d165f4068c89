import { useMutation } from '@tanstack/react-query';
import { useEffect, useReducer, useRef } from 'react';

import { GenerationFailure } from '../api';
import { useServices, type Services } from '../state';
import { callReducer, IDLE, type CallEvent } from './call';
import { createSend, type Send } from './send';

/** Makes the request and stores what comes of it. */
export type Work<Ask> = (ask: Ask, send: Send) => Promise<unknown>;

/** Does the work, telling the reducer of each step. False if it failed. */
export async function runCall<Ask>(
  services: Services,
  dispatch: (event: CallEvent<Ask>) => void,
  work: (send: Send) => Promise<unknown>,
  signal: AbortSignal
): Promise<boolean> {
  try {
    await work(createSend(services, signal, arrived => dispatch({ type: 'arrived', arrived })));
    dispatch({ type: 'ended' });
    return true;
  } catch (cause) {
    const isExpected = cause instanceof GenerationFailure;
    if (!isExpected) services.feedback.report(cause);
    const failure = isExpected ? cause : new GenerationFailure('server');
    const retryAt = services.now().getTime() + (failure.details.retryAfter ?? 0) * 1000;
    dispatch({ type: 'failed', failure, retryAt });
    return false;
  }
}

/** Returns a function that starts a call, for a reducer that holds one. One runs at a time. */
export function useCaller<Ask>(dispatch: (event: CallEvent<Ask>) => void, work: Work<Ask>) {
  const services = useServices();
  // A ref, because the second tap of a double tap lands before the next render.
  const running = useRef<{ cancel?: () => void }>(null);
  useEffect(() => () => running.current?.cancel?.(), []);

  const { mutateAsync } = useMutation({
    mutationFn: (run: () => Promise<boolean>) => run(),
    // An offline request must fail now, not be sent unasked later.
    networkMode: 'always',
    gcTime: 0,
  });

  return async (ask: Ask): Promise<boolean> => {
    if (running.current) return false;
    const controller = new AbortController();
    running.current = { cancel: () => controller.abort() };

    function track(event: CallEvent<Ask>) {
      // Someone who copies the first card and leaves still expects to find it saved.
      running.current = event.type === 'arrived' ? {} : null;
      dispatch(event);
    }
    dispatch({ type: 'started', ask });
    return mutateAsync(() => runCall(services, track, send => work(ask, send), controller.signal));
  };
}

/** For a screen whose only passing state is its call. */
export function useCall<Ask>(work: Work<Ask>) {
  const [call, dispatch] = useReducer(callReducer<Ask>, IDLE);
  return { call, start: useCaller(dispatch, work) };
}
