import { ownerOf } from '../disk/keptImages';
import { isHistoryKey, sessionKey, typeInKey } from '../keys';
import type { Store } from '../store';
import { deleteExpired } from './autoDelete';
import { findMatch } from './matchLinks';
import { filesOf } from './sessionOperations';
import type { StoreParts } from './storeParts';

// Tidying that fails is tried again at the next launch.
const leaveForNextLaunch = () => undefined;

/** Loading, tidying and clearing the history as a whole. */
export function historyOperations(parts: StoreParts) {
  const { keyValue, imageFolder, mirror, hint, reader, writer, images, inTurn, pace } = parts;

  async function findOrphans() {
    const names = await imageFolder.list();
    if (names.length === 0) return [];
    const inUse = new Set(filesOf(mirror.sessions()));
    const damagedKeys = mirror.damagedKeys();
    return names.filter(
      name => !inUse.has(name) && !damagedKeys.some(key => key.endsWith(sessionKey(ownerOf(name))))
    );
  }

  return {
    deleteExpired: () => deleteExpired(parts),

    async loadHistory() {
      if (mirror.state.getState().history === 'failed') mirror.publish('loading');
      const [reading] = await Promise.allSettled([reader.readAll()]);
      // Building the chats of matches from format 1 takes a while, and History need not wait.
      if (mirror.entries('match').some(match => !match.pages)) mirror.publish();
      for (const { id } of mirror.matches()) {
        await inTurn(() => findMatch(parts, id)).catch(leaveForNextLaunch);
        await pace();
      }
      if (reading.status === 'rejected') return mirror.publish('failed');

      await deleteExpired(parts).catch(leaveForNextLaunch);
      mirror.publish('loaded');
      await inTurn(hint.refresh);
      await inTurn(() => writer.removeKeys(mirror.removedKeys())).catch(leaveForNextLaunch);
      // In turn, or the files of a session that is being saved would look like orphans.
      await inTurn(findOrphans).then(images.discard, leaveForNextLaunch);
    },

    clearAll: () =>
      inTurn(async () => {
        const keys = (await keyValue.getAllKeys()).filter(isHistoryKey);
        // Matches go last, so an interruption leaves nothing pointing at a missing one.
        const isMatch = (key: string) => typeInKey(key) === 'match';
        await writer.erase([...keys.filter(key => !isMatch(key)), ...keys.filter(isMatch)]);
        await images.removeAll();
      }),
  } satisfies Partial<Store>;
}
