import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type SharedFile = {
  /** `content:` on Android. `data:` on iOS, so that nothing is on disk while a share waits. */
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
  /** The system vouches that the sender could read this file itself, and passed that right on. */
  granted: boolean;
};

export type IncomingShare = {
  /** Set, alone, when a `wingline:` link was opened. */
  link?: string;
  text?: string | null;
  files?: SharedFile[];
};

export interface Spec extends TurboModule {
  /** Waits for the oldest share not yet taken, from the share sheet, a shortcut or a link. */
  takeNext(): Promise<IncomingShare>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IncomingShares');
