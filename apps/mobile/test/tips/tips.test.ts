import { COACH_TIPS } from '@wingline/contracts';
import { describe, expect, test } from 'vitest';
import { articlesIn, findArticle, readingMinutes, TIP_CATEGORIES } from '../../src/tips';

const articles = TIP_CATEGORIES.flatMap(category => articlesIn(category.id));

test('the five categories come in order', () => {
  expect(TIP_CATEGORIES.map(category => category.title)).toEqual([
    'Openers',
    'Keeping it going',
    'Asking someone out',
    'Profile',
    'Confidence',
  ]);
});

test.each(TIP_CATEGORIES)('$title lists at least four articles in order', ({ id }) => {
  const listed = articlesIn(id);
  expect(listed.length).toBeGreaterThanOrEqual(4);
  expect(listed).toMatchObject(listed.map((_, order) => ({ category: id, order })));
});

test.each([...COACH_TIPS, 'first-date-safety'])('there is an article for %s', id => {
  expect(findArticle(id)?.id).toBe(id);
});

test('no two articles share an ID', () => {
  expect(new Set(articles.map(article => article.id)).size).toBe(articles.length);
});

test('an unknown ID finds nothing', () => {
  expect(findArticle('from-a-newer-server')).toBeUndefined();
});

test('reading time is rounded up to whole minutes', () => {
  expect(readingMinutes({ bodyMd: 'Say hello.' })).toBe(1);
  expect(readingMinutes({ bodyMd: 'word '.repeat(450) })).toBe(3);
});

describe.each(articles)('$id', ({ title, summary, bodyMd }) => {
  test('is a short read', () => {
    const words = bodyMd.split(/\s+/).filter(word => /\w/.test(word));
    expect(words.length).toBeGreaterThanOrEqual(200);
    expect(words.length).toBeLessThanOrEqual(320);
    expect(summary.length).toBeLessThanOrEqual(70);
  });

  test('has weak and better examples, each in a blockquote of its own', () => {
    const quotes = bodyMd.split('\n\n').filter(block => /^>/m.test(block));
    const labels = quotes.map(quote => /^> \*\*(\w+):\*\* .+$/.exec(quote)?.[1]);
    expect(new Set(labels)).toEqual(new Set(['Weak', 'Better']));
  });

  test('uses only the Markdown that the reader styles', () => {
    expect(bodyMd).not.toMatch(/^# |^###|^ |^---|[`|<[]|https?:/m);
    expect(bodyMd, 'a hard-wrapped paragraph').not.toMatch(/.\n(?!- )./);
  });

  test('has no long dashes, stock phrases or statistics', () => {
    expect(`${title} ${summary} ${bodyMd}`).not.toMatch(
      /[—–%]|per ?cent|studies|research|partner in crime|plot twist|I have to admit/i
    );
  });
});
