import type { Message } from '../vocabulary';
import { align, type Alignment } from './alignment';
import { READING_RULES, toStretch } from './chat-merger';
import { wordingIn } from './wording';

/** Further back than this, only a line that reads letter for letter the same is followed up. */
const RECENT_LINES = 30;
const MOST_TRIES = 10;

// All in letters that are particular to one chat.
const GREETING = 12;
const NEEDED = { fromThem: 10, inAll: 18, inOneLine: 45 };

const SMALL_TALK = new Set(
  `about afternoon alright been cool doing evening fine from going good great haha hahaha happy have
  hello here hope hows just like looking match matched meet morning much nice night nothing plans
  pretty really sounds thank thanks that thats there things this today tonight very week weekend well
  what whats where with yeah your youre yourself hola como estas bien gracias tudo voce salut bonjour
  comment merci hallo geht gehts danke ciao come stai bene grazie`.split(/\s+/)
);

/** How much a message says that two strangers would not both say. */
function particularLetters(message: Message): number {
  const { words, weight } = wordingIn(message);
  const common = words.split(' ').filter(word => /^[a-z]{1,3}$/.test(word) || SMALL_TALK.has(word));
  return Math.max(0, weight - Math.max(GREETING, common.join('').length));
}

function isClear({ pairs, doubt }: Alignment<Message>): boolean {
  const sure = pairs.filter(pair => pair.evidence > 0);
  if (doubt > sure.reduce((total, pair) => total + pair.evidence, 0) / 4) return false;

  let [theirs, mine, unsided] = [0, 0, 0];
  for (const { kept, seen } of sure) {
    const letters = Math.min(particularLetters(kept.row), particularLetters(seen.row));
    if (kept.sideless && seen.sideless) unsided = Math.max(unsided, letters);
    if (kept.row.sender === 'them' && seen.row.sender === 'them') theirs += letters;
    // The user may send one line to many people, but not in answer to the same words.
    else if (theirs >= NEEDED.fromThem) mine += letters;
  }
  // Where no side was ever set, the longest line may be the user's usual opener.
  theirs -= unsided;
  if (sure.length === 1) return theirs >= NEEDED.inOneLine;
  return theirs >= NEEDED.fromThem && theirs + mine >= NEEDED.inAll;
}

/** Whether `messages` are so surely part of `chat` that they can be filed with it unasked. */
export function overlapsClearly(chat: readonly Message[], messages: readonly Message[]): boolean {
  const telling = toStretch(messages, READING_RULES).filter(
    line => wordingIn(line.row).weight > GREETING
  );
  const byText = new Map(telling.map(line => [line.row.text, line]));
  const byKey = new Map(telling.map(line => [wordingIn(line.row).key, line]));
  const reach = 2 * messages.length;

  for (let at = chat.length - 1, tries = 0; at >= 0 && tries < MOST_TRIES; at -= 1) {
    const row = chat[at] as Message;
    const seen =
      at < chat.length - RECENT_LINES ? byText.get(row.text) : byKey.get(wordingIn(row).key);
    if (!seen) continue;
    tries += 1;
    const from = Math.max(0, at - reach);
    const kept = toStretch(chat.slice(from, at + reach), READING_RULES)[at - from];
    if (kept && isClear(align(kept, seen))) return true;
  }
  return false;
}
