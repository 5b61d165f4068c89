import type { ReadMessage } from '@wingline/contracts';

export type ScreenshotSubject = 'chat' | 'profile';

export type Reading =
  /** Joined across the images. The caps come later, so that safety checks see all of it. */
  | { found: 'chat'; messages: ReadMessage[]; name?: string; unreadScript?: boolean }
  | { found: 'profile'; text: string; name?: string }
  | { found: 'nothing'; unreadScript?: boolean }
  /** Clean JPEGs for the model to read in the call that also writes the suggestions. */
  | { found: 'images'; images: Buffer[] };

export interface ScreenshotReader {
  read(images: Buffer[], subject: ScreenshotSubject, signal: AbortSignal): Promise<Reading>;
  close(): Promise<void>;
}
