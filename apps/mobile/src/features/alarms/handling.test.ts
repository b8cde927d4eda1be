import { buildAlarm } from '@homeward/test/app/alarm-builders';
import { buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

function buildAcceptance() {
  return { status: 'accepted', acceptedAt: new Date().toISOString(), acceptedByName: 'Zhao' };
}

describe('a guard', () => {
  const ALARMS_CHANGED = { type: 'dataChanged', topics: ['alarms'] };

  function stubOpenAlarm(phone, overrides = {}) {
    phone.api.stubRoute(
      'GET /alarms/open',
      buildPage([buildAlarm({ isOwn: false, canHandle: true, ...overrides })]),
    );
  }

  async function receiveAlarm(phone, overrides = {}) {
    stubOpenAlarm(phone, overrides);
    await phone.receiveEvent(ALARMS_CHANGED);
    await advanceTime(100);
  }

  async function launchGuard(path = '/console') {
    const phone = createPhone({ bindings: [buildStaffBinding('guard')] });
    phone.api.stubRoute('GET /alarms/open', buildPage());
    phone.api.stubRoute('GET /compounds/:id/alarms/closed', buildPage());
    phone.api.stubRoute('GET /bindings/:id/map', {
      fence: null,
      buildings: [
        { id: generateId(), name: '6', coordinates: { latitude: 30.28, longitude: 120.1 } },
      ],
      gates: [],
      tiles: null,
    });
    phone.api.stubRoute(
      'GET /bindings/:id/alarm-markers',
      buildPage([buildAlarm({ coordinates: null, hasDetails: true })]),
    );
    await phone.launchApp(path);
    return phone;
  }

  it('hears an alarm on a screen outside the Console', async () => {
    const phone = await launchGuard('/settings');

    await receiveAlarm(phone);

    expect(phone.soundPlayer.currentSound).toBe('alarm');
  });

  it('stops hearing it when a colleague accepts', async () => {
    const phone = await launchGuard();
    await receiveAlarm(phone);

    await receiveAlarm(phone, buildAcceptance());

    expect(phone.soundPlayer.currentSound).toBeNull();
  });

  it('does not hear their own alarm', async () => {
    const phone = await launchGuard();

    await receiveAlarm(phone, { isOwn: true });

    expect(phone.soundPlayer.currentSound).toBeNull();
  });

  it('sees on reconnect an alarm that was sent while the connection was down', async () => {
    const phone = await launchGuard('/settings');
    await phone.setConnected(false);
    stubOpenAlarm(phone);

    await phone.setConnected(true);

    expect(await screen.findByText('Building 6, Unit 2, 1203')).toBeOnTheScreen();
  });

  it('is warned while offline that no alarm can arrive', async () => {
    const phone = await launchGuard();

    await phone.setConnected(false);

    expect(await screen.findByText('You can’t receive alarms')).toBeOnTheScreen();
  });

  it('sees who accepted first', async () => {
    const phone = await launchGuard();
    await receiveAlarm(phone);
    phone.api.stubRoute(
      'POST /compounds/:id/alarms/:id/accept',
      buildErrorResponse('alarmAlreadyAccepted'),
    );
    stubOpenAlarm(phone, buildAcceptance());

    await tapControl('Accept');

    expect(await screen.findByText('Accepted by Zhao')).toBeOnTheScreen();
  });

  it('has a screen that stays awake in the Console', async () => {
    const phone = await launchGuard();

    expect(phone.wakeLock.keepScreenAwake).toHaveBeenCalledTimes(1);
  });

  it('sees the addresses when the map fails to load', async () => {
    await launchGuard('/staff-map');
    await advanceTime(100);

    await fireEvent(screen.getAllByLabelText('Map')[0], 'error');

    expect(screen.getByText('The map didn’t load')).toBeOnTheScreen();
    expect(screen.getByText(/^Building 6, Unit 2, 1203/)).toBeOnTheScreen();
  });
});
