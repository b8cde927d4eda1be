import { buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const TERMINAL = { id: generateId(), doorName: 'South gate', status: 'remoteCheckIgnored' };

async function openTerminals(staffRole: string) {
  const phone = createPhone({ bindings: [buildStaffBinding(staffRole)] });
  phone.api.stubRoute('GET /compounds/:id/face-terminals', buildPage([TERMINAL]));
  await phone.launchApp('/face-terminals');
  return phone;
}

it('says what to do about a terminal that ignores its settings', async () => {
  await openTerminals('guard');

  expect(await screen.findByText(/Ask your installer/)).toBeOnTheScreen();
});

it("leads an admin to the terminal's door", async () => {
  const phone = await openTerminals('admin');

  await tapControl(/South gate/);

  expect(phone.api.getRequests(`GET /compounds/:id/door-settings/${TERMINAL.id}`)).toHaveLength(1);
});
