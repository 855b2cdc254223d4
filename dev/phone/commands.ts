import type { PhonePatch } from './PhoneConfig';
import { applyPatch } from './system/configuration';
import { clearAppData, killApp, rebootPhone, setWallClock } from './system/lifecycle';
import type { PhoneSystem } from './system/PhoneSystem';

export type PhoneCommands = ReturnType<typeof createCommands>;

/** What the user and the outside world can do to the phone. Each command is synchronous. */
export function createCommands(system: PhoneSystem) {
  const { alarms, calls, faults, navigation, radio, surfaces } = system;
  return {
    ...navigation,
    set: (patch: PhonePatch) => applyPatch(system, patch),
    setTime: (time: number | string) => setWallClock(system, time),
    answerPrompt: surfaces.answerPrompt,

    receiveText: radio.receiveText,
    receiveCall: calls.receiveCall,
    pressCallButton: calls.pressCallButton,
    endCall: calls.endCall,

    kill: () => killApp(system),
    reboot: () => rebootPhone(system),
    clearAppData: () => clearAppData(system),
    sendBroadcast: alarms.sendBroadcast,
    injectFault: faults.injectFault,
    clearFaults: faults.clearFaults,
  };
}
