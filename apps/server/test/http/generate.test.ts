import { randomUUID } from 'node:crypto';

import { generationResponseSchema, NDJSON } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { ServiceError } from '../../src/service-error';
import { createGate, failWith, startApp } from '../support/app';
import { blankImage, post, reply, send, STREAMED, times, toBase64 } from '../support/client';
import { SUGGESTIONS } from '../support/completions';

it.each([
  ['a plain answer', reply(), {}],
  ['a streamed answer', reply(), STREAMED],
  ['an error', '{', {}],
])('gives %s safe headers and an ID that the client did not choose', async (_, request, form) => {
  const app = await startApp();
  const { headers, body } = await post(app, request, { ...form, 'X-Request-Id': 'chosen' });

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store, no-transform',
    'x-content-type-options': 'nosniff',
    'x-request-id': body.requestId,
  });
  expect(JSON.stringify([body, app.log])).not.toContain('chosen');
});

describe('the plain form', () => {
  it('answers with the suggestions, a request ID and what remains', async () => {
    const { status, headers, body } = await post(await startApp());

    expect(status).toBe(200);
    expect(generationResponseSchema.parse(body)).toEqual({
      suggestions: SUGGESTIONS,
      transcript: null,
      requestId: headers.get('X-Request-Id'),
      remaining: 29,
    });
  });

  it.each(['*/*', 'application/*', 'application/json, text/plain, */*', `${NDJSON};q=0`])(
    'is what Accept: %s gets',
    async Accept => {
      const { headers, lines } = await post(await startApp(), reply(), { Accept });
      expect(headers.get('Content-Type')).toBe('application/json');
      expect(lines).toHaveLength(1);
    }
  );

  it('hands the generator the images in order, and not their base64', async () => {
    const app = await startApp();
    const images = await times(3, n => toBase64(blankImage(10 + n).png()));
    await post(app, reply({ imageBase64: images[0], moreImagesBase64: images.slice(1) }));

    expect(app.jobs[0].images.map(image => image.toString('base64'))).toEqual(images);
    expect(app.jobs[0].request).not.toHaveProperty('imageBase64');
  });
});

describe('the streamed form', () => {
  it('sends each suggestion, then the usual response', async () => {
    const { headers, lines, body } = await post(await startApp(), reply(), STREAMED);

    expect(headers.get('Content-Type')).toBe(NDJSON);
    expect(lines.slice(0, -1)).toEqual(SUGGESTIONS.map(suggestion => ({ suggestion })));
    expect(body).toMatchObject({ suggestions: SUGGESTIONS, remaining: 29 });
  });

  it('delivers a suggestion while the rest are still being written', async () => {
    const app = await startApp();
    app.generate = ({ onSuggestion }) => {
      onSuggestion({ suggestion: 'First' });
      return createGate().opened;
    };
    const { value } = await (await send(app, reply(), STREAMED)).body.getReader().read();

    expect(Buffer.from(value).toString()).toBe('{"suggestion":"First"}\n');
  });

  it.each(['refused', 'noConversation'])('sends %s as the only line', async flag => {
    const app = await startApp();
    app.generate = async () => ({ suggestions: [], transcript: null, [flag]: true });

    expect((await post(app, reply(), STREAMED)).lines).toMatchObject([{ [flag]: true }]);
  });

  it('can end as refused after a suggestion, which is counted as a refusal', async () => {
    const app = await startApp();
    app.generate = async ({ onSuggestion }) => {
      onSuggestion({ suggestion: 'First' });
      return { suggestions: [], transcript: null, refused: true };
    };
    const { lines } = await post(app, reply(), STREAMED);

    expect(lines).toMatchObject([{ suggestion: 'First' }, { suggestions: [], refused: true }]);
    expect(app.log).toMatchObject([{ outcome: 'refused' }]);
  });

  it('gives a failure before the first line its own status', async () => {
    const app = await startApp();
    app.generate = failWith(new ServiceError('model_timeout', 'Too slow.'));
    const { status, lines } = await post(app, reply(), STREAMED);

    expect(status).toBe(504);
    expect(lines).toMatchObject([{ error: { code: 'model_timeout' } }]);
  });

  it('ends with an error object when it fails later', async () => {
    const app = await startApp();
    app.generate = async ({ onSuggestion }) => {
      onSuggestion({ suggestion: 'First' });
      throw new ServiceError('model_failed', 'Broke.');
    };
    const { status, headers, lines } = await post(app, reply(), STREAMED);

    expect(status).toBe(200);
    expect(lines).toEqual([
      { suggestion: 'First' },
      {
        error: { code: 'model_failed', message: 'Broke.' },
        requestId: headers.get('X-Request-Id'),
      },
    ]);
  });
});

describe('what the operator sees', () => {
  it('counts reports by reason, even from an install that is over its limit', async () => {
    const app = await startApp();
    const { installId } = reply();
    const report = reason => reply({ installId, report: { requestId: randomUUID(), reason } });
    await post(app, report('pushy'));
    await times(29, () => post(app, reply({ installId })));

    expect((await post(app, report('offensive'))).status).toBe(429);
    expect(await app.metrics()).toMatchObject({
      'wingline_reports_total{reason="pushy"}': 1,
      'wingline_reports_total{reason="offensive"}': 1,
      'wingline_reports_total{reason="sexual"}': 0,
      'wingline_limited_total{limit="install"}': 1,
      'wingline_requests_total{kind="reply",outcome="suggestions"}': 30,
    });
  });

  it('times the first suggestion once for each streamed answer', async () => {
    const app = await startApp();
    await post(app, reply(), STREAMED);
    await post(app);

    expect(await app.metrics()).toMatchObject({
      'wingline_first_suggestion_seconds_count{input="text"}': 1,
      'wingline_answer_seconds_count{input="text"}': 2,
    });
  });

  it('logs a hint that the client is not given', async () => {
    const app = await startApp();
    app.generate = failWith(new ServiceError('model_failed', 'Broke.', { hint: 'Check the key.' }));
    const { body } = await post(app);

    expect(app.log).toMatchObject([
      { level: 'error', requestId: body.requestId, hint: 'Check the key.' },
    ]);
    expect(JSON.stringify(body)).not.toContain('key');
  });

  it('logs where a bug happened, and nothing that its error says', async () => {
    const app = await startApp();
    const error = new TypeError('PRIVATE\n    at PRIVATE (chat.txt:1:1)', { cause: 'PRIVATE' });
    app.generate = failWith(Object.assign(error, { input: 'PRIVATE' }));
    const { body } = await post(app);

    expect(app.log[0].cause.type).toBe('TypeError');
    expect(app.log[0].cause.frames[0]).toContain('generate.test.ts');
    expect(JSON.stringify([app.log, body])).not.toContain('PRIVATE');
  });
});
