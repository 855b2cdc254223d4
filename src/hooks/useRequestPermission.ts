import { useCallback } from 'react';
import type { PermissionName } from '../device/Permissions';
import { useServices } from './useServices';
import { useShowSettingsGuide } from './useShowSettingsGuide';

/**
 * Returns a function that requests a permission, shows its settings guide if Android no longer
 * asks, and then resolves whether the permission is granted.
 */
export function useRequestPermission(): (name: PermissionName) => Promise<boolean> {
  const { device, deviceStatus, setupSession } = useServices();
  const showSettingsGuide = useShowSettingsGuide();
  return useCallback(
    async name => {
      const result = await setupSession.runWithSystemUi(() => device.permissions.request(name));
      await deviceStatus.refresh();
      if (result === 'blocked') {
        await showSettingsGuide(name);
      }
      return deviceStatus.getState().permissions[name];
    },
    [device, deviceStatus, setupSession, showSettingsGuide],
  );
}
