import { LIMITS, TONES } from '@wingline/contracts';

import type { Prompt } from '../src/model/model';
import answers from './canned-answers.json';
import lines from './canned-lines.json';

type Parts = Record<string, unknown> & { suggestions: string[]; verdict?: string };

const REWRITE_ORDERS = { shorter: 'in fewer words', bolder: 'bolder and', softer: 'softer and' };

/** The value under the first key that `text` contains. */
function pick<Value>(byCue: Record<string, Value>, text: string): Value | undefined {
  return Object.entries(byCue).find(([cue]) => text.includes(cue))?.[1];
}

/** Every line that suits the prompt, best first: enough to outlast a full list of used lines. */
function linesFor(orders: string): string[] {
  if (orders.includes('end it kindly')) return lines.firm.letDown;
  const kind = pick({ 'Length:': 'bio', 'Write ': 'opener' } as const, orders) ?? 'reply';
  const tone = TONES.find(name => orders.includes(`Tone: ${name}`)) ?? 'confident';
  const rewrites = lines.rewrites[kind];
  const byTone = lines.byTone[orders.includes('pickup lines') ? 'pickup' : kind];
  return [
    ...Object.entries(REWRITE_ORDERS).flatMap(([change, order]) =>
      orders.includes(order) ? rewrites[change as keyof typeof rewrites] : []
    ),
    ...(pick(lines.byOrder, orders) ?? []),
    ...byTone[tone],
    ...Object.values(byTone).flat(),
    ...rewrites.softer,
  ];
}

function partsFor(input: string, keys: string[]): Parts {
  if (keys.includes('entries')) return answers.review;
  if (input.includes("Me's aim") && keys.includes('next')) return answers.feedback;
  const rows = input.split('\n');
  if (input.includes("Me's aim") && keys.includes('note')) {
    const turn = rows.filter(row => row.startsWith('Me: ')).length + 1;
    return answers.partner[turn % answers.partner.length] as Parts;
  }

  const orders = rows.map(row => row.split(': "')[0]).join('\n');
  const latest = rows.findLast(row => /^(?:Them|My draft|Their profile): /.test(row)) ?? '';
  const sample = orders.includes('says this is not')
    ? undefined
    : pick<Parts>(answers.samples, latest);
  const isUnused = (line: string) => !input.includes(line) || latest.includes(line);
  const isAsWritten =
    sample?.suggestions.every(isUnused) && !/Goal:|Only rewrite|Suggest /.test(orders);
  if (sample && isAsWritten) return sample;
  const firm = sample?.verdict === 'declined' ? lines.firm.farewell : lines.firm.boundary;
  const fitting = sample?.verdict ? firm : linesFor(orders);
  const suggestions = [...new Set(fitting)].filter(isUnused).slice(0, LIMITS.suggestions);
  return { ...(sample?.verdict && sample), suggestions };
}

/** The answer written for a bundled sample, or else general lines, in the keys that were asked for. */
export function cannedAnswer({ input, schema }: Prompt): object {
  const keys = schema.required as string[];
  const parts: Parts = {
    verdict: 'ok',
    ...answers.usual,
    ...answers.read,
    ...partsFor(input, keys),
  };
  return Object.fromEntries(keys.map(key => [key, parts[key]]));
}
