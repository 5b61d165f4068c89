import { typedInWhatsApp } from '../appText/whatsapp';
import type { Format } from '../format';
import type { Line } from '../lines';
import { senderNamed, splitLabel, type Labelled } from '../speakers';
import { isLeadIn } from './leadIns';

const MOST_WORDS = 4;
const PHONE_NUMBER = /^\+?[\d(][\d ()‑-]{6,20}$/;
const SENTENCE_MARKS = /^[\d*•#"“([-]|[,;!?，。？、/]/;
const NAME_PARTICLE = /^(?:de[lnr]?|d[aiou]s?|van|von|l[ae]|[ae]l|bin|from)$/;
const TIGHT_LABEL = /^([^\s\d:]{1,20}):(?=[^\s\d/()]{2})/;

/** Telegram on a Mac writes `> Sam:`, and people in a hurry write `Me:hi`. */
function labelOf(text: string): Labelled | null {
  const [tight, side = ''] = TIGHT_LABEL.exec(text) ?? [];
  if (tight && senderNamed(side)) return { speaker: side, text: text.slice(tight.length) };
  const labelled = splitLabel(text.replace(/^> /, ''));
  if (!labelled?.speaker) return null;
  const { speaker } = labelled;
  if (PHONE_NUMBER.test(speaker)) return labelled;
  const isPhrase = speaker.split(' ').length > MOST_WORDS || SENTENCE_MARKS.test(speaker);
  return isPhrase || isLeadIn(speaker) ? null : labelled;
}

const startsSmall = (word: string) => word.charAt(0) !== word.charAt(0).toUpperCase();

function isCapitalised(label: string): boolean {
  const words = label.split(' ');
  return !startsSmall(label) && words.every(word => !startsSmall(word) || NAME_PARTICLE.test(word));
}

/** A label is a speaker's if it states a side, comes back, or is written as the others are. */
function speakerTest(labels: readonly string[]): (label: string) => boolean {
  const keys = labels.map(label => label.toLowerCase());
  const known = new Set(keys.filter((key, index) => senderNamed(key) || keys.indexOf(key) < index));
  const [only = ''] = known;
  const lacksPartner = known.size === 1 && labels.includes(only);
  return label =>
    known.has(label.toLowerCase()) ||
    isCapitalised(label) ||
    (lacksPartner && !label.includes(' '));
}

/** Given each line's speaker, where it has one. */
function readsAsChat(speakerByLine: readonly (string | null)[]): boolean {
  const [opener] = speakerByLine;
  if (opener && senderNamed(opener)) return true;
  const turns = speakerByLine.filter(speaker => speaker !== null);
  if (turns.length < 2) return false;
  const areMostLines = turns.length * 2 >= speakerByLine.length;
  const areFamiliar = new Set(turns).size < turns.length || turns.some(senderNamed);
  return areFamiliar ? Boolean(opener) || areMostLines : Boolean(opener) && areMostLines;
}

/** `Sam: hi`, or `Sam:` above the message. Null where the colons are only punctuation. */
export function labelledLines(sample: readonly Line[]): Format | null {
  const labels = sample.filter(line => line.text).map(line => labelOf(line.text)?.speaker ?? null);
  const isSpeaker = speakerTest(labels.filter(label => label !== null));

  // A keyboard capitalises some lines and not others, so "sam" and "Sam" are one person.
  const spellings = new Map<string, string>();
  const firstSpelling = (label: string) => {
    const spelling = spellings.get(label.toLowerCase()) ?? label;
    spellings.set(label.toLowerCase(), spelling);
    return spelling;
  };

  const speakers = labels.map(label => (label && isSpeaker(label) ? firstSpelling(label) : null));
  if (!readsAsChat(speakers)) return null;
  return {
    cueAt(text) {
      const label = labelOf(text);
      if (!label || !isSpeaker(label.speaker)) return null;
      const speaker = firstSpelling(label.speaker);
      return { kind: 'heading', speaker, text: label.text, certain: true };
    },
    typedText: typedInWhatsApp,
  };
}
