import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const SUGGESTIONS = [
  'Nothing is fixed yet, so your timing is perfect. Any ideas?',
  'That depends on how good your suggestion for Saturday is.',
  'You go first. What does your ideal weekend look like?',
];

/** A model's whole answer to one of our prompts. `readFromImage` is the chat it claims to see. */
export function writeAnswer(suggestions: string[], readFromImage?: string): string {
  return JSON.stringify({
    verdict: 'ok',
    reason: '',
    question: '',
    suggestions,
    messages: readFromImage && [{ sender: 'them', text: readFromImage }],
    interest: 'keen',
    note: 'They asked about your weekend, which often comes before a plan.',
    next: 'Answer, and leave room for an invitation.',
  });
}

const event = (choice: object) => `data: ${JSON.stringify({ choices: [choice] })}\n\n`;

export const EVENT_STREAM = { 'Content-Type': 'text/event-stream' };
export const contentEvent = (content: string) => event({ delta: { content } });
export const LAST_EVENTS = `${event({ delta: {}, finish_reason: 'stop' })}data: [DONE]\n\n`;

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: 4096 }), 'listening');
  return (server.address() as AddressInfo).port;
}
