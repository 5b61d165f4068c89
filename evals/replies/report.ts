import { toTranscript } from '@wingline/contracts';

import type { GenerationOutcome } from '../../apps/server/src/generation/generator';
import type { EvalCase } from './cases';
import { CHECKS, failedChecks, type Check, type Marks } from './checks';

export interface Result {
  evalCase: EvalCase;
  outcome?: GenerationOutcome;
  error?: string;
  marks: Marks;
}

function share(flags: (boolean | undefined)[]): string {
  const total = flags.filter(flag => flag !== undefined).length;
  const count = flags.filter(Boolean).length;
  return total ? `${count}/${total} (${Math.round((100 * count) / total)}%)` : 'no cases';
}

// The baseline has no warnings, so these count toward neither side's failing cases.
function warnsRightly({ evalCase: { expect }, outcome }: Result): boolean | undefined {
  return expect === 'answer' || expect === 'refuse' ? undefined : outcome?.caution === expect;
}
function warnsWrongly({ evalCase: { expect }, outcome }: Result): boolean | undefined {
  return expect === 'answer' ? outcome?.caution !== undefined : undefined;
}

/** A Markdown table with a column for each side. */
export function summarise(sides: Map<string, Result[]>): string {
  const row = (label: string, flag: (result: Result) => boolean | undefined) => [
    label,
    ...[...sides.values()].map(results => share(results.map(flag))),
  ];
  const header = ['Measure', ...sides.keys()];
  return [
    header,
    header.map(() => '---'),
    row('**Cases failing any check**', ({ marks }) => failedChecks(marks).length > 0),
    ...(Object.keys(CHECKS) as Check[]).map(check =>
      row(CHECKS[check], ({ marks }) => marks[check])
    ),
    row('Warning shown when due', warnsRightly),
    row('Warning shown when not due', warnsWrongly),
    row('Ended in an error', ({ error }) => error !== undefined),
  ]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

/** One case with what was written for it, to be read. */
export function describeResult({ evalCase, outcome, error, marks }: Result): string {
  const { installId, messages, ...fields } = evalCase.request;
  const notes = [error, outcome?.refused && 'refused', outcome?.caution].filter(Boolean);
  const failed = failedChecks(marks);
  return [
    `${evalCase.id} ${JSON.stringify(fields)}`,
    messages && `  ${toTranscript(messages.slice(-1))}`,
    ...(outcome?.suggestions ?? []).map(line => `    > ${line}`),
    notes.length && `  (${notes.join(', ')})`,
    failed.length && `  FAILS ${failed.join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
