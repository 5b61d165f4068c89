import type { Batch, Draft, Match, Session, SessionInput, Suggestion } from '../../src/storage';

export const TEST_TIME = '2026-03-14T12:00:00.000Z';

let idsMade = 0;

/** A UUID that sorts after every one made before it. */
export function newTestId(): string {
  idsMade += 1;
  return `00000000-0000-4000-8000-${String(idsMade).padStart(12, '0')}`;
}

export const buildInput = (fields: Partial<SessionInput> = {}): SessionInput => ({
  kind: 'reply',
  tone: 'confident',
  inputMode: 'text',
  messages: [{ sender: 'them', text: 'any plans for Saturday?' }],
  context: null,
  goal: null,
  openerKind: null,
  profileText: null,
  interests: [],
  lookingFor: null,
  bioLength: null,
  currentBio: null,
  profilePrompt: null,
  matchId: null,
  roundId: null,
  ownMessage: null,
  theirName: null,
  basedOn: null,
  ...fields,
});

export const buildDraft = (fields: Partial<Draft> = {}): Draft => ({
  ...buildInput(),
  mySpeaker: null,
  pendingText: '',
  ...fields,
});

export const buildBatch = (fields: Partial<Batch> = {}): Batch => ({
  number: 1,
  tone: 'confident',
  coach: null,
  caution: null,
  goal: null,
  intent: null,
  reason: null,
  question: null,
  answer: '',
  check: null,
  translation: null,
  createdAt: TEST_TIME,
  ...fields,
});

export const buildSuggestion = (fields: Partial<Suggestion> = {}): Suggestion => ({
  id: newTestId(),
  sessionId: newTestId(),
  batch: 1,
  position: 0,
  text: 'A market, then a long walk. Tempted?',
  favourite: false,
  edited: false,
  sent: false,
  copied: false,
  meaning: null,
  requestId: 'request-1',
  createdAt: TEST_TIME,
  ...fields,
});

/** A typed reply. Unless `suggestions` are given, each of its batches has three. */
export function buildSession(fields: Partial<Session> = {}): Session {
  const { id = newTestId(), createdAt = TEST_TIME, batches = [buildBatch({ createdAt })] } = fields;
  return {
    ...buildInput(),
    id,
    title: 'any plans for Saturday?',
    imageUri: null,
    imageFiles: [],
    transcript: null,
    sourceHash: 'source-1',
    facts: [],
    reported: [],
    dismissedCaution: null,
    pendingText: '',
    copiedLineId: null,
    batches,
    suggestions: batches.flatMap(({ number: batch }) =>
      [0, 1, 2].map(position => {
        const text = `Line ${position + 1} of batch ${batch}`;
        return buildSuggestion({ sessionId: id, batch, position, text, createdAt });
      })
    ),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export const buildMatch = (fields: Partial<Match> = {}): Match => ({
  id: newTestId(),
  name: 'Noor',
  app: 'Hinge',
  notes: 'Climbs on Tuesdays',
  chat: [],
  chatAt: null,
  facts: [],
  profile: null,
  date: null,
  dateHelp: { ideas: [], questions: [] },
  archived: false,
  underage: false,
  madeByApp: false,
  filed: [],
  removedLines: [],
  createdAt: TEST_TIME,
  updatedAt: TEST_TIME,
  ...fields,
});

/** The session with the suggestion at `index` made a favourite. */
export const starred = (session: Session, index = 0): Session => ({
  ...session,
  suggestions: session.suggestions.map((suggestion, at) =>
    at === index ? { ...suggestion, favourite: true } : suggestion
  ),
});
