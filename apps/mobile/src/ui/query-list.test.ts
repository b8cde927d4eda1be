import { generateId } from '@homeward/test/app/builders';
import { createPhone } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

it('mounts only the visible rows of 1,000', async () => {
  const phone = createPhone();
  const events = Array.from({ length: 1_000 }, () => ({
    id: generateId(),
    doorName: 'Listed gate',
    doorKind: 'gate',
    method: 'tap',
    result: 'ok',
    occurredAt: new Date().toISOString(),
  }));
  phone.api.stubRoute('GET /bindings/:id/open-events', buildPage(events));

  await phone.launchApp('/open-history');

  expect((await screen.findAllByText('Listed gate')).length).toBeLessThan(30);
});
