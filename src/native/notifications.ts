import type { Notifications } from '../device/Notifications';
import NativeNotifications from './specs/NativeNotifications';

function serializeContent(content: object | null): string | null {
  return content === null ? null : JSON.stringify(content);
}

export function createNotifications(): Notifications {
  return {
    setLabels: labels => NativeNotifications.setLabels(JSON.stringify(labels)),
    setSharingNotice: content => NativeNotifications.setSharingNotice(serializeContent(content)),
    setLockScreenMedicalId: content =>
      NativeNotifications.setLockScreenMedicalId(serializeContent(content)),
  };
}
