import { describe, expect, it } from 'vitest';

import { maskContacts } from '../../src/generation/checks/contacts';
import { answer, generate, LINES, them } from './support';

describe('contact details', () => {
  it.each([
    ['+1 (415) 555-0132', '[phone]'],
    ['(415) 555-0132', '[phone]'],
    ['555-0132', '[phone]'],
    ['07700900123', '[phone]'],
    ['06.39.98.12.34', '[phone]'],
    ['20-12-34-56', '[phone]'],
    ['0151/23456789', '[phone]'],
    ['612 300 000', '[phone]'],
    ['415_555_0132', '[phone]'],
    ['090ー1234ー5678', '[phone]'],
    ['4️⃣1️⃣5️⃣ 5️⃣5️⃣5️⃣ 0️⃣1️⃣3️⃣2️⃣', '[phone]'],
    ['1/1 - '.repeat(40) + '1', '[phone]'],
    ['jo @ example.com', '[email]'],
    ['jo  @  example.com', '[email]'],
    ['jo {at} example {dot} com', '[email]'],
    ['jo@example[.]com', '[email]'],
    ['jo.b at gmail.com', '[email]'],
    ['415🌸555🌸0132', '[phone]'],
    ['⁴¹⁵ ⁵⁵⁵ ⁰¹³²', '[phone]'],
    ['jo at example dot com', '[email]'],
    ['０９０１２３４５６７８', '[phone]'],
    ['josé.p+date@mail.example.co.uk', '[email]'],
  ])('masks %s', (contact, mask) => {
    expect(maskContacts(`reach me at ${contact}, ok?`)).toBe(`reach me at ${mask}, ok?`);
  });

  it.each([
    '2026-03-14',
    '14/03/2026',
    '2019-2023',
    '19.30-21.00',
    '12/03 - 15/03',
    '10-12 / 14-16',
    '12.03.-15.03.2027',
    '1 000 000',
    'see you @ 7.30pm',
    'I work at booking.com',
  ])('keeps %s', text => expect(maskContacts(text)).toBe(text));

  it.each([
    ['415 555 0132, 7pm works', '[phone], 7pm works'],
    ['at 8. 415 555 0132', 'at 8. [phone]'],
    ['text me (415 555 0132)', 'text me ([phone])'],
    ['415, 555, 0132', '[phone]'],
    ['私のメールはjo@example.comです', '私のメールは[email]です'],
  ])('takes only the contact from %s', (text, masked) => expect(maskContacts(text)).toBe(masked));

  const text = 'jo@example.com 4155550132';
  const shared = { aboutMe: text, avoid: [text] };
  it.each([
    [
      8,
      {
        ...shared,
        messages: [them(text)],
        context: text,
        likeThis: text,
        intent: text,
        facts: [text],
        profileText: text,
      },
    ],
    [3, { ...shared, draft: text }],
    [
      5,
      {
        kind: 'review',
        aboutMe: text,
        entries: [{ prompt: text, text }],
        interview: [{ prompt: text, text }],
      },
    ],
    [
      4,
      {
        ...shared,
        kind: 'opener',
        context: text,
        profileText: text,
        rewrite: { text, change: 'softer' },
      },
    ],
    [
      6,
      {
        ...shared,
        kind: 'bio',
        interests: [text],
        lookingFor: text,
        currentBio: text,
        profilePrompt: text,
      },
    ],
  ])('are masked in all %i fields', async (count, fields) => {
    const prompt = (await generate(fields)).prompts[0];
    expect(prompt.input.match(/\[email\] \[phone\]/g)).toHaveLength(count);
    expect(JSON.stringify(prompt)).not.toMatch(/example\.com|4155550132|00000000-/);
  });

  it.each([
    { rewrite: { text: 'You could always text me on 415 555 0132', change: 'shorter' } },
    { intent: 'give her my number 415 555 0132' },
    { draft: 'my number is 415 555 0132 ok' },
  ])('come back when the user is the one giving them: %j', async fields => {
    const messages = [them('mine is 212 555 0199')];
    const written = answer(['Ring [phone]', 'Text me: [Phone 2]']);
    const { suggestions, prompts } = await generate({ ...fields, messages }, [written]);
    expect(prompts[0].input).not.toContain('555');
    expect(suggestions).toEqual(['Text me: 415 555 0132']);
  });

  it('are asked for again when a rewrite loses them', async () => {
    const rewrite = { text: 'You could always text me on 415 555 0132', change: 'shorter' };
    const { streamed } = await generate({ rewrite }, [
      answer(['Text me']),
      answer(['Text [phone]']),
    ]);
    expect(streamed).toEqual([{ suggestion: 'Text 415 555 0132' }]);
  });

  it('are never kept as a fact about the match', async () => {
    const facts = ['Number is [phone]', '],', 'Has a dog'];
    const messages = [them('ring 212 555 0199, the dog will answer')];
    const { match } = await generate({ messages }, [answer(LINES, {}, { facts })]);
    expect(match.facts).toEqual(['Has a dog']);
  });
});
