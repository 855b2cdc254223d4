import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../src/hooks/useRequiredContext';
import type { WindowPhone } from '../browser/windowPhone';
import type { PhoneState } from '../phone/PhoneState';
import type { RuntimeState } from '../phone/RuntimeState';
import { listNotifications, type PostedNotification } from '../phone/system/notificationList';
import type { PhoneSystem } from '../phone/system/PhoneSystem';

export const PhoneContext = createContext<{ system: PhoneSystem; phone: WindowPhone } | null>(null);

export function usePhone(): WindowPhone {
  return useRequiredContext(PhoneContext).phone;
}

export function useSystem(): PhoneSystem {
  return useRequiredContext(PhoneContext).system;
}

export function usePhoneState<Value>(selector: (state: PhoneState) => Value): Value {
  return useStore(useSystem().state, selector);
}

export function useRuntimeState<Value>(selector: (runtime: RuntimeState) => Value): Value {
  return useStore(useSystem().runtime, selector);
}

export function useNotifications(): PostedNotification[] {
  const state = useStore(useSystem().state);
  const foregroundJobs = useRuntimeState(runtime => runtime.foregroundJobs);
  return listNotifications(state, foregroundJobs);
}
