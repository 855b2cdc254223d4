import { PermissionsAndroid, type Permission } from 'react-native';
import type { PermissionName, PermissionResult, Permissions } from '../device/Permissions';
import { getApiLevel } from './apiLevel';
import NativeNotifications from './specs/NativeNotifications';

const MANIFEST_PERMISSIONS: Record<PermissionName, Permission[]> = {
  contacts: ['android.permission.READ_CONTACTS'],
  phone: ['android.permission.CALL_PHONE', 'android.permission.READ_PHONE_STATE'],
  sendSms: ['android.permission.SEND_SMS'],
  receiveSms: ['android.permission.RECEIVE_SMS'],
  location: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ],
  backgroundLocation: ['android.permission.ACCESS_BACKGROUND_LOCATION'],
  notifications: ['android.permission.POST_NOTIFICATIONS'],
  camera: ['android.permission.CAMERA'],
};

/** Below these levels the permission does not exist, and Android reports it as denied. */
const MIN_API_LEVELS: Partial<Record<PermissionName, number>> = {
  backgroundLocation: 29,
  notifications: 33,
};

function listRuntimePermissions(name: PermissionName): Permission[] {
  return getApiLevel() >= (MIN_API_LEVELS[name] ?? 0) ? MANIFEST_PERMISSIONS[name] : [];
}

export async function isPermissionGranted(name: PermissionName): Promise<boolean> {
  if (name === 'notifications') {
    return NativeNotifications.isSharingNoticeAllowed();
  }
  if (name === 'backgroundLocation' && !(await isPermissionGranted('location'))) {
    return false;
  }
  const grants = await Promise.all(
    listRuntimePermissions(name).map(permission => PermissionsAndroid.check(permission)),
  );
  return name === 'location' ? grants.some(Boolean) : grants.every(Boolean);
}

/** A permission that cannot be read counts as granted, so that an SOS still attempts to use it. */
export async function getPermissionGrants(): Promise<Record<PermissionName, boolean>> {
  const names = Object.keys(MANIFEST_PERMISSIONS) as PermissionName[];
  const entries = await Promise.all(
    names.map(async name => [name, await isPermissionGranted(name).catch(() => true)]),
  );
  return Object.fromEntries(entries);
}

async function requestPermission(name: PermissionName): Promise<PermissionResult> {
  // Android ignores a background request until foreground location is granted.
  if (name === 'backgroundLocation' && !(await isPermissionGranted('location'))) {
    const foregroundResult = await requestPermission('location');
    if (foregroundResult !== 'granted') {
      return foregroundResult;
    }
  }
  const statuses = await PermissionsAndroid.requestMultiple(listRuntimePermissions(name));
  if (await isPermissionGranted(name)) {
    return 'granted';
  }
  // Android reports a dismissed first dialog like a permanent denial. Settings can grant either.
  return Object.values(statuses).includes('denied') ? 'denied' : 'blocked';
}

export function createPermissions(): Permissions {
  // `requestMultiple` rejects if there is no activity to show the dialog.
  return { request: name => requestPermission(name).catch(() => 'denied') };
}
