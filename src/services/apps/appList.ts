import type { LaunchableApp } from '../../device/LauncherRole';

/** The fields that an installed app and a stored slot share. */
export type AppIdentity = Omit<LaunchableApp, 'iconUri'>;

export type AppsByPackage = ReadonlyMap<string, LaunchableApp[]>;

export function getAppKey({ packageName, activityName }: AppIdentity): string {
  return `${packageName}/${activityName}`;
}

/** Labels come from other apps, and can be blank, padded or contain line breaks. */
export function normalizeLabel(app: LaunchableApp): LaunchableApp {
  return { ...app, label: app.label.replace(/\s+/g, ' ').trim() || app.packageName };
}

export function groupByPackage(apps: LaunchableApp[]): AppsByPackage {
  const groups = new Map<string, LaunchableApp[]>();
  for (const app of apps) {
    groups.set(app.packageName, [...(groups.get(app.packageName) ?? []), app]);
  }
  return groups;
}

/** An update can rename an activity, so this has the same fallback as `LauncherRole.launchApp`. */
export function findInstalledApp(
  appsByPackage: AppsByPackage,
  { packageName, activityName }: AppIdentity,
): LaunchableApp | undefined {
  const activities = appsByPackage.get(packageName) ?? [];
  return activities.find(app => app.activityName === activityName) ?? activities[0];
}

export function sortByLabel(apps: LaunchableApp[], locale: string): LaunchableApp[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...apps].sort((first, second) => collator.compare(first.label, second.label));
}

export function findDuplicateLabels(apps: LaunchableApp[]): Set<string> {
  const seenLabels = new Set<string>();
  const duplicateLabels = new Set<string>();
  for (const { label } of apps) {
    if (seenLabels.has(label)) {
      duplicateLabels.add(label);
    }
    seenLabels.add(label);
  }
  return duplicateLabels;
}
