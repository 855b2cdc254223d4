import type { LaunchableApp, LauncherRole } from '../../../src/device/LauncherRole';
import { drawAppIcon } from '../../artwork/appIcons';
import type { PhoneConfig } from '../PhoneConfig';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

const OWN_PACKAGE_NAME = 'app.porchlight';

export function getMainActivityName(packageName: string): string {
  return `${packageName}.MainActivity`;
}

export function listLaunchableApps({ apps, unavailablePackages }: PhoneConfig): LaunchableApp[] {
  return apps
    .filter(app => app.packageName !== OWN_PACKAGE_NAME)
    .filter(app => !unavailablePackages.includes(app.packageName))
    .map(app => ({
      activityName: getMainActivityName(app.packageName),
      iconUri: drawAppIcon(app.label),
      ...app,
    }));
}

export function createLauncherRole(system: PhoneSystem, process: AppProcess): LauncherRole {
  const { state, surfaces, appendLog } = system;

  function applyHomeChoice(isDefaultHome: boolean | null): void {
    if (isDefaultHome !== null) {
      state.setState({ isDefaultHome });
    }
  }

  return {
    isDefaultHome: async () => state.getState().isDefaultHome,
    async requestDefaultHome() {
      if (!state.getState().isDefaultHome) {
        await surfaces.showPrompt({ kind: 'homeRole' }, applyHomeChoice);
      }
      return state.getState().isDefaultHome;
    },
    async openHomeChooser() {
      if (state.getState().missingSystemApps.includes('homeChooser')) {
        return false;
      }
      await surfaces.showPrompt({ kind: 'homeChooser' }, applyHomeChoice);
      return true;
    },
    async openStandardHome() {
      if (state.getState().missingSystemApps.includes('standardHome')) {
        return false;
      }
      appendLog({ kind: 'launch', to: 'standardHome', outcome: 'opened' });
      surfaces.showSurface({ kind: 'standardHome' });
      return true;
    },
    async requestReturnShortcut(label) {
      const { isDefaultHome, canPinShortcuts } = state.getState();
      if (isDefaultHome || !canPinShortcuts) {
        return false;
      }
      // Android reports that the request was made, and does not wait for the answer.
      surfaces.showPrompt({ kind: 'pinShortcut', label }, isAccepted => {
        if (isAccepted) {
          state.setState({ pinnedShortcutLabel: label });
        }
      });
      return true;
    },
    async listApps() {
      if (state.getState().isAppScanFailing) {
        throw new Error('listApps failed because isAppScanFailing is set');
      }
      return listLaunchableApps(state.getState());
    },
    listPackageApps: async packageNames =>
      listLaunchableApps(state.getState()).filter(app => packageNames.includes(app.packageName)),
    async getPackageState(packageName) {
      const { apps, unavailablePackages } = state.getState();
      if (!apps.some(app => app.packageName === packageName)) {
        return 'uninstalled';
      }
      return unavailablePackages.includes(packageName) ? 'unavailable' : 'available';
    },
    async launchApp(packageName, requestedActivityName) {
      const activities = listLaunchableApps(state.getState()).filter(
        app => app.packageName === packageName,
      );
      const activity =
        activities.find(app => app.activityName === requestedActivityName) ?? activities[0];
      if (activity === undefined) {
        appendLog({ kind: 'launch', to: packageName, outcome: 'failed' });
        return false;
      }
      const { activityName, label } = activity;
      appendLog({ kind: 'launch', to: packageName, body: activityName, outcome: 'opened' });
      surfaces.showSurface({ kind: 'app', packageName, activityName, label });
      return true;
    },
    onAppsChange: process.appsChange.subscribe,
    onHomeIntent: process.homeIntent.subscribe,
  };
}
