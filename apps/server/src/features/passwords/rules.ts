import { addMinutes } from 'date-fns';

const MAX_RESIDENCE_FAILURE_COUNT = 5;
const MAX_REQUESTER_FAILURE_COUNT = 20;
const FAILURE_WINDOW_MINUTES = 15;
const SUSPENSION_MINUTES = 15;

/** Each list has the newest failure first. */
export interface FailureHistory {
  residenceFailureTimes: Date[];
  requesterFailureTimes: Date[];
}

function hasReachedLimit(failureTimes: Date[], maxFailureCount: number, now: Date): boolean {
  const newest = failureTimes[0];
  const oldest = failureTimes[maxFailureCount - 1];
  if (!newest || !oldest) return false;
  return (
    newest < addMinutes(oldest, FAILURE_WINDOW_MINUTES) &&
    now < addMinutes(newest, SUSPENSION_MINUTES)
  );
}

export function isPasswordEntrySuspended(history: FailureHistory, now: Date): boolean {
  return (
    hasReachedLimit(history.residenceFailureTimes, MAX_RESIDENCE_FAILURE_COUNT, now) ||
    hasReachedLimit(history.requesterFailureTimes, MAX_REQUESTER_FAILURE_COUNT, now)
  );
}

export function addFailure(history: FailureHistory, occurredAt: Date): FailureHistory {
  return {
    residenceFailureTimes: [occurredAt, ...history.residenceFailureTimes],
    requesterFailureTimes: [occurredAt, ...history.requesterFailureTimes],
  };
}
