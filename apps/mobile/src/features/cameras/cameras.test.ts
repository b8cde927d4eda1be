import { buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { act, screen } from '@testing-library/react-native';

async function launchCameraWall() {
  const phone = createPhone({ bindings: [buildStaffBinding('guard')] });
  phone.api.stubRoute(
    'GET /compounds/:id/cameras',
    buildPage([{ id: generateId(), name: 'Garden', host: '10.0.0.21' }]),
  );
  phone.api.stubRoute('POST /compounds/:id/cameras/:id/views', () => ({
    playlistUrl: generateId(),
  }));
  await phone.launchApp('/console?section=cameras');
  await screen.findByText('Connecting');
  await advanceTime(100);
  return () => phone.StreamPlayer.mock.lastCall[0];
}

it('shows no signal when a stream stalls', async () => {
  await launchCameraWall();

  await advanceTime(21_000);

  expect(screen.getByText('No signal · Retry')).toBeOnTheScreen();
});

it('plays a new URL on Retry', async () => {
  const getPlayerProps = await launchCameraWall();
  const { url, onStatusChange } = getPlayerProps();
  await act(() => onStatusChange('failed'));

  await tapControl(/No signal/);

  expect(getPlayerProps().url).not.toBe(url);
});

it("stops a camera's full-screen stream in the background", async () => {
  const camera = { id: generateId(), name: 'Garden', host: '10.0.0.21' };
  const phone = createPhone({ bindings: [buildStaffBinding('guard')] });
  phone.api.stubRoute('GET /compounds/:id/cameras/:id', camera);
  phone.api.stubRoute('POST /compounds/:id/cameras/:id/views', { playlistUrl: 'playlist' });
  await phone.launchApp(`/cameras/${camera.id}`);
  await screen.findByText('Connecting');

  await phone.setAppState('background');

  expect(screen.queryByText('Connecting')).toBeNull();
});
