import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ upload: mockUpload })),
  UploadType: {},
}));
globalThis.WebSocket = jest.fn();

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNativeNetwork().subscribeToConnectivity(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('turns the reachability probe off', () => {
  createNativeNetwork();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

describe('uploadFile', () => {
  const PHOTOS_URL = 'https://homeward.example/api/v1/photos';

  function uploadFile(onProgress?: () => void) {
    mockUpload.mockResolvedValue({ status: 413, body: '{"code":"photoTooLarge"}' });
    const request = new Request(PHOTOS_URL, { headers: { authorization: 'Bearer token' } });
    return createNativeNetwork().uploadFile(request, { uri: 'file:///a.jpg', onProgress });
  }

  it("uses the request's URL and headers", async () => {
    await uploadFile();

    expect(mockUpload.mock.lastCall).toMatchObject([
      PHOTOS_URL,
      { headers: { authorization: 'Bearer token' } },
    ]);
  });

  it("resolves with a refusal's status and body", async () => {
    const response = await uploadFile();

    expect([response.status, await response.json()]).toEqual([413, { code: 'photoTooLarge' }]);
  });

  it.each([
    [400, 0.25],
    [-1, 0],
  ])('reports 100 bytes of totalBytes %d as %d', async (totalBytes, expectedFraction) => {
    const onProgress = jest.fn();
    await uploadFile(onProgress);

    mockUpload.mock.lastCall[1].onProgress({ bytesSent: 100, totalBytes });

    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  });
});
