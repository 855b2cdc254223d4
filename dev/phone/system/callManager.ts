import type { CallOptions, CallState } from '../../../src/device/Dialer';
import type { Unsubscribe } from '../../../src/device/Unsubscribe';
import type { ActiveCall } from '../PhoneState';
import type { Kernel } from './kernel';
import { hasCellService } from './radio';
import type { SurfaceStack } from './surfaceStack';

export type CallManager = ReturnType<typeof createCallManager>;

export function createCallManager(kernel: Kernel, surfaces: SurfaceStack) {
  const { state, scheduler } = kernel;
  let cancelNextTransition: Unsubscribe | undefined;

  function getCallState(): CallState {
    return state.getState().call?.state ?? 'idle';
  }

  function setCall(call: ActiveCall | null): void {
    const previousCallState = getCallState();
    state.setState({ call });
    if (getCallState() !== previousCallState && canAppReceiveCallEvents()) {
      kernel.getProcess()?.callStateChange.emit(getCallState());
    }
    if (call === null) {
      surfaces.closeSurfaces('call');
    } else {
      surfaces.showSurface({ kind: 'call' });
    }
  }

  function canAppReceiveCallEvents(): boolean {
    const { permissions, apiLevel } = state.getState();
    return permissions.phone || apiLevel < 31;
  }

  function scheduleTransition(delayMs: number | null, transition: () => void): void {
    cancelNextTransition?.();
    if (delayMs !== null) {
      cancelNextTransition = scheduler.schedule(delayMs, transition);
    }
  }

  function startCall(number: string, useSpeaker: boolean): void {
    scheduleTransition(state.getState().callDurationMs, endCall);
    setCall({ state: 'offhook', number, useSpeaker });
    surfaces.closeSurfaces('dialer');
  }

  function endCall(): void {
    cancelNextTransition?.();
    setCall(null);
  }

  function placeCall(to: string, options: CallOptions): void {
    const { callStartDelayMs } = state.getState();
    const canStart = hasCellService(state.getState()) && callStartDelayMs !== null;
    const outcome = canStart ? 'placed' : 'failed';
    kernel.appendHistory('calls', {
      at: kernel.getWallTime(),
      monotonicTime: scheduler.getTime(),
      to,
      outcome,
      ...options,
    });
    kernel.appendLog({ kind: 'call', to, outcome });
    if (canStart) {
      scheduleTransition(callStartDelayMs, () => startCall(to, options.useSpeaker));
    }
  }

  function receiveCall(from: string): void {
    cancelNextTransition?.();
    setCall({ state: 'ringing', number: from, useSpeaker: false });
  }

  /** The green button: answers a ringing call, or else calls the number in the dialer. */
  function pressCallButton(): void {
    const { call } = state.getState();
    const surface = surfaces.getTopSurface();
    if (call?.state === 'ringing') {
      startCall(call.number, false);
    } else if (surface?.kind === 'dialer') {
      placeCall(surface.number, { useSpeaker: false, subscriptionId: null });
    } else {
      throw new Error('pressCallButton requires a ringing call or an open dialer');
    }
  }

  // A call that continues from before a page reload has lost its timer.
  if (getCallState() === 'offhook') {
    scheduleTransition(state.getState().callDurationMs, endCall);
  }

  return { getCallState, placeCall, receiveCall, pressCallButton, endCall };
}
