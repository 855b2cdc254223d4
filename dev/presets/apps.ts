import type { AppArea, AppSlot } from '../../src/storage/records/appSlot';
import appGlyphs from '../artwork/appGlyphs.json';
import type { InstalledApp } from '../phone/PhoneConfig';
import { getMainActivityName } from '../phone/standIns/launcher';

/** For example, "Video Calls" is the package `com.example.videocalls`. */
export function createApp(label: string): InstalledApp {
  return { packageName: `com.example.${label.toLowerCase().replaceAll(' ', '')}`, label };
}

/** Fills `area` with `apps`, from index 0. */
export function createAppSlots(area: AppArea, apps: InstalledApp[]): AppSlot[] {
  return apps.map(({ packageName, label, activityName }, index) => ({
    id: `${area}-${index}`,
    area,
    index,
    packageName,
    activityName: activityName ?? getMainActivityName(packageName),
    label,
  }));
}

export const SAMPLE_APPS = Object.keys(appGlyphs).map(createApp);
