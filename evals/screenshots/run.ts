import { join } from 'node:path';

import { readLabels } from './labels';
import { configuredReader } from './readers';
import { problemsOf, summarise, type Result } from './report';
import { isAttachment, scoreReading } from './score';
import { asUploaded } from './upload';

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run eval:screenshots -- DIR (see docs/SCREENSHOTS.md)');
  process.exit(2);
}

const labels = await readLabels(folder);
const labelsAttachments = labels.some(label => label.messages.some(isAttachment));
const reader = configuredReader();
const results: Result[] = [];
for (const label of labels) {
  const images = await asUploaded(join(folder, label.file));
  const [startedAt, cpuBefore] = [performance.now(), process.cpuUsage()];
  let failure: string | undefined;
  const transcript = await reader.read(images).catch((error: Error) => {
    failure = error.message;
    return { messages: [] };
  });
  const { user, system } = process.cpuUsage(cpuBefore);
  const timing = { wallMs: performance.now() - startedAt, cpuMs: (user + system) / 1000 };
  const messages = transcript.messages.filter(row => labelsAttachments || !isAttachment(row));
  const score = scoreReading(label, { ...transcript, messages });
  score.rightOnChatOrNot &&= !failure;
  const result = { file: label.file, failure, ...timing, ...score };
  results.push(result);
  for (const problem of problemsOf(result)) console.log(problem);
}
await reader.close();

console.log(`\nThe ${reader.kind} reader on ${results.length} images`);
console.table(summarise(results, process.resourceUsage().maxRSS / 1024));
