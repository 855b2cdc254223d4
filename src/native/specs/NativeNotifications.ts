import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Values are the JSON of the types in `device/Notifications`, which Kotlin persists verbatim. */
export interface Spec extends TurboModule {
  setLabels(labelsJson: string): void;
  setSharingNotice(contentJson: string | null): void;
  setLockScreenMedicalId(contentJson: string | null): void;
  /** Resolves `false` if the app's notifications or the sharing channel are blocked. */
  isSharingNoticeAllowed(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightNotifications');
