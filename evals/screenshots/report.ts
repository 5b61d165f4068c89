import { median, sum } from '../../apps/server/src/screenshots/statistics';
import type { Score } from './score';

export interface Result extends Score {
  file: string;
  failure?: string;
  wallMs: number;
  cpuMs: number;
}

/** What went wrong with one image, a line each. */
export function problemsOf(result: Result): string[] {
  return [
    result.failure && `failed: ${result.failure}`,
    !result.rightOnChatOrNot && 'wrong on chat or not',
    result.rightLast === false && 'wrong last message',
    result.rightSender < result.recovered && 'wrong sender',
    result.wrongName ? `wrong name: ${result.wrongName}` : result.rightName === false && 'no name',
    ...result.missed.map(({ text }) => `missed: ${text}`),
    ...result.misread.map(({ text }) => `read as: ${text}`),
    ...result.falseRows.map(({ text }) => `false row: ${text}`),
  ].flatMap(problem => (problem ? [`${result.file}  ${problem}`] : []));
}

const share = (part: number, whole: number) =>
  whole ? `${((part / whole) * 100).toFixed(1)}% (${part}/${whole})` : 'none';

export function summarise(results: Result[], peakMegabytes: number) {
  const total = (key: keyof Score) =>
    sum(
      results.map(({ [key]: value }) => (Array.isArray(value) ? value.length : Number(value ?? 0)))
    );
  const outOf = (part: keyof Score, whole: keyof Score) => share(total(part), total(whole));
  const countWith = (key: keyof Score) =>
    results.filter(result => result[key] !== undefined).length;
  const ofImages = (key: keyof Score) => share(total(key), countWith(key));
  const seconds = (time: 'wallMs' | 'cpuMs') =>
    `${(median(results.map(result => result[time])) / 1000).toFixed(2)} s`;
  return {
    'Messages recovered': { result: outOf('recovered', 'expected'), target: '95%' },
    'Right sender': { result: outOf('rightSender', 'recovered'), target: '99%' },
    'Right last message': { result: ofImages('rightLast'), target: '90%' },
    'Right last words': { result: ofImages('rightLastWords') },
    'False rows': { result: outOf('falseRows', 'rows'), target: 'under 3%' },
    'Misread rows': { result: outOf('misread', 'rows') },
    'Right but doubted': { result: outOf('needlessDoubts', 'recovered') },
    Placeholders: { result: outOf('rightPlaceholders', 'placeholders') },
    'Right name': { result: ofImages('rightName'), target: '90%' },
    'Wrong names': { result: `${countWith('wrongName')}` },
    'Chat or not': { result: ofImages('rightOnChatOrNot'), target: '95%' },
    'Median time': { result: seconds('wallMs'), target: '1 s' },
    'Median CPU time': { result: seconds('cpuMs') },
    'Peak memory': { result: `${Math.round(peakMegabytes)} MB`, target: '500 MB' },
  };
}
