import { setAudioModeAsync } from 'expo-audio';
import { nativeSoundPlayer } from './sound-player';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), release: jest.fn() };
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  setAudioModeAsync.mockResolvedValue();
});

it('asks to play in silent mode', () => {
  nativeSoundPlayer.loopSound('alarm');

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

it('plays when the audio mode is refused', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('A phone call is active'));

  nativeSoundPlayer.loopSound('alarm');
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('does not start a player that was released in the meantime', async () => {
  const stopSound = nativeSoundPlayer.loopSound('alarm');

  stopSound();
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.play).not.toHaveBeenCalled();
});
