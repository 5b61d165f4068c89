import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../state';
import type { Screenshot, Session } from '../storage';
import { addBatch, hasRoomForBatch, startSession, type NewBatch } from '../sessions/sessions';

/**
 * Holds the session that Results shows. A change is shown at once and written after, and a write
 * that fails waits its turn, so a full disk never takes suggestions off the screen.
 */
export function createSessionKeeper({ store, now, newId }: Services) {
  const state = createStore(() => ({ session: null as Session | null, saveFailed: false }));
  const waiting: (() => Promise<unknown>)[] = [];
  const inTurn = pLimit(1);

  const save = () =>
    inTurn(async () => {
      try {
        for (; waiting[0]; waiting.shift()) await waiting[0]();
        state.setState({ saveFailed: false });
      } catch {
        state.setState({ saveFailed: true });
      }
    });

  function show(session: Session, write: () => Promise<unknown>): Promise<void> {
    state.setState({ session });
    waiting.push(write);
    return save();
  }

  const create = (session: Session, screenshots: readonly Screenshot[], onSaved: () => unknown) =>
    show(session, () => store.createSession(session, screenshots).then(onSaved));

  async function change(edit: (session: Session) => Session): Promise<void> {
    const { session } = state.getState();
    if (session) await show(edit(session), () => store.updateSession(session.id, edit));
  }

  async function append(batch: NewBatch): Promise<void> {
    const { session } = state.getState();
    if (!session) return;
    // The stored copy counts too: a line may have been starred in History meanwhile.
    const stored = store.state.getState().sessions.find(({ id }) => id === session.id) ?? session;
    if ([session, stored].every(hasRoomForBatch)) return change(latest => addBatch(latest, batch));

    const successor = addBatch(startSession(session, newId(), now()), batch);
    await show(successor, () => store.branchSession(session.id, () => successor));
  }

  return { state, create, change, append, save };
}
