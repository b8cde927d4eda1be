export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Calls can overlap. */
  keepScreenAwake: () => () => void;
}
