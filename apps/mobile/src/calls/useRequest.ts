import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { GenerationFailure } from '../api';

/** A call to the server that runs once at a time, however fast the taps. */
export function useRequest<Task, Result>(
  mutationFn: (task: Task) => Promise<Result>,
  onSuccess?: (result: Result) => void
) {
  // A ref, because the second tap of a double tap lands before the next render.
  const running = useRef(false);
  const { mutate, variables, status, error } = useMutation({
    mutationFn,
    onSuccess,
    onSettled: () => {
      running.current = false;
    },
    // An offline request must fail now, not be sent unasked later.
    networkMode: 'always',
    gcTime: 0,
  });

  /** False if a call is already running. */
  function start(task: Task): boolean {
    if (running.current) return false;
    running.current = true;
    mutate(task);
    return true;
  }

  const failure = error instanceof GenerationFailure ? error : error && UNEXPECTED;
  return { start, task: variables, status, failure };
}

const UNEXPECTED = new GenerationFailure('server');
