import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PhoneTypeLabels = { mobile: string; home: string; work: string };

export interface Spec extends TurboModule {
  /** Resolves the labels in the system language, as react-native-contacts reports them. */
  getPhoneTypeLabels(): Promise<PhoneTypeLabels>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightAddressBook');
