import { SECOND_MS } from '../constants/time';
import type { Clock } from '../device/Clock';
import type { LauncherRole } from '../device/LauncherRole';
import NativeLauncher from './specs/NativeLauncher';
import { toUnsubscribe } from './subscriptions';

/** After repeated refusals Android cancels the role dialog unseen, faster than a person can. */
const MIN_DIALOG_DURATION_MS = SECOND_MS;

export function createLauncherRole(clock: Clock): LauncherRole {
  async function requestDefaultHome(): Promise<boolean> {
    const startMs = clock.getUptime().elapsedMs;
    const isDialogSupported = await NativeLauncher.showHomeRoleDialog();
    const durationMs = clock.getUptime().elapsedMs - startMs;
    const wasDialogShown = isDialogSupported && durationMs >= MIN_DIALOG_DURATION_MS;
    if (!wasDialogShown && !(await NativeLauncher.isDefaultHome())) {
      await NativeLauncher.openHomeSettings();
    }
    return NativeLauncher.isDefaultHome();
  }

  return {
    isDefaultHome: () => NativeLauncher.isDefaultHome(),
    requestDefaultHome,
    openHomeChooser: () => NativeLauncher.openHomeSettings(),
    openStandardHome: () => NativeLauncher.openStandardHome(),
    requestReturnShortcut: label => NativeLauncher.requestReturnShortcut(label),
    listApps: () => NativeLauncher.listApps(),
    listPackageApps: packageNames => NativeLauncher.listPackageApps(packageNames),
    getPackageState: packageName => NativeLauncher.getPackageState(packageName),
    launchApp: (packageName, activityName) => NativeLauncher.launchApp(packageName, activityName),
    onAppsChange: handler => toUnsubscribe(NativeLauncher.onAppsChange(handler)),
    onHomeIntent: handler => toUnsubscribe(NativeLauncher.onHomeIntent(handler)),
  };
}
