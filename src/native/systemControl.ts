import { AccessibilityInfo } from 'react-native';
import type { SystemControl } from '../device/SystemControl';
import { getDeviceStatus } from './deviceStatus';
import NativeSystem from './specs/NativeSystem';
import { toUnsubscribe } from './subscriptions';

export function createSystemControl(): SystemControl {
  return {
    getStatus: getDeviceStatus,
    onStatusChange: handler =>
      toUnsubscribe(
        NativeSystem.onStatusChange(handler),
        AccessibilityInfo.addEventListener('reduceMotionChanged', handler),
        AccessibilityInfo.addEventListener('screenReaderChanged', handler),
      ),
    openSettings: page => NativeSystem.openSettings(page),
    getRegionNames: (regionCodes, locale) => NativeSystem.getRegionNames(regionCodes, locale),
    enableRinger: () => NativeSystem.enableRinger(),
  };
}
