import { buildDoor } from '@homeward/test/app/builders';
import { createPhone } from '@homeward/test/app/phone';
import { screen } from '@testing-library/react-native';

it('mounts only the visible rows of 1,000', async () => {
  const doors = Array.from({ length: 1_000 }, (_, index) =>
    buildDoor({ id: `door-${index}`, name: `Gate ${index}` }),
  );

  await createPhone({ doors }).launchApp('/doors');

  expect((await screen.findAllByText(/^Gate \d+$/)).length).toBeLessThan(30);
});
