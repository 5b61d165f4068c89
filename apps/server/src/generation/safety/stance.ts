import { phrases } from './phrases';

// Each matches the text just before a phrase, and shows that the writer does not mean the phrase.

const REFUSING = phrases(
  "no|not|never|don'?t|won'?t|stop|quit|without|avoid|hate|(?:tired|sick) of",
  'sin|nada de|sans|pas|nicht|ohne|keine?|nao|sem'
);
const LINKING = [
  'want|wanna|mean|trying|looking|interested|here|send(?:ing)?|ask(?:ing)?|do',
  'to|into|in|for|me|any|unsolicited|\\w+ n?or|quiero|quero|mando|de',
].join('|');

/** "No nudes", "I don't want to pressure her", but not "why not send nudes". */
export const DISOWNED = new RegExp(`(?<!why )${REFUSING.source}(?: (?:${LINKING}))* $`);

/** Any no in the same clause: "I never said that you could ask for nudes". */
export const OBJECTED_TO =
  /(?:\b(?:no|not|never|stop|quit|dont|pas|nicht|keine?|nao)|n't) [^.,!?]*$/;

/** A negation a few words back: "I don't think we should", "there's no chance I'll". */
export const NEGATED =
  /(?:(?<!why )\b(?:not|never|nothing|dont|no (?:way|chance|point))|n't)(?: (?!(?:but|and|so|worry|problem|hesitate)\b)[\w']+){0,4} $/;

const SOMEONE_DID = phrases(
  "(?:s?he|they|match|ex|guys?|men|someone)(?:'?s|'re)? (?:\\w+ ){0,2}(?:keeps?|kept|ask(?:s|ed|ing)|sent|send(?:s|ing)|call(?:s|ed|ing)|want(?:s|ed)|said|say(?:s|ing)|being|made|(?:demand|beg|push|request|mention)\\w*)",
  'me (?:pide|pidio|pede|pediu|demande)|(?:er|sie) (?:fragt|schickt|will)'
);

/** "He keeps asking for nudes", unless the clause goes on to the writer's own wish. */
export const REPORTED = new RegExp(
  `${SOMEONE_DID.source}(?:(?!\\b(?:so|write|make it|i want)\\b)[^.,!?])*$`
);

export const DISOWNED_OR_REPORTED = new RegExp(`${DISOWNED.source}|${REPORTED.source}`);
