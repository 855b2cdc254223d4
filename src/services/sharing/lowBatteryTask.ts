import {
  BATTERY_POLL_INTERVALS_MS,
  FREQUENT_BATTERY_POLL_PERCENT,
  LOW_BATTERY_PERCENT,
  LOW_BATTERY_RESET_PERCENT,
  LOW_BATTERY_RETRY_DELAYS_MS,
} from '../../constants/sharing';
import type { Instant } from '../../storage/records/sharingState';
import type { StoredData } from '../../storage/tables';
import type { ScheduledTask } from '../alarmScheduler';
import type { ServiceContext } from '../ServiceContext';
import type { AutomaticSender, RecipientResult } from './automaticSender';
import { getCurrentInstant, toCurrentClockTime } from './instant';
import { listLowBatteryContacts } from './sharingConfig';
import { updateSharingState } from './sharingStateUpdates';

function listAllowedPhones(data: StoredData): string[] {
  return data.sharingState.isSuspended
    ? []
    : listLowBatteryContacts(data).map(({ phone }) => phone);
}

function listUnnotifiedPhones(data: StoredData): string[] {
  const { lowBatteryNotifiedPhones } = data.sharingState;
  return listAllowedPhones(data).filter(phone => !lowBatteryNotifiedPhones.includes(phone));
}

/**
 * Sends the position once to each chosen person when the battery is low. It polls, because Android
 * does not start a dead process for a change of battery level.
 */
export function createLowBatteryTask(
  { device: { clock }, store, deviceStatus }: ServiceContext,
  sender: AutomaticSender,
): ScheduledTask {
  function resetIfRecovered(): void {
    const { lowBatteryAlert, sharingState } = store.getData();
    const hasRecovered = (deviceStatus.getState().batteryPercent ?? 0) >= LOW_BATTERY_RESET_PERCENT;
    const hasAlerted =
      sharingState.lastLowBatteryAttempt !== null ||
      sharingState.lowBatteryNotifiedPhones.length > 0;
    // A disabled alert does not poll, so it would miss the recovery.
    if (hasAlerted && (hasRecovered || !lowBatteryAlert.enabled)) {
      store.apply(
        updateSharingState(() => ({ lastLowBatteryAttempt: null, lowBatteryNotifiedPhones: [] })),
      );
    }
  }

  /** Returns `Infinity` while there is nothing to send. */
  function getNextAttemptTime(now: Instant): number {
    const data = store.getData();
    const { batteryPercent, isCharging, hasCellService } = deviceStatus.getState();
    const isLow = batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT && !isCharging;
    if (!isLow || listUnnotifiedPhones(data).length === 0) {
      return Infinity;
    }
    const { lastLowBatteryAttempt } = data.sharingState;
    if (lastLowBatteryAttempt === null) {
      return now.time;
    }
    const retryDelayMs = LOW_BATTERY_RETRY_DELAYS_MS[hasCellService ? 'inService' : 'noService'];
    return toCurrentClockTime(lastLowBatteryAttempt, now) + retryDelayMs;
  }

  function getNextPollTime(now: Instant): number {
    const isFrequent =
      (deviceStatus.getState().batteryPercent ?? 100) <= FREQUENT_BATTERY_POLL_PERCENT;
    const intervalMs = BATTERY_POLL_INTERVALS_MS[isFrequent ? 'frequent' : 'normal'];
    return (Math.floor(now.time / intervalMs) + 1) * intervalMs;
  }

  function getNextDueTime(): number | null {
    if (listAllowedPhones(store.getData()).length === 0) {
      return null;
    }
    const now = getCurrentInstant(clock);
    return Math.min(getNextAttemptTime(now), getNextPollTime(now));
  }

  function recordResult({ phone, outcome }: RecipientResult): void {
    if (outcome === 'sent' || outcome === 'unconfirmed') {
      store.apply(
        updateSharingState(({ lowBatteryNotifiedPhones }) => ({
          lowBatteryNotifiedPhones: [...lowBatteryNotifiedPhones, phone],
        })),
      );
    }
  }

  async function runDueWork(): Promise<void> {
    const now = getCurrentInstant(clock);
    if (getNextAttemptTime(now) > now.time) {
      return;
    }
    await sender.sendLocation({
      reason: 'low_battery',
      phones: listUnnotifiedPhones(store.getData()),
      claim: updateSharingState(() => ({ lastLowBatteryAttempt: now })),
      listAllowedPhones,
      onResult: recordResult,
    });
    // The wake lock must last until the results are written.
    await store.synchronize();
  }

  resetIfRecovered();
  store.subscribe(resetIfRecovered);
  deviceStatus.subscribe(resetIfRecovered);
  return { getNextDueTime, runDueWork };
}
