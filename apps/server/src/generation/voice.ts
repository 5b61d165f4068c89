import type { Message } from '@wingline/contracts';

/** How the user texts, from their own recent lines. */
export interface Voice {
  typicalWords: number;
  lowercase: boolean;
  finalStops: boolean;
  exclaims: boolean;
  emoji: boolean;
}

const RECENT_LINES = 12;
// A lone "hey" says nothing of how someone writes.
const LEAST_WORDS = 4;

export const EMOJI = /\p{Extended_Pictographic}/u;
const EMOJI_RUNS = /(?: ?\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\ufe0f|\p{Cf})*)+/gu;
const FACE = /^ ?[☺✨😀-🙊🤐-🤗🤠-🤯🥰-🥺🫠-🫨]/u;
// One that the sentence runs on past is part of a title: "Mamma Mia! tonight".
const CLOSING_EXCLAMATION = / ?!+(?=$| [^\p{Ll}])/gu;
// Leaves acronyms such as "NYC" alone.
const OPENING_CAPITALS = /(?<=^[¿¡]?|[.!?] [¿¡]?)\p{Lu}(?!\p{Lu})|\bI(?=['’ ])/gu;

export function measureVoice(chat: readonly Message[]): Voice | undefined {
  const lines = chat
    .filter(message => message.sender === 'me')
    .slice(-RECENT_LINES)
    .map(message => message.text);
  const lengths = lines.map(line => line.split(/\s+/).length).sort((a, b) => a - b);
  if (lengths.reduce((sum, length) => sum + length, 0) < LEAST_WORDS) return undefined;

  const share = (pattern: RegExp) => lines.filter(line => pattern.test(line)).length / lines.length;
  return {
    typicalWords: lengths[Math.floor(lengths.length / 2)] ?? LEAST_WORDS,
    lowercase: share(/^[¿¡]?\p{Ll}/u) > 0.6,
    finalStops: share(/[^.]\.$/) >= share(/[^.!?]$/),
    exclaims: share(/!/) > 0,
    emoji: share(EMOJI) > 0,
  };
}

// Even someone who texts in single words needs a few to say something.
const wordsToAimFor = (voice: Voice) => Math.min(Math.max(voice.typicalWords, 7), 25);

export function isTooWordy(line: string, voice: Voice): boolean {
  return line.split(' ').length > wordsToAimFor(voice) * 2.5;
}

export function describeVoice(voice: Voice): string {
  const habits = [voice.lowercase && 'lowercase', voice.emoji ? 'some emoji' : 'no emoji'];
  return [`about ${wordsToAimFor(voice)} words`, ...habits.filter(Boolean)].join(', ');
}

/** Removes emoji that only decorate. Any other may stand for a word, as in "I ❤️ tacos". */
function removeDecoration(line: string): string {
  const bare = line.replace(EMOJI_RUNS, (run: string, at: number) => {
    const after = line.slice(at + run.length);
    const followsSentence = /(?:^|[.!?…])$/.test(line.slice(0, at));
    const precedesSentence = /^ \p{Lu}/u.test(after);
    const endsSentence = precedesSentence || /^(?:$|[.!])/.test(after);
    if (followsSentence) return endsSentence || FACE.test(run) ? '' : run;
    if (!endsSentence || !FACE.test(run)) return run;
    return precedesSentence ? '.' : '';
  });
  return bare.trim() || line;
}

/** Applies the habits that need no judgement, since models drift back to their own. */
export function applyVoice(line: string, voice: Voice): string {
  let text = voice.emoji ? line : removeDecoration(line);
  if (!voice.exclaims)
    text = text.replace(/¡|(?<=\?)!+|!+(?=\?)/g, '').replace(CLOSING_EXCLAMATION, '.');
  if (!voice.finalStops) text = text.replace(/(?<!\.|\.\p{L})\.$/u, '');
  return voice.lowercase
    ? text.replace(OPENING_CAPITALS, capital => capital.toLowerCase())
    : text.replace(/(?<=^[¿¡]?)\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
}
