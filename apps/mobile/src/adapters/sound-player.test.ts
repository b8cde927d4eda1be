import { setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { createNativeSoundPlayer } from './sound-player';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), release: jest.fn() };
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.useFakeTimers();
const cancelVibration = jest.spyOn(Vibration, 'cancel');

function createSoundPlayer({ isCallActive = false } = {}) {
  return createNativeSoundPlayer({ isActive: () => isCallActive });
}

beforeEach(() => {
  jest.clearAllMocks();
  setAudioModeAsync.mockResolvedValue();
});

it('asks to play in silent mode', () => {
  createSoundPlayer().loopSound('alarm');

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

it('plays when the audio mode is refused', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('A phone call is active'));

  createSoundPlayer().loopSound('alarm');
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('does not start a player that was released in the meantime', async () => {
  const stopSound = createSoundPlayer().loopSound('alarm');

  stopSound();
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

it('keeps vibrating for an alarm when the ringtone stops', () => {
  const soundPlayer = createSoundPlayer();
  soundPlayer.loopSound('alarm');
  const stopRingtone = soundPlayer.loopSound('ringtone');

  stopRingtone();

  expect(cancelVibration).not.toHaveBeenCalled();
});

it('stops vibrating when the last sound stops', () => {
  const stopSound = createSoundPlayer().loopSound('alarm');

  stopSound();

  expect(cancelVibration).toHaveBeenCalledTimes(1);
});

it("keeps a call's audio mode", () => {
  createSoundPlayer({ isCallActive: true }).loopSound('alarm');

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it('stops by releasing the player, which leaves the audio session active', () => {
  const stopSound = createSoundPlayer().loopSound('ringtone');

  stopSound();

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  expect(mockPlayer.pause).not.toHaveBeenCalled();
});
