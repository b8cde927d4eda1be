import { nativeWakeLock } from './wake-lock';

const mockActiveTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

it('keeps the screen awake while another lock is held', () => {
  const releaseFirstLock = nativeWakeLock.keepScreenAwake();
  nativeWakeLock.keepScreenAwake();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
