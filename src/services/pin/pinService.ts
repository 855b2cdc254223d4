import { NO_PIN_LOCKOUT } from '../../storage/records/pinLockout';
import type { Settings } from '../../storage/records/settings';
import type { ServiceContext } from '../ServiceContext';
import { updateSettings } from '../settingsUpdates';
import { hashPin, matchesPinHash, type StoredPin } from './pinHash';
import { addFailedAttempt, getLockoutRemainingMs } from './pinLockout';
import type { SetupSession } from './setupSession';

export interface PinService {
  /** Starts the setup session if `pin` is correct. Resolves `false` during a lockout. */
  verifyPin(pin: string): Promise<boolean>;
  setPin(pin: string): Promise<void>;
  removePin(): Promise<void>;
}

export function hasPin(settings: Settings): settings is Settings & StoredPin {
  return settings.pinHash !== null && settings.pinSalt !== null;
}

export function createPinService(context: ServiceContext, setupSession: SetupSession): PinService {
  const { store, deviceStatus } = context;
  const { clock, keyDerivation } = context.device;

  async function verifyPin(pin: string): Promise<boolean> {
    const { settings, pinLockout } = store.getData();
    if (!hasPin(settings) || getLockoutRemainingMs(pinLockout, clock.getUptime()) > 0) {
      return false;
    }
    // The attempt is stored as failed first, so that killing the process cannot discard it.
    const failedLockout = addFailedAttempt(pinLockout, clock.getUptime());
    await store.apply(() => ({ pinLockout: failedLockout }));
    const isCorrect = await matchesPinHash(keyDerivation, pin, settings);
    if (isCorrect) {
      store.apply(() => ({ pinLockout: NO_PIN_LOCKOUT }));
      setupSession.start();
    }
    return isCorrect;
  }

  async function setPin(pin: string): Promise<void> {
    const storedPin = await hashPin(keyDerivation, pin, deviceStatus.getState().apiLevel);
    await store.commit(updateSettings(storedPin));
    setupSession.end();
  }

  return {
    verifyPin,
    setPin,
    removePin: () => store.commit(updateSettings({ pinHash: null, pinSalt: null })),
  };
}
