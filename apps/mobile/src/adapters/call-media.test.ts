import { mediaDevices } from 'react-native-webrtc';
import { createNativeCallMedia } from './call-media';

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));

it("releases a track's whole stream", async () => {
  const stream = { getTracks: () => [{}], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue(stream);

  (await createNativeCallMedia({}).captureTrack('video')).release();

  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('rejects when the stream has no track', async () => {
  mediaDevices.getUserMedia.mockResolvedValue({ getTracks: () => [] });

  await expect(createNativeCallMedia({}).captureTrack('audio')).rejects.toThrow(
    'no track of kind audio',
  );
});
