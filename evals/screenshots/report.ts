import { median, sum } from '../../apps/server/src/screenshots/statistics';
import type { Score } from './score';

export interface Result extends Score {
  file: string;
  failure?: string;
  wallMs: number;
  cpuMs: number;
}

const share = (part: number, whole: number) =>
  whole ? `${((part / whole) * 100).toFixed(1)}% (${part}/${whole})` : 'none';

/** What went wrong with one image, a line each. */
export function problemsOf(result: Result): string[] {
  return [
    result.failure && `failed: ${result.failure}`,
    !result.rightVerdict && 'wrong on chat or not',
    result.rightLast === false && 'wrong last message',
    result.rightSender < result.recovered && 'wrong sender',
    ...result.missed.map(({ text }) => `missed: ${text}`),
    ...result.extra.map(({ text }) => `extra: ${text}`),
  ].flatMap(problem => (problem ? [`${result.file}  ${problem}`] : []));
}

export function summarise(results: Result[], peakMegabytes: number) {
  const total = (count: (result: Result) => number | boolean) =>
    sum(results.map(result => Number(count(result))));
  const seconds = (time: 'wallMs' | 'cpuMs') =>
    `${(median(results.map(result => result[time])) / 1000).toFixed(2)} s`;
  const recovered = total(result => result.recovered);
  const chats = total(result => result.rightLast !== undefined);
  return {
    'Messages recovered': {
      result: share(
        recovered,
        total(result => result.expected)
      ),
      target: '95%',
    },
    'Right sender': {
      result: share(
        total(result => result.rightSender),
        recovered
      ),
      target: '99%',
    },
    'Right last message': {
      result: share(
        total(result => result.rightLast === true),
        chats
      ),
      target: '90%',
    },
    'Chat or not': {
      result: share(
        total(result => result.rightVerdict && !result.failure),
        results.length
      ),
      target: '95%',
    },
    'Extra or misread': { result: `${total(result => result.extra.length)}` },
    'Median time': { result: seconds('wallMs'), target: '1 s' },
    'Median CPU time': { result: seconds('cpuMs') },
    'Peak memory': { result: `${Math.round(peakMegabytes)} MB`, target: '500 MB' },
  };
}
