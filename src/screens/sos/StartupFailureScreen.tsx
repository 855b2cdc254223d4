import type { Device } from '../../device/Device';

export function StartupFailureScreen(_props: { device: Device }) {
  return null;
}
