import { buildMatch, buildSession, createTestPhone, newTestId, starred } from '../../support';
import { buildHistory, inFormat1, jpeg, rowsOf } from '../helpers';

// A world is what a phone holds, as plain data. It is read here without any of the store's code.

const SETTINGS = {
  installId: newTestId(),
  acceptedNotice: true,
  defaultTone: 'witty',
  keepScreenshots: true,
  appearance: 'dark',
  aboutMe: '',
  appLock: false,
  autoDeleteDays: null,
};
const DAMAGED_ID = newTestId();
const DAMAGED_SESSION = `{"id":"${DAMAGED_ID}","title":"cut sho`;
const DAMAGED_DRAFT = '{"kind":"opener","conte';
export const DAMAGED_IMAGE = `${DAMAGED_ID}_1.jpg`;

/** Like no other session's, and long enough that a few of them spill a chat into pages. */
export const messagesFor = label =>
  ['them', 'me'].map(sender => ({ sender, text: `${label} ${sender} ${'words '.repeat(80)}` }));

const matches = ['Ari', 'Bo'].map(name => inFormat1(buildMatch({ name, notes: '' })));
const sessions = buildHistory(5).map((session, index) => ({
  ...inFormat1(index === 4 ? starred(session) : session),
  messages: messagesFor(`90.${index}`),
  matchId: matches[index % 3]?.id ?? null,
  imageFiles: index % 2 ? [[`${session.id}_1.jpg`]] : [],
}));

/** As release 1.0 left it, so that faults strike the upgrade too. */
export const createStartingPhone = () =>
  createTestPhone({
    rows: {
      'v1:settings': JSON.stringify(SETTINGS),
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

const importedMatch = inFormat1(buildMatch({ name: 'Cy', notes: '' }));
const imported = ({ id }, label) =>
  inFormat1(buildSession({ matchId: id, messages: messagesFor(label) }));

/** Some of its records are on the starting phone, and one names a match that it lacks. */
export const EXPORT_FILE = {
  format: 'wingline-history',
  version: 1,
  matches: [matches[0], importedMatch],
  sessions: [
    { session: sessions[0], screenshots: [] },
    { session: imported(importedMatch, '80.1'), screenshots: [[jpeg(1), jpeg(2)]] },
    { session: imported(matches[1], '80.2'), screenshots: [[jpeg(3)]] },
  ],
};

export const sessionFacts = (session, screenshots, row = {}) => ({
  id: session.id,
  title: session.title,
  favourite: session.suggestions.some(suggestion => suggestion.favourite),
  matchId: session.matchId,
  updatedAt: session.updatedAt,
  keptAt: row.keptAt ?? 0,
  wasMoved: !!row.stamps?.matchId,
  lines: session.messages.map(({ text }) => text),
  sent: session.suggestions.find(line => line.sent)?.text ?? null,
  facts: session.facts ?? [],
  screenshots,
});
export const matchFacts = ({ name, notes }) => ({ name, notes });
export const formFacts = (form, savedAt) => ({
  kind: form.kind ?? form.scene,
  matchId: form.matchId ?? null,
  text: form.pendingText,
  updatedAt: form.updatedAt ?? new Date(savedAt).toISOString(),
});

/** What a match holds, and what its sessions say it should. */
export function compareFiling({ id, chat, facts }, world) {
  const theirs = world.sessions.filter(session => session.matchId === id);
  return {
    held: [...chat, ...facts].map(({ text }) => text).sort(),
    due: theirs.flatMap(one => [...one.lines, ...one.facts, one.sent ?? []].flat()).sort(),
  };
}

const by = field => (a, b) => (a[field] < b[field] ? -1 : 1);

/** Equal worlds have equal text. */
export const describeWorld = world =>
  JSON.stringify({
    settings: world.settings,
    bio: world.bio,
    sessions: world.sessions.toSorted(by('id')),
    matches: world.matches.toSorted(by('name')),
    forms: world.forms.toSorted(by('kind')),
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
      .map(([, text]) => JSON.parse(text))
      .filter(record => record !== 'removed');
  const whole = (match, list) =>
    [...read(`page:${match.id}`), match].flatMap(part => part[list] ?? []);
  const records = {
    settings: read('settings')[0],
    sessions: read('session'),
    matches: read('match').map(match => ({
      ...match,
      chat: whole(match, 'chat'),
      facts: whole(match, 'facts'),
    })),
    pages: read('page'),
    practices: read('practice'),
    profiles: read('profile'),
    drafts: read('draft'),
  };
  const toWorld = ({ settings, sessions, matches, drafts, practices, profiles }) => ({
    settings: Object.fromEntries(Object.keys(SETTINGS).map(name => [name, settings[name]])),
    bio: Object.values(profiles)[0]?.entries[0].text ?? null,
    sessions: sessions.map(session =>
      sessionFacts(
        session,
        session.imageFiles.map(names => names.map(name => files[name] ?? 'missing file')),
        records.sessions.find(({ id }) => id === session.id)
      )
    ),
    matches: matches.map(matchFacts),
    forms: [...Object.values(drafts), ...Object.values(practices)].map(form =>
      formFacts(form, records.drafts.find(({ kind }) => kind === form.kind)?.keptAt)
    ),
    damaged,
  });
  const owned = records.sessions.flatMap(session => session.imageFiles.flat());
  if (damaged.includes(DAMAGED_SESSION)) owned.push(DAMAGED_IMAGE);
  const orphans = Object.keys(files).filter(name => !owned.includes(name));
  return { records, world: toWorld(records), toWorld, orphans };
}
