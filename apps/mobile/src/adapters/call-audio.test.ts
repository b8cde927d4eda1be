import InCallManager from 'react-native-incall-manager';
import { createCallAudio } from './call-audio';

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.useFakeTimers();

it('starts a video session, which uses the loudspeaker', () => {
  createCallAudio({}).startSession();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

it('restores the wake lock after the session ends', () => {
  const wakeLock = { restoreLock: jest.fn() };
  const endSession = createCallAudio(wakeLock).startSession();

  endSession();
  jest.runAllTimers();

  expect(wakeLock.restoreLock).toHaveBeenCalledTimes(1);
});
