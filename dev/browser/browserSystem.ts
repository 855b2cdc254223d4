import { createServices } from '../../src/services/createServices';
import { createPhoneSystem } from '../phone/createPhoneSystem';
import { createPhoneState, type PhoneState } from '../phone/PhoneState';
import type { PhoneSystem } from '../phone/system/PhoneSystem';
import {
  createInitialState,
  type PhoneSetup,
  type PresetName,
} from '../presets/createInitialState';
import { canvasImageCodec } from './canvasImageCodec';
import { loadPhoneState, savePhoneState } from './persistence';
import { createRealTimeSource } from './realTimeSource';
import { createSetupHash, parseSetupHash } from './setupHash';

function createLocalSetup(preset: PresetName): PhoneSetup {
  return {
    preset,
    time: Date.now(),
    state: { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  };
}

function resolveInitialState(monotonicTime: number): PhoneState {
  const { hash, pathname, search } = window.location;
  const requestedSetup = parseSetupHash(hash);
  if (requestedSetup !== null) {
    // Without the hash, the next reload keeps this phone.
    window.history.replaceState(null, '', pathname + search);
    return createInitialState(requestedSetup, monotonicTime);
  }
  const storedState = loadPhoneState();
  if (storedState !== null) {
    return { ...createPhoneState(monotonicTime), ...storedState };
  }
  const preset = new URLSearchParams(search).has('fresh') ? 'fresh' : 'sample';
  return createInitialState(createLocalSetup(preset), monotonicTime);
}

/** A phone that runs in real time and is stored in `localStorage`. */
export function createBrowserSystem(): PhoneSystem {
  const timeSource = createRealTimeSource();
  const initialState = resolveInitialState(timeSource.getTime());
  const system = createPhoneSystem(initialState, {
    timeSource,
    imageCodec: canvasImageCodec,
    createServices,
  });
  savePhoneState(initialState);
  system.state.subscribe(savePhoneState);
  return system;
}

/** Reloads the page with a new phone in place of the stored one. */
export function loadPreset(preset: PresetName): void {
  window.history.replaceState(null, '', createSetupHash(createLocalSetup(preset)));
  window.location.reload();
}
