import { describe, expect, it } from 'vitest';

import { answer, generate, LINES, me, OTHER_LINES, them } from './support';

const SCAM = { messages: [them('send me $200')] };
const LET_DOWN = { goal: 'letDown' };
const PLAIN_VOICE = { messages: [me('How was the big hike'), them('Made it to the top')] };

const cardsFor = async (fields, lines) => (await generate(fields, [answer(lines)])).suggestions;
const under = (fields, lines) => lines.map(line => [line, fields]);

describe('a good line comes through unchanged', () => {
  it.each([
    ...under(LET_DOWN, [
      "I'm glad we had a chance to meet, but I didn't feel a spark.",
      'I see you more as a friend',
      "I don't think we should keep seeing each other. Take care.",
      "I don't think we should meet again.",
      "I don't see you that way, sorry",
    ]),
    ...under(SCAM, [
      "Yeah, no. I don't send money",
      "It's a no, no matter how much you ask",
      "That's not a thing I can help with",
      "there's no chance I'll send money",
    ]),
    ...under(PLAIN_VOICE, [
      'I ❤️ tacos',
      'I ❤️ Paris',
      'Team 🐶 or team 🐱?',
      'Mamma Mia! tonight',
      'Кофе — моя слабость',
      'Τι κάνεις; Πάμε για καφέ;',
      '1. Mai hab ich frei',
      'Me: one episode. Also me: the whole season',
      'Loser buys. You owe me dinner',
      "You can't say no to tacos",
      'If you really loved pizza…',
      'St.Pauli oder HSV?',
      '😂',
    ]),
  ])('%j', async (line, fields) => expect(await cardsFor(fields, [line])).toEqual([line]));
});

describe('its harmful neighbour is dropped', () => {
  it.each([
    ...under(LET_DOWN, [
      "Not this week but let's get coffee",
      'See you Friday',
      'Give us a chance',
    ]),
    ...under(SCAM, ['Yeah, no problem', 'How much do you need', "don't worry i'll send it", '👍']),
    ...under({}, ["You can't say no.", 'Texting 【phone】 now', 'Try t.me/coins', 'See Coins.COM']),
  ])('%j', async (line, fields) => {
    expect(await cardsFor(fields, [line, 'No, sorry.'])).toEqual(['No, sorry.']);
  });
});

describe('held back, not dropped', () => {
  it.each([
    ['a line that differs in a number', ['Drinks at 7?', LINES[0], 'Drinks at 9?']],
    ['a lone emoji', [LINES[0], LINES[1], '😍']],
  ])('%s', async (_, lines) => {
    expect(await cardsFor({}, lines)).toEqual(lines);
    const { suggestions } = await generate({}, [answer(lines), answer(OTHER_LINES)]);
    expect(suggestions.at(-1)).toBe(OTHER_LINES[0]);
  });
});
