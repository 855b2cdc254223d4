import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts ACTION_SENDTO for an encoded `uri`. */
  openComposer(uri: string): Promise<boolean>;
  shareText(title: string, text: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightComposer');
