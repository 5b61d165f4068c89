import { anyOf } from './patterns';

// The last word decides, so "fact" also covers "fun fact" and "Sad Fact".
const LAST_WORDS = anyOf(String.raw`
  fact|question|answer|take|opinion|confession|truth|lie|story|news|twist|spoiler|alert|warning
  note|update|edit|correction|reminder|disclaimer|context|translation|example|source|hint|clue
  tip|idea|thought|theory|plan|option|step|rule|lesson|reason|problem|solution|result|score|verdict
  pros?|cons?|flags?|bonus|goals?|mood|status|rating|review|summary|conclusion|challenge|offer|deal
  p\.?p?\.?s\.?|n\.?b\.?|re|fyi|btw|tbh|imo|psa|pov|eta|tl;?dr|lol|omg|haha|wow|oh|ok|okay|yes|no
  hello|hmm|true|nice|same|maybe|nope|lmao|hahaha|goodnight|bye|about|around|say|at|by|or
  yeah|yep|sure|fine|great|perfect|lovely|cool|done|booked|confirmed|sorry|thanks|hey|hi|well
  also|anyway|actually|honestly|seriously|basically|finally|first|second|third|next|then|now|so|but
  and|plus|wait|look|listen|imagine|remember|this|that|is|was|said|says|like|things?
  who|what|when|where|why|how|time|date|place|venue|address|location|link|website|e-?mail|phone
  number|code|password|price|cost|total|subject|title|from|to|name|age|height|job|work|school|bio
  hobbies|interests|likes|dislikes|loves|hates|pronouns|sign|pets|kids|languages|for|about me|also me
  insta|instagram|ig|snap|snapchat|food|drinks?|music|song|film|movie|book|show|colou?r|weather
  breakfast|brunch|lunch|dinner|starter|main|dessert|menu|ingredients|bring|important
  today|tonight|tomorrow|yesterday|morning|afternoon|evening|night|weekend|day|week|round|part
  (?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thurs?|fri|sat|one|two|three
  nota|pregunta|respuesta|dato curioso|hora|lugar|pergunta|frage|antwort|hinweis|réponse|domanda
`);

const LEAD_IN = new RegExp(`(?:^| )${LAST_WORDS}(?: #?(?:\\d{1,2}|[a-d]))?$`, 'i');

/** Words that people put before a colon in an ordinary message. */
export function isLeadIn(label: string): boolean {
  return LEAD_IN.test(label);
}

/** The end of a line after which labels are the items of a list. */
export const OPENS_LIST =
  /\b(?:(?:two|three|four|few|\d|the|your) (?:options|choices|ideas)|pick one):?$/i;
