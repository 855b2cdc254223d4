import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setAlarm(triggerAtMs: number | null): void;
  /** Starts a headless task of type `job`, which holds the foreground service until it ends. */
  startJobTask(jobId: number, kind: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightBackground');
