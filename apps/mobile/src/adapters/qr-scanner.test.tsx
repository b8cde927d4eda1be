import { render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { NativeQrScanner } from './qr-scanner';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(), useCameraDevice: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('starts no camera without a back camera', async () => {
  await render(<NativeQrScanner isActive />);

  expect(Camera).not.toHaveBeenCalled();
});

it('reports only the codes that hold text', async () => {
  const onDecode = jest.fn();
  useCameraDevice.mockReturnValue({});
  await render(<NativeQrScanner isActive onDecode={onDecode} />);

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([{}, { rawValue: 'token' }]);

  expect(onDecode.mock.calls).toEqual([['token']]);
});
