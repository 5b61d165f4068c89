import { createStore } from 'zustand/vanilla';

import { idInKey, matchKey, pageKey, sessionKey, typeInKey } from '../keys';
import type { Entry, EntryType } from '../records/entries';
import { isExpired } from '../records/expiry';
import type { Match } from '../records/match';
import type { Session } from '../records/session';
import type { Settings } from '../records/settings';
import type { SavedRecords } from '../store';
import { createNewestFirst } from './newestFirst';
import { REMOVED, type Slot } from './slots';

type Forms = Pick<SavedRecords, 'drafts' | 'practices' | 'profiles'>;
const FORMS: Partial<Record<string, keyof Forms>> = {
  draft: 'drafts',
  practice: 'practices',
  profile: 'profiles',
};

export type Mirror = ReturnType<typeof createMirror>;

/** The copy in memory of every key read or written so far. Screens see it when it is published. */
export function createMirror(initialSettings: Settings, now: () => Date) {
  const slots = new Map<string, Slot>();
  const damagedKeys = new Set<string>();
  const pageKeys = new Map<string, Set<string>>();
  const sessions = createNewestFirst<Session>();
  const matches = createNewestFirst<Match>();
  const forms: Forms = { drafts: {}, practices: {}, profiles: {} };
  let settings = initialSettings;

  function set(key: string, slot: Slot) {
    const [type = '', id, old] = [typeInKey(key), idInKey(key), slots.get(key)];
    slots.set(key, slot);
    if (old?.type === 'session') sessions.remove(old.record);
    if (old?.type === 'match') matches.remove(old.record);
    if (slot.type === 'session') sessions.add(slot.record);
    if (slot.type === 'match') matches.add(slot.record);
    if (slot.type === 'settings') settings = slot.record;
    damagedKeys[slot.type === 'damaged' ? 'add' : 'delete'](key);
    if (type === 'page') {
      const keys = pageKeys.get(id) ?? new Set();
      keys[slot.type === 'absent' ? 'delete' : 'add'](key);
      pageKeys.set(id, keys);
    }
    const form = FORMS[type];
    if (form) {
      const { [id]: replaced, ...others } = forms[form] as Record<string, unknown>;
      forms[form] = 'record' in slot ? { ...others, [id]: slot.record } : others;
    }
  }

  function entry<Type extends EntryType>(type: Type, key: string) {
    const slot = slots.get(key);
    return slot?.type === type ? (slot as Entry<Type>) : undefined;
  }

  // Auto-delete runs as loading ends. Until then, the sessions that it will delete are hidden.
  function shownSessions(history: SavedRecords['history']) {
    if (history === 'loaded' || settings.autoDeleteDays === null) return sessions.list();
    const time = now();
    const isDue = ({ id }: Session) =>
      isExpired(slots.get(sessionKey(id)) as Entry, settings, time);
    return sessions.list().filter(session => !isDue(session));
  }

  const view = (history: SavedRecords['history']): SavedRecords => ({
    settings,
    sessions: shownSessions(history),
    history,
    matches: matches.list(),
    ...forms,
    damagedRecords: damagedKeys.size,
  });
  const state = createStore(() => view('loading'));

  return {
    state,
    get: (key: string) => slots.get(key),
    set,
    publish: (history = state.getState().history) => state.setState(view(history)),
    entry,
    entries: <Type extends EntryType>(...types: Type[]) =>
      [...slots.values()].filter(slot => types.includes(slot.type as Type)) as Entry<Type>[],
    session: (id: string) => entry('session', sessionKey(id)),
    match: (id: string) => entry('match', matchKey(id)),
    settings: () => settings,
    draftsFor: (id: string) => Object.values(forms.drafts).filter(draft => draft.matchId === id),
    sessions: sessions.list,
    sessionsOf: (id: string) => sessions.list().filter(session => session.matchId === id),
    matches: matches.list,
    /** A match's good pages, in order. */
    pagesOf: (id: string) =>
      (entry('match', matchKey(id))?.pages ?? []).flatMap(
        number => entry('page', pageKey(id, number)) ?? []
      ),
    pageKeysOf: (id: string) => [...(pageKeys.get(id) ?? [])],
    damagedKeys: () => [...damagedKeys],
    removedKeys: () => [...slots.keys()].filter(key => slots.get(key) === REMOVED),
  };
}
