import { buildStaffBinding, COMPOUND, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const NOTICE = {
  id: generateId(),
  category: 'water',
  title: 'Water off',
  body: 'On Saturday.',
  isPinned: false,
  buildingNames: [],
  isUnread: true,
  publishedAt: TIMESTAMP,
};

it('marks a notice as read when a resident opens it', async () => {
  const phone = createPhone();
  phone.api.stubRoute('GET /bindings/:id/notices', buildPage([NOTICE]));
  phone.api.stubRoute(`GET /bindings/:id/notices/${NOTICE.id}`, NOTICE);
  phone.api.stubRoute('PUT /bindings/:id/notices/:id/read');
  await phone.launchApp('/notices');

  await tapControl(/Water off/);
  await advanceTime(500);

  expect(phone.api.getRequests('PUT .*/read')).toHaveLength(1);
});

describe('staff', () => {
  const BUILDING = { id: generateId(), name: '6', units: [] };

  async function fillNoticeForBuildings() {
    const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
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
});
