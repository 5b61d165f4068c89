import { COACH_TIPS, SCENE_TIPS, SCENES } from '@wingline/contracts';
import { describe, expect, test } from 'vitest';
import { articlesIn, findArticle, readingMinutes, TIP_CATEGORIES } from '../../src/tips';
import { readExample } from '../../src/tips/example';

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

test.each(SCENES)('the tip that follows the %s scene leads back to it', scene => {
  expect(findArticle(SCENE_TIPS[scene])?.scene).toBe(scene);
});

test('the tip on control says that not replying is fine, and where to get help', () => {
  const article = findArticle('controlling-behaviour');
  expect(article?.takeaway).toContain('Not replying is fine');
  expect(article?.helplines?.map(({ serves }) => serves)).toContain('Other countries');
});

describe.each(articles)('$id', ({ title, takeaway, bodyMd }) => {
  const countWords = (text: string) => text.split(/\s+/).filter(word => /\w/.test(word)).length;

  test('is a short read with no wall of text', () => {
    expect(takeaway).toMatch(/^.{20,80}$/);
    expect(countWords(bodyMd)).toBeGreaterThanOrEqual(120);
    expect(countWords(bodyMd)).toBeLessThanOrEqual(260);
    expect(bodyMd.split('\n').filter(line => countWords(line) > 32)).toEqual([]);
  });

  test('compares a weak line with a better one, and every quoted line is shown', () => {
    const quotes = bodyMd.split('\n\n').filter(block => block.startsWith('>'));
    expect(quotes).not.toEqual([]);
    for (const quote of quotes) {
      const example = readExample(quote.replace(/^> /gm, ''));
      expect(example.weak ?? example.tempting).toBeTruthy();
      expect(example.better).toBeTruthy();
      expect(Object.values(example).filter(Boolean)).toHaveLength(quote.split('\n').length);
    }
  });

  test('uses only the Markdown that the reader styles', () => {
    expect(bodyMd).not.toMatch(/^# |^###|^ |^---|^\d+[.)] |[`|<[_~]|https?:/m);
    expect(bodyMd.replaceAll('**', ''), 'italics').not.toContain('*');
    expect(bodyMd, 'a hard-wrapped paragraph').not.toMatch(/.\n(?![->] )./);
  });

  test('has no long dashes, stock phrases or statistics', () => {
    expect(`${title} ${takeaway} ${bodyMd}`).not.toMatch(
      /[—–%]|per ?cent|studies|research|partner in crime|plot twist|I have to admit/i
    );
  });
});
