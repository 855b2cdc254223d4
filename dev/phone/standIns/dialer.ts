import type { Dialer } from '../../../src/device/Dialer';
import { getEmergencyNumber } from '../../../src/utils/emergencyNumbers';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

const UNIVERSAL_EMERGENCY_NUMBERS = ['112', '911'];

export function createDialer(system: PhoneSystem, process: AppProcess): Dialer {
  const { state, runtime, surfaces, calls, appendLog } = system;

  async function openDialer(number: string): Promise<'dialer_opened' | 'failed'> {
    const { missingSystemApps, isDefaultHome, apiLevel } = state.getState();
    if (missingSystemApps.includes('dialer')) {
      return 'failed';
    }
    const canStartActivity = runtime.getState().isForeground || isDefaultHome || apiLevel < 29;
    appendLog({ kind: 'dialer', to: number, outcome: canStartActivity ? 'opened' : 'dropped' });
    if (canStartActivity) {
      surfaces.showSurface({ kind: 'dialer', number });
    }
    return 'dialer_opened';
  }

  return {
    async call(number, options) {
      const { permissions, region, missingSystemApps } = state.getState();
      if (!permissions.phone || missingSystemApps.includes('dialer')) {
        return openDialer(number);
      }
      if (UNIVERSAL_EMERGENCY_NUMBERS.includes(number) || number === getEmergencyNumber(region)) {
        // Android accepts the request without an error, and only opens the dialer.
        await openDialer(number);
      } else {
        calls.placeCall(number, options);
      }
      return 'placed';
    },
    openDialer,
    showInCallScreen() {
      if (calls.getCallState() !== 'idle') {
        surfaces.showSurface({ kind: 'call' });
      }
    },
    getCallState: calls.getCallState,
    onCallStateChange: process.callStateChange.subscribe,
  };
}
