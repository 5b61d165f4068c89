import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Asks for whatever unlocks the phone, and resolves with an `UnlockResult`. One call at a time. */
  confirmOwner(title: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenLock');
