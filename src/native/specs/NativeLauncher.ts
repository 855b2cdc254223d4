import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeApp = {
  packageName: string;
  activityName: string;
  label: string;
  iconUri: string | null;
};

export interface Spec extends TurboModule {
  isDefaultHome(): Promise<boolean>;
  /** Resolves `true` when our activity resumes, or `false` immediately below API 29. */
  showHomeRoleDialog(): Promise<boolean>;
  /** Resolves `true` when our activity resumes, or `false` immediately if the page is missing. */
  openHomeSettings(): Promise<boolean>;
  openStandardHome(): Promise<boolean>;
  requestReturnShortcut(label: string): Promise<boolean>;
  listApps(): Promise<NativeApp[]>;
  listPackageApps(packageNames: string[]): Promise<NativeApp[]>;
  getPackageState(packageName: string): Promise<'available' | 'unavailable' | 'uninstalled'>;
  launchApp(packageName: string, activityName: string): Promise<boolean>;
  readonly onAppsChange: CodegenTypes.EventEmitter<void>;
  readonly onHomeIntent: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightLauncher');
