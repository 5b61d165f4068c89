import { buildMatch, buildSession, createTestPhone, newTestId, starred } from '../../support';
import { buildHistory, jpeg, rowsOf } from '../helpers';

// A world is what a phone holds, as plain data. It is read here without any of the store's code.

const DAMAGED_ID = newTestId();
const DAMAGED_SESSION = `{"id":"${DAMAGED_ID}","title":"cut sho`;
const DAMAGED_DRAFT = '{"kind":"opener","conte';
export const DAMAGED_IMAGE = `${DAMAGED_ID}_1.jpg`;

const matches = ['Ari', 'Bo'].map(name => buildMatch({ name }));
const sessions = buildHistory(5).map((session, index) => ({
  ...(index === 4 ? starred(session) : session),
  matchId: matches[index % 3]?.id ?? null,
  imageFiles: index % 2 ? [[`${session.id}_1.jpg`]] : [],
}));

export const createStartingPhone = () =>
  createTestPhone({
    rows: {
      ...rowsOf('match', matches),
      ...rowsOf('session', sessions),
      [`v1:session:${DAMAGED_ID}`]: DAMAGED_SESSION,
      'v1:draft:opener': DAMAGED_DRAFT,
    },
    files: Object.fromEntries(
      [DAMAGED_IMAGE, ...sessions.flatMap(session => session.imageFiles.flat())].map(name => [
        name,
        jpeg(name),
      ])
    ),
  });

const importedMatch = buildMatch({ name: 'Cy' });

/** Some of its records are on the starting phone, and one names a match that it lacks. */
export const EXPORT_FILE = {
  format: 'wingline-history',
  version: 1,
  matches: [matches[0], importedMatch],
  sessions: [
    { session: sessions[0], screenshots: [] },
    { session: buildSession({ matchId: importedMatch.id }), screenshots: [[jpeg(1), jpeg(2)]] },
    { session: buildSession({ matchId: matches[1].id }), screenshots: [[jpeg(3)]] },
  ],
};

export const sessionFacts = (session, screenshots) => ({
  id: session.id,
  title: session.title,
  favourite: session.suggestions.some(suggestion => suggestion.favourite),
  matchId: session.matchId,
  updatedAt: session.updatedAt,
  screenshots,
});
export const matchFacts = ({ name, notes }) => ({ name, notes });
export const draftFacts = ({ kind, matchId, context }) => ({ kind, matchId, context });

const by = field => (a, b) => (a[field] < b[field] ? -1 : 1);

/** Equal worlds have equal text. */
export const describeWorld = world =>
  JSON.stringify({
    settings: world.settings,
    sessions: world.sessions.toSorted(by('id')),
    matches: world.matches.toSorted(by('name')),
    drafts: world.drafts.toSorted(by('kind')),
    damaged: world.damaged,
  });

export function inspect(phone) {
  const { rows, files } = phone.contents();
  const damaged = [DAMAGED_SESSION, DAMAGED_DRAFT].filter(text =>
    Object.values(rows).includes(text)
  );
  const read = type =>
    Object.entries(rows)
      .filter(([key, text]) => key.startsWith(`v1:${type}`) && !damaged.includes(text))
      .map(([, text]) => JSON.parse(text));
  const records = {
    settings: read('settings')[0],
    sessions: read('session'),
    matches: read('match'),
    drafts: read('draft'),
  };
  const toWorld = ({ settings, sessions, matches, drafts }) => ({
    settings,
    sessions: sessions.map(session =>
      sessionFacts(
        session,
        session.imageFiles.map(names => names.map(name => files[name] ?? 'missing file'))
      )
    ),
    matches: matches.map(matchFacts),
    drafts: Object.values(drafts).map(draftFacts),
    damaged,
  });
  const owned = records.sessions.flatMap(session => session.imageFiles.flat());
  if (damaged.includes(DAMAGED_SESSION)) owned.push(DAMAGED_IMAGE);
  const orphans = Object.keys(files).filter(name => !owned.includes(name));
  return { records, world: toWorld(records), toWorld, orphans };
}
