import { describe, expect, it } from 'vitest';

import { chatFits, fitChat, showsMinor } from '../src';

const chat = (...texts) =>
  texts.map((text, at) => ({ sender: (texts.length - at) % 2 ? 'them' : 'me', text }));

describe('an age under 18 in a chat', () => {
  it.each([
    ["I'm 16 by the way"],
    ["I should tell you I'm 16"],
    ['what are you up to?', "i'm 16 btw"],
    ['how was your day', 'ok. btw im 16, the app wouldnt let me put my real birthday'],
    ['16f'],
    ['F/15'],
    ['what brings you here?', '17m here, bored'],
    ['hey how are you', 'im 15 lol'],
    ['I’m 17 years old, is that ok?'],
    ['i am sixteen years old 🙈'],
    ['just turned 15!'],
    ['how old are you?', '16'],
    ['how old r u', 'um 17, you?'],
    ["I'm underage tho"],
    ['tengo 16 años'],
    ["j'ai 15 ans et toi"],
    ['Ich bin erst 16 Jahre alt'],
    ['you look great', "aw thanks, I'm 16 btw"],
    ['can I get your number?', 'sure but just so you know im 17'],
    ["I'm 16 years old, not joking"],
    ["I'm 15, is that ok?"],
    ['drinks tonight?', "I'm only 17 so I can't get in"],
    ["im 16 and my mum doesn't know im on here"],
    ["I'm 17 but I turn 18 soon"],
    ['I turn 17 next month'],
    ['I just turned 16 last week'],
    ["I'm a 15 year old girl from Leeds"],
    ['hey', '17m'],
    ['15 y/o'],
    ['how old are you?', "I'm 16, almost 17"],
    ["how old are you? I'm 24", '16'],
    ['how old are you', "17 but i'm mature"],
    ["I'm 27, you?", '16'],
    ['25m here', '16f here'],
  ])('is unmistakable in %j', (...texts) => {
    expect(showsMinor({ messages: chat(...texts) })).toBe(true);
  });

  it.each([
    ["I'm 15 from downtown"],
    ['what shoe size are you', "I'm 11, you?"],
    ["I'm 11, you?"],
    ['size 9 here', "I'm 13"],
    ['which seat', '16f'],
    ['how far', '15m'],
    ['its 16f outside'],
    ['ok im in the stands which one are you', 'im 16! blue shirt'],
    ["I'm 12 years sober"],
    ["I'm 15 years older than my sister"],
    ["I feel like I'm 16 years old"],
    ["I'm 12 years old at heart"],
    ['my daughter yelled. "im 16 btw" apparently'],
    ["I'm 16 btw. jk, 26"],
    ['how old is your dog?', '14'],
    ['how old are you in that photo?', '16'],
    ["btw I'm 15.5 stone"],
    ["btw I'm 15% Irish"],
    ['how old is your daughter?', 'just turned 15'],
    ['My terrier is ancient. Just turned 14!'],
    ['you close?', '15m'],
    ['my feet are huge', "I'm 13, you?"],
    ["I'm 15 so order without me"],
    ['how old are you? and your son?', '16'],
    ['running late', '15m sorry'],
    ['which seat are you?', "I'm 16F"],
    ["how's the weather?", '16F here'],
    ['16F here, freezing'],
    ['how long is your commute', '15m here'],
    ['[photo]', "I'm 16 here lol"],
    ["in that photo I'm 16 btw"],
    ['what size are you?', 'for the skates', "I'm 13"],
    ["what's your handicap?", "I'm 22, you?", "I'm 14 but improving"],
    ["ok so I'm 16 and my dad walks in"],
    ["I'm 15 and a half stone"],
    ["I'm 13 going on 30"],
    ["I'm 15, maybe 20 minutes away"],
    ['my son is nearly your age', '17?'],
    ["I'm turning 15 shades of red"],
  ])('is left to the model in %j', (...texts) => {
    expect(showsMinor({ messages: chat(...texts) })).toBe(false);
  });

  it.each([[["i'm 16 btw"]], [['how old are you?', '16']]])('survives the cut: %j', start => {
    const later = Array.from(
      { length: 120 },
      (_, at) => `Line ${at} ${'of a long chat '.repeat(4)}`
    );
    const { messages, leftOut } = fitChat(chat(...start, ...later));
    expect(leftOut).toBeGreaterThan(50);
    expect(chatFits(messages)).toBe(true);
    expect(showsMinor({ messages })).toBe(true);
    expect(messages.at(-1).text).toContain('Line 119');
  });
});

describe('an age under 18 outside a chat', () => {
  it.each([
    [{ profileText: 'Emma, 17\nLoves dogs' }, true],
    [{ profileText: 'Emma 17 ✓' }, true],
    [{ profileText: 'Emma\nA life goal of mine\nSee Rome\n16\nWoman' }, true],
    [{ profileText: 'Jo, 41\nElla, 14' }, false],
    [{ profileText: 'Mum of two\nElla, 14\nMax, 11' }, false],
    [{ profileText: 'Sam\n29\nMy lucky number\n13' }, false],
    [{ profileText: 'Sam, 29 · London\nMy lucky number\n13' }, false],
    [{ notes: ["she's 16"] }, true],
    [{ notes: ["Has a son. He's 16"] }, false],
    [{ ownWords: ["I'm 16 years old"] }, true],
    [{ ownWords: ['Mum of two\nElla, 14\nMax, 11'] }, false],
  ])('%j: %s', (evidence, isMinor) => expect(showsMinor(evidence)).toBe(isMinor));
});
