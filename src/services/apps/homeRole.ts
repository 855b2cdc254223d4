import type { LauncherRole } from '../../device/LauncherRole';
import type { ServiceContext } from '../ServiceContext';
import { updateSettings } from '../settingsUpdates';

async function recordHeldRole({ device, store }: ServiceContext): Promise<void> {
  const { isLoaded, data } = store.getState();
  if (!isLoaded || data.settings.expectsDefaultHome) {
    return;
  }
  if (await device.launcher.isDefaultHome().catch(() => false)) {
    await store.apply(updateSettings({ expectsDefaultHome: true }));
  }
}

/** Sets `expectsDefaultHome` whenever the role is held, including a grant in Android's settings. */
export function startHomeRoleTracking(context: ServiceContext): void {
  if (context.deviceStatus.getState().isDefaultHome) {
    recordHeldRole(context);
  }
  context.device.window.onForegroundChange(isForeground => {
    if (isForeground) {
      recordHeldRole(context);
    }
  });
}

/** Resolves whether the role is held afterwards. Rejects if Android cannot show the request. */
export async function requestHomeRole(context: ServiceContext): Promise<boolean> {
  await context.device.launcher.requestDefaultHome();
  await recordHeldRole(context);
  return (await context.deviceStatus.refresh()).isDefaultHome;
}

/**
 * Opens the system's home chooser, and resolves `false` if there is none. `expectsDefaultHome` is
 * cleared first, because our activity may never resume. If it resumes with the role, tracking
 * sets it again.
 */
export async function releaseHomeRole(context: ServiceContext): Promise<boolean> {
  await context.store.apply(updateSettings({ expectsDefaultHome: false }));
  const isOpened = await context.device.launcher.openHomeChooser().catch(() => false);
  if (!isOpened) {
    await recordHeldRole(context);
  }
  return isOpened;
}

/** Opens the standard launcher, or else the home chooser. Resolves `false` if neither opens. */
export async function switchToStandardHome(launcher: LauncherRole): Promise<boolean> {
  const isOpened = await launcher.openStandardHome().catch(() => false);
  return isOpened || launcher.openHomeChooser().catch(() => false);
}
