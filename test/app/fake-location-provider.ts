/** It never answers unless a test calls `reportFix`. */
export function createFakeLocationProvider() {
  const listeners = new Set<(fix: object) => void>();
  return {
    listeners,
    subscribeToFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportFix: (fix) =>
      listeners.forEach((listener) =>
        listener({ accuracyMeters: 8, measuredAt: Date.now(), ...fix }),
      ),
  };
}
