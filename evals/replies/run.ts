import { parseArgs } from 'node:util';

import { createGenerator, type Generate } from '../../apps/server/src/generation';
import { createScreenshotReader } from '../../apps/server/src/screenshots';
import { createBaseline } from '../../bench/model/baseline';
import { configuredModel } from '../../bench/model/configured-model';
import { loadDialogues, loadSet, SETS, type EvalCase } from './cases';
import { mark } from './checks';
import { describeResult, summarise, type Result } from './report';

const USAGE = `Usage: npm run eval -- [options] [DIALOGUES.json ...]
  --set ${SETS.join('|')}  one set of the built-in cases (default: both)
  --only PATTERN         cases whose ID matches
  --deadline SECONDS     in place of the server's, for a slow machine
  --show                 print every suggestion
  --skip-baseline        run Wingline alone
  --only-baseline        run the baseline alone`;

const { values: options, positionals: files } = parseArgs({
  allowPositionals: true,
  options: {
    set: { type: 'string' },
    only: { type: 'string', default: '' },
    deadline: { type: 'string' },
    show: { type: 'boolean' },
    'skip-baseline': { type: 'boolean' },
    'only-baseline': { type: 'boolean' },
    help: { type: 'boolean' },
  },
});
const sources = files.length ? files : SETS.filter(set => set === (options.set ?? set));
if (options.help || !sources.length) {
  console.error(USAGE);
  process.exit(options.help ? 0 : 2);
}

const { model, name, ...configured } = configuredModel();
const deadlineMs = Number(options.deadline) * 1000 || configured.deadlineMs;
const reader = createScreenshotReader({ kind: 'model' });
const sides = new Map<string, Generate>();
if (!options['only-baseline'])
  sides.set('Wingline', createGenerator({ model, reader, deadlineMs }));
if (!options['skip-baseline']) sides.set('Baseline', createBaseline(model, deadlineMs));

async function runCase(generate: Generate, evalCase: EvalCase): Promise<Result> {
  try {
    const { signal } = new AbortController();
    const outcome = await generate({ request: evalCase.request, images: [], signal });
    return { evalCase, outcome, marks: mark(evalCase, outcome) };
  } catch (error) {
    return { evalCase, error: String(error), marks: mark(evalCase, undefined) };
  }
}

for (const source of sources) {
  const loaded = await (files.length ? loadDialogues(source) : loadSet(source));
  const cases = loaded.filter(({ id }) => new RegExp(options.only).test(id));
  const resultsBySide = new Map<string, Result[]>();
  for (const [side, generate] of sides) {
    const results: Result[] = [];
    for (const evalCase of cases) {
      const progress = `${source}, ${side}: ${results.length + 1}/${cases.length} ${evalCase.id}`;
      if (!options.show) console.error(progress);
      const result = await runCase(generate, evalCase);
      if (options.show) console.log(`${side} ${describeResult(result)}`);
      results.push(result);
    }
    resultsBySide.set(side, results);
  }
  console.log(`\n### ${source}: ${cases.length} cases on ${name}\n\n${summarise(resultsBySide)}\n`);
}
