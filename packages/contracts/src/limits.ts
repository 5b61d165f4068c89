const MEGABYTE = 1024 * 1024;

/** Every limit that the app and the server share. `Chars` are counted by `countCharacters`. */
export const LIMITS = {
  messageChars: 500,
  chatChars: 4000,
  contextChars: 300,
  interests: 10,
  interestChars: 30,
  lookingForChars: 150,
  currentBioChars: 500,
  profilePromptChars: 100,
  profileTextChars: 1500,
  aboutMeChars: 300,
  titleChars: 60,
  matchNameChars: 40,
  matchAppChars: 30,
  intentChars: 300,
  facts: 20,
  factChars: 80,
  spokenLanguages: 10,
  profileEntries: 8,
  practiceTurns: 8,

  suggestions: 3,
  /** A reply or opener as the model writes it. */
  lineChars: 200,
  bioChars: { short: 150, medium: 300 },
  /** A suggestion once the user has edited it. */
  suggestionChars: 600,
  /** One sentence of advice: a note, a reason, a question or a hint. */
  adviceChars: 400,
  batches: 5,
  avoidedLines: 15,

  screenshots: 4,
  /** Images in one request, since a tall capture travels as several pieces. */
  imagePieces: 12,
  imageSide: 1280,
  imageQuality: 0.7,
  imageBytes: 4 * MEGABYTE,
  requestBytes: 8 * MEGABYTE,
  /** An exported chat: the .txt or .zip, and the text inside a .zip. */
  chatFileBytes: 10 * MEGABYTE,

  generationsPerHour: 30,
  clientTimeoutMs: 30_000,
} as const;
