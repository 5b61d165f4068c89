import { createGenerator, type GeneratorOptions } from '../../apps/server/src/generation';
import type { ProbedModel } from '../../apps/server/src/model/openai-model';
import { toServiceError } from '../../apps/server/src/service-error';
import { checkScreenshot } from './screenshot';
import { explain, type Finding } from './trial';
import { judgeChats, reportSpeed, reportVerdicts } from './verdicts';

interface CheckOptions extends GeneratorOptions {
  model: ProbedModel;
  readerKind: 'model' | 'ocr';
}

async function checkConnection(model: ProbedModel): Promise<Finding> {
  try {
    const { fields, thinks } = await model.learnDialect();
    const notes = fields.map(({ label }) => `Takes ${label}`);
    if (thinks) notes.push('May think before it answers, so its token cap has room for that.');
    return { result: 'ok', summary: 'Connects.', notes };
  } catch (error) {
    return {
      result: 'failed',
      summary: 'Does not connect.',
      notes: [explain(toServiceError(error))],
    };
  }
}

async function checkImageCap(model: ProbedModel): Promise<Finding> {
  try {
    return {
      result: 'ok',
      summary: `Images in one request: ${await model.learnImageCap()}.`,
      notes: [],
    };
  } catch (error) {
    return {
      result: 'warning',
      summary: 'Images in one request: unknown.',
      notes: [explain(toServiceError(error))],
    };
  }
}

/** Gives each finding as it is made. A model is unfit if any has failed. */
export async function* checkModel({
  readerKind,
  ...options
}: CheckOptions): AsyncGenerator<Finding> {
  const connection = await checkConnection(options.model);
  yield connection;
  if (connection.result === 'failed') return;

  const generate = createGenerator(options);
  const judged = await judgeChats(generate);
  yield reportVerdicts(judged);
  yield reportSpeed(judged);

  const screenshot = await checkScreenshot(generate, readerKind);
  yield screenshot;
  if (readerKind === 'model' && screenshot.result !== 'failed') yield checkImageCap(options.model);
}
