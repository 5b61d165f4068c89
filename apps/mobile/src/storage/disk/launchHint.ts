import { parseJson } from '@wingline/contracts';
import { z } from 'zod';

import type { KeyValueStore } from '../../native/persistence';
import { LAUNCH_HINT_KEY, matchKey, sessionKey } from '../keys';
import type { Mirror } from './mirror';

export const RECENT_SESSIONS = 3;

const hintSchema = z
  .object({
    sessionIds: z.array(z.string()).max(RECENT_SESSIONS),
    matchIds: z.array(z.string()),
  })
  .catch({ sessionIds: [], matchIds: [] });

const idsOf = (records: readonly { id: string }[]) => records.map(record => record.id);

export type LaunchHint = ReturnType<typeof createLaunchHint>;

/** Names the records that Home needs, so that a launch does not have to list every key. */
export function createLaunchHint(keyValue: KeyValueStore, mirror: Mirror, text?: string | null) {
  const atLaunch = hintSchema.parse(parseJson(text));
  let stored = text ?? JSON.stringify(atLaunch);

  return {
    keys: [...atLaunch.sessionIds.map(sessionKey), ...atLaunch.matchIds.map(matchKey)],

    async refresh() {
      const latest = JSON.stringify({
        sessionIds: idsOf(mirror.sessions().slice(0, RECENT_SESSIONS)),
        matchIds: idsOf(mirror.matches()),
      });
      if (latest === stored) return;
      try {
        await keyValue.setMany({ [LAUNCH_HINT_KEY]: latest });
        stored = latest;
      } catch {
        // A stale hint loses nothing, and the next write or load tries again.
      }
    },
  };
}
