import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  generateSalt(): Promise<string>;
  deriveKey(
    password: string,
    algorithm: string,
    iterationCount: number,
    saltBase64: string,
  ): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightKeyDerivation');
