import type { PhoneSetup } from '../../dev/presets/createInitialState';
import type { Device } from '../../src/device/Device';
import type { Services } from '../../src/services/createServices';
import { startPhone } from '../support/startPhone';

/** A phone whose processes run no services, and only register the two background handlers. */
export async function startBarePhone(setup?: PhoneSetup) {
  const handleWake = jest.fn(async () => {});
  const handleIncoming = jest.fn(async () => {});

  async function startProcess(device: Device) {
    device.background.onWake(handleWake);
    device.sms.onIncoming(handleIncoming);
    return {} as Services;
  }

  const phone = await startPhone(setup, { startProcess });
  return { phone, device: phone.getDevice(), handleWake, handleIncoming };
}

/** Returns a mock that receives the value or error of `promise` once it settles. */
export function observePromise(promise: Promise<unknown>) {
  const handleSettled = jest.fn();
  promise.then(handleSettled, handleSettled);
  return handleSettled;
}
