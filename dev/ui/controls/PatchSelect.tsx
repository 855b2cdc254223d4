import { useId } from 'react';
import type { PhonePatch } from '../../phone/PhoneConfig';
import type { PhoneState } from '../../phone/PhoneState';
import { usePhone, usePhoneState } from '../usePhone';

interface PatchSelectProps {
  label: string;
  patchesByOption: Record<string, PhonePatch>;
}

function isPatchApplied(state: PhoneState, patch: PhonePatch): boolean {
  const fieldNames = Object.keys(patch) as (keyof PhonePatch)[];
  return fieldNames.every(name => JSON.stringify(state[name]) === JSON.stringify(patch[name]));
}

/** A choice between patches. It shows the first one that the phone's state matches. */
export function PatchSelect({ label, patchesByOption }: PatchSelectProps) {
  const phone = usePhone();
  const selectId = useId();
  const selectedOption = usePhoneState(
    state => Object.entries(patchesByOption).find(([, patch]) => isPatchApplied(state, patch))?.[0],
  );
  return (
    <div className="field">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={selectedOption ?? ''}
        onChange={event => phone.set(patchesByOption[event.target.value] ?? {})}
      >
        {selectedOption === undefined && <option value="">Other</option>}
        {Object.keys(patchesByOption).map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}
