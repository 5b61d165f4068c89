import { buildDraft, buildSession, starred } from '../../support';
import { jpeg } from '../helpers';
import { draftFacts, EXPORT_FILE, matchFacts, sessionFacts } from './world';

const DAY_MS = 86_400_000;

export const isDue = (session, { settings: { autoDeleteDays } }, now) =>
  autoDeleteDays !== null &&
  !session.favourite &&
  Date.parse(now) - Date.parse(session.updatedAt) >= autoDeleteDays * DAY_MS;

/**
 * Each operation has `run`, on the real store, and `done`, the same on a world. `halfDone` is what
 * it may leave behind when it rejects. `sessionId` and `match` may name records that have gone.
 */
export function createOperations({ label, sessionId, match, kind, flag, days, now, matchNames }) {
  const hasMatch = (world, id) => world.matches.some(({ name }) => name === matchNames.get(id));
  const link = (world, id) => (hasMatch(world, id) ? id : null);
  const find = (world, id) => world.sessions.find(session => session.id === id);
  const isTarget = session => session.id === sessionId;
  const isTheirs = record => record.matchId === match.id;

  const add = (world, session, screenshots) => {
    const facts = sessionFacts({ ...session, matchId: link(world, session.matchId) }, screenshots);
    return find(world, session.id) ? world : { ...world, sessions: [...world.sessions, facts] };
  };
  const edit = (world, which, fields) => ({
    ...world,
    sessions: world.sessions.map(session =>
      which(session) ? { ...session, ...fields(session), updatedAt: now } : session
    ),
  });
  const drop = (world, list, which) => ({
    ...world,
    [list]: world[list].filter(one => !which(one)),
  });

  const fresh = buildSession({ title: label, matchId: flag ? match.id : null, createdAt: now });
  const shots = [[jpeg(`${label} top`), jpeg(`${label} foot`)], [jpeg(label)]];
  const addFresh = (world, kept) => add(world, fresh, world.settings.keepScreenshots ? kept : []);
  const update = (change, fields) => ({
    run: store => store.updateSession(sessionId, change),
    done: world => edit(world, isTarget, session => fields(session, world)),
  });
  const setting = change => ({
    run: store => store.updateSettings(change),
    done: world => ({ ...world, settings: { ...world.settings, ...change } }),
  });
  const noDraft = world => drop(world, 'drafts', draft => draft.kind === kind);
  const noScreenshots = world =>
    edit(
      world,
      session => session.screenshots.length > 0,
      () => ({ screenshots: [] })
    );
  const cleared = world => ({ ...world, sessions: [], matches: [], drafts: [], damaged: [] });
  const unlinked = world => ({
    ...(flag ? edit(world, isTheirs, () => ({ matchId: null })) : world),
    drafts: world.drafts.map(draft =>
      isTheirs(draft) ? { ...draft, matchId: null, context: null } : draft
    ),
  });
  const retitle = session => ({ ...session, title: `${session.title}+${label}` });

  return {
    createSession: {
      run: store => store.createSession(fresh, shots),
      done: world => addFresh(world, shots),
      newSessionId: fresh.id,
    },
    branchSession: {
      run: store => store.branchSession(sessionId, () => fresh),
      done(world) {
        const source = find(world, sessionId);
        return source ? addFresh(world, source.screenshots) : world;
      },
    },
    rename: update(retitle, retitle),
    favourite: update(starred, () => ({ favourite: true })),
    assign: update(
      session => ({ ...session, matchId: match.id }),
      (session, world) => ({ matchId: link(world, match.id) })
    ),
    deleteSession: {
      run: store => store.deleteSession(sessionId),
      done: world => drop(world, 'sessions', isTarget),
    },
    deleteScreenshots: {
      run: store => store.deleteScreenshots(),
      done: noScreenshots,
      halfDone: noScreenshots,
    },
    createMatch: {
      run: store => store.createMatch({ name: label, app: '', notes: '' }),
      done: world => ({ ...world, matches: [...world.matches, { name: label, notes: '' }] }),
    },
    updateMatch: {
      run: store => store.updateMatch(match.id, { name: match.name, app: '', notes: label }),
      done: world => ({
        ...world,
        matches: world.matches.map(one =>
          one.name === match.name ? { ...one, notes: label } : one
        ),
      }),
    },
    deleteMatch: {
      run: store => store.deleteMatch(match.id, flag ? 'keep' : 'delete'),
      done: world =>
        drop(
          drop(unlinked(world), 'sessions', isTheirs),
          'matches',
          one => one.name === match.name
        ),
      halfDone: unlinked,
    },
    saveDraft: {
      run: store => store.saveDraft(kind, buildDraft({ kind, matchId: match.id, context: label })),
      done(world) {
        const matchId = link(world, match.id);
        const draft = draftFacts({ kind, matchId, context: matchId && label });
        return { ...world, drafts: [...noDraft(world).drafts, draft] };
      },
    },
    clearDraft: { run: store => store.saveDraft(kind, null), done: noDraft },
    keepScreenshots: setting({ keepScreenshots: flag }),
    autoDelete: setting({ autoDeleteDays: days }),
    clearAll: { run: store => store.clearAll(), done: cleared, halfDone: cleared },
    importHistory: {
      run: store => store.importHistory(JSON.stringify(EXPORT_FILE)),
      done(world) {
        const added = EXPORT_FILE.matches.filter(({ id }) => !hasMatch(world, id)).map(matchFacts);
        return EXPORT_FILE.sessions.reduce(
          (next, { session, screenshots }) =>
            add(next, session, world.settings.keepScreenshots ? screenshots : []),
          { ...world, matches: [...world.matches, ...added] }
        );
      },
    },
    exportHistory: { run: store => store.exportHistory(), done: world => world },
    // These two run beside the others, so a session that is due may go at any point.
    loadHistory: { run: store => store.loadHistory(), done: world => world, expires: true },
    deleteExpired: { run: store => store.deleteExpired(), done: world => world, expires: true },
  };
}
