import { createNativeWakeLock } from './wake-lock';

const mockScreen = { isAwake: false, hasTag: false };
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    mockScreen.isAwake ||= !mockScreen.hasTag;
    mockScreen.hasTag = true;
  },
  deactivateKeepAwake: async () => Object.assign(mockScreen, { isAwake: false, hasTag: false }),
}));
jest.useFakeTimers();

it('keeps the screen awake while another lock is held', async () => {
  const wakeLock = createNativeWakeLock();
  const releaseFirstLock = wakeLock.keepScreenAwake();
  wakeLock.keepScreenAwake();

  releaseFirstLock();
  await jest.runAllTimersAsync();

  expect(mockScreen.isAwake).toBe(true);
});

it('lets the screen sleep after the last lock is released', async () => {
  const releaseLock = createNativeWakeLock().keepScreenAwake();
  await jest.runAllTimersAsync();

  releaseLock();
  await jest.runAllTimersAsync();

  expect(mockScreen.isAwake).toBe(false);
});

it('restores a flag that another library has cleared', async () => {
  const wakeLock = createNativeWakeLock();
  wakeLock.keepScreenAwake();
  await jest.runAllTimersAsync();
  mockScreen.isAwake = false;

  wakeLock.restoreLock();
  await jest.runAllTimersAsync();

  expect(mockScreen.isAwake).toBe(true);
});
