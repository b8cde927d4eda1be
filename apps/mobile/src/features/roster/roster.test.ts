import { ADDRESS, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

const UNIT = { id: generateId(), name: '2', residenceCount: 1 };
const BUILDING = { id: generateId(), name: '6', units: [UNIT] };
const OWNER = {
  id: generateId(),
  role: 'owner',
  status: 'active',
  displayName: 'Wang Fang',
  phoneNumber: '+8613800000001',
  address: ADDRESS,
  endDate: null,
};
const TENANT = { ...OWNER, id: generateId(), role: 'tenant', displayName: 'Zhou Hang' };
const RESIDENCE = {
  id: generateId(),
  buildingId: BUILDING.id,
  unitId: UNIT.id,
  address: ADDRESS,
  floorAreaHundredths: 8950,
  owners: [{ name: OWNER.displayName, phoneNumber: OWNER.phoneNumber }],
  memberCount: 2,
  members: [OWNER, TENANT],
};

async function openResidence() {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute('GET .*/roster/buildings', buildPage([BUILDING]));
  phone.api.stubRoute('GET .*/roster/residences/:id', RESIDENCE);
  phone.api.stubRoute('(POST|PUT) .*/roster/residences/.*');
  await phone.launchApp(`/roster/${RESIDENCE.id}`);
  return phone;
}

it('saves a floor area in hundredths', async () => {
  const phone = await openResidence();
  await tapControl('Edit home');
  await fillField('Floor area in m² (optional)', '128.3');

  await tapControl('Save');
  await screen.findByText('Saved');

  expect(phone.api.getRequests('PUT .*')).toMatchObject([
    { body: { floorAreaHundredths: 12_830, owners: RESIDENCE.owners } },
  ]);
});

it('explains why a residence cannot be deleted', async () => {
  const phone = await openResidence();
  phone.api.stubRoute('DELETE .*', buildErrorResponse('addressInUse'));
  await tapControl('Edit home');
  await tapControl('Delete home');

  await tapControl('Delete');

  expect(await screen.findByText(/so it can’t be deleted/)).toBeOnTheScreen();
});

it('continues to fob enrollment after adding a resident', async () => {
  const phone = await openResidence();
  phone.api.stubRoute('POST .*/members', { id: generateId() });
  await tapControl(/Add a resident/);
  await fillField('Name', 'Wang Xiulan');
  await fillField('Phone number', '13800000004');

  await tapControl('Add and enroll a fob');

  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

it('moves out only the selected members', async () => {
  const phone = await openResidence();
  await tapControl(/Move-out/);
  await fireEvent(await screen.findByRole('switch', { name: /Zhou Hang/ }), 'valueChange', true);

  await tapControl('End their access');
  await screen.findByText('Move-out recorded');

  expect(phone.api.getRequests('POST .*/move-outs')).toMatchObject([
    { body: { bindingIds: [TENANT.id] } },
  ]);
});

it("shows the error of a new owner's phone number", async () => {
  await openResidence();
  await tapControl(/Sale/);
  await fillField('Name', 'Li Qiang');
  await fillField('Phone number', '1380');

  await tapControl('Record the sale');

  expect(await screen.findByText('Enter an 11-digit mobile number')).toBeOnTheScreen();
});

it("starts a new bill with the residence's address", async () => {
  const phone = await openResidence();
  phone.api.stubRoute('GET /compounds/:id', { buildings: [BUILDING] });
  await tapControl(/Every bill of this home/);

  await tapControl('Issue bills');

  expect(await screen.findByLabelText('Room number')).toHaveDisplayValue('1203');
});
