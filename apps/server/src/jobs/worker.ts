export interface Worker {
  /** Resolves after the work in progress has finished. */
  stop: () => Promise<void>;
}
