const DEFAULT_DURATION_MS = 2 * 60 * 60 * 1000;

/** Each is an ISO 8601 timestamp, or an empty string. */
interface TimeRange {
  startsAt: string;
  endsAt: string;
}

/** Keeps the range's duration. A range that is incomplete or reversed gets the default one. */
export function moveTimeRange(range: TimeRange, startsAt: string): TimeRange {
  const currentDurationMs = Date.parse(range.endsAt) - Date.parse(range.startsAt);
  const durationMs = currentDurationMs > 0 ? currentDurationMs : DEFAULT_DURATION_MS;
  return { startsAt, endsAt: new Date(Date.parse(startsAt) + durationMs).toISOString() };
}
