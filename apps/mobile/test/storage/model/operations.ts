import { buildDraft, buildSession, starred } from '../../support';
import { exportOf, importInto, jpeg, withLine } from '../helpers';
import { EXPORT_FILE, formFacts, matchFacts, messagesFor, sessionFacts } from './world';

const DAY_MS = 86_400_000;

export const isDue = (session, { settings: { autoDeleteDays } }, now) =>
  autoDeleteDays !== null &&
  !session.favourite &&
  Date.parse(now) - Math.max(Date.parse(session.updatedAt), session.keptAt ?? 0) >=
    autoDeleteDays * DAY_MS;

/**
 * Each operation has `run`, on the real store, and `done`, the same on a world. `halfDone` is what
 * it may leave behind when it rejects. `sessionId` and `match` may name records that have gone.
 */
export function createOperations({
  label,
  sessionId,
  match,
  other,
  kind,
  flag,
  days,
  now,
  matchNames,
}) {
  const hasMatch = (world, id) => world.matches.some(({ name }) => name === matchNames.get(id));
  const link = (world, id) =>
    !id || hasMatch(world, id) ? id : link(world, world.gone[id] ?? null);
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

  const fresh = buildSession({
    title: label,
    matchId: flag ? match.id : null,
    createdAt: now,
    messages: messagesFor(label),
    facts: [`fact ${label.replace('.', '9')}`],
  });
  const shots = [[jpeg(`${label} top`), jpeg(`${label} foot`)], [jpeg(label)]];
  const update = (change, fields) => ({
    run: store => store.updateSession(sessionId, change),
    done: world => edit(world, isTarget, session => fields(session, world)),
  });
  const setting = change => ({
    run: store => store.updateSettings(change),
    done: world => ({ ...world, settings: { ...world.settings, ...change } }),
  });
  const noForm = name => world => drop(world, 'forms', form => form.kind === name);
  const withForm = (world, form) => ({
    ...world,
    forms: [...noForm(form.kind)(world).forms, formFacts({ ...form, pendingText: label }, now)],
  });
  const tidy = (world, list, which, fields) => ({
    ...world,
    [list]: world[list].map(one => (which(one) ? { ...one, ...fields } : one)),
  });
  const noScreenshots = world => tidy(world, 'sessions', () => true, { screenshots: [] });
  const cleared = world => ({
    ...world,
    sessions: [],
    matches: [],
    forms: [],
    bio: null,
    damaged: [],
  });
  const named =
    ({ name }) =>
    one =>
      one.name === name;
  const withoutMatch = (world, successor) => ({
    ...drop(world, 'matches', named(match)),
    gone: { ...world.gone, [successor]: undefined, [match.id]: successor },
  });

  function importSession(world, { session, screenshots }) {
    const kept = world.settings.keepScreenshots ? screenshots : [];
    const mine = find(world, session.id);
    const gains = {
      ...(mine?.screenshots.length === 0 && kept.length > 0 && { screenshots: kept }),
      ...(mine &&
        !mine.matchId &&
        !mine.wasMoved &&
        hasMatch(world, session.matchId) && { matchId: session.matchId }),
    };
    if (mine && Object.keys(gains).length === 0 && !isDue(mine, world, now)) return world;
    const matchId = hasMatch(world, session.matchId) ? session.matchId : null;
    const fields = { ...gains, keptAt: Date.parse(now) };
    return tidy(
      add(world, { ...session, matchId }, kept),
      'sessions',
      ({ id }) => id === session.id,
      fields
    );
  }
  const retitle = session => ({ ...session, title: `${session.title}+${label}` });

  return {
    createSession: {
      run: store => store.createSession(fresh, shots),
      done: world => add(world, fresh, world.settings.keepScreenshots ? shots : []),
      newSessionId: fresh.id,
    },
    rename: update(retitle, retitle),
    favourite: update(starred, () => ({ favourite: true })),
    assign: update(
      session => ({ ...session, matchId: match.id }),
      (session, world) => ({
        matchId: link(world, match.id),
        wasMoved: session.wasMoved || session.matchId !== match.id,
      })
    ),
    correct: update(
      session => ({ ...session, messages: messagesFor(label) }),
      () => ({ lines: messagesFor(label).map(({ text }) => text) })
    ),
    markSent: update(withLine({ text: `sent ${label}`, sent: true }), () => ({
      sent: `sent ${label}`,
    })),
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
      run: store => store.updateMatch(match.id, one => ({ ...one, notes: label })),
      done: world => ({
        ...world,
        matches: world.matches.map(one =>
          one.name === match.name ? { ...one, notes: label } : one
        ),
      }),
    },
    deleteMatch: {
      run: store => store.deleteMatch(match.id, flag ? 'keep' : 'delete'),
      done(world) {
        if (!hasMatch(world, match.id)) return world;
        const kept = flag ? tidy(world, 'sessions', isTheirs, { matchId: null }) : world;
        return withoutMatch(drop(drop(kept, 'sessions', isTheirs), 'forms', isTheirs), null);
      },
    },
    mergeMatches: {
      run: store => store.mergeMatches(match.id, other.id),
      done(world) {
        const both = [other, match].map(one => world.matches.find(named(one)));
        if (both.includes(undefined) || match.id === other.id) return world;
        const notes = both
          .map(one => one.notes)
          .join('\n')
          .trim();
        const moved = ['sessions', 'forms'].reduce(
          (next, list) => tidy(next, list, isTheirs, { matchId: other.id }),
          world
        );
        return withoutMatch(tidy(moved, 'matches', named(other), { notes }), other.id);
      },
    },
    saveDraft: {
      run: store => store.saveDraft(kind, buildDraft({ matchId: match.id, pendingText: label })),
      done(world) {
        const matchId = link(world, match.id);
        return !matchId && world.gone[match.id] === null
          ? world
          : withForm(world, { kind, matchId });
      },
    },
    clearDraft: { run: store => store.saveDraft(kind, null), done: noForm(kind) },
    practise: {
      run: store =>
        store.updatePractice('scam', one => (flag ? { ...one, pendingText: label } : null)),
      done: flag ? world => withForm(world, { kind: 'scam' }) : noForm('scam'),
    },
    editProfile: {
      run: store =>
        store.updateProfile('tinder', one => ({
          ...one,
          entries: [{ id: '1', prompt: '', text: label, advice: null }],
        })),
      done: world => ({ ...world, bio: label }),
    },
    keepScreenshots: setting({ keepScreenshots: flag }),
    autoDelete: setting({ autoDeleteDays: days }),
    clearAll: { run: store => store.clearAll(), done: cleared, halfDone: cleared },
    importHistory: {
      run: store => importInto(store, JSON.stringify(EXPORT_FILE)),
      done(world) {
        const added = EXPORT_FILE.matches.filter(({ id }) => !hasMatch(world, id)).map(matchFacts);
        return EXPORT_FILE.sessions.reduce(importSession, {
          ...world,
          matches: [...world.matches, ...added],
        });
      },
    },
    exportHistory: { run: store => exportOf(store), done: world => world },
    // These two run beside the others, so a session that is due may go at any point.
    loadHistory: { run: store => store.loadHistory(), done: world => world, expires: true },
    deleteExpired: { run: store => store.deleteExpired(), done: world => world, expires: true },
  };
}
