import {
  messageSchema,
  PROFILE_APPS,
  type ProfileApp,
  type Scene,
  SCENES,
} from '@wingline/contracts';
import { z } from 'zod';

import { instant, listOf, orNull, text } from './fields';

const hintSchema = z.object({ note: z.string(), praise: z.boolean() });

export const practiceSchema = z.object({
  scene: z.enum(SCENES),
  turns: listOf(messageSchema.extend({ hint: hintSchema.optional() })),
  ideas: listOf(z.string()),
  pendingText: text,
  feedback: orNull(z.object({ worked: text, tryNext: text, example: text, tipId: text })),
  updatedAt: instant,
});
export type Practice = z.infer<typeof practiceSchema>;

const adviceSchema = z.object({
  fault: z.string().nullable(),
  reason: z.string(),
  rewrites: z.array(z.string()),
});

const entrySchema = z.object({
  id: z.string(),
  prompt: text,
  text,
  advice: orNull(adviceSchema),
  /** What a rewrite or an import replaced, for Undo. */
  before: z.object({ text, advice: orNull(adviceSchema) }).optional(),
});

const reviewSchema = z.object({
  first: z.string(),
  photoNotes: z.array(z.string()),
  wordsOnly: z.boolean(),
  facts: z.array(z.string()),
});

/** The user's own profile on one dating app. */
export const profileSchema = z.object({
  app: z.enum(PROFILE_APPS),
  entries: listOf(entrySchema),
  review: orNull(reviewSchema),
  pastedText: text,
  answers: listOf(text),
  updatedAt: instant,
});
export type Profile = z.infer<typeof profileSchema>;

const NEVER = new Date(0).toISOString();

export const blankPractice = (scene: Scene) => practiceSchema.parse({ scene, updatedAt: NEVER });
export const blankProfile = (app: ProfileApp) => profileSchema.parse({ app, updatedAt: NEVER });
