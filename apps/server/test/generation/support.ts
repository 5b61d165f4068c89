import { createGenerator } from '../../src/generation';

export const LINES = ['Tell me about the summit.', 'Which trail was it?', 'You earned a pastry.'];
export const OTHER_LINES = ['That view sounds worth it.', 'Take me along.', 'Any blisters?'];
export const IMAGE = Buffer.from('a screenshot');

export const them = text => ({ sender: 'them', text });
export const me = text => ({ sender: 'me', text });

export const answer = (suggestions = LINES, before = {}, after = {}) =>
  JSON.stringify({ verdict: 'ok', ...before, suggestions, ...after });

const requestWith = (fields = {}) => ({
  installId: '00000000-0000-4000-8000-000000000001',
  kind: 'reply',
  tone: 'funny',
  ...(!fields.kind && { messages: [them('I went hiking today')] }),
  ...fields,
});

export const jobWith = (fields, job = {}) => ({
  request: requestWith(fields),
  images: [],
  signal: new AbortController().signal,
  ...job,
});

export const imageReader = { read: async images => ({ found: 'images', images }) };

/**
 * Runs one generation on a model that gives these answers in turn, then the last one again. An
 * answer is a text, which arrives a few characters at a time, or a generator of its pieces.
 */
export async function generate(
  fields,
  answers = [answer()],
  { reader = imageReader, images = [] } = {}
) {
  const prompts = [];
  const streamed = [];
  const model = {
    async *stream(prompt) {
      prompts.push(prompt);
      const next = answers[prompts.length - 1] ?? answers.at(-1);
      yield* typeof next === 'string' ? next.match(/.{1,7}/gsu) : next(streamed);
    },
  };
  const job = jobWith(fields, { images, onSuggestion: line => streamed.push(line) });
  const outcome = await createGenerator({ model, reader })(job);
  return { ...outcome, prompts, streamed };
}
