/** A camera loses a code for a few frames without it having left. */
const ABSENCE_DURATION_MS = 3_000;

/** Receives each decoded frame's text, and returns whether to submit it. */
export type ScanFilter = (text: string, state: { isBusy: boolean }) => boolean;

/** Accepts a code once while it stays in front of the camera. A new code waits while `isBusy`. */
export function createScanFilter(): ScanFilter {
  const lastSeenTimes = new Map<string, number>();

  return (text, { isBusy }) => {
    const now = Date.now();
    for (const [seenText, lastSeenTime] of lastSeenTimes) {
      if (now - lastSeenTime > ABSENCE_DURATION_MS) lastSeenTimes.delete(seenText);
    }

    const isNew = !lastSeenTimes.has(text);
    if (isNew && isBusy) return false;
    lastSeenTimes.set(text, now);
    return isNew;
  };
}
