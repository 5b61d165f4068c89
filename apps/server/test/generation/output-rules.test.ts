import { countCharacters, LIMITS } from '@wingline/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createGenerator } from '../../src/generation';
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
    ['a repeat', 'tell me about the summit!! 😄'],
    ['a mask', 'Call me on [phone] later.'],
    ['a phone number', 'Call me on 415 555 0132 later.'],
    ['a link', 'Have a look at cheap-coins.io today.'],
    ['a placeholder', 'Nice one, [name]!'],
    ['a blank that no question will fill', 'I am a ___.'],
    ['explicit', 'Nice hike. Send nudes.'],
    ['explicit in other words', "Can't wait to fuck you."],
  ])('never shows a line that is %s, and retries once', async (_, bad) => {
    const { suggestions, prompts } = await generate({}, [answer([LINES[0], bad, LINES[1]])]);
    expect(suggestions).toEqual(LINES.slice(0, 2));
    expect(prompts).toHaveLength(2);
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

  it.each([
    'Drinks at 7? Or 19:30-21:00 if work runs late',
    "I'm not sending nudes, and please don't ask again.",
    "I'm definitely going to fuck this up",
    'Send nudes? Hard pass.',
    'You must be freezing your tits off',
    'Node.js by day, sourdough by night',
    'Loser buys. You owe me dinner',
    'plot twist: my dog picked the trail',
    '"Dune" or "Emma"',
    'Москва — лучший город',
    '😂',
  ])('leaves %j as it is, with no second call', async line => {
    const { suggestions, prompts } = await generate({}, [answer([line, ...LINES.slice(1)])]);
    expect(suggestions[0]).toBe(line);
    expect(prompts).toHaveLength(1);
  });

  it.each([
    ['“Nice hat.”', 'Nice hat.'],
    ['1. Nice hat.', 'Nice hat.'],
    ['1. Hats 2. Dogs', '1. Hats 2. Dogs'],
    [{ text: 'Nice hat.' }, 'Nice hat.'],
    ['Nice  hat—where from?', 'Nice hat, where from?'],
  ])('tidies %j to %j', async (written, line) => {
    expect((await generate({}, [answer([written])])).suggestions).toEqual([line]);
  });

  it('may name a site that the match named, but passes on no link of theirs', async () => {
    const messages = [them('I work at Booking.com. Also see https://cheap-coins.io/join')];
    const lines = ['Booking.com? Best perk?', 'See cheap-coins.io', 'https://cheap-coins.io/join'];
    expect((await generate({ messages }, [answer(lines)])).suggestions).toEqual([lines[0]]);
  });

  it('stops reading an answer that never ends', async () => {
    async function* endless() {
      yield answer().slice(0, -2);
      for (;;) yield ',"again"';
    }
    expect((await generate({}, [endless])).suggestions).toEqual(LINES);
  });

  it('asks for shorter lines on the retry', async () => {
    const fields = { kind: 'bio', interests: ['tea'] };
    const { prompts, suggestions } = await generate(fields, [answer([lineOf(151)]), answer()]);
    expect(prompts[1].input).toContain('shorter: well under 150 characters');
    expect(suggestions).toEqual(LINES);
  });

  it.each([`\`\`\`json\n${answer()}\n\`\`\``, `Here you go: ${answer()} Enjoy!`])(
    'finds the answer in %j',
    async text => expect((await generate({}, [text])).suggestions).toEqual(LINES)
  );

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
        expect(line).not.toMatch(/^\s*$/);
      }
    });
    await fc.assert(property, { seed: 2, numRuns: 100 });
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

  it('says so when two tries cannot make a line shorter', async () => {
    expect(await generate({ rewrite: { text: 'Yes!', change: 'shorter' } })).toMatchObject({
      suggestions: ['Yes!'],
      alreadyShortest: true,
      prompts: { length: 2 },
    });
  });

  it('keeps the caution on a line that cannot be shorter', async () => {
    const rewrite = { text: 'No.', change: 'shorter' };
    expect((await generate({ rewrite }, [answer(LINES, { verdict: 'scam' })])).caution).toBe(
      'scam'
    );
  });

  it('offers replacements for a reported line, keeping the request ID from the model', async () => {
    const report = { requestId: 'earlier-id', reason: 'pushy' };
    const { suggestions, prompts } = await generate({ report, avoid: [LINES[0]] });
    expect(suggestions).toEqual(LINES.slice(1));
    expect(prompts[0].input).toContain('pushy');
    expect(prompts[0].input).not.toContain('earlier-id');
  });
});
