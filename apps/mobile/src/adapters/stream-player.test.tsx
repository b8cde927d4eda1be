import { EventEmitter } from 'node:events';
import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { NativeStreamPlayer } from './stream-player';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn() }));

it.each([
  ['statusChange', { status: 'loading' }, 'connecting'],
  ['statusChange', { status: 'readyToPlay' }, 'playing'],
  ['statusChange', { status: 'error' }, 'failed'],
  ['playToEnd', {}, 'failed'],
])('reports %s %j as %s', async (eventName, payload, expectedStatus) => {
  const events = new EventEmitter();
  const onStatusChange = jest.fn();
  useVideoPlayer.mockReturnValue({
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  });
  await render(<NativeStreamPlayer url="https://test.example" onStatusChange={onStatusChange} />);

  events.emit(eventName, payload);

  expect(onStatusChange).toHaveBeenCalledWith(expectedStatus);
});
