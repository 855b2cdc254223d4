import { createCommands, type PhoneCommands } from '../../dev/phone/commands';
import { createPhoneSystem } from '../../dev/phone/createPhoneSystem';
import { createQueries } from '../../dev/phone/queries';
import { createInitialState, type PhoneSetup } from '../../dev/presets/createInitialState';
import type { Device } from '../../src/device/Device';
import { createServices, type Services } from '../../src/services/createServices';
import type { AsyncMethods } from './AsyncMethods';
import { headlessImageCodec } from './headlessImageCodec';
import { createVirtualTimeSource, type TaskWrapper } from './virtualTimeSource';

export interface HarnessOptions {
  /** The start-up code of each process. Default: the app's `createServices`. */
  startProcess?(device: Device): Promise<Services>;
  /** Wraps each command and timer, for example in React's `act`. */
  wrapTask?: TaskWrapper;
}

export type TestPhone = ReturnType<typeof createPhone>;

/** A phone on a virtual clock, with its screen off and the app's process dead. */
export function createPhone(setup: PhoneSetup = {}, options: HarnessOptions = {}) {
  const { startProcess = createServices, wrapTask } = options;
  const timeSource = createVirtualTimeSource(wrapTask);
  const servicesByDevice = new WeakMap<Device, Services>();
  const system = createPhoneSystem(createInitialState(setup, timeSource.getTime()), {
    timeSource,
    imageCodec: headlessImageCodec,
    async createServices(device) {
      const services = await startProcess(device);
      servicesByDevice.set(device, services);
      return services;
    },
  });
  const { advanceTime } = system.scheduler;

  // Each command resolves once the app has reacted as far as it can without time passing.
  const commands = Object.entries<Function>(createCommands(system)).map(([name, command]) => [
    name,
    async (...args: unknown[]) => {
      await timeSource.runTask(() => command(...args));
      await advanceTime(0);
    },
  ]);

  function getDevice(): Device {
    const { app } = system.runtime.getState();
    if (app === null) {
      throw new Error('the process is dead: call phone.openApp() first');
    }
    return app.device;
  }

  function getServices(): Services {
    const services = servicesByDevice.get(getDevice());
    if (services === undefined) {
      throw new Error('createServices has not resolved in the current process');
    }
    return services;
  }

  return {
    ...(Object.fromEntries(commands) as AsyncMethods<PhoneCommands>),
    ...createQueries(system),
    advanceTime,
    /** Runs `task` like a command, for a direct call to a service. */
    runTask: timeSource.runTask,
    getDevice,
    getServices,
    system,
  };
}

/** A phone with the app's services running in the foreground, and no screen rendered. */
export async function startPhone(setup?: PhoneSetup, options?: HarnessOptions): Promise<TestPhone> {
  const phone = createPhone(setup, options);
  await phone.openApp();
  return phone;
}
