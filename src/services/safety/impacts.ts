/**
 * Worst first. `blocking`: an SOS text or call cannot go out. `warning`: help or sharing is
 * impaired. `advice`: never counted as a problem, and never shown on Home.
 */
export const SEVERITIES = ['blocking', 'warning', 'advice'] as const;

export type Severity = (typeof SEVERITIES)[number];

/** What a finding means for the current set-up. One finding can have several possible impacts. */
export const IMPACT_SEVERITIES = {
  recipientsUnknown: 'blocking',
  recipientsMissing: 'blocking',
  recipientsExcluded: 'blocking',
  networkOff: 'blocking',
  simRequired: 'blocking',
  signalRequired: 'blocking',
  sosSmsBlocked: 'blocking',
  sosCallBlocked: 'blocking',
  simUnselectable: 'blocking',

  smsUnverified: 'warning',
  sosButtonHidden: 'warning',
  sosLocationBlocked: 'warning',
  locationInaccurate: 'warning',
  backgroundWorkBlocked: 'warning',
  sharingBlocked: 'warning',
  sharingAwaitsPermissions: 'warning',
  sharingForegroundOnly: 'warning',
  sharingDelayed: 'warning',
  sharingScreenOnOnly: 'warning',
  requestsIgnored: 'warning',
  requestsImpossible: 'warning',
  sharingNoticeHidden: 'warning',
  medicalIdHidden: 'warning',
  permissionsAtRisk: 'warning',
  fallbackSimUsed: 'warning',
  changesAtRisk: 'warning',
  recordsQuarantined: 'warning',
  callsInaudible: 'warning',

  manualDialRequired: 'advice',
  sosRepliesIgnored: 'advice',
  sosRetriesDelayed: 'advice',
  vendorRestrictions: 'advice',
} as const satisfies Record<string, Severity>;

export type Impact = keyof typeof IMPACT_SEVERITIES;
