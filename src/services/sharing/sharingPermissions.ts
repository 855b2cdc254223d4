import type { DeviceStatus } from '../../device/DeviceStatus';
import type { PermissionName } from '../../device/Permissions';
import {
  listEnabledFeatures,
  type IncomingSmsSupport,
  type SharingConfig,
  type SharingFeature,
} from './sharingConfig';

/** In request order: Android grants `backgroundLocation` only after `location`. */
const SHARING_PERMISSIONS = [
  'notifications',
  'sendSms',
  'receiveSms',
  'location',
  'backgroundLocation',
] as const satisfies PermissionName[];

export type SharingPermission = (typeof SHARING_PERMISSIONS)[number];

export function listFeaturePermissions(features: SharingFeature[]): SharingPermission[] {
  return SHARING_PERMISSIONS.filter(name =>
    name === 'receiveSms' ? features.includes('request') : features.length > 0,
  );
}

/** Returns the permissions that the enabled features need, whether granted or not. */
function listRequiredPermissions(
  config: SharingConfig,
  status: IncomingSmsSupport,
): SharingPermission[] {
  return listFeaturePermissions(listEnabledFeatures(config, status));
}

export function listMissingPermissions(
  config: SharingConfig,
  status: DeviceStatus,
): SharingPermission[] {
  return listRequiredPermissions(config, status).filter(name => !status.permissions[name]);
}
