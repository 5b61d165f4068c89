import { sourceWorker } from '../../apps/server/dev/source-worker';
import {
  parseSettings,
  settingsSchema,
  toModelOptions,
  toReaderOptions,
} from '../../apps/server/src/config';
import { readEnvironment } from '../../apps/server/src/environment';
import { createOpenAiModel } from '../../apps/server/src/model/openai-model';
import { createScreenshotReader } from '../../apps/server/src/screenshots';
import { checkModel } from './check-model';

async function run(): Promise<boolean> {
  const settings = parseSettings(settingsSchema.omit({ DATABASE_URL: true }), readEnvironment());
  console.log(`Checking ${settings.MODEL_NAME} at ${new URL(settings.MODEL_BASE_URL).host}\n`);

  const findings = checkModel({
    model: createOpenAiModel(toModelOptions(settings)),
    reader: createScreenshotReader({ ...toReaderOptions(settings), worker: sourceWorker }),
    readerKind: settings.SCREENSHOT_READER,
    deadlineMs: settings.MODEL_DEADLINE_MS,
  });
  let isFit = true;
  for await (const { result, summary, notes } of findings) {
    console.log(`${result.toUpperCase().padEnd(9)}${summary}`);
    for (const note of notes) console.log(`${' '.repeat(11)}${note}`);
    isFit &&= result !== 'failed';
  }
  console.log(
    `\n${settings.MODEL_NAME} ${isFit ? 'passed' : 'is not fit for users as it is set up'}.`
  );
  return isFit;
}

const passed = await run().catch((error: Error) => console.error(error.message));
process.exit(passed ? 0 : 1);
