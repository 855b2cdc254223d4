import { isEmergencyNumber } from '../../utils/emergencyNumbers';
import { getCurrentEvent, listMessages } from '../sos/eventQueries';
import { findBatteryManager } from './batteryManagers';
import { IMPACT_SEVERITIES, SEVERITIES, type Impact, type Severity } from './impacts';
import type { SafetyContext } from './safetyContext';

/** Returns `false` if the condition is absent, or affects no feature that is in use. */
type Rule = (context: SafetyContext) => Impact | false;

function selectSmsImpact(context: SafetyContext, sosImpact: Impact): Impact | false {
  return context.usesSosSms ? sosImpact : context.usesSharing && 'sharingBlocked';
}

/** Within one severity, earlier rules rank higher. */
const RULES = {
  storageUnreadable: ({ isLoaded }) => !isLoaded && 'recipientsUnknown',

  noRecipients: ({ isLoaded, data }) =>
    isLoaded && data.sosRecipients.length === 0 && 'recipientsMissing',

  noReachableRecipients: ({ data, reachableRecipients }) =>
    data.sosRecipients.length > 0 && reachableRecipients.length === 0 && 'recipientsExcluded',

  airplaneMode: ({ status }) => status.isAirplaneModeOn && 'networkOff',

  // Some phones power the SIM down in airplane mode.
  noSim: ({ status }) => !status.hasSim && !status.isAirplaneModeOn && 'simRequired',

  smsDenied: context =>
    !context.status.permissions.sendSms && selectSmsImpact(context, 'sosSmsBlocked'),

  phoneDenied({ status, usesSosCalls, usesSosSms, usesSharing }) {
    if (status.permissions.phone) {
      return false;
    }
    // With no default SIM, an SMS must name one, and listing the SIMs needs this permission.
    const lacksDefaultSim =
      status.hasSim &&
      status.defaultSmsSubscriptionId === null &&
      status.defaultVoiceSubscriptionId === null;
    return usesSosCalls
      ? 'sosCallBlocked'
      : (usesSosSms || usesSharing) && lacksDefaultSim && 'simUnselectable';
  },

  noSignal: ({ status }) =>
    !status.hasCellService && status.hasSim && !status.isAirplaneModeOn && 'signalRequired',

  // No API reports a prepaid SIM without credit. It shows only as an unexplained failure.
  sosSmsRejected({ data, smsRecipients }) {
    const event = getCurrentEvent(data);
    if (event === undefined) {
      return false;
    }
    const hasRejectedAlert = listMessages(event, 'alert').some(
      ({ outcome, failureReason, phone }) =>
        outcome === 'failed' &&
        failureReason === 'unknown' &&
        smsRecipients.some(recipient => recipient.phone === phone),
    );
    return hasRejectedAlert && 'smsUnverified';
  },

  homeRoleLost: ({ data, status }) =>
    data.settings.expectsDefaultHome && !status.isDefaultHome && 'sosButtonHidden',

  locationDenied: context =>
    !context.status.permissions.location && selectSmsImpact(context, 'sosLocationBlocked'),

  locationOff: context =>
    !context.status.isLocationEnabled && selectSmsImpact(context, 'sosLocationBlocked'),

  locationApproximate: ({ status, usesSosSms, usesSharing }) =>
    status.permissions.location &&
    !status.isLocationPrecise &&
    (usesSosSms || usesSharing) &&
    'locationInaccurate',

  backgroundRestricted: ({ status, reachableRecipients, usesSharing }) =>
    status.isBackgroundRestricted &&
    (reachableRecipients.length > 0 || usesSharing) &&
    'backgroundWorkBlocked',

  storageUnwritable: ({ isLoaded, hasUnsavedChanges }) =>
    isLoaded && hasUnsavedChanges && 'changesAtRisk',

  sharingSuspended: ({ hasSuspendedSharing }) => hasSuspendedSharing && 'sharingAwaitsPermissions',

  backgroundLocationDenied: ({ status: { permissions }, usesSharing }) =>
    permissions.location &&
    !permissions.backgroundLocation &&
    usesSharing &&
    'sharingForegroundOnly',

  incomingSmsDenied({ data, status, usesRemoteRequests, usesSosSms, usesSosCalls }) {
    // `smsDenied` covers a denial of the whole SMS permission group.
    if (status.permissions.receiveSms || !status.permissions.sendSms) {
      return false;
    }
    const expectsSosReplies =
      status.supportsIncomingSms &&
      usesSosSms &&
      usesSosCalls &&
      data.sosSettings.isCallLadderEnabled;
    return usesRemoteRequests ? 'requestsIgnored' : expectsSosReplies && 'sosRepliesIgnored';
  },

  notificationsBlocked: ({ data, status, usesSharing }) =>
    !status.permissions.notifications &&
    (usesSharing
      ? 'sharingNoticeHidden'
      : data.settings.showsMedicalIdOnLockScreen && 'medicalIdHidden'),

  medicalIdChannelBlocked: ({ data, status }) =>
    status.permissions.notifications &&
    status.isMedicalIdChannelBlocked &&
    data.settings.showsMedicalIdOnLockScreen &&
    'medicalIdHidden',

  // The default home is used every day, so Android never resets its permissions.
  permissionAutoReset: ({ status, reachableRecipients, usesSharing }) =>
    status.isPermissionAutoResetOn &&
    !status.isDefaultHome &&
    (reachableRecipients.length > 0 || usesSharing) &&
    'permissionsAtRisk',

  batterySaver: ({ status, usesSharing }) =>
    status.isPowerSaveBlockingLocation && usesSharing && 'sharingScreenOnOnly',

  // The remedy for `backgroundRestricted` also grants the exemption.
  batteryOptimized: ({ status, usesSosSms, usesSharing }) =>
    !status.isBatteryExempt &&
    !status.isBackgroundRestricted &&
    (usesSharing ? 'sharingDelayed' : usesSosSms && 'sosRetriesDelayed'),

  selectedSimMissing: ({ data: { settings }, status: { simCards } }) =>
    settings.simSubscriptionId !== null &&
    simCards.length > 0 &&
    !simCards.some(simCard => simCard.subscriptionId === settings.simSubscriptionId) &&
    'fallbackSimUsed',

  damagedRecords: ({ data }) =>
    data.quarantine.some(record => !record.isAcknowledged) && 'recordsQuarantined',

  requestsUnsupported: ({ data, status }) =>
    !status.supportsIncomingSms &&
    data.trustedRequesters.some(requester => requester.enabled) &&
    'requestsImpossible',

  ringerOff: ({ status }) => status.isRingerOff && 'callsInaudible',

  emergencyNumbersOnly: ({ reachableRecipients }) =>
    reachableRecipients.length > 0 &&
    reachableRecipients.every(recipient => isEmergencyNumber(recipient.phone)) &&
    'manualDialRequired',

  batteryManager: ({ status, usesSosSms, usesSharing }) =>
    findBatteryManager(status.manufacturer) !== undefined &&
    (usesSosSms || usesSharing) &&
    'vendorRestrictions',
} satisfies Record<string, Rule>;

export type FindingName = keyof typeof RULES;

const FINDING_NAMES = Object.keys(RULES) as FindingName[];

export interface Finding {
  name: FindingName;
  impact: Impact;
  severity: Severity;
}

/** Returns whatever would stop or impair SOS or sharing, worst first. */
export function listFindings(context: SafetyContext): Finding[] {
  const findings = FINDING_NAMES.flatMap((name): Finding[] => {
    const impact = RULES[name](context);
    return impact ? [{ name, impact, severity: IMPACT_SEVERITIES[impact] }] : [];
  });
  return SEVERITIES.flatMap(severity => findings.filter(finding => finding.severity === severity));
}
