import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeFix = { lat: number; lng: number; accuracyM: number; ageMs: number };

export type FixEvent = { requestId: number; fix: NativeFix };

export interface Spec extends TurboModule {
  /** Resolves `none` if location is off or its permission is denied. */
  getAccessLevel(): Promise<'precise' | 'approximate' | 'none'>;
  /** Listens to every enabled provider, for `durationMs` at most. */
  startUpdates(requestId: number, durationMs: number): void;
  stopUpdates(requestId: number): void;
  /** Resolves at most one fix for each provider. */
  getLastKnownFixes(): Promise<NativeFix[]>;
  readonly onFix: CodegenTypes.EventEmitter<FixEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightLocation');
