import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeFaceCamera } from './face-camera';

const mockDeletedUris = [];
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  useCameraDevice: () => ({}),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/original.jpg' }) }),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: true, delete: () => mockDeletedUris.push(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: () => ({ renderAsync: () => Promise.reject(new Error('Out of memory')) }),
  },
}));

it('deletes the full-size face photo even when resizing fails', async () => {
  const cameraRef = createRef();
  await render(<NativeFaceCamera ref={cameraRef} isActive />);

  await expect(cameraRef.current.takePhoto()).rejects.toThrow('Out of memory');

  expect(mockDeletedUris).toEqual(['file:///cache/original.jpg']);
});
