/** `phone` is CALL_PHONE with READ_PHONE_STATE. `location` is granted by either precision. */
export type PermissionName =
  | 'contacts'
  | 'phone'
  | 'sendSms'
  | 'receiveSms'
  | 'location'
  | 'backgroundLocation'
  | 'notifications'
  | 'camera';

/** `blocked`: Android no longer shows the dialog, so only its settings can grant the permission. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Resolves `granted` without a dialog if the permission is already held in full. */
  request(name: PermissionName): Promise<PermissionResult>;
}
