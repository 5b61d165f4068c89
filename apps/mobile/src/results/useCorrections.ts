import type { Message } from '@wingline/contracts';
import { useState } from 'react';

import { toMessages } from '../forms';
import { type Generation } from './useGeneration';
import { rowsProblem } from '../reply/validation';

/** The user's fixes to what was read. Each is saved as soon as it leaves a chat that can be sent. */
export function useCorrections({ run, session }: Generation) {
  const [edit, setEdit] = useState<{ read: Message[]; rows: Message[] } | null>(null);
  const rows = edit?.rows ?? session?.messages ?? [];

  function editRows(change: (rows: Message[]) => Message[]) {
    const next = change(rows);
    setEdit({ read: edit?.read ?? rows, rows: next });
    if (!rowsProblem(next)) void run.correct(toMessages(next));
  }

  return {
    rows,
    editRows,
    problem: edit && rowsProblem(rows),
    undo: edit && edit.rows !== edit.read ? () => editRows(() => edit.read) : null,
  };
}

export type Corrections = ReturnType<typeof useCorrections>;
