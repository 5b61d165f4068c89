import type { Coach, CoachTip, Message } from '@wingline/contracts';

import type { Brief, Task } from './brief';

type Advice = readonly [tipId: CoachTip, note: string];

const ADVICE: Record<Exclude<Task, 'keepGoing'>, Advice> = {
  followUp: [
    'double-texting',
    'You wrote last, so send one light follow-up and then leave the next move to them.',
  ],
  newTopic: [
    'changing-topic',
    'When a topic has run its course, a fresh and easy one gives you both more to say.',
  ],
  askOut: [
    'making-the-ask',
    'You have a chat going, and a simple, specific plan is the easiest kind to say yes to.',
  ],
  revive: [
    'quiet-chats',
    'Chats go quiet for all sorts of reasons, so give them something new to answer and skip the blame.',
  ],
  afterDate: ['after-the-date', 'Say what you enjoyed.'],
  controlling: ['setting-boundaries', 'You owe nobody proof.'],
  letDown: [
    'letting-down-kindly',
    'A short, clear no is kinder than fading out, and you don’t owe a list of reasons.',
  ],
  declined: [
    'taking-a-no',
    'They’ve said no, so one gracious goodbye, or no reply at all, is the way to leave it.',
  ],
  crude: [
    'setting-boundaries',
    'They crossed a line, so say it once, plainly, and unmatch if it happens again.',
  ],
  scam: [
    'spotting-scams',
    'Asking for money or a code is how scams start, so send nothing and report the profile.',
  ],
  opener: [
    'specific-openers',
    'You have a detail to start from, and a short line about it is easier to answer than “hey”.',
  ],
  pickup: [
    'pickup-lines',
    'A line works best as a shared joke, so follow it with a real question once they answer.',
  ],
  bio: [
    'writing-a-bio',
    'Concrete details give a match something to ask about, so pick the one that sounds most like you.',
  ],
  improveBio: [
    'writing-a-bio',
    'Specifics say more than adjectives, so keep the version whose every detail is true of you.',
  ],
  answerPrompt: [
    'profile-prompts',
    'One specific answer gives a match an easy first message, so pick the one you’d enjoy talking about.',
  ],
};

const BLANK_OPENER: Advice = [
  'specific-openers',
  'With nothing to go on, keep it easy to answer, or add a detail from their profile for a closer fit.',
];
const EARLY_ASK: Advice = [
  'making-the-ask',
  'They haven’t said much yet, so keep the plan small and easy to turn down.',
];

const SHORT_ANSWER_CHARS = 12;

const asks = (text: string) => /[?？؟]/.test(text);

const LONG_WORDS = /(?<![\p{L}'’])\p{L}{4,16}(?![\p{L}'’])/gu;
// What follows one of these is nearly always a thing, and so worth quoting.
const BEFORE_A_THING =
  /(?:^| )(?:the|a|an|my|this|el|la|mi|un|una|une|le|mon|meine?|eine?|uma?|meu|minha) $/i;
const EMPTY_WORDS =
  /^(?:best|good|great|little|whole|same|first|last|next|most|other|only|really|very|long|nice)$/i;

const lastTurn = (chat: readonly Message[]) =>
  chat
    .slice(chat.findLastIndex(({ sender }) => sender === 'me') + 1)
    .map(({ text }) => text)
    .join(' ');

/** How the chat is going, from what can be counted in it. */
function readTheChat(chat: readonly Message[]): Advice {
  const theirs = chat.filter(({ sender }) => sender === 'them');
  if (asks(lastTurn(chat))) return ['follow-up-questions', 'They asked you something, a good sign'];
  if (theirs.length < 2) return ['follow-up-questions', 'The chat is just getting started'];
  return theirs.slice(-2).every(({ text }) => text.length <= SHORT_ANSWER_CHARS)
    ? ['short-answers', 'Their last answers were short']
    : ['follow-up-questions', 'They’re giving you something to work with'];
}

/** Something they just mentioned that a suggestion mentions too. */
function findSharedDetail(theirs: string, suggestions: readonly string[]): string | undefined {
  const used = new Set(suggestions.join(' ').toLowerCase().match(LONG_WORDS));
  return [...theirs.matchAll(LONG_WORDS)].find(
    ({ 0: word, index }) =>
      used.has(word.toLowerCase()) &&
      !EMPTY_WORDS.test(word) &&
      BEFORE_A_THING.test(theirs.slice(0, index))
  )?.[0];
}

function explain(chat: readonly Message[], suggestions: readonly string[]): string {
  const detail = findSharedDetail(lastTurn(chat), suggestions);
  if (detail) return `picking up on “${detail}” shows you’re listening`;
  return suggestions.some(asks)
    ? 'a question of your own gives them an easy way to keep going'
    : 'a reply with no question keeps it from feeling like an interview';
}

function adviseOnReply({ chat }: Brief, suggestions: readonly string[]): Advice {
  const [tipId, state] = readTheChat(chat);
  return [tipId, `${state}, and ${explain(chat, suggestions)}.`];
}

function advise(brief: Brief, suggestions: readonly string[]): Advice {
  const { task, request, chat } = brief;
  if (task === 'keepGoing') return adviseOnReply(brief, suggestions);
  if (task === 'opener' && !request.context && !request.profileText) return BLANK_OPENER;
  if (task === 'askOut' && (chat.length < 3 || readTheChat(chat)[0] === 'short-answers')) {
    return EARLY_ASK;
  }
  return ADVICE[task];
}

/** Written from the chat and the cards, not by the model: it adds no wait and makes nothing up. */
export function writeCoachNote(brief: Brief, suggestions: readonly string[]): Coach {
  const [tipId, note] = advise(brief, suggestions);
  return { note, tipId };
}
