import { LIMITS, type ReportReason, type SuggestionLine } from '@wingline/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../state';
import type { Suggestion } from '../storage';
import { createGenerationRun, type BatchOptions, type Submission } from './generationRun';
import { linesOf } from './sessions';
import { useRequest } from './useRequest';

type Task = BatchOptions | { reported: Suggestion; reason: ReportReason };

/** A place on Results: still being written, just received, or part of the session. */
export type Card = null | { text: string; line?: Suggestion };

/** Starts generating when it mounts, and holds what Results shows. */
export function useGeneration(submission: Submission) {
  const services = useServices();
  const [run] = useState(() => createGenerationRun(services, submission));
  const { session, saveFailed } = useStore(run.state);
  const [incoming, setIncoming] = useState<SuggestionLine[]>([]);
  const request = useRequest((task: Task) =>
    'reported' in task ? run.report(task.reported, task.reason) : run.generate(task, setIncoming)
  );

  function start(task: Task) {
    if (request.start(task)) setIncoming([]);
  }

  const begin = useEffectEvent(() => start({ tone: submission.input.tone }));
  // Someone who copies the first card and leaves still expects to find it in History.
  const leave = useEffectEvent(() => incoming.length > 0 || run.cancel());
  useEffect(() => {
    begin();
    return () => void leave();
  }, []);

  const { task, status, failure } = request;
  const busy = status === 'idle' || status === 'pending';
  const reported = busy && task && 'reported' in task ? task.reported : null;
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
    cards,
    coach: batch?.coach,
    caution: streaming ? incoming.at(-1)?.caution : batch?.caution,
    failure,
    start,
    retry: () => task && start(task),
  };
}

export type Generation = ReturnType<typeof useGeneration>;
