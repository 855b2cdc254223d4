import { useAppCatalog } from '../../hooks/useAppCatalog';
import { findInstalledApp } from '../../services/apps/appList';
import type { AppSlot } from '../../storage/records/appSlot';

/** A stored slot with its app's current label and icon. */
export interface SlotApp extends AppSlot {
  iconUri: string | null;
  isUninstalled: boolean;
}

/** Uses the stored label until the scan ends, and while the app is unavailable. */
export function useSlotApp(slot: AppSlot): SlotApp {
  const app = useAppCatalog(state => findInstalledApp(state.appsByPackage, slot));
  const isUninstalled = useAppCatalog(state =>
    state.uninstalledPackages.includes(slot.packageName),
  );
  return { ...slot, label: app?.label ?? slot.label, iconUri: app?.iconUri ?? null, isUninstalled };
}
