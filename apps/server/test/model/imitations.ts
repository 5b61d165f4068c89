import { ANSWER, fails, failsWith, imagesIn, says, sendChunk } from './mock-upstream';

// Each follows what a server's docs and issue threads say that it rejects and sends.

const THINKING_TOKENS = 900;

const format = body => body.response_format?.type;
const firstOf = (body, ...names) => names.find(name => name in body);
const effortIsNot = (body, ...taken) => ![undefined, ...taken].includes(body.reasoning_effort);

/** `thinking` gives the delta that shows it, which is empty where it is hidden. */
const imitate =
  ({ objection, reject = fails.bind(null, 400), thinking, mostImages = Infinity, say = says }) =>
  (response, body) => {
    const problem =
      objection?.(body) ||
      (imagesIn(body).length > mostImages && `Too many images. The most is ${mostImages}.`) ||
      (format(body) === 'json_object' &&
        !/json/i.test(JSON.stringify(body.messages)) &&
        "'messages' must contain the word 'json' to use 'response_format'.");
    if (problem) return reject(problem)(response);

    const thought = thinking?.(body);
    if (thought) sendChunk(response, thought);
    const isStarved = thought && (body.max_tokens ?? body.max_completion_tokens) < THINKING_TOKENS;
    return (isStarved ? says('', 'length') : say(ANSWER))(response);
  };

export const IMITATIONS = {
  OpenAI: imitate({
    objection: body => body.reasoning_effort && 'Unrecognized request argument: reasoning_effort',
  }),

  'OpenAI, reasoning': imitate({
    objection: body =>
      (body.max_tokens && "Unsupported parameter: 'max_tokens'. Use 'max_completion_tokens'.") ||
      ((body.temperature ?? 1) !== 1 && "Unsupported value: 'temperature' supports only 1.") ||
      (body.reasoning_effort === 'none' && "Unsupported value: 'reasoning_effort'."),
    thinking: () => ({}),
  }),

  Gemini: imitate({
    objection(body) {
      const unknown = firstOf(body, 'store', 'thinking', 'chat_template_kwargs', 'reasoning');
      if (unknown) return `Invalid JSON payload received. Unknown name "${unknown}".`;
      return body.reasoning_effort === 'none' && 'Budget 0 is invalid for this model.';
    },
    reject: message =>
      failsWith(400, [{ error: { code: 400, message, status: 'INVALID_ARGUMENT' } }]),
    thinking: () => ({}),
  }),

  Mistral: imitate({
    objection: body =>
      [
        'store',
        'max_completion_tokens',
        'reasoning_effort',
        'thinking',
        'chat_template_kwargs',
        'reasoning',
      ]
        .filter(name => name in body)
        .join(),
    reject: names =>
      failsWith(422, {
        object: 'error',
        message: {
          detail: names.split(',').map(name => ({ type: 'extra_forbidden', loc: [name] })),
        },
      }),
    thinking: () => ({
      content: [{ type: 'thinking', thinking: [{ type: 'text', text: '{hm' }] }],
    }),
    mostImages: 8,
    say: text => response => {
      sendChunk(response, { content: [{ type: 'text', text: text.slice(0, 4) }] });
      says(text.slice(4))(response);
    },
  }),

  Anthropic: imitate({
    objection: body =>
      ('temperature' in body && '`temperature` is deprecated for this model.') ||
      (/m(in|ax)Items/.test(JSON.stringify(body)) && 'response_format: unsupported property'),
  }),

  DeepSeek: imitate({
    objection: body =>
      (format(body) === 'json_schema' && 'This response_format type is unavailable now') ||
      (body.reasoning_effort === 'none' && 'reasoning_effort: unknown variant `none`'),
    thinking: body => body.thinking?.type !== 'disabled' && { reasoning_content: '{hm' },
  }),

  Groq: imitate({
    objection: body =>
      (format(body) === 'json_schema' && 'Structured outputs do not support streaming.') ||
      (effortIsNot(body, 'low', 'medium', 'high') && '`reasoning_effort` must be low or more'),
    thinking: () => ({ reasoning: '{hm' }),
    mostImages: 5,
  }),

  OpenRouter: imitate({
    thinking: body => body.reasoning?.enabled !== false && { content: '', reasoning: '{hm' },
    say: text => response => {
      response.write(': OPENROUTER PROCESSING\n\n');
      says(text)(response);
    },
  }),

  Ollama: imitate({
    reject: fails.bind(null, 500),
    thinking: body => body.reasoning_effort !== 'none' && { content: '', reasoning: '{hm' },
    mostImages: 1,
  }),

  'llama.cpp': imitate({
    thinking: body =>
      body.chat_template_kwargs?.enable_thinking !== false && { reasoning_content: '{hm' },
  }),
};
