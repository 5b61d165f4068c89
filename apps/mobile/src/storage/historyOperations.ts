import { inChunks } from './chunks';
import { isExpired } from './expiry';
import { ownerOf } from './keptImages';
import { isHistoryKey, isMatchKey, sessionKey } from './keys';
import type { Session } from './records';
import { removeSessions } from './sessionOperations';
import type { Store } from './store';
import type { StoreParts } from './storeParts';

// Tidying that fails is tried again at the next launch.
const leaveForNextLaunch = () => undefined;

/** Loading, tidying and clearing the history as a whole. */
export function historyOperations(parts: StoreParts) {
  const { keyValue, imageFolder, mirror, hint, reader, writer, images, inTurn, now } = parts;

  function isDue({ id }: Session) {
    const slot = mirror.get(sessionKey(id));
    return slot?.type === 'session' && isExpired(slot.record, mirror.settings(), now());
  }

  async function deleteExpired() {
    // Asked in turn, so that a change of setting still in the queue counts.
    if (await inTurn(async () => mirror.settings().autoDeleteDays === null)) return;
    await reader.readAll();
    // Other writes run between chunks, and one may star a session that was due.
    await inChunks(mirror.sessions().filter(isDue), chunk =>
      inTurn(() => removeSessions(parts, chunk.filter(isDue)))
    );
  }

  async function findOrphans() {
    const names = await imageFolder.list();
    if (names.length === 0) return [];
    const inUse = new Set(mirror.sessions().flatMap(session => session.imageFiles.flat()));
    const damagedKeys = mirror.damagedKeys();
    return names.filter(
      name => !inUse.has(name) && !damagedKeys.some(key => key.endsWith(sessionKey(ownerOf(name))))
    );
  }

  return {
    deleteExpired,

    async loadHistory() {
      if (mirror.state.getState().history === 'failed') mirror.publish('loading');
      try {
        await reader.readAll();
      } catch {
        mirror.publish('failed');
        return;
      }
      await deleteExpired().catch(leaveForNextLaunch);
      mirror.publish('loaded');
      await inTurn(hint.refresh);
      // In turn, or the files of a session that is being saved would look like orphans.
      await inTurn(findOrphans).then(images.discard, leaveForNextLaunch);
    },

    clearAll: () =>
      inTurn(async () => {
        const keys = (await keyValue.getAllKeys()).filter(isHistoryKey);
        // Matches go last, so an interruption leaves nothing pointing at a missing one.
        await writer.remove([...keys.filter(key => !isMatchKey(key)), ...keys.filter(isMatchKey)]);
        await images.removeAll();
      }),
  } satisfies Partial<Store>;
}
