import type { Lead } from '@wingline/contracts';

import type { GenerationFailure } from '../api';

/** What has arrived of an answer that is still being written. */
export type Arrived = Lead & { suggestions: string[] };

interface Setback {
  failure: GenerationFailure;
  /** When the server will take another request, in milliseconds since the epoch. */
  retryAt: number;
}

/** One request to the server. `ask` is whatever the screen needs to make it again. */
export type Call<Ask> =
  | { status: 'idle' }
  | { status: 'running'; ask: Ask; arrived: Arrived }
  | ({ status: 'failed'; ask: Ask } & Setback);

export type CallEvent<Ask> =
  | { type: 'started'; ask: Ask }
  | { type: 'arrived'; arrived: Arrived }
  | ({ type: 'failed' } & Setback)
  | { type: 'ended' };

export const IDLE = { status: 'idle' } as const;

export function callReducer<Ask>(call: Call<Ask>, event: CallEvent<Ask>): Call<Ask> {
  switch (event.type) {
    case 'started':
      return { status: 'running', ask: event.ask, arrived: { suggestions: [] } };
    case 'arrived':
      return call.status === 'running' ? { ...call, arrived: event.arrived } : call;
    case 'failed': {
      const { failure, retryAt } = event;
      return call.status === 'running'
        ? { status: 'failed', ask: call.ask, failure, retryAt }
        : call;
    }
    case 'ended':
      return IDLE;
  }
}

export const isRefusal = (call: Call<unknown>) =>
  call.status === 'failed' && call.failure.reason === 'refused';
