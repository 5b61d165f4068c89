import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { messageSchema } from '@wingline/contracts';
import { z } from 'zod';

export const LABELS_FILE = 'labels.json';

const labelSchema = z.object({
  file: z.string(),
  isChat: z.boolean(),
  /** The name in the header. Null when it shows none, and left out when it is not to be scored. */
  name: z.string().nullish(),
  /** `cutOff` marks a message that is partly hidden. */
  messages: z.array(messageSchema.extend({ cutOff: z.boolean().optional() })).default([]),
});
export type Label = z.infer<typeof labelSchema>;

export async function readLabels(folder: string): Promise<Label[]> {
  return z.array(labelSchema).parse(JSON.parse(await readFile(join(folder, LABELS_FILE), 'utf8')));
}
