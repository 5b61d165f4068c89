import { createStore } from 'zustand/vanilla';

import type { Slot } from './entries';
import { isExpired } from './expiry';
import { createNewestFirst } from './newestFirst';
import type { Match, Session, Settings } from './records';
import type { StoredState } from './store';

export type Mirror = ReturnType<typeof createMirror>;

/** The copy in memory of every key read or written so far. Screens see it when it is published. */
export function createMirror(initialSettings: Settings, now: () => Date) {
  const slots = new Map<string, Slot>();
  const damagedKeys = new Set<string>();
  const sessions = createNewestFirst<Session>();
  const matches = createNewestFirst<Match>();
  let drafts: StoredState['drafts'] = {};
  let settings = initialSettings;

  function forget(key: string) {
    const slot = slots.get(key);
    if (slot?.type === 'session') sessions.remove(slot.record);
    if (slot?.type === 'match') matches.remove(slot.record);
    if (slot?.type === 'damaged') damagedKeys.delete(key);
    if (slot?.type === 'draft') {
      const { [slot.record.kind]: forgotten, ...others } = drafts;
      drafts = others;
    }
  }

  function set(key: string, slot: Slot) {
    forget(key);
    slots.set(key, slot);
    if (slot.type === 'session') sessions.add(slot.record);
    if (slot.type === 'match') matches.add(slot.record);
    if (slot.type === 'damaged') damagedKeys.add(key);
    if (slot.type === 'draft') drafts = { ...drafts, [slot.record.kind]: slot.record };
    if (slot.type === 'settings') settings = slot.record;
  }

  // Auto-delete runs as loading ends. Until then, what it will delete is hidden.
  function shownSessions(history: StoredState['history']) {
    if (history === 'loaded' || settings.autoDeleteDays === null) return sessions.list();
    const time = now();
    return sessions.list().filter(session => !isExpired(session, settings, time));
  }

  const view = (history: StoredState['history']): StoredState => ({
    settings,
    sessions: shownSessions(history),
    history,
    matches: matches.list(),
    drafts,
    damagedRecords: damagedKeys.size,
  });
  const state = createStore(() => view('loading'));

  return {
    state,
    get: (key: string) => slots.get(key),
    set,
    publish: (history = state.getState().history) => state.setState(view(history)),
    settings: () => settings,
    drafts: () => Object.values(drafts),
    sessions: sessions.list,
    matches: matches.list,
    damagedKeys: () => [...damagedKeys],
  };
}
