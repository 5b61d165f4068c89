import { LIMITS, type ReportReason, type SuggestionLine } from '@wingline/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../state';
import type { Suggestion } from '../storage';
import { createGenerationRun, type BatchOptions, type Submission } from './generationRun';
import { linesOf } from '../sessions/sessions';
import { useCountdown } from '../calls/useCountdown';
import { useRequest } from '../calls/useRequest';

type Choices = Omit<BatchOptions, 'likeThis'>;
type Task = BatchOptions | { reported: Suggestion; reason: ReportReason };

/** A place on Results: still being written, just received, or part of the session. */
export type Card = null | { text: string; line?: Suggestion };

/** Starts generating when it mounts, and holds what Results shows. */
export function useGeneration(submission: Submission) {
  const services = useServices();
  const [run] = useState(() => createGenerationRun(services, submission));
  const { session, saveFailed } = useStore(run.state);
  const [incoming, setIncoming] = useState<SuggestionLine[]>([]);
  const { tone, goal } = submission.input;
  const [choices, setChoices] = useState<Choices>({ tone, goal: goal ?? undefined });
  const request = useRequest((task: Task) =>
    'reported' in task ? run.report(task.reported, task.reason) : run.generate(task, setIncoming)
  );

  function start(task: Task) {
    if (request.start(task)) setIncoming([]);
  }

  const begin = useEffectEvent(() => start(choices));
  // Someone who copies the first card and leaves still expects to find it in History.
  const leave = useEffectEvent(() => incoming.length > 0 || run.cancel());
  useEffect(() => {
    begin();
    return () => void leave();
  }, []);

  const { task, status, failure } = request;
  const busy = status === 'idle' || status === 'pending';
  const reported = status !== 'success' && task && 'reported' in task ? task.reported : null;
  const streaming = busy && !reported;
  const batch = streaming ? undefined : session?.batches.at(-1);
  const cards: Card[] = streaming
    ? Array.from({ length: LIMITS.suggestions }, (_, position) =>
        incoming[position] ? { text: incoming[position].suggestion } : null
      )
    : (session ? linesOf(session, batch?.number) : []).map(line =>
        line.id === reported?.id ? null : { text: line.text, line }
      );

  return {
    run,
    session,
    saveFailed,
    busy,
    // A reported card stays hidden even if its replacement fails.
    cards: busy ? cards : cards.filter(Boolean),
    choices,
    choose: (change: Partial<Choices>) => setChoices({ ...choices, ...change }),
    coach: batch?.coach,
    caution: streaming ? incoming.at(-1)?.caution : batch?.caution,
    failure,
    /** Seconds until the server takes another request. */
    wait: useCountdown(failure?.retryAfter ?? 0),
    start,
    retry: () => task && start(task),
  };
}

export type Generation = ReturnType<typeof useGeneration>;
