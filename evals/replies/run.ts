import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type * as generation from '../../apps/server/src/generation';
import { createModelReader } from '../../apps/server/src/screenshots/model-reader';
import { configuredModel } from '../../bench/model/configured-model';
import { loadCases, readJson, SETS } from './cases';
import { ORDERS, winsIn, writePairs } from './pairs';
import { createReplay } from './replay';
import { summarise } from './report';
import { runCase, type Result } from './run-case';

const USAGE = `Usage: npm run eval -- [options] [SET or FILE ...]
  Sets: ${SETS.join(', ')}. The default is all, on the configured model.
  --set SET           the same as naming it
  --only PATTERN      cases whose ID matches
  --deadline SECONDS  in place of the server's, for a slow machine
  --prompts FILE      write the exact prompts that have no answer yet, and call no model
  --answers FILE      replay { "ID": answer } through the pipeline, and call no model
  --checkout FOLDER   use the pipeline of another checkout
  --show              print every outcome
  --save FILE         keep the outcomes, for --pairs
Blind ranking:
  --pairs FOLDER OURS THEIRS  write two saved runs as pairs-1.md and pairs-2.md
  --tally FOLDER              count choices-1.json and choices-2.json, each { "ID": "A" or "B" }`;

const text = { type: 'string' } as const;
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    ...{ only: text, deadline: text, prompts: text, answers: text, checkout: text, save: text },
    ...{
      set: text,
      pairs: text,
      tally: text,
      show: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  },
});

function pair(folder: string): void {
  const [ours = [], theirs = []] = positionals.map(file => readJson(file) as Result[]);
  mkdirSync(folder, { recursive: true });
  for (const order of ORDERS) {
    writeFileSync(join(folder, `pairs-${order}.md`), writePairs(ours, theirs, order));
  }
}

function tally(folder: string): void {
  for (const order of ORDERS) {
    const choices = readJson(join(folder, `choices-${order}.json`)) as Record<string, string>;
    const wins = winsIn(choices, order);
    const lost = Object.keys(choices).filter(id => !wins.includes(id));
    console.log(`Order ${order}: won ${wins.length}, lost ${lost.length} (${lost.join(' ')})`);
  }
}

async function run(): Promise<void> {
  const pipeline = resolve(options.checkout ?? '.', 'apps/server/src/generation/index.ts');
  const { createGenerator } = (await import(pipeline)) as typeof generation;
  const replay = createReplay((options.answers ? readJson(options.answers) : {}) as never);
  const live = options.answers || options.prompts ? undefined : configuredModel();
  const deadlineMs = Number(options.deadline) * 1000 || live?.deadlineMs;

  const results: Result[] = [];
  const chosen = options.set ? [options.set, ...positionals] : positionals;
  for (const evalCase of (chosen.length ? chosen : SETS).flatMap(loadCases)) {
    if (!new RegExp(options.only ?? '').test(evalCase.id)) continue;
    const model = live?.model ?? replay.modelFor(evalCase.id);
    const generate = createGenerator({ model, reader: createModelReader(), deadlineMs });
    const result = await runCase(generate, evalCase);
    if (options.show) console.log(result.id, JSON.stringify(result.outcome ?? result.error));
    results.push(result);
  }

  if (options.save) writeFileSync(options.save, JSON.stringify(results, null, 1));
  if (options.prompts) {
    writeFileSync(options.prompts, replay.describeUnanswered());
    console.log(`${replay.unanswered.size} prompts await an answer in ${options.prompts}`);
  } else {
    console.log(
      `${results.length} cases on ${live?.name ?? options.answers}\n\n${summarise(results)}`
    );
  }
}

if (options.help) console.log(USAGE);
else if (options.pairs) pair(options.pairs);
else if (options.tally) tally(options.tally);
else await run();
