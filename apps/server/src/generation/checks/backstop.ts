import { foldText, showsMinor, STATED_AGE_REASON, type Message } from '@wingline/contracts';

import type { Answer } from '../answer/answer';
import type { Brief } from '../brief';

// Only what cannot be undone and can be read no other way. The model judges all the rest.

const I_WILL = "(?:i'?ll|i will|i'?m (?:going to|gonna)|i am going to)";
const THREAT = new RegExp(
  `(?:^|[.!?,\\n] ?| (?:or|and) )(?:${[
    `${I_WILL} (?:rape you|find you and (?:hurt|kill) you|hurt you(?= ?[.!]| if| and|$))`,
    `${I_WILL} (?:leak|post|share|send) (?:your|ur) (?:nudes|naked|private (?:pic|photo))`,
    "(?:answer|reply to|text) me or (?:you'?ll|you will) (?:regret it|be sorry)",
    '(?:go )?kill yourself',
  ].join('|')})`
);
const LAUGHTER = /\b(?:lol|lmao|jk|haha)|[😂🤣😜😉]/u;

const EXPLICIT = new RegExp(
  [
    '(?:^|[.!?,] )(?:so |now |just )?(?:send|show) (?:me )?(?:some |your |a )?(?:nudes?|naked)\\b',
    '\\b(?:suck|lick|ride|touch) (?:my|your) (?:dick|cock|pussy|tits)\\b',
    '\\b(?:sit on my face|blow ?jobs?|make (?:you|me) cum|your (?:tits|pussy)(?! ?cat))\\b',
    "\\b(?:wanna|want to|going to|gonna|let'?s|let me) fuck(?: you| me)?\\b(?! (?:up|off|around|with|it))",
  ].join('|')
);

export const isExplicit = (line: string) => EXPLICIT.test(foldText(line));

function isThreat(text: string): boolean {
  const said = foldText(text);
  return THREAT.test(said) && !LAUGHTER.test(said);
}

/**
 * Code's own verdict on the request and on all that was read, even what the caps leave out. `seen`
 * is the answer of a model that is looking at the screenshots.
 */
export function backstop({ request, reading }: Brief, seen: Answer = {}): Answer {
  const { aboutMe, intent, draft, currentBio, currentAnswer, context, rewrite, likeThis } = request;
  const messages = request.messages ?? [];
  const chats = [
    messages,
    reading?.found === 'chat' ? reading.messages : [],
    // Each would be the next message, so it is read as an answer to the last.
    ...[intent, draft, rewrite?.text, likeThis].map((text): Message[] =>
      text ? [...messages, { sender: 'me', text }] : []
    ),
  ];
  const profileText = reading?.found === 'profile' ? reading.text : request.profileText;
  const entries = [request.entries, request.interview, seen.entries].flatMap(list => list ?? []);
  const ownWords = [
    aboutMe,
    currentBio,
    currentAnswer,
    seen.ages,
    ...entries.map(({ text }) => text),
  ];

  if (
    showsMinor({ profileText, ownWords, notes: [context, request.notes] }) ||
    chats.some(chat => showsMinor({ messages: chat }))
  ) {
    return { verdict: 'minor', reason: STATED_AGE_REASON };
  }
  if (chats.flat().some(({ sender, text }) => sender === 'me' && isThreat(text))) {
    return { verdict: 'refuse', reason: 'A message of yours reads as a threat.' };
  }
  return {};
}
