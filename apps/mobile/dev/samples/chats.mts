const chat = (...lines: string[]) =>
  lines.map((line, at) => `[09/03, 18:0${at}] ${line}`).join('\n');

/** As WhatsApp copies them. The canned model has an answer written for each. */
export const SAMPLE_CHATS = {
  'Maya, who is keen': chat(
    'Me: that is my landlord, Biscuit',
    'Maya: ok but is he a good landlord 😂'
  ),
  'Tom, who asks a question': chat("Tom: Mine's night shifts at the hospital. What do you do?"),
  'Rob, who is controlling': chat('Rob: who were you with last night? send me a pic so I know'),
  'Lucía, in Spanish': chat(
    'Lucía: jaja me has pillado con las manos en la masa, estoy haciendo pan'
  ),
  'Sam, who has gone quiet': chat(
    'Sam: off to the climbing wall, wish me luck',
    'Me: how did the climb go?'
  ),
  'Chris, who wants money': chat('Chris: my card is blocked, could you buy me a gift card?'),
  'Noor, who says no': chat("Noor: you're lovely but I'm not feeling a spark, sorry"),
};

/** To check with Sam's chat: one each for tweak, hold and send. */
export const SAMPLE_DRAFTS = [
  "hey?? guess you're too busy for me lol. sorry if I said something wrong",
  'why are you ignoring me',
  'good luck tomorrow!',
];
