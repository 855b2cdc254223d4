import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getBootCount(): number;
  getElapsedRealtimeMs(): number;
  getUtcOffsetMs(epochMs: number): number;
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  /** Emits the `timerId` of an expired timer. */
  readonly onTimer: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightClock');
