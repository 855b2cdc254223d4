import { isScheduleOn } from '../sharing/sharingConfig';
import { getCurrentEvent, getSosActivity } from '../sos/eventQueries';
import { listFindings, type FindingName } from './findings';
import type { SafetyContext } from './safetyContext';

const LOW_BATTERY_WARNING_PERCENT = 20;

/** The sharing pill does not count towards this limit. */
const MAX_ALERT_PILL_COUNT = 2;

/** Each has its own pill, which applies the remedy in one tap. */
const ONE_TAP_FINDING_NAMES: FindingName[] = ['ringerOff', 'homeRoleLost'];

export type PillName =
  | FindingName
  | 'sosRunning'
  | 'sosRetrying'
  | 'testSosRunning'
  | 'batteryLow'
  | 'scheduleOn'
  | 'sharingOn';

function getSosPill({ data }: SafetyContext): PillName | false {
  const event = getCurrentEvent(data);
  const activity = getSosActivity(event);
  if (activity === 'idle') {
    return false;
  }
  if (event?.isTest) {
    return 'testSosRunning';
  }
  return activity === 'running' ? 'sosRunning' : 'sosRetrying';
}

function isBatteryLow({ status: { batteryPercent, isCharging } }: SafetyContext): boolean {
  return batteryPercent !== null && batteryPercent <= LOW_BATTERY_WARNING_PERCENT && !isCharging;
}

/** In priority order. What the owner can resolve at once outranks a finding that may last. */
function listAlertPills(context: SafetyContext): PillName[] {
  const sosPill = getSosPill(context);
  // The pill of an active SOS already leads to its failed messages.
  const findings = listFindings(context).filter(
    ({ name }) => !(sosPill && name === 'sosSmsRejected'),
  );
  const findingNames = findings.map(finding => finding.name);
  const worstFinding = findings.find(finding => !ONE_TAP_FINDING_NAMES.includes(finding.name));
  const candidates: (PillName | false)[] = [
    sosPill,
    findingNames.includes('ringerOff') && 'ringerOff',
    worstFinding?.severity === 'blocking' && worstFinding.name,
    isBatteryLow(context) && 'batteryLow',
    findingNames.includes('homeRoleLost') && 'homeRoleLost',
    worstFinding?.severity === 'warning' && worstFinding.name,
  ];
  return candidates.filter(name => name !== false);
}

function listSharingPills({ data, status, usesSharing }: SafetyContext): PillName[] {
  if (!usesSharing) {
    return [];
  }
  if (isScheduleOn(data)) {
    return ['scheduleOn'];
  }
  return status.permissions.notifications ? [] : ['sharingOn'];
}

/** The sharing pill is first, so that no alert can push it out of view at large text sizes. */
export function listHomePills(context: SafetyContext): PillName[] {
  return [...listSharingPills(context), ...listAlertPills(context).slice(0, MAX_ALERT_PILL_COUNT)];
}
