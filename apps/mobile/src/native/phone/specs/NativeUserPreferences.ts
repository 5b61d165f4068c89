import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Native, because on iOS `Intl` reports the language that the app is shown in: English. */
  getLanguage(): string;
  /** Keeps `system`, `dark` or `light`, to be applied at launch before any JavaScript runs. */
  rememberAppearance(appearance: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UserPreferences');
