import type { Notifications } from '../../../src/device/Notifications';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createNotifications({ state }: PhoneSystem): Notifications {
  return {
    setLabels: notificationLabels => state.setState({ notificationLabels }),
    setSharingNotice: sharingNotice => state.setState({ sharingNotice }),
    setLockScreenMedicalId: lockScreenMedicalId => state.setState({ lockScreenMedicalId }),
  };
}
