import { getEndsAt } from '../compounds/calendar';
import { getBindingStatus, getNextStatus } from './rules';

it.each([
  ['Asia/Shanghai', '2027-03-14T16:00:00Z'],
  ['America/New_York', '2027-03-15T04:00:00Z'],
])('ends 2027-03-14 in %s at %s', (timeZone, expectedTime) => {
  expect(getEndsAt('2027-03-14', timeZone)).toEqual(new Date(expectedTime));
});

it.each([
  ['active', 999, 'active'],
  ['active', 1000, 'expired'],
  ['suspended', 1000, 'suspended'],
])('reports a %s binding with endsAt 1000 at time %i as %s', (status, time, expectedStatus) => {
  expect(getBindingStatus({ status, endsAt: new Date(1000) }, new Date(time))).toBe(expectedStatus);
});

it.each([
  ['approve', 'rejected'],
  ['resume', 'pending'],
  ['suspend', 'removed'],
])('refuses to %s a %s binding', (action, status) => {
  expect(() => getNextStatus(status, action)).toThrow(
    `Cannot ${action} a binding with status ${status}`,
  );
});
