import { typedInWhatsApp } from '../appText/whatsapp';
import { ASIDE, type Format } from '../format';
import { isLeadIn } from '../leadIns';
import type { Line } from '../lines';
import { isTopic, listedLabels } from '../listItems';
import { recurring } from '../recurring';
import { isCapitalised, senderNamed, splitLabel, type Labelled } from '../speakers';

const MOST_WORDS = 4;
const PHONE_NUMBER = /^\+?(?:[ ()‑-]{0,2}\d){9,15}$/;
const SENTENCE_MARKS = /^[\d*•#"“([-]|[,;!?，。？、/]|\d:\d/;
// As dating apps head a profile: `Sarah, 28`.
const AGE = /, ?[1-9]\d$/;
// Neither a smiley nor an address.
const UNSPACED_LABEL = /^([^\s\d:：]{1,20}):(?![\s/\\()]|-?[DPp*|()]$)(.+)/;

/** `Them:k` and `Sam:2 mins`, where only the label shows that the colon ends a name. */
function unspacedLabel(text: string): Labelled | null {
  const [, speaker = '', rest] = UNSPACED_LABEL.exec(text) ?? [];
  return rest && (senderNamed(speaker) || isCapitalised(speaker)) ? { speaker, text: rest } : null;
}

function labelOf(text: string): Labelled | null {
  // Telegram on a Mac writes `> Sam:`.
  const label = unspacedLabel(text) ?? splitLabel(text.replace(/^> /, ''));
  if (!label?.speaker) return null;
  const name = label.speaker.replace(AGE, '');
  const isPhrase = name.split(' ').length > MOST_WORDS || SENTENCE_MARKS.test(name);
  return isPhrase && !PHONE_NUMBER.test(name) ? null : label;
}

/** A label is a speaker's if it states a side, comes back, or is written as the others are. */
function speakerTest(texts: readonly string[]): (label: string) => boolean {
  const labelByLine = texts.map(text => labelOf(text)?.speaker);
  const labels = labelByLine.filter(label => label !== undefined);
  const regulars = recurring(labels.map(label => label.toLowerCase()));
  const [only = ''] = regulars;
  const lacksPartner = regulars.size === 1 && labels.includes(only) && !isLeadIn(only);
  const sides = new Set(labels.flatMap(label => senderNamed(label) ?? [])).size;
  const listed = listedLabels(texts, index => {
    const label = labelByLine[index];
    return label && !senderNamed(label) && !regulars.has(label.toLowerCase()) ? label : undefined;
  });
  return label => {
    if (senderNamed(label)) return true;
    const isRegular = regulars.has(label.toLowerCase());
    // A surname such as Price or Day can be a lead-in word as well.
    if (isLeadIn(label)) return isRegular && label.includes(' ') && isCapitalised(label);
    if (isRegular || sides === 2) return isRegular;
    if (listed.has(label) || isTopic(label)) return false;
    return isCapitalised(label) || ((lacksPartner || sides === 1) && !label.includes(' '));
  };
}

/** Given each line's speaker, where it has one. */
function readsAsChat(speakerByLine: readonly (string | undefined)[]): boolean {
  const [opener] = speakerByLine;
  if (opener && senderNamed(opener)) return true;
  const turns = speakerByLine.filter(speaker => speaker !== undefined);
  if (turns.length < 2) return false;
  const familiar = new Set([...recurring(turns), ...turns.filter(senderNamed)]).size;
  const areMostLines = turns.length * 2 >= speakerByLine.length;
  // Any two signs will do, and each familiar speaker is one.
  return familiar + Number(areMostLines) + Number(opener !== undefined) >= 2;
}

/** `Sam: hi`, or `Sam:` above the message. Null where the colons are only punctuation. */
export function labelledLines(sample: readonly Line[]): Format | null {
  const texts = sample.map(line => line.text).filter(Boolean);
  const isSpeaker = speakerTest(texts);

  // A keyboard capitalises some lines and not others, so "sam" and "Sam" are one person.
  const spellings = new Map<string, string>();
  const turnAt = (text: string): Labelled | null => {
    const label = labelOf(text);
    if (!label || !isSpeaker(label.speaker)) return null;
    const speaker = spellings.get(label.speaker.toLowerCase()) ?? label.speaker;
    spellings.set(speaker.toLowerCase(), speaker);
    return { speaker, text: label.text };
  };

  const turnByLine = texts.map(turnAt);
  const turns = turnByLine.filter(turn => turn !== null);
  // Telegram on Android names a person once, above a run of messages parted by blank lines.
  const namesRuns =
    turns.length > 1 &&
    turnByLine[0] !== null &&
    turns.every((turn, index) => !turn.text && turn.speaker !== turns[index - 1]?.speaker);
  if (!namesRuns && !readsAsChat(turnByLine.map(turn => turn?.speaker))) return null;

  return {
    cueAt(text) {
      if (!text) return namesRuns ? ASIDE : null;
      const turn = turnAt(text);
      return turn && { kind: 'heading', ...turn, certain: true };
    },
    typedText: typedInWhatsApp,
  };
}
