import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Native, because the system takes its snapshot before JavaScript can draw a cover. */
  setPreviewHidden(hidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppSwitcher');
