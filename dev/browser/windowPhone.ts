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
  return {
    ...createCommands(system),
    ...createQueries(system),
    advanceTime: system.scheduler.advanceTime,
  };
}
