import { parseSettings, toModelOptions, toReaderOptions } from '../src/config';
import { readEnvironment } from '../src/environment';
import { runUntilSignalled } from '../src/lifecycle';
import { createLogger } from '../src/logger';
import { devSettingsSchema, startStandInServer } from './stand-in-server';

const CANNED = 'STAND-IN, canned suggestions. Set MODEL_BASE_URL and MODEL_NAME for real ones.';
const IN_MEMORY = 'STAND-IN, counts in memory. Set DATABASE_URL for PostgreSQL.';

await runUntilSignalled(async () => {
  // OCR reads a screenshot for real even while the suggestions are canned.
  const environment = { SCREENSHOT_READER: 'ocr', ...readEnvironment() };
  const settings = parseSettings(devSettingsSchema, environment);
  const { MODEL_BASE_URL, MODEL_NAME } = settings;
  const model =
    MODEL_BASE_URL && MODEL_NAME
      ? toModelOptions({ ...settings, MODEL_BASE_URL, MODEL_NAME })
      : undefined;

  const server = await startStandInServer({
    port: settings.PORT,
    model,
    reader: toReaderOptions(settings),
    settings,
    logger: createLogger(settings.LOG_LEVEL),
  });

  console.log(`Wingline's dev API is at ${server.url}
  Model:       ${model?.name ?? CANNED}
  Database:    ${settings.DATABASE_URL ? 'PostgreSQL' : IN_MEMORY}
  Screenshots: read by ${settings.SCREENSHOT_READER === 'ocr' ? 'OCR' : 'the model'}`);

  return () => server.close();
});
