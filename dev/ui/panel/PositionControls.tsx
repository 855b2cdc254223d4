import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { DEFAULT_FIX, type PhonePatch } from '../../phone/PhoneConfig';
import { Button } from '../controls/Button';
import { ConfigSwitch } from '../controls/ConfigSwitch';
import { PatchSelect } from '../controls/PatchSelect';
import { usePhone, usePhoneState } from '../usePhone';
import { useTimeFormatter } from '../usePhoneTime';

const FIX_PATCHES: Record<string, PhonePatch> = {
  'Washington, outdoors: 1 s': { fix: DEFAULT_FIX },
  'Washington, indoors: 12 s': { fix: { ...DEFAULT_FIX, accuracyM: 65, afterMs: 12 * SECOND_MS } },
  'Munich, at once': { fix: { lat: 48.137154, lng: 11.576124, accuracyM: 8, afterMs: 0 } },
  'Sydney, at once': { fix: { lat: -33.856784, lng: 151.215297, accuracyM: 5, afterMs: 0 } },
  'None ever comes': { fix: null },
};

const LAST_KNOWN_AGES_MINUTES = [5, 15];

export function PositionControls() {
  const phone = usePhone();
  const formatTime = useTimeFormatter('seconds');
  const lastKnownTime = usePhoneState(
    ({ lastKnownFix, wallClockOffsetMs }) =>
      lastKnownFix && lastKnownFix.measuredAt + wallClockOffsetMs,
  );
  return (
    <>
      <ConfigSwitch field="locationOn" />
      <PatchSelect label="New position" patchesByOption={FIX_PATCHES} />
      <p className="secondary-text">
        Last known position: {lastKnownTime === null ? 'none' : `from ${formatTime(lastKnownTime)}`}
      </p>
      <div className="button-row">
        {LAST_KNOWN_AGES_MINUTES.map(minutes => (
          <Button
            key={minutes}
            label={`${minutes} min old`}
            onClick={() =>
              phone.set({ lastKnownFix: { ...DEFAULT_FIX, ageMs: minutes * MINUTE_MS } })
            }
          />
        ))}
        <Button label="None" onClick={() => phone.set({ lastKnownFix: null })} />
      </div>
    </>
  );
}
