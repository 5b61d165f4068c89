import type { Message } from '@wingline/contracts';

export type ScreenshotSubject = 'chat' | 'profile';

export type Reading =
  /** Joined across the images. The caps come later, so that safety checks see all of it. */
  | { found: 'chat'; messages: Message[] }
  | { found: 'profile'; text: string }
  | { found: 'nothing' }
  /** Clean JPEGs for the model to read in the call that also writes the suggestions. */
  | { found: 'images'; images: Buffer[] };

export interface ScreenshotReader {
  read(images: Buffer[], subject: ScreenshotSubject, signal: AbortSignal): Promise<Reading>;
  close(): Promise<void>;
}
