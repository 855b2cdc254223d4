import type { DeviceStatus } from '../../device/DeviceStatus';
import type { SosEvent } from '../../storage/records/sosEvent';
import { listMessages } from './eventQueries';

export type SosWarning =
  | 'airplaneMode'
  | 'noSim'
  | 'noSignal'
  | 'smsDenied'
  | 'callDenied'
  | 'locationDenied'
  | 'locationOff';

/** Some phones refuse a send although the permission reads as granted. */
export function isSmsDenied(event: SosEvent, { permissions }: DeviceStatus): boolean {
  return listMessages(event, 'alert').some(
    ({ outcome, failureReason }) =>
      outcome !== 'sent' && (!permissions.sendSms || failureReason === 'permission_denied'),
  );
}

function findNetworkWarning(status: DeviceStatus): SosWarning | null {
  if (status.isAirplaneModeOn) {
    return 'airplaneMode';
  }
  if (!status.hasSim) {
    return 'noSim';
  }
  return status.hasCellService ? null : 'noSignal';
}

function findLocationWarning(status: DeviceStatus): SosWarning | null {
  if (!status.permissions.location) {
    return 'locationDenied';
  }
  return status.isLocationEnabled ? null : 'locationOff';
}

/** Lists what limits `event` on this phone, most serious first. */
export function listSosWarnings(event: SosEvent, status: DeviceStatus): SosWarning[] {
  if (event.isStopped) {
    return [];
  }
  const usesCalls = event.ladder.dialLimit > 0 || event.ladder.dialCount > 0;
  const lacksLocation = listMessages(event, 'alert').some(({ hasLocation }) => !hasLocation);
  const warnings: (SosWarning | null)[] = [
    findNetworkWarning(status),
    isSmsDenied(event, status) ? 'smsDenied' : null,
    usesCalls && !status.permissions.phone ? 'callDenied' : null,
    lacksLocation ? findLocationWarning(status) : null,
  ];
  return warnings.filter(warning => warning !== null);
}
