import { buildStaffBinding } from '@homeward/test/app/builders';
import { createPhone } from '@homeward/test/app/phone';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute('GET /compounds/:id/overview', {
    doors: { totalCount: 2, onlineCount: 2 },
    days: [{ date: '2027-01-08', entryCount: 12, availability: 0.9999 }],
    outages: [],
    alarms: {
      medianResponseSeconds: null,
      counts: { within30Seconds: 0, within60Seconds: 0, later: 0, unanswered: 0 },
    },
    ticketCounts: { within1Day: 1, within3Days: 0, within7Days: 0, older: 0 },
  });
  await phone.launchApp('/overview');
});

it('does not round a short outage up to 100%', async () => {
  expect(await screen.findByText('99.9%')).toBeOnTheScreen();
});

it('explains a chart that has no data', async () => {
  expect(await screen.findByText('There were no recent alarms.')).toBeOnTheScreen();
});
