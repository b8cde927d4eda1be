import { buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { screen } from '@testing-library/react-native';

const PHOTO_ID = generateId();

let phone;

beforeEach(async () => {
  phone = createPhone({ bindings: [buildStaffBinding('guard')] });
  phone.api.stubRoute('POST /photos', { id: PHOTO_ID });
  phone.api.stubRoute('POST /compounds/:id/block-list', { id: generateId() });
  await phone.launchApp('/people/block?name=Test');
  await tapControl('Add photo');
  await tapControl(/Choose from library/);
  await advanceTime(500);
});

it('says that an entry with only a photo can only alert the guards', () => {
  expect(screen.getByText('A photo alone can only alert the guards')).toBeOnTheScreen();
});

it('saves a block-list entry with the uploaded photo', async () => {
  await fillField('Reason', 'Fraud');

  await tapControl('Block a person');

  const [{ body }] = phone.api.getRequests('POST /compounds/:id/block-list');
  expect(body).toEqual({ name: 'Test', note: 'Fraud', photoId: PHOTO_ID });
});
