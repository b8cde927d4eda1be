import { jest } from '@jest/globals';
import { createScanFilter } from './scan-filter';

const IDLE = { isBusy: false };
let shouldSubmit;

beforeEach(() => {
  jest.useFakeTimers();
  shouldSubmit = createScanFilter();
});

it('accepts a code once while it stays in view', () => {
  const results = Array.from({ length: 60 }, () => {
    jest.advanceTimersByTime(1_000);
    return shouldSubmit('code', IDLE);
  });

  expect(results.filter(Boolean)).toHaveLength(1);
});

it('accepts a code again after it has left', () => {
  shouldSubmit('code', IDLE);

  jest.advanceTimersByTime(3_001);

  expect(shouldSubmit('code', IDLE)).toBe(true);
});

it('accepts a code that first appeared during another request', () => {
  expect([shouldSubmit('code', { isBusy: true }), shouldSubmit('code', IDLE)]).toEqual([
    false,
    true,
  ]);
});
