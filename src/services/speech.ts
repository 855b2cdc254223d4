import type { ServiceContext } from './ServiceContext';

/** Speaks `text` with the phone's speech engine, except during a call. */
export function speakText({ device, getLocale }: ServiceContext, text: string): void {
  if (device.dialer.getCallState() === 'idle') {
    device.feedback.speak(text, getLocale());
  }
}

/** Speaks a pressed control's `label` if that setting is on and no screen reader already has. */
export function speakControlLabel(context: ServiceContext, label: string): void {
  const { store, deviceStatus } = context;
  if (
    store.getData().settings.speaksButtonNames &&
    !deviceStatus.getState().isScreenReaderEnabled
  ) {
    speakText(context, label);
  }
}
