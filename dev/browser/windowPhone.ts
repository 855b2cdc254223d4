import { updateSettings } from '../../src/services/settingsUpdates';
import type { Settings } from '../../src/storage/records/settings';
import { createCommands } from '../phone/commands';
import { createQueries } from '../phone/queries';
import type { PhoneSystem } from '../phone/system/PhoneSystem';

export type WindowPhone = ReturnType<typeof createWindowPhone>;

declare global {
  interface Window {
    phone: WindowPhone;
  }
}

/** The interface through which scripts drive the phone. */
export function createWindowPhone(system: PhoneSystem) {
  /** Changes the running app's settings without leaving the open screen. */
  async function setAppSettings(changes: Partial<Settings>): Promise<void> {
    const { store } = await system.processes.ensureRunning().services;
    await store.apply(updateSettings(changes));
  }

  return {
    ...createCommands(system),
    ...createQueries(system),
    advanceTime: system.scheduler.advanceTime,
    setAppSettings,
  };
}
