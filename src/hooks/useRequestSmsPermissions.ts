import { useRequestPermission } from './useRequestPermission';
import { useServices } from './useServices';

/** Sending and receiving share one dialog, but Android grants each only when it is requested. */
export function useRequestSmsPermissions(): () => Promise<void> {
  const { deviceStatus } = useServices();
  const requestPermission = useRequestPermission();
  return async () => {
    if ((await requestPermission('sendSms')) && deviceStatus.getState().supportsIncomingSms) {
      await requestPermission('receiveSms');
    }
  };
}
