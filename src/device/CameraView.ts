import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraFacing = 'back' | 'front';

export interface CameraHandle {
  /** Resolves the URI of a temporary file for `PhotoLibrary.importImage`. */
  takePhoto(): Promise<string>;
}

/** A live preview. Mount it only while the camera permission is granted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  style: StyleProp<ViewStyle>;
  /** The phone has no camera for `facing`, or the camera failed. */
  onUnavailable(): void;
}
