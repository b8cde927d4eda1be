import { buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const POST = {
  id: generateId(),
  title: 'Badminton',
  excerpt: 'Bring a racket.',
  body: 'Bring a racket.',
  coverPhotoId: null,
  phoneNumber: null,
  event: null,
  isWithdrawn: false,
  publishedAt: TIMESTAMP,
};
const SCHEDULE = {
  startsAt: '2060-01-10T02:00:00.000Z',
  endsAt: '2060-01-10T04:00:00.000Z',
  venue: 'Gym',
};

function buildEvent(attendeeCount: number) {
  return {
    ...POST,
    kind: 'event',
    event: { ...SCHEDULE, capacity: 10, attendeeCount, hasJoined: false, hasEnded: false },
  };
}

describe('a resident', () => {
  it('sees that an event is full after losing its last spot', async () => {
    const phone = createPhone();
    phone.api.stubRoute('GET /bindings/:id/posts', buildPage([buildEvent(9)]));
    await phone.launchApp('/community?tab=event');
    phone.api.stubRoute('GET /bindings/:id/posts', buildPage([buildEvent(10)]));
    phone.api.stubRoute('PUT /bindings/:id/posts/:id/attendance', buildErrorResponse('eventFull'));

    await tapControl('Join');

    expect(await screen.findByText(/last spot was just taken/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
  });

  it('reaches a suggestion form from an empty list', async () => {
    const phone = createPhone();
    phone.api.stubRoute('GET /bindings/:id/posts', buildPage());
    await phone.launchApp('/community');

    await tapControl('Suggest something');

    expect(await screen.findByRole('radio', { name: 'Suggestion' })).toBeChecked();
  });

  it('calls a service from its row', async () => {
    const phone = createPhone();
    phone.api.stubRoute(
      'GET /bindings/:id/posts',
      buildPage([{ ...POST, kind: 'service', title: 'Cleaning', phoneNumber: '0571-0000 3101' }]),
    );
    await phone.launchApp('/community?tab=service');

    await tapControl('Call Cleaning');

    expect(phone.device.openDialer).toHaveBeenCalledWith('0571-0000 3101');
  });
});

describe('staff', () => {
  function createStaffPhone() {
    return createPhone({ bindings: [buildStaffBinding('customerService')] });
  }

  it('see an error beside each missing field of an event', async () => {
    await createStaffPhone().launchApp('/staff-posts/new?kind=event');
    await fillField('Capacity', 'ten');

    await tapControl('Publish');

    expect(await screen.findAllByText('Please choose a date')).toHaveLength(2);
    expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
  });

  it("keep an event's cover and schedule when they remove its capacity", async () => {
    const phone = createStaffPhone();
    const coverPhotoId = generateId();
    phone.api.stubRoute('GET /bindings/:id/posts/:id', { ...buildEvent(3), coverPhotoId });
    phone.api.stubRoute('PUT /compounds/:id/posts/:id');
    await phone.launchApp(`/staff-posts/${POST.id}/edit`);

    await fillField('Capacity', '');
    await tapControl('Save');

    await screen.findByText('Saved');
    expect(phone.api.getRequests('PUT .*/posts/:id')).toMatchObject([
      { body: { ...SCHEDULE, coverPhotoId, capacity: null } },
    ]);
  });
});
