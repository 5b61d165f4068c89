import { on, once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';
import { NDJSON, type GenerationResponse } from '@wingline/contracts';

type Answer = Partial<GenerationResponse>;

/** With OCR the chat and the name ride on the first line. The model gives them only in the last. */
export const READERS = ['ocr', 'model'] as const;
export const CARDS = ['loud, in the best way', 'my ears say hi', 'you should have come'];

const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Content-Type': NDJSON,
};

function streamTo(response: ServerResponse, answer: Answer, reader: (typeof READERS)[number]) {
  const { suggestions = CARDS, coach, messages, match, translation, ...lead } = answer;
  const write = (line: object) => response.write(`${JSON.stringify(line)}\n`);
  write({
    ...lead,
    ...(reader === 'ocr' && { messages, match }),
    translation: translation && { ...translation, suggestions: [''] },
    suggestion: suggestions[0],
  });
  return {
    otherCards: () => suggestions.slice(1).forEach(suggestion => write({ suggestion })),
    cut: () => void response.destroy(),
    finish(last: Answer = answer) {
      write({ suggestions, transcript: null, requestId: 'request', ...last });
      response.end();
    },
  };
}

/** Takes the page's requests, for a test to answer a line at a time. */
export async function scriptServer(page: Page) {
  const server = createServer((request, response) => {
    response.writeHead(200, HEADERS);
    if (request.method !== 'POST') return void response.end();
    request.resume().on('end', () => server.emit('generate', response));
  });
  const asked = on(server, 'generate');
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/generate`;
  await page.route('**/generate', route => route.continue({ url }));

  /** Sends the first card of the answer to the next request. */
  const begin = async (answer: Answer = {}, reader: (typeof READERS)[number] = 'model') =>
    streamTo((await asked.next()).value[0], answer, reader);

  return {
    begin,
    answer: async (answer: Answer = {}) => (await begin(answer)).finish(),
    close: () => server.close().closeAllConnections(),
  };
}

export type ScriptedServer = Awaited<ReturnType<typeof scriptServer>>;
