import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraViewProps } from '../../../src/device/CameraView';
import type { Device } from '../../../src/device/Device';
import { CAMERA_PICTURES } from '../../artwork/pictures';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createCameraView({ state }: PhoneSystem): Device['CameraView'] {
  return function CameraView({ ref, facing, style, onUnavailable }: CameraViewProps) {
    const isAvailable = useStore(state, phone => phone.hasCamera && phone.permissions.camera);
    const uri = CAMERA_PICTURES[facing];

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (!isAvailable) {
          throw new Error('takePhoto requires a camera and the camera permission');
        }
        return uri;
      },
    }));

    useEffect(() => {
      if (!isAvailable) {
        onUnavailable();
      }
    }, [isAvailable, onUnavailable]);

    return (
      <View style={style} testID="camera-preview">
        {isAvailable && <Image source={{ uri }} style={StyleSheet.absoluteFill} aria-hidden />}
      </View>
    );
  };
}
