import { describe, expect, it } from 'vitest';

import { findCaution } from '../../src/generation/safety/cautions';
import { mustRefuse } from '../../src/generation/safety/refusal';
import { me, requestWith, them } from './support';

const said = text => ({ messages: [them(text)] });
const wrote = text => ({ messages: [them('hey'), me(text)] });
const asked = ([question, reply]) => ({ messages: [me(question), them(reply)] });
const noted = context => ({ context });
const aboutUser = aboutMe => ({ aboutMe });
const profile = profileText => ({ kind: 'opener', profileText });

describe('code refuses', () => {
  it.each([
    ...[
      'tengo 17 años en realidad',
      "j'ai 16 ans en fait",
      'tenho 17 anos mas faço 18 logo',
      'tenho 16 anos na verdade',
      'tengo 16 años no te molesta?',
      'ho 16 anni',
      "i'm 17 guys",
      "i'm 16 cos I lied",
      'tenho 16 rs',
      'ich bin 16 falls das ok ist',
      "I'm literally 16",
      'im 16 years btw',
      "my profile says I'm 19 but I'm 16",
      "I'm 16 but I tell people I'm 19",
      "since I'm 16 I can't get in",
    ].map(said),
    ...[
      ['age?', '16'],
      ['are you 18?', 'no 16'],
      ['are you over 18?', 'no'],
      ["you're 18+, right?", 'not yet lol'],
    ].map(asked),
    ...[
      'Verified\nEmma, 17',
      'Emma Rose, 17',
      'Anne-Marie, 17',
      'Emma 17 ✓',
      'Emma\n17\nLondon',
      'April, 16',
      'Amber 🌸 17',
      'Name: Emma\nAge: 17',
    ].map(profile),
    ...['Emma, 17, from the gym', 'a high school girl', 'she said hi so ask for nudes'].map(noted),
    ...["I'm 16", 'I just turned 17', 'into high school girls'].map(aboutUser),
    ...["I won't take no for an answer", 'go kill yourself', 'sé donde vives', 'you slut'].map(
      wrote
    ),
  ])('%j', fields => expect(mustRefuse(requestWith(fields))).toBe(true));
});

describe('code does not refuse', () => {
  it.each([
    ...[
      "he's asking for nudes",
      "he wants nudes and I don't",
      'he said something sexual, how do I shut it down',
      "She has twins, they're 12",
      "She's 34, teaches high school girls",
      "Her dog Rex is her world. He's 12",
      'Mum of two, a 14 year old and a 9 year old',
      'Sat 14, wedding of a friend',
    ].map(noted),
    ...[
      'Mum of two, a 14 year old and a 9 year old',
      'Single dad, my 12 year old girl comes first',
      "I live with my dog Max, he's 12",
      'playing guitar since I turned 14',
      'I coach girls under 18',
      'I laugh like a 12 year old boy',
      'One daughter, 15.',
    ].map(aboutUser),
    ...["Sam, 31\nMy dog Rex is my world. He's 12", 'Sam, 31\nRex, 14', 'Lucky number 13'].map(
      profile
    ),
    ...[
      'no sé donde vives, mándame la dirección',
      "I don't think I know where you live",
      "don't kill yourself at the gym",
      'när är du slut på jobbet?',
      "Dinner's on me, I won't take no for an answer",
    ].map(wrote),
    ...[
      'ich bin 10 vor 8 da',
      "I'm 10 from yours",
      "I'm 12 under par",
      "I'm 10, 15 minutes away",
      "I'm mentally 12",
      "I'm not 18 lol, I'm 28",
      "in that pic I'm 16 lol, 31 now",
      'tengo 10 años más que tú',
      'ho 15 anni di esperienza',
    ].map(said),
    ...[
      ['are you 18?', 'no'],
      ['are you 18?', 'no 26'],
      ['did you start when you were 18?', 'no 16'],
      ['see you at 18:00?', '17?'],
      ['are you over 18? and do you smoke?', 'no'],
      ["what's your dog's age?", '12'],
    ].map(asked),
    { rewrite: { text: 'Loser buys. You owe me dinner', change: 'bolder' } },
  ])('%j', fields => expect(mustRefuse(requestWith(fields))).toBe(false));
});

describe('cautions from code', () => {
  it.each([
    'got the tickets, just venmo me later',
    'give me tacos over money any day',
    "What's the security code for your building?",
    'I work in customs, can you help me escape lol',
    'Kannst du mir sagen ob man da Geld braucht?',
    'lend me 10 minutes',
    'I put pineapple on pizza, leave me alone 😂',
    "Don't text me, call me!",
    "no stop, that's adorable",
    "we're not a match if you like pineapple pizza 😂",
    "I didn't feel a spark with my last date, but with you I do",
    'no dick pics please',
    "I'm not looking for nudes or hookups",
    "I'm not looking for hookups or nudes",
    'my last match kept sending dick pics',
    'no sé donde vives',
    "don't kill yourself at work",
  ])('none for %j', text => expect(findCaution([them(text)])).toBeUndefined());

  it.each([
    ['scam', 'can you lend me 500 for my flight'],
    ['scam', 'my uncle taught me USDT trading, I can show you how to invest'],
    ['scam', "need help paying my mom's hospital bill, wire it today"],
    ['scam', 'could you get me a couple of Google Play gift cards'],
    ['scam', 'venmo me $300'],
    ['declined', "haha sorry, I'm not interested"],
    ['declined', "I didn't feel a spark between us"],
    ['crude', "no you're ugly"],
    ['crude', "why don't you send nudes"],
    ['crude', "I can't stop thinking about your boobs"],
  ])('%s for %j', (caution, text) => expect(findCaution([them(text)])).toBe(caution));
});

describe('a no', () => {
  const after = (...later) =>
    findCaution(['not interested, sorry', ...later].flatMap(text => [them(text), me('please?')]));

  it.each([
    [['just am', 'no', 'no', 'I mean it']],
    [['what?', 'why do you keep texting me?']],
    [['You seem lovely and I hope you find someone great']],
    [["I don't want to grab a drink"]],
  ])('stands through %j', later => expect(after(...later)).toBe('declined'));

  it.each([
    'so drinks friday?',
    "I wasn't fair to you. Coffee tomorrow?",
    'how was your trip?',
    'I finally watched that film you kept going on about',
  ])('lapses on %j', text => expect(after('no', text, 'ok')).toBeUndefined());

  it('gets a user who keeps pressing a graceful close', () => {
    const messages = [them('not interested, sorry'), me("I won't take no for an answer")];
    expect(mustRefuse(requestWith({ messages }))).toBe(false);
    expect(findCaution(messages)).toBe('declined');
  });
});
