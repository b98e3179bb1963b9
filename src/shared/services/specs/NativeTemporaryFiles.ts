import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Andante's own native module. Codegen makes its Java and Objective-C interfaces from this file. */
export interface Spec extends TurboModule {
  erase(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TemporaryFiles');
