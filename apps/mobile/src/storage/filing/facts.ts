import hash from '@emotion/hash';
import { foldWords, isDecisiveWord } from '@wingline/contracts';

import { ANY_SESSION, BY_USER, type Fact, isByUser, type Match } from '../records/match';
import type { Session } from '../records/session';

const FILLER = new Set(
  `a an the is are was be has have had got owns her his their she he they shes hes to on in at of for
  with as and this really very called named name works`.split(/\s+/)
);
const LIKING = /^(?:likes?|loves?|enjoys?|adores?|into|fan)$/;

const stemOf = (word: string) =>
  isDecisiveWord(word)
    ? word
    : word.replace(/(?<=...)(?:ing|ed|es|s|e)$/, '').replace(/(.)\1$/, '$1');

const stems = new WeakMap<Fact, string[]>();

/** The words that carry a fact, without their endings. */
function stemsOf(fact: Fact): string[] {
  let known = stems.get(fact);
  if (!known) {
    const words = foldWords(fact.text).filter(word => !FILLER.has(word));
    known = [...new Set(words.map(word => (LIKING.test(word) ? 'like' : stemOf(word))))];
    stems.set(fact, known);
  }
  return known;
}

// One hash of all the words, since a hash of each could be looked up in a dictionary.
const hashOf = (fact: Fact) => hash(encodeURI([...stemsOf(fact)].sort().join(' ')) || fact.text);

/** Hashes of the facts that an edit removed. They outlast the text, which goes with its sessions. */
export const removedFacts = (
  before: readonly Fact[],
  after: readonly Fact[]
): Match['removedLines'] =>
  after
    .filter(fact => fact.removed && !before.includes(fact))
    .map(fact => ({ source: ANY_SESSION, hash: hashOf(fact) }));

const concealed = (fact: Fact) => `#${hashOf(fact)}`;

const isSameText = (a: Fact, b: Fact) =>
  a.text === b.text || a.text === concealed(b) || b.text === concealed(a);

/** A fact of the user's own has no session to go with, so its words go as soon as it is removed. */
export const concealRemoved = (before: readonly Fact[], after: readonly Fact[]): Fact[] =>
  after.map(fact =>
    fact.removed && isByUser(fact) && !before.includes(fact)
      ? { ...fact, text: concealed(fact) }
      : fact
  );

/** One has all the other's words and few more. A removed fact is recognised more readily. */
function isSameFact(known: Fact, noted: Fact): boolean {
  const [a, b] = [stemsOf(known), stemsOf(noted)];
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (short.length === 0 || !short.every(stem => long.includes(stem))) return false;
  const extra = long.filter(stem => !short.includes(stem));
  if (known.removed) return extra.length <= short.length;
  // A new first word is a new subject: "lives in Leeds" and "sister lives in Leeds".
  return extra.length <= short.length / 2 && extra[0] !== long[0] && !extra.some(isDecisiveWord);
}

function placeOf(facts: readonly Fact[], noted: Fact): number {
  const exact = facts.findIndex(fact => fact.text === noted.text);
  return exact >= 0 ? exact : facts.findIndex(fact => isSameFact(fact, noted));
}

const withSource = (fact: Fact, source: string): Fact =>
  fact.sources.includes(source) ? fact : { ...fact, sources: [...fact.sources, source] };

export const factsOf = ({ facts }: Pick<Match, 'facts'>): string[] =>
  facts.filter(fact => !fact.removed).map(fact => fact.text);

/** A fact goes with its last source, unless it is one of `spared`. */
export function withoutSources(facts: Fact[], gone: readonly string[], spared?: Set<Fact>): Fact[] {
  const isAffected = (fact: Fact) =>
    fact.sources.some(id => gone.includes(id)) && !spared?.has(fact);
  if (gone.length === 0 || !facts.some(isAffected)) return facts;
  return facts.flatMap(fact => {
    if (!isAffected(fact)) return fact;
    const sources = fact.sources.filter(source => !gone.includes(source));
    return sources.length > 0 ? { ...fact, sources } : [];
  });
}

/** Makes a session the source of the facts that it noted, and of no others. */
export function fileFacts(known: Fact[], session: Session, removed: ReadonlySet<string>): Fact[] {
  const facts = [...known];
  const noted = new Set<Fact>();
  for (const text of session.facts.map(fact => fact.trim()).filter(Boolean)) {
    const fact = { text, sources: [session.id], removed: false };
    fact.removed = removed.has(ANY_SESSION + hashOf(fact));
    const at = placeOf(facts, fact);
    const filed = withSource(facts[at] ?? fact, session.id);
    facts[at < 0 ? facts.length : at] = filed;
    noted.add(filed);
  }
  const isUnchanged = facts.every((fact, at) => fact === known[at]);
  return withoutSources(isUnchanged ? known : facts, [session.id], noted);
}

/** Adds (null, x), removes (x, null) or changes (x, y) a fact. The old wording never comes back. */
export function editFacts(facts: Fact[], from: string | null, to: string | null): Fact[] {
  const text = to?.trim();
  if (text === from) return facts;
  const edited = facts.map(fact => (fact.text === from ? { ...fact, removed: true } : fact));
  if (!text) return edited;
  const own = (fact: Fact) => withSource({ ...fact, removed: false }, BY_USER);
  if (facts.some(fact => fact.text === text)) {
    return edited.map(fact => (fact.text === text ? own(fact) : fact));
  }
  const at = facts.findIndex(fact => fact.text === from);
  edited.splice(at < 0 ? facts.length : at + 1, 0, { text, sources: [BY_USER], removed: false });
  return edited;
}

/** Carries over the facts that the user wrote or removed in another copy of the match. */
export function withFactEdits(known: Fact[], others: readonly Fact[], areNewer: boolean): Fact[] {
  const facts = [...known];
  for (const other of others.filter(fact => fact.removed || isByUser(fact))) {
    const exact = facts.findLastIndex(fact => isSameText(fact, other));
    const at = exact < 0 && other.removed ? placeOf(facts, other) : exact;
    const mine = facts[at];
    const isSettled = mine && (other.removed ? isByUser(mine) : mine.removed);
    if (!mine && isByUser(other)) facts.push({ ...other, sources: [BY_USER] });
    if (!mine || (isSettled && !(areNewer && exact >= 0))) continue;
    const { text } = exact < 0 ? mine : other;
    facts[at] = {
      ...(isByUser(other) ? withSource(mine, BY_USER) : mine),
      text,
      removed: other.removed,
    };
  }
  return facts;
}
