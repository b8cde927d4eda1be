import { buildDoor, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

const DOOR = buildDoor();
const ADMIN = {
  id: generateId(),
  name: 'Li',
  phoneNumber: '+8613800000009',
  staffRoles: ['admin'],
  doorIds: [],
};

async function openAsAdmin(path: string) {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute('GET /compounds/:id/doors', buildPage([DOOR]));
  phone.api.stubRoute('GET /compounds/:id/staff/:id', ADMIN);
  phone.api.stubRoute('POST /compounds/:id/staff', { id: generateId() });
  await phone.launchApp(path);
  return phone;
}

it('adds a guard with every door', async () => {
  const phone = await openAsAdmin('/staff/new');
  await fillField('Phone number', '138 0000 0006');
  await fillField('Name', 'Zhao');
  await fireEvent(screen.getByRole('switch', { name: 'Guard' }), 'valueChange', true);

  await tapControl('Save');

  expect(phone.api.getRequests('POST /compounds/:id/staff')[0].body).toEqual({
    phoneNumber: '+8613800000006',
    name: 'Zhao',
    staffRoles: ['guard'],
    doorIds: [DOOR.id],
  });
});

it('explains why the last admin cannot be removed', async () => {
  const phone = await openAsAdmin(`/staff/${ADMIN.id}`);
  phone.api.stubRoute('DELETE /compounds/:id/staff/:id', buildErrorResponse('lastAdmin'));
  await tapControl('Remove');

  await tapControl('Remove');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});
