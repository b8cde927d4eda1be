import { buildStaffBinding } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { NO_RESPONSE } from '@homeward/test/app/stub-api';
import { act, screen } from '@testing-library/react-native';

async function openPhotoSheet() {
  const phone = createPhone({ bindings: [buildStaffBinding('guard')] });
  phone.api.stubRoute('POST /photos', NO_RESPONSE);
  await phone.launchApp('/people/block');
  await tapControl('Add photo');
  return phone;
}

it("shows the percentage of a photo's bytes that have been sent", async () => {
  const phone = await openPhotoSheet();
  await tapControl(/Choose from library/);
  await advanceTime(500);

  await act(() => phone.network.uploadFile.mock.lastCall[1].onProgress(0.42));

  expect(screen.getByText('42%')).toBeOnTheScreen();
});

it('opens one picker for two taps', async () => {
  const phone = await openPhotoSheet();
  phone.photoPicker.pickFromLibrary.mockImplementation(NO_RESPONSE);

  await tapControl(/Choose from library/);
  await tapControl(/Choose from library/);

  expect(phone.photoPicker.pickFromLibrary).toHaveBeenCalledTimes(1);
});
