import type { Cue, Layout } from './layout';
import { sampleOf, type Line } from './lines';
import { withoutFurniture } from './screen';
import {
  isCapitalised,
  isFullName,
  readsAsName,
  recurring,
  senderNamed,
  splitLabel,
} from './speakers';
import { isLeadIn, OPENS_LIST } from './wording/leadIns';

type CueOf = (text: string, isAfterBlank?: boolean) => Cue | null;

const ownRow: CueOf = text => ({ source: 'plain', speaker: null, text });

/** Without stamps beside them, names are a guess: first labels, then lone lines, or else none. */
export function unstampedLayout(lines: readonly Line[], guessesNames: boolean): Layout {
  const { title, typedIn, wrapped } = withoutFurniture(lines);
  const texts = sampleOf(lines).map(typedIn).filter(Boolean);
  const named = guessesNames
    ? (labelledLines(texts) ?? otherLabels(texts) ?? loneNames(texts))
    : null;
  const cueOf = (line: Line) => {
    const text = typedIn(line);
    if (!named && wrapped.has(line.index)) return null;
    return text ? (named ?? ownRow)(text, line.blanksAbove > 0) : 'aside';
  };
  return { cueOf, title, namesAreGuessed: named !== null };
}

// A keyboard capitalises some lines and not others, so "sam" and "Sam" are one person.
const personOf = (name: string) => senderNamed(name) ?? name.toLowerCase();

/** The speaker of each turn. Empty where the colons are only punctuation. */
function turnsIn(texts: readonly string[]): string[] {
  const labels = texts.map(text => splitLabel(text)?.speaker ?? '');
  const regulars = recurring(labels.filter(Boolean).map(personOf));
  const isFamiliar = (name = '') => senderNamed(name) !== null || regulars.has(personOf(name));
  const isName = (label: string) => !isLeadIn(label) || (isFamiliar(label) && isFullName(label));
  const names = labels.map(label => (isName(label) ? label : ''));
  const familiar = new Set(names.filter(isFamiliar).map(personOf)).size;
  if (familiar > 1) return names.filter(isFamiliar);

  // Labels that never come back are names only if no plain line stands among them.
  if (familiar === 0) {
    const turns = names.filter(name => name && isCapitalised(name));
    const standAbove = labels.every((label, n) => !label || texts[n]?.endsWith(':'));
    const headAllLines = turns[0] === labels[0] && (standAbove || labels.every(Boolean));
    return turns.length > 1 && headAllLines ? turns : [];
  }

  // A chat has two sides, so one familiar speaker leaves room for one more, outside any list.
  const isListed = (n: number) =>
    OPENS_LIST.test(texts[n - 1]?.slice(-30) ?? '') || (names[n - 1] && !isFamiliar(names[n - 1]));
  const others = names.filter((name, n) => !isFamiliar(name) && readsAsName(name) && !isListed(n));
  const partner = others.find(isCapitalised) ?? others[0];
  const turns = names.filter(name => isFamiliar(name) || name === partner);
  const opensPaste = senderNamed(names[0] ?? '') || (partner && turns[0] === names[0]);
  const areMostLines = turns.length > 1 && turns.length * 2 > names.length - (partner ? 1 : 0);
  return opensPaste || areMostLines ? turns : [];
}

/** `Sam: hi`, or `Sam:` above the message. */
function labelledLines(texts: readonly string[]): CueOf | null {
  const turns = turnsIn(texts);
  if (turns.length === 0) return null;
  const spellings = new Map(turns.map(name => [name.toLowerCase(), name] as const).reverse());
  // Some apps name a person once, above a run of messages parted by blank lines.
  const namesRuns = turns.every((name, n) => texts.includes(`${name}:`) && name !== turns[n - 1]);
  return (line, isAfterBlank) => {
    const { speaker: label = '', text = '' } = splitLabel(line) ?? {};
    const speaker = spellings.get(label.toLowerCase()) ?? (senderNamed(label) && label);
    if (speaker) return { source: 'labels', speaker, text };
    return namesRuns && isAfterBlank ? { source: 'labels', speaker: null, text: line } : null;
  };
}

const OTHER_LABEL = /^(?:\*\*([^*:]{1,40}):?\*\*:?|[[<]([^\]>]{1,40})[\]>]:?|(.{1,40}?) [-–—]) /;

/** `**Sam:** hi`, `[Sam] hi` or `Sam - hi`, where two people head every line that way. */
function otherLabels(texts: readonly string[]): CueOf | null {
  const withColon = (text: string) => text.replace(OTHER_LABEL, '$1$2$3: ');
  const labels = new Set(texts.map(text => OTHER_LABEL.exec(text)?.[0]));
  const isChat = labels.size === 2 && texts.length > 2 && !labels.has(undefined);
  const cueOf = isChat ? labelledLines(texts.map(withColon)) : null;
  return cueOf && (text => cueOf(withColon(text)));
}

const OPENS_WITH_LETTER = /^[A-Za-z\u00c0-\u1fff\u3040-\ud7a3]/;

/** `Sam` on a line of its own above each run, where two people open the paste and take turns. */
function loneNames(texts: readonly string[]): CueOf | null {
  const nameOf = (text: string) => (text === 'You sent' ? 'You' : text);
  const isName = (text: string) => readsAsName(text) && OPENS_WITH_LETTER.test(text);
  const isUser = (name: string) => /^(?:Me|ME|You)$/.test(name);
  const [opener = '', ...rest] = texts.slice(0, -1).map(nameOf);
  const regulars = recurring([opener, ...rest]);
  const others = rest.filter(
    (name, n) => isName(name) && ![name, rest[n - 1] ?? opener].includes(opener)
  );
  const partner = others.find(isUser) ?? others.find(name => regulars.has(name)) ?? others[0];
  if (!isName(opener) || !partner || isCapitalised(opener) !== isCapitalised(partner)) return null;
  const pair = [opener, partner];
  const looksTyped = pair.some(name => !/[A-ZÀ-ÞА-Я._]/.test(name) && !regulars.has(name));
  if (looksTyped || !pair.some(name => regulars.has(name) || isUser(name))) return null;
  const speaks = (name: string) =>
    texts.some((text, n) => nameOf(texts[n - 1] ?? '') === name && !pair.includes(nameOf(text)));
  if (!pair.every(speaks)) return null;
  const givesSurname = (text: string) =>
    isFullName(text) && pair.some(name => !isUser(name) && text.startsWith(`${name} `));
  return text => {
    if (pair.includes(nameOf(text))) return { source: 'plain', speaker: nameOf(text), text: '' };
    return givesSurname(text) ? 'aside' : ownRow(text);
  };
}
