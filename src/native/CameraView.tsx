import { useImperativeHandle, useSyncExternalStore } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../device/CameraView';
import { isForeground, onForegroundChange } from './appWindow';

export function CameraView({ ref, facing, style, onUnavailable }: CameraViewProps) {
  const isActive = useSyncExternalStore(onForegroundChange, isForeground);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return `file://${filePath}`;
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      style={style}
      device={facing}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // The default SurfaceView ignores the rounded clip of its parent.
      implementationMode="compatible"
      onError={onUnavailable}
    />
  );
}
