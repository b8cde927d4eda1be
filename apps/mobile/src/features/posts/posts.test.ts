import { buildStaffBinding, COMPOUND, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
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

  it('calls a directory entry offline, without having opened Phones before', async () => {
    const phone = createPhone();
    phone.api.stubRoute(
      'GET /bindings/:id/phone-entries',
      buildPage([
        { id: generateId(), category: 'utilities', label: 'Power', phoneNumber: '95598' },
      ]),
    );
    await phone.launchApp();
    await phone.closeApp();
    phone.api.isReachable = false;

    await phone.launchApp('/phones');
    await tapControl(/Call Power/);

    expect(phone.device.openDialer).toHaveBeenCalledWith('95598');
  });

  it('marks a notice as read by opening it', async () => {
    const phone = createPhone();
    const notice = {
      ...POST,
      category: 'general',
      isPinned: false,
      buildingNames: [],
      isUnread: true,
    };
    phone.api.stubRoute('GET /bindings/:id/notices', buildPage([notice]));
    phone.api.stubRoute(`GET /bindings/:id/notices/${notice.id}`, notice);
    phone.api.stubRoute('PUT /bindings/:id/notices/:id/read');
    await phone.launchApp('/notices');

    await tapControl(/Badminton/);
    await advanceTime(500);

    expect(phone.api.getRequests('PUT .*/read')).toHaveLength(1);
  });
});

describe('staff', () => {
  const BUILDING = { id: generateId(), name: '6', units: [] };

  function createStaffPhone() {
    return createPhone({ bindings: [buildStaffBinding('customerService')] });
  }

  async function fillNoticeForBuildings() {
    const phone = createStaffPhone();
    phone.api.stubRoute('GET /compounds/:id', { ...COMPOUND, buildings: [BUILDING] });
    phone.api.stubRoute('POST /compounds/:id/notices', { id: generateId() });
    await phone.launchApp('/staff-notices/new');
    await fillField('Title', 'Water off');
    await fillField('Text', 'On Saturday.');
    await tapControl('Chosen buildings', 'radio');
    return phone;
  }

  it('cannot publish to chosen buildings without choosing one', async () => {
    const phone = await fillNoticeForBuildings();

    await tapControl('Publish');

    expect(await screen.findByText('Please choose one')).toBeOnTheScreen();
    expect(phone.api.getRequests('POST .*/notices')).toEqual([]);
  });

  it('publish a notice to one building', async () => {
    const phone = await fillNoticeForBuildings();

    await tapControl('Building 6', 'checkbox');
    await tapControl('Publish');

    await screen.findByText('Published');
    expect(phone.api.getRequests('POST .*/notices')).toMatchObject([
      { body: { title: 'Water off', buildingIds: [BUILDING.id] } },
    ]);
  });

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
