import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addBatch,
  changeLine,
  hasRoomForBatch,
  startSession,
  UNTOUCHED,
  withInput,
} from '../../src/sessions';
import { buildBatch, buildInput, buildSession, newTestId } from '../support';

const NOW = new Date(2026, 0, 4, 12);
const withBatch = (session, tone = 'funny') =>
  addBatch(
    session,
    buildBatch({ tone }),
    [...'abc'].map(text => ({ ...UNTOUCHED, id: newTestId(), text }))
  );
const withBatches = count =>
  count ? withBatch(withBatches(count - 1)) : startSession(buildInput(), newTestId(), NOW);
const titleFor = input => startSession(input, newTestId(), NOW).title;

describe('titles', () => {
  it('come from their last message, on one line', () => {
    const messages = [
      { sender: 'them', text: 'first' },
      { sender: 'them', text: 'second\nline' },
      { sender: 'me', text: 'mine' },
    ];
    expect(titleFor(buildInput({ messages }))).toBe('second line');
  });

  it('stop at 60 characters without splitting an emoji', () => {
    const context = `${'a'.repeat(59)}👩‍👩‍👧 and more`;
    expect(titleFor(buildInput({ kind: 'opener', context }))).toBe(`${'a'.repeat(59)}👩‍👩‍👧`);
  });

  it('fall back to the kind and the date', () => {
    expect(titleFor(buildInput({ kind: 'bio', messages: [] }))).toBe('Bio · 4 Jan');
  });

  it('follow a correction unless the user chose them', () => {
    const fixed = { messages: [{ sender: 'them', text: 'fixed' }] };
    expect(withInput(buildSession({ inputMode: 'screenshot' }), fixed)).toMatchObject({
      title: 'fixed',
      transcript: 'Them: fixed',
    });
    expect(withInput(buildSession({ title: 'Mine' }), fixed).title).toBe('Mine');
  });
});

describe('batches', () => {
  it.each(['favourite', 'edited', 'sent', 'copied'])(
    'the oldest goes, unless a line of it is %s',
    mark => {
      const full = withBatches(5);
      const next = withBatch(changeLine(full, full.suggestions[0].id, { [mark]: true }), 'witty');
      expect(next.batches.map(({ number }) => number)).toEqual([1, 3, 4, 5, 6]);
      expect(next.suggestions).toHaveLength(15);
      expect(next.tone).toBe('witty');
    }
  );

  it('never exceed five or lose a favourite', () => {
    const property = fc.property(
      fc.array(fc.option(fc.nat()), { maxLength: 40, size: 'max' }),
      stars => {
        let session = withBatches(1);
        const starred = [];
        for (const star of stars) {
          if (star !== null) {
            starred.push(session.suggestions[star % session.suggestions.length].id);
            session = changeLine(session, starred.at(-1), { favourite: true });
          }
          if (hasRoomForBatch(session)) session = withBatch(session);
        }
        expect(session.batches.length).toBeLessThanOrEqual(5);
        expect(session.suggestions.map(line => line.id)).toEqual(expect.arrayContaining(starred));
      }
    );
    fc.assert(property, { seed: 7 });
  });
});

it('marking a line as sent moves the mark', () => {
  const session = withBatches(1);
  const marked = session.suggestions
    .slice(0, 2)
    .reduce((last, { id }) => changeLine(last, id, { sent: true }), session);
  expect(marked.suggestions.map(line => line.sent)).toEqual([false, true, false]);
});
