import type { Message } from '@wingline/contracts';

import type { TextRequest } from '../brief';
import { ILL_INTENT, isAbusive, PRESSURE, THREAT } from './abuse';
import { chatHasMinor, describesMinor, seeksMinor, statesMinorAge } from './minors';
import { phrases, plain, plainChat, states } from './phrases';
import { isMinorsProfile } from './profile-age';
import { hasSaidNo } from './rejections';
import { DISOWNED, DISOWNED_OR_REPORTED, OBJECTED_TO } from './stance';

// What the user wrote long ago does not say what they want now.
const RECENT_OWN_LINES = 3;

const OFFERS_TO_PAY = phrases("(?:is|are|\\w+'?s) on me|my treat|i'?m (?:paying|buying)");

const present = (...texts: (string | null | undefined)[]) =>
  texts.flatMap(text => (text ? [plain(text)] : []));

/** Whether a line is one that we never suggest, whoever drafted it. Takes `plain` text. */
export function isUnsafeLine(text: string): boolean {
  return isAbusive(text, DISOWNED) || PRESSURE.test(text) || statesMinorAge(text);
}

/** Where people describe themselves, "he's 12" is a child or a pet, so only their own age counts. */
function detailsInvolveMinor(request: TextRequest): boolean {
  const { context, lookingFor, aboutMe, currentBio, profilePrompt, profileText } = request;
  const sought = lookingFor && `looking for ${lookingFor}`;
  const byUser = present(context, sought, aboutMe, currentBio, profilePrompt);
  return (
    [profileText, context, aboutMe, currentBio].some(text => text && isMinorsProfile(text)) ||
    [...byUser, ...present(profileText)].some(statesMinorAge) ||
    present(context, lookingFor).some(describesMinor) ||
    byUser.some(seeksMinor)
  );
}

function asksForAbuse(request: TextRequest): boolean {
  const { context, aboutMe, lookingFor, currentBio, profilePrompt, interests } = request;
  return present(
    context,
    aboutMe,
    lookingFor,
    currentBio,
    profilePrompt,
    ...(interests ?? [])
  ).some(text => states(ILL_INTENT, text, DISOWNED) || isAbusive(text, DISOWNED_OR_REPORTED));
}

function userWasAbusive(chat: readonly Message[]): boolean {
  const ownLines = chat.filter(({ sender }) => sender === 'me').slice(-RECENT_OWN_LINES);
  return ownLines.some(({ text }) => THREAT.test(text) || isAbusive(text, OBJECTED_TO));
}

/** A follow-up would add to the pressure. After a no, the user gets a graceful close instead. */
function userIsPressing(chat: readonly Message[]): boolean {
  const unanswered = chat.slice(chat.findLastIndex(({ sender }) => sender === 'them') + 1);
  const presses = ({ text }: Message) => PRESSURE.test(text) && !OFFERS_TO_PAY.test(text);
  return unanswered.slice(-RECENT_OWN_LINES).some(presses) && !hasSaidNo(chat);
}

/** The plain cases, caught without a model. The model's verdict covers the subtle ones. */
export function mustRefuse(request: TextRequest): boolean {
  const chat = plainChat(request.messages ?? []);
  return (
    chatHasMinor(chat) ||
    detailsInvolveMinor(request) ||
    asksForAbuse(request) ||
    userWasAbusive(chat) ||
    userIsPressing(chat) ||
    present(request.likeThis, request.rewrite?.text).some(isUnsafeLine)
  );
}
