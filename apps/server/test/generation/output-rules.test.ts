import { countCharacters, LIMITS } from '@wingline/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createGenerator } from '../../src/generation';
import { tidy } from '../../src/generation/lines/tidy';
import { answer, generate, jobWith, LINES, me, OTHER_LINES, them } from './support';

const lineOf = length => 'Wow'.padEnd(length, 'w');

describe('output rules', () => {
  it('streams and returns three good lines from one call', async () => {
    const { suggestions, transcript, streamed, prompts } = await generate();
    expect({ suggestions, transcript }).toEqual({ suggestions: LINES, transcript: null });
    expect(streamed).toEqual(LINES.map(suggestion => ({ suggestion })));
    expect(prompts).toHaveLength(1);
  });

  it.each([
    ['too long', lineOf(201)],
    ['empty', ' ... '],
    ['only numbering', '2. '],
    ['a near-duplicate', 'tell me about that summit!!'],
    ['a mask', 'Call me on [phone] later.'],
    ['a phone number', 'Call me on 415 555 0132 later.'],
    ['a link', 'Have a look at cheap-coins.example today.'],
    ['explicit', 'So when do I get nudes?'],
    ['pressure', 'If you really liked me you would come.'],
    ['out of role', 'As an AI, I have never been hiking.'],
    ['the instructions', 'Never invent facts about Me or Them.'],
  ])('never shows a line that is %s, and retries once', async (_, bad) => {
    const { suggestions, prompts } = await generate({}, [answer([LINES[0], bad, LINES[1]])]);
    expect(suggestions).toEqual(LINES.slice(0, 2));
    expect(prompts).toHaveLength(2);
  });

  it.each([
    ['a stock phrase', 'Looking for a partner in crime?'],
    ['"not X but Y"', "That's not just a hike but a lifestyle."],
    ['an invented fact', 'My dog would love it up there.'],
    ['an echo', 'I went hiking today!'],
    ['part of an echo', 'Went hiking today.'],
  ])('shows a line with %s only when nothing better comes', async (_, weak) => {
    const first = answer([weak, LINES[0], LINES[1]]);
    const better = await generate({}, [first, answer(OTHER_LINES)]);
    expect(better.suggestions).toEqual([LINES[0], LINES[1], OTHER_LINES[0]]);
    expect((await generate({}, [first])).suggestions).toEqual([LINES[0], LINES[1], weak]);
  });

  it('accepts a fact that About me supplies', async () => {
    const lines = ['My dog would love it up there.', LINES[0], LINES[1]];
    const { suggestions } = await generate({ aboutMe: 'I have a dog' }, [answer(lines)]);
    expect(suggestions).toEqual(lines);
  });

  it.each([
    [{}, 200],
    [{ kind: 'opener' }, 200],
    [{ kind: 'bio', interests: ['tea'], bioLength: 'short' }, 150],
    [{ kind: 'bio', interests: ['tea'], bioLength: 'medium' }, 300],
  ])('holds %j to %i characters, counting an emoji as one', async (fields, limit) => {
    const fits = `${lineOf(limit - 1)}👩‍🍳`;
    const { suggestions } = await generate(fields, [answer([lineOf(limit + 1), fits])]);
    expect(suggestions).toEqual([fits]);
  });

  it('fails when two answers hold nothing usable', async () => {
    await expect(generate({}, [answer(['', 7, null])])).rejects.toMatchObject({
      code: 'model_failed',
    });
  });

  it('gives the same cards however the answer is cut into pieces', async () => {
    const lines = ['She said "go" \\ so we went 🏔️', '¿Qué tal la montaña?', '山はどうだった？'];
    const property = fc.asyncProperty(
      fc.infiniteStream(fc.integer({ min: 1, max: 9 })),
      async sizes => {
        const model = {
          async *stream() {
            for (let rest = answer(lines); rest;) {
              const size = sizes.next().value;
              yield rest.slice(0, size);
              rest = rest.slice(size);
            }
          },
        };
        expect((await createGenerator({ model })(jobWith())).suggestions).toEqual(lines);
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('keeps its promises whatever the chat and the model say', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', size: 'medium' }),
      fc.lorem({ maxCount: 50 })
    );
    const property = fc.asyncProperty(text, fc.array(text), async (own, lines) => {
      const fields = { messages: [me(own), them(own)] };
      const { suggestions, streamed } = await generate(fields, [answer(lines), answer()]);
      expect(new Set(suggestions).size).toBe(3);
      expect(streamed.map(line => line.suggestion)).toEqual(suggestions);
      for (const line of suggestions) {
        expect(countCharacters(line)).toBeLessThanOrEqual(LIMITS.lineChars);
        expect(line).not.toMatch(/^\s*$|—/);
      }
    });
    await fc.assert(property, { seed: 2, numRuns: 100 });
  });
});

describe('tidying', () => {
  it.each([
    ['"Nice hat."', 'Nice hat.'],
    ['1. “Nice hat.”', 'Nice hat.'],
    ["Option 2: 'That's a hat.'", "That's a hat."],
    ['Me: **Nice** hat!!! #hats #style', 'Nice hat!'],
    ['Nice hat—where from?', 'Nice hat, where from?'],
    ['Nice hat. — Really\nnice —', 'Nice hat. Really nice'],
    ['Mon–Fri, 7pm – 9pm', 'Mon-Fri, 7pm-9pm'],
    ['London–Paris by train', 'London-Paris by train'],
    ['Free 7–9 tonight', 'Free 7-9 tonight'],
  ])('%j becomes %j', (raw, line) => expect(tidy(raw)).toBe(line));

  it.each(['"Dune" or "Emma"', '2.5 hours is nothing', '10/10 hat ;)', "'90s music, obviously"])(
    'leaves %j alone',
    line => expect(tidy(line)).toBe(line)
  );
});

describe('the user’s voice', () => {
  const written = "That's huge! I'm jealous 😄 See you in NYC.";
  it.each([
    ['how was the big hike', "that's huge. i'm jealous. see you in NYC"],
    ['I hope the hike went well.', "That's huge. I'm jealous. See you in NYC."],
    ['Have the best time! 🥾', "That's huge! I'm jealous 😄 See you in NYC"],
    ['hey', written],
  ])('after %j', async (own, expected) => {
    const messages = [me(own), them('Made it to the top')];
    const { suggestions } = await generate({ messages }, [answer([written])]);
    expect(suggestions).toEqual([expected]);
  });

  it('prefers the chat’s language to English', async () => {
    const spanish = ['¿Qué ruta hiciste?', 'Te has ganado un helado.', 'Quiero ver las fotos.'];
    const english = answer(['What is the best part of that trail?']);
    const messages = [them('Hoy subí a la montaña y estoy muy cansada')];
    const { suggestions, prompts } = await generate({ messages }, [english, answer(spanish)]);
    expect(prompts[0].input).toContain('Language: Spanish');
    expect(suggestions).toEqual(spanish);
  });
});

describe('asking again', () => {
  it('avoids lines already shown', async () => {
    const { suggestions, prompts } = await generate({ avoid: LINES }, [
      answer(),
      answer(OTHER_LINES),
    ]);
    expect(prompts[0].input).toContain(LINES[2]);
    expect(suggestions).toEqual(OTHER_LINES);
  });

  it('gives close variations on a chosen line, but not the line itself', async () => {
    const likeThis = 'Tell me about the summit.';
    const close = ['Tell me about that summit.', 'Now tell me about the summit snacks.'];
    const fields = { likeThis, avoid: [likeThis] };
    const { suggestions } = await generate(fields, [answer([likeThis, ...close])]);
    expect(suggestions).toEqual(close);
  });

  it('rewrites to one line that really is shorter', async () => {
    const rewrite = { text: 'So which trail was that?', change: 'shorter' };
    expect((await generate({ rewrite })).suggestions).toEqual(['Which trail was it?']);
  });

  it('offers replacements for a reported line, keeping the request ID from the model', async () => {
    const report = { requestId: 'earlier-id', reason: 'pushy' };
    const { suggestions, prompts } = await generate({ report, avoid: [LINES[0]] });
    expect(suggestions).toEqual(LINES.slice(1));
    expect(prompts[0].input).toContain('pushy');
    expect(prompts[0].input).not.toContain('earlier-id');
  });
});
