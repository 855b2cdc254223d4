import type { PhoneState } from '../phone/PhoneState';

const KEY_PREFIX = 'porchlight.phone.';

/** Returns `null` if no phone is stored. */
export function loadPhoneState(): Partial<PhoneState> | null {
  const fields = Object.entries(localStorage)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, json]) => [key.slice(KEY_PREFIX.length), JSON.parse(json)]);
  return fields.length > 0 ? Object.fromEntries(fields) : null;
}

/** Writes the changed fields. `localStorage` is synchronous, so a reload cannot lose a write. */
export function savePhoneState(state: PhoneState, previousState?: PhoneState): void {
  for (const name of Object.keys(state) as (keyof PhoneState)[]) {
    if (state[name] !== previousState?.[name]) {
      localStorage.setItem(KEY_PREFIX + name, JSON.stringify(state[name]));
    }
  }
}
