import { randomUUID } from 'node:crypto';

import { fitChat } from '@wingline/contracts';

import { sourceWorker } from '../../apps/server/dev/source-worker';
import {
  parseSettings,
  settingsSchema,
  toModelOptions,
  toReaderOptions,
} from '../../apps/server/src/config';
import { readEnvironment } from '../../apps/server/src/environment';
import { createGenerator } from '../../apps/server/src/generation';
import { createOpenAiModel } from '../../apps/server/src/model/openai-model';
import { createScreenshotReader } from '../../apps/server/src/screenshots';
import type { Transcript } from './score';

// Far past the server's deadline: a slow model's time is reported, not counted as misreading.
const MODEL_DEADLINE_MS = 300_000;

/** The reader that SCREENSHOT_READER names. Unset, it is `model` when a model is set, else `ocr`. */
export function configuredReader() {
  const environment = readEnvironment();
  const settings = parseSettings(
    settingsSchema.pick({ SCREENSHOT_READER: true, OCR_LANGUAGES: true, OCR_LANGUAGE_DIR: true }),
    {
      SCREENSHOT_READER: environment.MODEL_BASE_URL ? 'model' : 'ocr',
      ...environment,
    }
  );
  const kind = settings.SCREENSHOT_READER;
  const reader = createScreenshotReader({ ...toReaderOptions(settings), worker: sourceWorker });
  const { signal } = new AbortController();

  async function withOcr(images: Buffer[]): Promise<Transcript> {
    const reading = await reader.read(images, 'chat', signal);
    return {
      ...reading,
      messages: reading.found === 'chat' ? fitChat(reading.messages).messages : [],
    };
  }

  function withModel() {
    const options = toModelOptions(
      parseSettings(settingsSchema.omit({ DATABASE_URL: true }), environment)
    );
    const generate = createGenerator({
      model: createOpenAiModel(options),
      reader,
      deadlineMs: MODEL_DEADLINE_MS,
    });
    const request = { installId: randomUUID(), kind: 'reply', tone: 'confident' } as const;
    return async (images: Buffer[]): Promise<Transcript> => {
      const { messages, match } = await generate({ request, images, signal });
      return { messages: messages ?? [], name: match?.name ?? undefined };
    };
  }

  return { kind, read: kind === 'ocr' ? withOcr : withModel(), close: () => reader.close() };
}
