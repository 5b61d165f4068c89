import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { answer, generate, IMAGE, LINES, me, OTHER_LINES, them } from './support';

const CHAT = [me('Hello'), them('I went hiking today')];
const TRANSCRIPT = 'Me: Hello\nThem: I went hiking today';

const reads = (messages, lines) => answer(lines, {}, { name: 'Maya', messages });
const byModel = (answers, fields = { messages: null }) =>
  generate(fields, answers, { images: [IMAGE] });
const byReader = (read, fields = { messages: null }) =>
  generate(fields, undefined, { images: [IMAGE], reader: { read } });

describe('when the model reads the screenshot', () => {
  it('one call reads and writes', async () => {
    const outcome = await byModel([reads(CHAT)]);
    expect(outcome).toMatchObject({ suggestions: LINES, messages: CHAT, transcript: TRANSCRIPT });
    expect(outcome.match.name).toBe('Maya');
    expect(outcome.prompts).toMatchObject([{ images: [IMAGE] }]);
    expect(outcome.prompts[0].schema.required.join(' ')).toMatch(
      /^ages verdict reason question suggestions name app messages/
    );
  });

  it('sends the cards before the transcript is written', async () => {
    const [cards, rest] = reads(CHAT).split('"name"');
    async function* slowly(streamed) {
      yield cards;
      expect(streamed).toHaveLength(3);
      yield `"name"${rest}`;
    }
    expect((await byModel([slowly])).messages).toEqual(CHAT);
  });

  it('a retry sends the text that was read, masked, and no image', async () => {
    const chat = [them('Ring 415 555 0132 after the hike')];
    const outcome = await byModel([reads(chat, [LINES[0]]), answer(OTHER_LINES)]);
    expect(outcome.prompts[1].images).toEqual([]);
    expect(outcome.prompts[1].input).toContain('Ring [phone] after the hike');
    expect(outcome.suggestions).toHaveLength(3);
    expect(outcome.messages).toEqual(chat);
  });

  it.each([
    ['says so', answer(LINES, { verdict: 'none' })],
    ['reads no messages', reads([them('  ')], [])],
  ])('there is no conversation if it %s', async (_, text) => {
    const outcome = await byModel([text]);
    expect(outcome).toMatchObject({ noConversation: true, suggestions: [], streamed: [] });
    expect(outcome.prompts).toHaveLength(1);
  });

  it('refuses before any card for an age that it quotes, and says whose chat it is', async () => {
    const text = `{"ages":"Them: “I'm 15 btw”",${reads(CHAT).slice(1)}`;
    expect(await byModel([text])).toMatchObject({
      refused: true,
      underage: true,
      match: { name: 'Maya' },
      transcript: null,
      streamed: [],
    });
  });

  it('ends as refused when only the transcript shows a minor', async () => {
    expect(await byModel([reads([them("I'm 15 btw")])])).toMatchObject({
      streamed: { length: 3 },
      refused: true,
      suggestions: [],
    });
  });

  it('ends as refused when a transcript shows a minor and is then cut', async () => {
    const [cut] = reads([them("I'm 15 btw"), me('Unfinished')]).split('Unfinished');
    expect(await byModel([cut])).toMatchObject({ refused: true, suggestions: [] });
  });

  it('refuses before any card for an age in a heading', async () => {
    const outcome = await byModel([`{"ages":"Kim, 16",${answer().slice(1)}`], { kind: 'opener' });
    expect(outcome).toMatchObject({ underage: true, streamed: [] });
  });

  it('keeps a transcript in which one sender is unknown', async () => {
    const { messages } = await byModel([reads([me('Hello'), { sender: 'Maya', text: 'hi' }])]);
    expect(messages).toEqual([me('Hello'), { ...them('hi'), doubtful: true }]);
  });

  it('keeps messages that were really sent several times', async () => {
    const chat = [them('hey'), them('hey'), them('hey'), ...CHAT, them('hey')];
    expect((await byModel([reads(chat)])).messages).toEqual(chat);
  });

  it('accepts a sender in capitals', async () => {
    const { messages } = await byModel([reads([{ sender: 'Them', text: 'hi' }])]);
    expect(messages).toEqual([them('hi')]);
  });

  it('refuses for an age in the part that the caps leave out', async () => {
    const chat = [them("I'm 15 btw"), them('far '.repeat(1100))];
    expect(await byModel([reads(chat)])).toMatchObject({ refused: true, suggestions: [] });
  });

  it('brings what was read within the caps', async () => {
    const { messages } = await byModel([reads([them('far '.repeat(200))])]);
    expect(messages.map(({ text }) => text.length)).toEqual([499, 299]);
  });

  it('reads a profile for an opener', async () => {
    const profile = 'Maya, 29\nHikes a lot';
    const outcome = await byModel([answer(LINES, {}, { profile })], {
      kind: 'opener',
    });
    expect(outcome).toMatchObject({
      suggestions: LINES,
      profileText: profile,
      transcript: profile,
    });
  });

  it('ignores a reading that nobody asked for', async () => {
    expect(await generate({}, [reads([])])).toMatchObject({ suggestions: LINES, transcript: null });
  });
});

describe('when the server reads the screenshot', () => {
  it('joins it to the earlier chat for the prompt, and returns only what was read', async () => {
    const earlier = { messages: [them('Good morning'), me('Hello')] };
    const outcome = await byReader(async () => ({ found: 'chat', messages: CHAT }), earlier);
    expect(outcome).toMatchObject({
      messages: CHAT,
      transcript: TRANSCRIPT,
      prompts: [{ images: [] }],
    });
    expect(outcome.prompts[0].input).toContain(
      'Them: "Good morning"\nMe: "Hello"\nThem: "I went hiking today"'
    );
  });

  it('sends what was read with the first card', async () => {
    const messages = [me('Hello'), { ...them('NOT'), doubtful: true }];
    const { streamed } = await byReader(async () => ({ found: 'chat', messages, name: 'Maya' }));
    expect(streamed[0]).toMatchObject({ messages, match: { name: 'Maya' } });
    expect(streamed[1]).toEqual({ suggestion: LINES[1] });
  });

  it('lets the model say that some text is no profile', async () => {
    const reader = { read: async () => ({ found: 'profile', text: 'Battery 80%' }) };
    const outcome = await generate({ kind: 'opener' }, ['{"verdict":"none"}'], {
      images: [IMAGE],
      reader,
    });
    expect(outcome.noConversation).toBe(true);
  });

  it.each([
    ['unreadScript', { found: 'nothing', unreadScript: true }, undefined],
    ['noConversation', { found: 'nothing' }, undefined],
    ['refused', { found: 'chat', messages: [them('I am 16')] }, undefined],
    ['refused', { found: 'profile', text: 'Kim, 16' }, { kind: 'opener' }],
  ])('answers %s for %j without the model', async (flag, reading, fields) => {
    expect(await byReader(async () => reading, fields)).toMatchObject({
      [flag]: true,
      prompts: [],
    });
  });

  it('the deadline covers a reader that never answers, and comes before the app gives up', async () => {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const settled = byReader(() => new Promise(() => {})).catch(error => error);
    await vi.advanceTimersByTimeAsync(29_000);
    expect((await settled).code).toBe('model_timeout');
  });
});
