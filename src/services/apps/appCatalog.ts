import { createStore } from 'zustand/vanilla';
import type { LaunchableApp, PackageState } from '../../device/LauncherRole';
import type { ReadonlyStore } from '../../storage/store';
import type { ServiceContext } from '../ServiceContext';
import { groupByPackage, normalizeLabel, type AppIdentity, type AppsByPackage } from './appList';

export interface AppCatalogState {
  scanStatus: 'pending' | 'succeeded' | 'failed';
  /** The result of the last successful scan, unsorted. */
  apps: LaunchableApp[];
  /** Until a scan succeeds, it holds only the dock's apps. */
  appsByPackage: AppsByPackage;
  /** Confirmed by the package manager: absence from a scan alone does not mean uninstalled. */
  uninstalledPackages: string[];
}

export type LaunchOutcome = 'launched' | 'failed' | Exclude<PackageState, 'available'>;

export interface AppCatalog extends ReadonlyStore<AppCatalogState> {
  /** Runs the first scan and then follows changes. Later calls do nothing. */
  start(): void;
  /** Never rejects: a failure sets `scanStatus`. */
  rescan(): Promise<void>;
  /** Queries the package manager, and updates `uninstalledPackages`. Never rejects. */
  checkPackage(packageName: string): Promise<PackageState>;
  launchApp(app: AppIdentity): Promise<LaunchOutcome>;
}

/** The installed apps. It does nothing until `start`, because background jobs create it too. */
export function createAppCatalog({ device, store, deviceStatus }: ServiceContext): AppCatalog {
  const { launcher } = device;
  const state = createStore<AppCatalogState>(() => ({
    scanStatus: 'pending',
    apps: [],
    appsByPackage: new Map(),
    uninstalledPackages: [],
  }));
  let isStarted = false;
  let isScanning = false;
  let isStale = false;

  async function checkPackage(packageName: string): Promise<PackageState> {
    const packageState = await launcher
      .getPackageState(packageName)
      .catch((): PackageState => 'unavailable');
    const otherPackages = state.getState().uninstalledPackages.filter(name => name !== packageName);
    state.setState({
      uninstalledPackages:
        packageState === 'uninstalled' ? [...otherPackages, packageName] : otherPackages,
    });
    return packageState;
  }

  function checkMissingPackages(): void {
    const { scanStatus, appsByPackage } = state.getState();
    if (scanStatus !== 'pending') {
      store
        .getData()
        .appSlots.filter(slot => !appsByPackage.has(slot.packageName))
        .forEach(slot => checkPackage(slot.packageName));
    }
  }

  function publishApps(apps: LaunchableApp[]): void {
    const appsByPackage = groupByPackage(apps);
    state.setState(({ uninstalledPackages }) => ({
      scanStatus: 'succeeded',
      apps,
      appsByPackage,
      uninstalledPackages: uninstalledPackages.filter(name => !appsByPackage.has(name)),
    }));
  }

  async function rescan(): Promise<void> {
    isStale = true;
    if (isScanning) {
      return;
    }
    isScanning = true;
    // Any number of changes during one scan cause one more scan.
    while (isStale) {
      isStale = false;
      try {
        publishApps((await launcher.listApps()).map(normalizeLabel));
      } catch {
        state.setState({ scanStatus: 'failed' });
      }
      checkMissingPackages();
    }
    isScanning = false;
  }

  /** A full scan loads the label of every app, which is too slow for Home's icons. Never rejects. */
  async function preloadDockApps(): Promise<void> {
    const dockSlots = store.getData().appSlots.filter(slot => slot.area === 'home');
    const packageNames = dockSlots.map(slot => slot.packageName);
    const apps = await launcher.listPackageApps(packageNames).catch(() => []);
    if (state.getState().appsByPackage.size === 0) {
      state.setState({ appsByPackage: groupByPackage(apps.map(normalizeLabel)) });
    }
  }

  /** In the background the scan is deferred, so that a night of app updates costs one scan. */
  function invalidateApps(): void {
    isStale = true;
    if (device.window.isForeground()) {
      rescan();
    }
  }

  function start(): void {
    if (isStarted) {
      return;
    }
    isStarted = true;
    launcher.onAppsChange(invalidateApps);
    deviceStatus.subscribe((status, previous) => {
      // Labels are in the phone's language.
      if (status.locale !== previous.locale) {
        invalidateApps();
      }
    });
    device.window.onForegroundChange(isForeground => {
      if (isForeground && (isStale || state.getState().scanStatus === 'failed')) {
        rescan();
      }
    });
    store.subscribe(({ data }, previous) => {
      // A restored backup can name packages that this phone lacks.
      if (data.appSlots !== previous.data.appSlots) {
        checkMissingPackages();
      }
    });
    preloadDockApps();
    rescan();
  }

  async function launchApp({ packageName, activityName }: AppIdentity): Promise<LaunchOutcome> {
    if (await launcher.launchApp(packageName, activityName).catch(() => false)) {
      return 'launched';
    }
    const packageState = await checkPackage(packageName);
    return packageState === 'available' ? 'failed' : packageState;
  }

  return { ...state, start, rescan, checkPackage, launchApp };
}
