import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { CameraView } from '../../src/native/CameraView';

jest.mock('../../src/native/specs/NativeWindow', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) }),
}));

test('resolves a capture as a file URI', async () => {
  const ref = createRef();
  render(<CameraView ref={ref} facing="back" onUnavailable={jest.fn()} />);
  expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
});

test('reports a camera error as unavailable', () => {
  const onUnavailable = jest.fn();
  render(<CameraView ref={null} facing="front" onUnavailable={onUnavailable} />);
  screen.root.props.onError(new Error('No front camera'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
