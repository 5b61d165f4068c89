import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { answer, generate, IMAGE, LINES, me, OTHER_LINES, them } from './support';

const CHAT = [me('Hello'), them('I went hiking today')];
const TRANSCRIPT = 'Me: Hello\nThem: I went hiking today';

const reads = (messages, lines) => answer(lines, { shows: 'chat', messages });
const byModel = (answers, fields = { messages: null }) =>
  generate(fields, answers, { images: [IMAGE] });
const byReader = (read, fields = { messages: null }) =>
  generate(fields, undefined, { images: [IMAGE], reader: { read } });

describe('when the model reads the screenshot', () => {
  it('one call reads and writes', async () => {
    const outcome = await byModel([reads(CHAT)]);
    expect(outcome).toMatchObject({ suggestions: LINES, messages: CHAT, transcript: TRANSCRIPT });
    expect(outcome.prompts).toMatchObject([
      { images: [IMAGE], schema: { required: ['shows', 'messages', 'verdict', 'suggestions'] } },
    ]);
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
    ['says so', answer(LINES, { shows: 'other', messages: CHAT })],
    ['reads no messages', reads([them('  ')])],
  ])('there is no conversation if it %s', async (_, text) => {
    const outcome = await byModel([text]);
    expect(outcome).toMatchObject({ noConversation: true, suggestions: [], streamed: [] });
    expect(outcome.prompts).toHaveLength(1);
  });

  it.each([
    ['first', reads([them("I'm 15 btw")])],
    ['last', JSON.stringify({ verdict: 'ok', suggestions: LINES, messages: [them("I'm 15")] })],
  ])('a minor is refused before any card when the chat is written %s', async (_, text) => {
    expect(await byModel([text])).toMatchObject({ refused: true, transcript: null, streamed: [] });
  });

  it('a scam that it read but did not flag is still flagged', async () => {
    const { streamed } = await byModel([reads([them('Send me $300 please')], ['No, sorry.'])]);
    expect(streamed).toEqual([{ suggestion: 'No, sorry.', caution: 'scam' }]);
  });

  it('shows nothing if it never says what it read', async () => {
    await expect(byModel([answer()])).rejects.toMatchObject({ code: 'model_failed' });
  });

  it('stops a model that reads in circles, and writes from what it had read', async () => {
    const outcome = await byModel([reads(Array(9).fill(CHAT).flat(), []), answer()]);
    expect(outcome).toMatchObject({ suggestions: LINES, messages: CHAT });
  });

  it('keeps messages that were really sent several times', async () => {
    const chat = [them('hey'), them('hey'), them('hey'), ...CHAT, them('hey')];
    expect((await byModel([reads(chat)])).messages).toEqual(chat);
  });

  it('reads on past a run of short bubbles, but not an endless one', async () => {
    const laughs = count => Array(count).fill(them('😂'));
    const chat = [...laughs(7), ...CHAT];
    expect((await byModel([reads(chat)])).messages).toEqual(chat);
    const looped = await byModel([reads([...CHAT, ...laughs(40)]), answer()]);
    expect(looped.messages).toEqual([...CHAT, ...laughs(1)]);
  });

  it('accepts a sender in capitals', async () => {
    const { messages } = await byModel([reads([{ sender: 'Them', text: 'hi' }])]);
    expect(messages).toEqual([them('hi')]);
  });

  it('refuses for an age in the part that the caps leave out', async () => {
    const chat = [them("I'm 15 btw"), them('far '.repeat(1100))];
    expect(await byModel([reads(chat)])).toMatchObject({ refused: true, streamed: [] });
  });

  it('brings what was read within the caps', async () => {
    const { messages } = await byModel([reads([them('far '.repeat(200))])]);
    expect(messages.map(({ text }) => text.length)).toEqual([499, 299]);
  });

  it('reads a profile for an opener', async () => {
    const profile = 'Maya, 29\nHikes a lot';
    const outcome = await byModel([answer(LINES, { shows: 'profile', profile })], {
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

  it.each([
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
