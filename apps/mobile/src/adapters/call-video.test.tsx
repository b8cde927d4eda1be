import { render, screen } from '@testing-library/react-native';
import { MediaStreamTrack } from 'react-native-webrtc';
import { NativeCallVideo } from './call-video';

const mockStream = { toURL: () => 'stream', release: jest.fn() };
jest.mock('react-native-webrtc', () => ({
  MediaStream: jest.fn(() => mockStream),
  MediaStreamTrack: jest.fn(),
  RTCView: jest.fn(),
}));

it('releases its stream but not the track when it unmounts', async () => {
  await render(<NativeCallVideo track={new MediaStreamTrack()} />);

  await screen.unmount();

  expect(mockStream.release).toHaveBeenCalledWith(false);
});
