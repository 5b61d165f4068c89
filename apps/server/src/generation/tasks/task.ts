import type { CoachTip } from '@wingline/contracts';

import type { ScreenshotSubject } from '../../screenshots/reader';

type Schema = Record<string, unknown>;

export const TEXT: Schema = { type: 'string' };
export const oneOf = (values: readonly string[]): Schema => ({ type: 'string', enum: values });
export const listOf = (items: Schema): Schema => ({ type: 'array', items });

// Strict mode wants every field required and no others allowed.
export const object = (properties: Record<string, Schema>): Schema => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

/** Keys of the model's answer, each with its JSON Schema and what the model is told to put there. */
export type Keys = Record<string, [schema: Schema, meaning: string]>;

type Absent = false | null | undefined;

/** Our own words, or a label and people's texts. A label with no text is left out. */
export type Line = string | [label: string, ...texts: (string | Absent)[]] | Absent;

/** Everything that differs from one kind of request to another. */
export interface Task {
  /** Holds nothing of the request, so that a model server can cache it. */
  instructions: string;
  input: Line[];
  /** What a suggestion is, where it is not a message for the user to send. */
  suggests?: string;
  /** Keys that are written before and after the suggestions. */
  before?: Keys;
  after?: Keys;
  /** Whether the verdict may be a caution about the match. */
  warns?: boolean;
  translates?: boolean;
  reads?: { subject: ScreenshotSubject; shows: string; how: string; transcribes: boolean };
  tip: CoachTip;
  answerTokens?: number;
}
