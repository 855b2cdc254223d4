import { listMissingPermissions } from '../sharing/sharingPermissions';
import type { SafetyContext } from './safetyContext';

const CHECKS = {
  recipients: ({ reachableRecipients }) => reachableRecipients.length > 0,

  smsAndCalls: ({ status: { permissions }, usesSosSms, usesSosCalls }) =>
    usesSosSms && usesSosCalls && permissions.sendSms && permissions.phone,

  sms: ({ status, usesSosSms, usesSosCalls }) =>
    usesSosSms && !usesSosCalls && status.permissions.sendSms,

  calls: ({ status, usesSosSms, usesSosCalls }) =>
    usesSosCalls && !usesSosSms && status.permissions.phone,

  network: ({ status }) => status.hasSim && status.hasCellService && !status.isAirplaneModeOn,

  location: ({ status, usesSosSms, usesSharing }) =>
    (usesSosSms || usesSharing) &&
    status.permissions.location &&
    status.isLocationEnabled &&
    status.isLocationPrecise,

  sharing: ({ data, status, usesSharing }) =>
    usesSharing &&
    listMissingPermissions(data, status).length === 0 &&
    status.isLocationEnabled &&
    status.isBatteryExempt &&
    !status.isBackgroundRestricted &&
    !status.isPowerSaveBlockingLocation,

  homeRole: ({ status }) => status.isDefaultHome,
} satisfies Record<string, (context: SafetyContext) => boolean>;

export type CheckName = keyof typeof CHECKS;

/** Returns the checks that apply to the current set-up and pass. */
export function listPassedChecks(context: SafetyContext): CheckName[] {
  return (Object.keys(CHECKS) as CheckName[]).filter(name => CHECKS[name](context));
}
