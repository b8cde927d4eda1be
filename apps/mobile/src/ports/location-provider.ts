export interface LocationFix {
  /** WGS-84 degrees, as the operating system reports them. */
  latitude: number;
  longitude: number;
  accuracyMeters: number | null;
  /** Epoch milliseconds. The first fix can be a cached one of any age. */
  measuredAt: number;
}

export interface LocationProvider {
  /**
   * Returns the unsubscribe function. It never prompts and never throws: without the permission or
   * a signal, `listener` is not called.
   */
  subscribeToFixes: (listener: (fix: LocationFix) => void) => () => void;
}
