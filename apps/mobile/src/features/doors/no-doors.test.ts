import { buildStaffBinding } from '@homeward/test/app/builders';
import { createPhone } from '@homeward/test/app/phone';
import { screen } from '@testing-library/react-native';

it.each([
  { staffRole: 'admin', expectedAction: 'Door settings' },
  { staffRole: 'guard', expectedAction: 'Call property' },
])(
  'offers $expectedAction to the $staffRole role when it has no doors',
  async ({ staffRole, expectedAction }) => {
    const phone = createPhone({ bindings: [buildStaffBinding(staffRole)], doors: [] });

    await phone.launchApp('/staff-doors');

    expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
  },
);
