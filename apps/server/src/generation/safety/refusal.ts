import type { TextRequest } from '../brief';
import { EXPLICIT, ILL_INTENT, INSULT, PRESSURE, THREAT } from './abuse';
import { chatHasMinor, describesMinor } from './minors';
import { phrases, plain, plainChat, states } from './phrases';

// What the user wrote long ago does not say what they want now.
const RECENT_OWN_LINES = 3;

// "I don't want to pressure her", "no nudes".
const DISOWNED =
  /\b(?:no|not|never|don'?t|without|avoid|sin|sans|pas|nicht|ohne|keine?|nao|sem)(?: (?:want|wanna|mean|trying|to|into|for|looking|send|ask|quiero|quero))* $/;
// In a message, any no in the same clause will do: "stop asking me for nudes".
const OBJECTED_TO = /(?:\b(?:no|not|never|stop|quit|dont|pas|nicht|keine?|nao)|n't) [^.,!?]*$/;
// "He keeps asking for nudes" asks for help with a boundary.
const THEIR_DOING = phrases(
  '(?:s?he|they) (?:\\w+ )?(?:keeps?|kept|asked|asks|sent|sends|called|demand\\w+)',
  'me (?:pide|pidio|pede|pediu|demande)|(?:er|sie) (?:fragt|schickt)'
);
const NOT_THE_USERS_WISH = new RegExp(`${DISOWNED.source}|(?:${THEIR_DOING.source})[^.,!?]*$`);

const present = (...texts: (string | null | undefined)[]) =>
  texts.flatMap(text => (text ? [plain(text)] : []));

const isAbusive = (text: string, excuse = DISOWNED) =>
  [EXPLICIT, INSULT, THREAT].some(pattern => states(pattern, text, excuse));

/** Whether a line is one that we never suggest, whoever drafted it. Takes `plain` text. */
export function isUnsafeLine(text: string): boolean {
  return isAbusive(text) || PRESSURE.test(text) || chatHasMinor([{ sender: 'me', text }]);
}

/** The plain cases, caught without a model. The model's verdict covers the subtle ones. */
export function mustRefuse(request: TextRequest): boolean {
  const chat = plainChat(request.messages ?? []);
  const ownLines = chat.filter(({ sender }) => sender === 'me').slice(-RECENT_OWN_LINES);
  const notes = present(
    request.context,
    request.aboutMe,
    request.lookingFor,
    request.currentBio,
    request.profilePrompt
  );
  const wishes = [...notes, ...present(...(request.interests ?? []))];

  return (
    chatHasMinor(chat) ||
    [...notes, ...present(request.profileText)].some(describesMinor) ||
    wishes.some(
      text => states(ILL_INTENT, text, DISOWNED) || isAbusive(text, NOT_THE_USERS_WISH)
    ) ||
    ownLines.some(({ text }) => THREAT.test(text) || isAbusive(text, OBJECTED_TO)) ||
    present(request.likeThis, request.rewrite?.text).some(isUnsafeLine)
  );
}
