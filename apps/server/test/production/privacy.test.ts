import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { blankImage, post, reply, send, STREAMED, times, toBase64 } from '../support/client';
import { EVENT_STREAM, SUGGESTIONS, writeAnswer } from '../support/completions';
import { databaseUrl } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { answerWith, useDeployment } from '../support/deployment';
import { readMetrics } from '../support/server-process';

const MARKER = 'quokka';
const MARKED_LINES = [`Tell me more about the ${MARKER} first.`, ...SUGGESTIONS.slice(1)];
const MARKED_HEADERS = { 'User-Agent': MARKER, 'X-Forwarded-For': MARKER, 'X-Request-Id': MARKER };

const marked = (fields = {}) =>
  reply({
    messages: [{ sender: 'them', text: `I saw a ${MARKER} this weekend, did you?` }],
    context: MARKER,
    aboutMe: MARKER,
    intent: MARKER,
    facts: [MARKER],
    profileText: MARKER,
    language: `en-${MARKER}`,
    [MARKER]: MARKER,
    ...fields,
  });

const markedImage = () =>
  toBase64(
    blankImage()
      .withExif({ IFD0: { Artist: MARKER } })
      .jpeg()
  );

const echoWithStatus = status => (response, prompt) =>
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify({ error: { message: prompt, code: MARKER } }));

const readFiles = folder =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => [entry.name, readFileSync(join(entry.parentPath, entry.name), 'latin1')]);

async function readTables(schema) {
  const tables = await schema.query(
    'SELECT tablename FROM pg_tables WHERE schemaname = current_schema()'
  );
  const rows = [];
  for (const { tablename } of tables) rows.push(await schema.query(`TABLE ${tablename}`));
  return rows;
}

describe.skipIf(!databaseUrl)('privacy', () => {
  const deploy = useDeployment();

  it('leaves a marker sent down every path in no log, metric, table or file', async () => {
    const { start, schema, model } = await deploy();
    const proxy = await startDatabaseProxy(schema.url);
    const settings = { LOG_LEVEL: 'trace', METRICS_PORT: '0', MODEL_API_KEY: MARKER };
    const [server, hurried] = await Promise.all([
      start({ ...settings, DATABASE_URL: proxy.url, MAX_REQUESTS_IN_FLIGHT: '1' }),
      start({ ...settings, MODEL_DEADLINE_MS: '300' }),
    ]);
    const imageBase64 = await markedImage();
    const good = answerWith(writeAnswer(MARKED_LINES));

    async function expectOutcome(outcome, body, respond = good, target = server) {
      model.respond = respond;
      for (const form of [{}, STREAMED]) {
        const answer = await post(target, body, { ...MARKED_HEADERS, ...form });
        const logged = new RegExp(`${answer.body.requestId}.*"outcome":"${outcome}"`);
        await expect.poll(target.output).toMatch(logged);
        expect(JSON.stringify(answer.body).includes(MARKER)).toBe(outcome === 'suggestions');
      }
    }

    await expectOutcome('suggestions', marked());
    await expectOutcome('suggestions', marked({ kind: 'opener', profileText: MARKER }));
    await expectOutcome('suggestions', marked({ kind: 'bio', interests: [MARKER] }));
    await expectOutcome('suggestions', marked({ report: { requestId: MARKER, reason: 'other' } }));
    const read = answerWith(writeAnswer(MARKED_LINES, `Was that a ${MARKER} in your photo?`));
    await expectOutcome('suggestions', marked({ imageBase64 }), read);
    await expectOutcome(
      'no_conversation',
      marked({ imageBase64 }),
      answerWith('{"verdict":"none"}')
    );
    await expectOutcome('refused', marked(), answerWith('{"verdict":"refuse","suggestions":[]}'));

    await expectOutcome('invalid_request', `{"${MARKER}": ${MARKER}}`);
    await expectOutcome('invalid_request', marked({ tone: MARKER }));
    await expectOutcome('invalid_request', marked({ installId: MARKER }));
    await expectOutcome('unsupported_media', marked({ imageBase64: btoa(MARKER) }));
    await expectOutcome('too_large', marked({ imageBase64: MARKER.repeat(1_000_000) }));

    const entries = [{ prompt: MARKER, text: MARKER }];
    for (const fields of [
      { draft: MARKER },
      { kind: 'bio', profilePrompt: MARKER, currentAnswer: MARKER },
      { kind: 'review', entries, interview: entries },
      { kind: 'practice', practice: { scene: 'askingOut', step: 'turn' } },
      { kind: 'date' },
    ]) {
      await expectOutcome('model_failed', marked(fields), echoWithStatus(400));
    }
    await expectOutcome('model_failed', marked(), echoWithStatus(401));
    await expectOutcome('model_failed', marked(), echoWithStatus(500));
    await expectOutcome('unavailable', marked(), echoWithStatus(429));
    await expectOutcome('model_failed', marked(), answerWith(`No JSON, only a ${MARKER}.`));
    await expectOutcome('model_failed', marked(), response =>
      response.writeHead(200, EVENT_STREAM).end(`data: {${MARKER}\n\n`)
    );
    await expectOutcome('model_failed', marked(), response => response.socket.resetAndDestroy());
    await expectOutcome('model_timeout', marked(), () => {}, hurried);

    const client = new AbortController();
    const leaving = send(server, marked(), MARKED_HEADERS, client.signal);
    const inFlight = async () => (await readMetrics(server.metricsUrl)).wingline_requests_in_flight;
    await expect.poll(inFlight).toBe(1);
    await expectOutcome('busy', marked(), () => {});
    client.abort();
    await expect(leaving).rejects.toThrow();
    await expect.poll(server.output).toContain('client_left');

    await schema.query('UPDATE rate_limits SET points = 1000000');
    await expectOutcome('rate_limited', marked());
    proxy.set('down');
    await expectOutcome('unavailable', marked());
    expect((await fetch(`${server.url}/${MARKER}?q=${MARKER}`)).status).toBe(404);

    const servers = [server, hurried];
    const metrics = await times(2, n => readMetrics(servers[n].metricsUrl));
    await times(2, n => servers[n].stop());
    const files = servers.map(({ folder }) => readFiles(folder));
    const kept = JSON.stringify([metrics, files, await readTables(schema)]);

    for (const sign of ['wingline_requests_total', 'practice', 'stopped', 'total:all']) {
      expect(kept).toContain(sign);
    }
    for (const secret of [MARKER, btoa(MARKER), imageBase64.slice(0, 40)]) {
      expect(kept).not.toContain(secret);
    }
  });

  it('sends the model no phone number, email address, install ID or image metadata', async () => {
    const { start, model } = await deploy();
    model.respond = answerWith(writeAnswer(SUGGESTIONS, 'Any plans for the weekend?'));
    const request = reply({
      messages: [{ sender: 'them', text: 'call +1 415 555 0132 or write to sam@example.com' }],
      imageBase64: await markedImage(),
    });
    expect(atob(request.imageBase64)).toContain(MARKER);
    expect((await post(await start(), request)).status).toBe(200);

    const [prompt] = model.prompts;
    expect(prompt).toContain('or write to');
    for (const secret of ['555 0132', 'sam@example.com', request.installId]) {
      expect(prompt).not.toContain(secret);
    }
    expect(atob(prompt.match(/base64,([^"]+)/)[1])).not.toContain(MARKER);
  });
});
