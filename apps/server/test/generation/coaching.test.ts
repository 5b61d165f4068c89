import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { answer, generate, IMAGE, LINES, me, OTHER_LINES, them } from './support';

const READ = { interest: 'keen', note: 'They shared their day.', next: 'Ask about it.' };

describe('the read', () => {
  it('is the model’s, and is absent if the model wrote none', async () => {
    const { coach } = await generate({ goal: 'askOut' }, [answer(LINES, {}, READ)]);
    expect(coach).toEqual({ ...READ, tipId: 'making-the-ask' });
    expect((await generate()).coach).toBeUndefined();
  });

  it.each([
    ['good', LINES],
    ['not all usable', [LINES[0], 'x'.repeat(201), LINES[1]]],
  ])(
    'is given up within seconds when the model stalls after cards that are %s',
    async (_, lines) => {
      vi.useFakeTimers();
      onTestFinished(() => vi.useRealTimers());
      async function* stalling() {
        yield answer(lines).slice(0, -1);
        await new Promise(() => {});
      }
      const settled = vi.fn();
      void generate({}, [stalling, answer()]).then(settled);
      await vi.advanceTimersByTimeAsync(3000);
      expect(settled).toHaveBeenCalledWith(expect.objectContaining({ suggestions: LINES }));
    }
  );
});

describe('a question', () => {
  const question = "What's your job?";
  const lines = ["I'm a ___.", 'A _____, believe it or not.', 'Guess.'];

  it('rides on the first line and allows one blank in a card', async () => {
    const { suggestions, streamed } = await generate({}, [
      answer(['___ and ___', ...lines], { question }),
    ]);
    expect(suggestions).toEqual([lines[0], 'A ___, believe it or not.', lines[2]]);
    expect(streamed[0].question).toBe(question);
  });

  it('comes with the first blank when only the retry asks it', async () => {
    const answers = [answer(LINES.slice(0, 2)), answer(lines, { question })];
    expect((await generate({}, answers)).streamed[2]).toEqual({ suggestion: lines[0], question });
  });

  it('is not one when the model writes that it has none', async () => {
    expect((await generate({}, [answer(LINES, { question: 'N/A' })])).question).toBeUndefined();
  });

  it('allows no blank when it is too long to show', async () => {
    const outcome = await generate({}, [answer(lines, { question: 'Why? '.repeat(90) })]);
    expect(outcome).toMatchObject({ question: undefined, suggestions: ['Guess.'] });
  });

  it('counts when it is written after the cards', async () => {
    expect(await generate({}, [answer(lines, {}, { question })])).toMatchObject({
      question,
      suggestions: { length: 3 },
      prompts: { length: 1 },
    });
  });
});

describe('checking a draft', () => {
  const draft = 'Good luck — you’ll be great';
  const called = call => generate({ draft }, [answer(LINES, { call, why: 'Because.' })]);

  it('puts a good message first, exactly as it was written', async () => {
    const { suggestions, streamed } = await called('Send');
    expect(suggestions).toEqual([draft, LINES[0], LINES[1]]);
    expect(streamed[0].check).toEqual({ call: 'send', reason: 'Because.' });
  });

  it.each([
    [':)', LINES],
    [draft, []],
  ])('puts the good message %j first when the versions are %j', async (draft, lines) => {
    const { suggestions } = await generate({ draft }, [answer(lines, { call: 'send' })]);
    expect(suggestions[0]).toBe(draft);
  });

  it('keeps a tweak that only calms the punctuation, but not the draft itself', async () => {
    const lines = ['FREE FRIDAY???', 'Free Friday?'];
    const outcome = await generate({ draft: lines[0] }, [answer(lines, { call: 'tweak' })]);
    expect(outcome.suggestions).toEqual([lines[1]]);
  });

  it.each(['tweak', 'hold'])('gives three other versions for %s', async call => {
    expect(await called(call)).toMatchObject({ check: { call }, suggestions: LINES });
  });
});

describe('translation', () => {
  const spanish = { language: 'en-GB', messages: [them('Hoy subí a la montaña y estoy cansada')] };
  const foreign = { foreign: ['es', 'I climbed a mountain'] };
  const translated = lines => answer(lines, foreign, { meanings: lines.map(line => `= ${line}`) });

  it('keeps each meaning with its card when one is dropped and replaced', async () => {
    const first = translated([LINES[0], 'x'.repeat(201), LINES[2]]);
    const { suggestions, translation, streamed } = await generate(spanish, [
      first,
      translated(OTHER_LINES),
    ]);
    expect(suggestions).toEqual([LINES[0], LINES[2], OTHER_LINES[0]]);
    expect(translation.suggestions).toEqual(suggestions.map(line => `= ${line}`));
    expect(streamed[0].translation.lastMessage).toBe('I climbed a mountain');
  });

  it.each([
    ['ru', 'Привіт, що ти робиш на вихідних?'],
    ['ar', 'سلام، آخر هفته چه کار می‌کنی؟'],
  ])('is asked for when a reader of %s meets a related language', async (language, text) => {
    const { prompts } = await generate({ language, messages: [them(text)] });
    expect(prompts[0].schema.required).toContain('meanings');
  });

  it('gives no meanings rather than misplaced ones', async () => {
    const { translation } = await generate(spanish, [
      answer(LINES, foreign, { meanings: ['a', 'b'] }),
    ]);
    expect(translation.suggestions).toEqual(['', '', '']);
  });

  it.each([
    { language: 'en', messages: [them('I went hiking today and it was wonderful')] },
    { language: 'en', messages: [them('I went hiking today and it was wonderful'), them('haha')] },
    { ...spanish, spokenLanguages: ['und', 'ES_mx'] },
    { ...spanish, language: 'und' },
  ])('is not asked for when the user reads the chat: %j', async fields => {
    const { prompts } = await generate(fields);
    expect(prompts[0].schema.required).not.toContain('meanings');
  });
});

describe('practice', () => {
  const step = name => ({
    kind: 'practice',
    practice: { scene: 'shortAnswers', step: name },
    messages: [them('fine'), me('do anything fun?')],
  });

  it('gives one message and a hint for a turn, and three ideas when stuck', async () => {
    expect(await generate(step('turn'), [answer(['fine'], {}, READ)])).toMatchObject({
      suggestions: ['fine'],
      coach: { note: READ.note, tipId: 'short-answers' },
    });
    expect((await generate(step('ideas'))).suggestions).toEqual(LINES);
  });
});

describe('a profile review', () => {
  const entry = { prompt: 'Sunday', text: 'Chilling', fault: 'Too general', reason: 'Vague.' };
  const reviewed = (...entries) =>
    answer(['Fix Sunday.'], {}, { entries, photos: ['More light.'] });

  it('keeps the user’s own words, and drops a rewrite that the app has no room for', async () => {
    const entries = [
      { prompt: 'Typical Sunday', text: 'chilling  lol' },
      { prompt: 'I geek out on', text: 'Node.js' },
    ];
    const text = reviewed(
      { ...entry, rewrite: 'Sanding chairs' },
      { ...entry, rewrite: 'x'.repeat(301) }
    );
    const { review } = await generate({ kind: 'review', profileApp: 'hinge', entries }, [text]);
    expect(review.entries).toMatchObject([
      { ...entries[0], rewrite: 'Sanding chairs' },
      { ...entries[1], rewrite: undefined },
    ]);
  });

  it('keeps the whole entries of an answer that was cut', async () => {
    const [cut] = reviewed(entry, { ...entry, text: 'Unfinished' }).split('Unfinished');
    const { review } = await generate({ kind: 'review', profileText: 'Sunday: Chilling' }, [cut]);
    expect(review.entries).toMatchObject([entry]);
  });

  it('has notes on photos only when the model saw them', async () => {
    const ocr = { read: async () => ({ found: 'profile', text: 'Sunday\nChilling' }) };
    const read = reader =>
      generate({ kind: 'review' }, [reviewed(entry)], { images: [IMAGE], reader });
    expect((await read()).review).toMatchObject({ photoNotes: ['More light.'], wordsOnly: false });
    expect((await read(ocr)).review).toMatchObject({ photoNotes: [], wordsOnly: true });
  });
});
