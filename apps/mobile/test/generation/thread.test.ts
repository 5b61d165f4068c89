import { generationRequestSchema } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { chatFor, threadOf } from '../../src/sessions';
import { buildRequest } from '../../src/sessions/requests';
import { buildInput, buildSession, buildSuggestion, newTestId } from '../support';

const matchId = newTestId();
/** Lines that start with ">" are the user's own. */
const chat = (...lines) =>
  lines.map(line => ({
    sender: line.startsWith('>') ? 'me' : 'them',
    text: line.replace(/^>/, ''),
  }));
const round = (lines, sent, fields = {}) =>
  buildSession({
    matchId,
    messages: chat(...lines),
    suggestions: sent ? [buildSuggestion({ text: sent, sent: true })] : [],
    ...fields,
  });
const next = (lines, sent, fields) => round(lines, sent, { continuesChat: true, ...fields });
const SAME_FORM = { roundId: newTestId() };

describe('the chat so far', () => {
  it.each([
    ['starts with a sent opener', [round([], 'hello'), next(['hi'])], ['>hello', 'hi']],
    [
      'merges an end-to-start overlap',
      [round(['a', 'b'], 'c'), next(['b', '>c', 'd'])],
      ['a', 'b', '>c', 'd'],
    ],
    [
      'keeps a short line said twice',
      [round(['haha'], 'joke'), next(['haha'])],
      ['haha', '>joke', 'haha'],
    ],
    [
      'keeps a repeat away from the seam',
      [round(['ok', '>x', 'y']), next(['ok', 'z'])],
      ['ok', '>x', 'y', 'ok', 'z'],
    ],
    [
      'prefers what was really sent',
      [round(['a'], 'draft'), next(['a', '>final', 'b'])],
      ['a', '>final', 'b'],
    ],
    [
      'keeps a sent line that a reused input lacks',
      [round(['a'], 's'), round(['a', 'b'])],
      ['a', '>s', 'b'],
    ],
    [
      'ignores an old input used again',
      [round(['a'], 's', SAME_FORM), next(['b']), round(['a'], null, SAME_FORM)],
      ['a', '>s', 'b'],
    ],
    [
      'takes the last attempt at a round',
      [round(['tuesday?'], null, SAME_FORM), round(['thursday?'], 's', SAME_FORM)],
      ['thursday?', '>s'],
    ],
    [
      'moves on once a line from the form was sent',
      [round(['a'], 's', SAME_FORM), round(['b'], null, SAME_FORM)],
      ['a', '>s', 'b'],
    ],
  ])('%s', (_, rounds, expected) => {
    expect(threadOf(rounds)).toEqual(chat(...expected));
  });

  it('tells a form sent again from the same words said again', () => {
    const history = [next(['haha'], 'd', SAME_FORM), round(['a'], 'b')];
    const input = buildInput({ matchId, continuesChat: true, messages: chat('haha') });
    expect(chatFor(history, { ...input, ...SAME_FORM })).toEqual(chat('a', '>b', 'haha'));
    expect(chatFor(history, input)).toEqual(chat('a', '>b', 'haha', '>d', 'haha'));
  });

  it('gives an earlier round only what came before it', () => {
    const rounds = [round(['a'], 'b'), next(['c'], 'd'), next(['e'])];
    expect(chatFor([...rounds].reverse(), rounds[1])).toEqual(chat('a', '>b', 'c'));
  });
});

describe('a continued request', () => {
  const settings = { installId: newTestId(), aboutMe: '' };
  const input = buildInput({ matchId, continuesChat: true, messages: chat('newest') });

  it('drops the oldest messages to fit the caps', () => {
    const sessions = Array.from({ length: 20 }, (_, age) => next([`${age}`.padEnd(400, 'x')]));
    const { messages } = generationRequestSchema.parse(buildRequest({ settings, sessions }, input));
    expect(messages.map(({ text }) => text.replaceAll('x', ''))).toEqual([
      ...'876543210',
      'newest',
    ]);
  });

  it('holds nothing of other matches or unassigned sessions', () => {
    const sessions = [
      round(['theirs'], null, { matchId: newTestId() }),
      round(['loose'], null, { matchId: null }),
    ];
    expect(buildRequest({ settings, sessions }, input).messages).toEqual(chat('newest'));
    expect(buildRequest({ settings, sessions }, { ...input, matchId: null }).messages).toEqual(
      chat('newest')
    );
  });
});
