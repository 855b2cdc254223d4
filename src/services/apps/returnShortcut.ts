import { SECOND_MS } from '../../constants/time';
import type { Device } from '../../device/Device';
import type { SetupSession } from '../pin/setupSession';

/** Some launchers pin a shortcut without showing a dialog. */
const DIALOG_OPEN_TIMEOUT_MS = 3 * SECOND_MS;

/** Resolves when the app resumes, or at the timeout if nothing has covered it. */
function waitForDialogClose({ window, clock }: Device): Promise<void> {
  return new Promise(resolve => {
    const cancelTimer = clock.startTimer(DIALOG_OPEN_TIMEOUT_MS, resolveIfForeground);
    const removeListener = window.onForegroundChange(resolveIfForeground);

    function resolveIfForeground(): void {
      if (window.isForeground()) {
        cancelTimer();
        removeListener();
        resolve();
      }
    }
  });
}

/** Resolves `false` if the default launcher cannot pin a shortcut. */
export function requestReturnShortcut(
  device: Device,
  setupSession: SetupSession,
  label: string,
): Promise<boolean> {
  // Android answers the request before its dialog opens, so the session waits for the dialog itself.
  setupSession.runWithSystemUi(() => waitForDialogClose(device));
  return device.launcher.requestReturnShortcut(label).catch(() => false);
}
