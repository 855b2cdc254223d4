import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import type { PhonePatch } from '../../phone/PhoneConfig';
import { ConfigSwitch } from '../controls/ConfigSwitch';
import { InputField } from '../controls/InputField';
import { PatchSelect } from '../controls/PatchSelect';
import { PERMISSION_NAMES, PermissionSwitch } from '../controls/PermissionSwitch';
import { SimSelect } from '../controls/SimSelect';
import { usePhone, usePhoneState } from '../usePhone';

const TEXT_PATCHES: Record<string, PhonePatch> = {
  'Go at once': { radioFaults: [], smsResultDelayMs: 0 },
  'Take 5 seconds': { radioFaults: [], smsResultDelayMs: 5 * SECOND_MS },
  Fail: { radioFaults: [{ effect: 'fail' }] },
  'Fail at part 2': { radioFaults: [{ effect: 'failPart', partNumber: 2 }] },
  'Get no answer': { radioFaults: [{ effect: 'neverAnswer' }] },
};

const CALL_PATCHES: Record<string, PhonePatch> = {
  'Last until ended': { callStartDelayMs: 0, callDurationMs: null },
  'Last 10 seconds': { callStartDelayMs: 0, callDurationMs: 10 * SECOND_MS },
  'Never start': { callStartDelayMs: null },
};

const SERVICE_PATCHES: Record<string, PhonePatch> = {
  'Stays dead': { serviceRestartDelayMs: null },
  'Restarts after 1 s': { serviceRestartDelayMs: SECOND_MS },
};

const ALARM_PATCHES: Record<string, PhonePatch> = {
  'On time': { alarmDelayMs: 0 },
  '10 minutes late': { alarmDelayMs: 10 * MINUTE_MS },
};

const LOCALE_PATCHES: Record<string, PhonePatch> = {
  'English (US)': { locale: 'en-US', region: 'US' },
  'English (UK)': { locale: 'en-GB', region: 'GB' },
  Español: { locale: 'es-ES', region: 'ES' },
  Deutsch: { locale: 'de-DE', region: 'DE' },
  Français: { locale: 'fr-FR', region: 'FR' },
  Português: { locale: 'pt-BR', region: 'BR' },
  Italiano: { locale: 'it-IT', region: 'IT' },
  Nederlands: { locale: 'nl-NL', region: 'NL' },
};

function listTimeZonePatches(): Record<string, PhonePatch> {
  const timeZones = ['UTC', ...Intl.supportedValuesOf('timeZone')];
  return Object.fromEntries(timeZones.map(timeZone => [timeZone, { timeZone }]));
}

export function NetworkControls() {
  return (
    <>
      <ConfigSwitch field="signal" />
      <ConfigSwitch field="isAirplaneModeOn" />
      <ConfigSwitch field="supportsIncomingSms" />
      <SimSelect />
      <div className="field-row">
        <PatchSelect label="Outgoing texts" patchesByOption={TEXT_PATCHES} />
        <PatchSelect label="Outgoing calls" patchesByOption={CALL_PATCHES} />
      </div>
    </>
  );
}

export function HardwareControls() {
  const phone = usePhone();
  const batteryPercent = usePhoneState(state => state.batteryPercent ?? 0);
  return (
    <>
      <InputField
        label={`Battery: ${batteryPercent}%`}
        type="range"
        min={0}
        max={100}
        value={batteryPercent}
        onChange={value => phone.set({ batteryPercent: Number(value) })}
      />
      <ConfigSwitch field="isCharging" />
      <ConfigSwitch field="isPowerSaveBlockingLocation" />
      <ConfigSwitch field="isRingerOff" />
      <ConfigSwitch field="isDoNotDisturbOn" />
      <ConfigSwitch field="isStorageWriteFailing" />
      <div className="field-row">
        <PatchSelect label="A killed service" patchesByOption={SERVICE_PATCHES} />
        <PatchSelect label="Alarms" patchesByOption={ALARM_PATCHES} />
      </div>
    </>
  );
}

export function PermissionControls() {
  return (
    <>
      <p className="secondary-text">Android kills the app when it loses a permission.</p>
      {PERMISSION_NAMES.map(name => (
        <PermissionSwitch key={name} name={name} />
      ))}
      <ConfigSwitch field="isLocationPrecise" />
      <ConfigSwitch field="isSmsRestricted" />
      <ConfigSwitch field="isBatteryExempt" />
      <ConfigSwitch field="isBackgroundRestricted" />
    </>
  );
}

export function DisplayControls() {
  const phone = usePhone();
  const fontScale = usePhoneState(state => state.fontScale);
  return (
    <>
      <div className="field-row">
        <PatchSelect label="Language and region" patchesByOption={LOCALE_PATCHES} />
        <PatchSelect label="Time zone" patchesByOption={listTimeZonePatches()} />
      </div>
      <InputField
        label={`Font scale: ${fontScale}`}
        type="range"
        min={0.85}
        max={2}
        step={0.05}
        value={fontScale}
        onChange={value => phone.set({ fontScale: Number(value) })}
      />
      <ConfigSwitch field="is24HourClock" />
      <ConfigSwitch field="hasOnScreenKeyboard" />
      <ConfigSwitch field="isScreenReaderEnabled" />
      <ConfigSwitch field="isReduceMotionEnabled" />
    </>
  );
}
