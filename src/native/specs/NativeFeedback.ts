import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  vibrate(durationMs: number): void;
  speak(text: string, locale: string): void;
  stopSpeaking(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightFeedback');
