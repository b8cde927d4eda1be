import { buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { fireEvent, screen } from '@testing-library/react-native';

const MATCH = { entryId: generateId(), photoId: generateId(), name: 'Test Suspect', note: 'Fraud' };

let phone;

beforeEach(() => {
  phone = createPhone({ bindings: [buildStaffBinding('admin')] });
});

it('dismisses an alert after a confirmation', async () => {
  const alert = {
    id: generateId(),
    doorName: 'South gate',
    match: MATCH,
    createdAt: TIMESTAMP,
    verdict: null,
    reviewerName: null,
  };
  const alertRoute = `/compounds/:id/face-alerts/${alert.id}`;
  phone.api.stubRoute(`GET ${alertRoute}`, alert);
  phone.api.stubRoute(`POST ${alertRoute}/review`, ({ body }) => void Object.assign(alert, body));
  await phone.launchApp(`/face-alerts/${alert.id}`);

  await tapControl('Someone else');
  await tapControl('Dismiss and delete');

  expect(await screen.findByText('The snapshot has been deleted.')).toBeOnTheScreen();
});

it('turns on snapshot matching', async () => {
  const route = '/compounds/:id/snapshot-matching';
  phone.api.stubRoute(`GET ${route}`, { matchesSnapshots: false });
  phone.api.stubRoute(`PUT ${route}`);
  await phone.launchApp('/face-alerts');

  await fireEvent(await screen.findByLabelText('Check gate unit snapshots'), 'valueChange', true);
  await advanceTime(500);

  expect(phone.api.getRequests(`PUT ${route}`)[0].body).toEqual({ matchesSnapshots: true });
});
