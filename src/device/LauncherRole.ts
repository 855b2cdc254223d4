import type { Unsubscribe } from './Unsubscribe';

/** One launcher activity. A package can have several. */
export interface LaunchableApp {
  packageName: string;
  activityName: string;
  label: string;
  /** URI of the cached icon file, or `null` if the icon could not be rendered. */
  iconUri: string | null;
}

/** `unavailable`: installed, but updating, disabled, archived or on unmounted storage. */
export type PackageState = 'available' | 'unavailable' | 'uninstalled';

export interface LauncherRole {
  isDefaultHome(): Promise<boolean>;
  /** Shows the role dialog or the home settings, and resolves `isDefaultHome` on return. */
  requestDefaultHome(): Promise<boolean>;
  /** Opens the system's home app chooser. Resolves `false` if the phone has none. */
  openHomeChooser(): Promise<boolean>;
  /** Starts the standard launcher without changing the role. Resolves `false` if there is none. */
  openStandardHome(): Promise<boolean>;
  /** Asks the default launcher to pin our shortcut. Resolves `false` if it cannot pin. */
  requestReturnShortcut(label: string): Promise<boolean>;
  /** Lists the launcher activities of other packages, unsorted. Rejects if the scan fails. */
  listApps(): Promise<LaunchableApp[]>;
  /** Like `listApps`, for `packageNames` only, and so much faster. */
  listPackageApps(packageNames: string[]): Promise<LaunchableApp[]>;
  getPackageState(packageName: string): Promise<PackageState>;
  /** Falls back to the package's first activity if `activityName` is gone. `false` on failure. */
  launchApp(packageName: string, activityName: string): Promise<boolean>;
  onAppsChange(handler: () => void): Unsubscribe;
  /** Fires for the Home key while we are the default, and for our icon, shortcut and notices. */
  onHomeIntent(handler: () => void): Unsubscribe;
}
