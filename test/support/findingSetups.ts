import { SIM_PATCHES } from '../../dev/phone/PhoneConfig';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { ANNA } from '../../dev/presets/people';
import type { FindingName } from '../../src/services/safety/findings';
import { createSchedule } from './sharingFixtures';

const SMS_ONLY_RECIPIENT = {
  id: 'sos-anna',
  contactId: ANNA.id,
  phone: ANNA.phone,
  order: 0,
  sendSms: true,
  call: false,
};

const EMERGENCY_RECIPIENT = {
  id: 'sos-911',
  contactId: null,
  phone: '911',
  order: 1,
  sendSms: false,
  call: true,
};

export const ANNA_AND_EMERGENCY_RECIPIENTS = [SMS_ONLY_RECIPIENT, EMERGENCY_RECIPIENT];

export const MORNING_SCHEDULE = createSchedule({ intervalMinutes: 60, activeTo: '12:00' });

/** Each changes the sample household so that it has exactly that finding. */
export const FINDING_SETUPS = {
  storageUnreadable: { state: { isStorageReadFailing: true } },
  noRecipients: { data: { sosRecipients: [] } },
  noReachableRecipients: {
    data: { sosRecipients: [SMS_ONLY_RECIPIENT], sosSettings: { mode: 'call' } },
  },
  airplaneMode: { state: { isAirplaneModeOn: true } },
  noSim: { state: SIM_PATCHES.none },
  smsDenied: { state: { permissions: { sendSms: false, receiveSms: false } } },
  phoneDenied: { state: { permissions: { phone: false } } },
  noSignal: { state: { signal: false } },
  homeRoleLost: { state: { isDefaultHome: false } },
  locationDenied: { state: { permissions: { location: false } } },
  locationOff: { state: { locationOn: false } },
  locationApproximate: { state: { isLocationPrecise: false } },
  backgroundRestricted: { state: { isBackgroundRestricted: true, isBatteryExempt: false } },
  sharingSuspended: {
    data: { sharingState: { isSuspended: true } },
    state: { permissions: { notifications: false, backgroundLocation: false } },
  },
  backgroundLocationDenied: { state: { permissions: { backgroundLocation: false } } },
  incomingSmsDenied: { state: { permissions: { receiveSms: false } } },
  notificationsBlocked: { state: { permissions: { notifications: false } } },
  medicalIdChannelBlocked: {
    data: { settings: { showsMedicalIdOnLockScreen: true } },
    state: { isMedicalIdChannelBlocked: true },
  },
  permissionAutoReset: {
    data: { settings: { expectsDefaultHome: false } },
    state: { isDefaultHome: false, isPermissionAutoResetOn: true },
  },
  batterySaver: { state: { isPowerSaveBlockingLocation: true } },
  batteryOptimized: { state: { isBatteryExempt: false } },
  selectedSimMissing: { data: { settings: { simSubscriptionId: 7 } } },
  damagedRecords: { storage: { medications: '[{"id":"warfarin","name":' } },
  requestsUnsupported: { state: { supportsIncomingSms: false } },
  ringerOff: { state: { isRingerOff: true } },
  emergencyNumbersOnly: { data: { sosRecipients: [EMERGENCY_RECIPIENT] } },
  batteryManager: { state: { manufacturer: 'samsung' } },
} satisfies Partial<Record<FindingName, PhoneSetup>>;
