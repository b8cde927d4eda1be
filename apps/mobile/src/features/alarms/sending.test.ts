import { ALARM_ID, buildAlarm } from '@homeward/test/app/alarm-builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { NO_RESPONSE } from '@homeward/test/app/stub-api';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const SEND_ROUTE = 'POST /bindings/:id/alarms';
const UPDATE_ROUTE = 'PATCH /alarms/:id';
const SENT_HEADLINE = 'Sent. Waiting for a guard.';

const WGS84_FIX = { latitude: 39.915, longitude: 116.404 };
const GCJ02_POSITION = {
  latitude: expect.closeTo(39.9164, 4),
  longitude: expect.closeTo(116.41024, 4),
  accuracyMeters: 8,
};

async function holdAlarmButton(duration = 2_000, name = 'SOS alarm') {
  const user = userEvent.setup({ advanceTimers: advanceTime });
  await user.longPress(screen.getByRole('button', { name }), { duration });
}

function getBodies(phone, route) {
  return phone.api.getRequests(route).map((request) => request.body);
}

describe('sending an alarm', () => {
  async function launchSender({ response = () => buildAlarm(), path = '/' } = {}) {
    const phone = createPhone();
    phone.api.stubRoute(SEND_ROUTE, response);
    phone.api.stubRoute(UPDATE_ROUTE);
    phone.api.stubRoute(`GET /alarms/${ALARM_ID}`, () => buildAlarm());
    await phone.launchApp(path);
    return phone;
  }

  it('sends at 2 s when the location provider never answers', async () => {
    const phone = await launchSender();

    await holdAlarmButton(2_000);

    expect(getBodies(phone, SEND_ROUTE)).toEqual([
      { type: 'other', requestId: expect.any(String) },
    ]);
  });

  it('sends nothing after a release before 2 s', async () => {
    const phone = await launchSender();

    await holdAlarmButton(1_950);
    await advanceTime(5_000);

    expect(getBodies(phone, SEND_ROUTE)).toEqual([]);
  });

  it('sends the type chosen on the Alarm screen', async () => {
    const phone = await launchSender();
    await tapControl('SOS alarm');
    await tapControl('Fire', 'radio');

    await holdAlarmButton(2_000, /Hold for 2 s/);

    expect(getBodies(phone, SEND_ROUTE)).toMatchObject([{ type: 'fire' }]);
  });

  it('never asks for the location permission during a hold', async () => {
    const phone = await launchSender();
    phone.permissions.location.status = 'undetermined';

    await holdAlarmButton();

    expect(phone.permissions.location.requestAccess).not.toHaveBeenCalled();
  });

  it.each([
    ['converts a fix to GCJ-02', WGS84_FIX, GCJ02_POSITION],
    ['ignores a stale fix', { ...WGS84_FIX, measuredAt: 0 }, undefined],
    ['ignores an invalid fix', { ...WGS84_FIX, accuracyMeters: -1 }, undefined],
  ])('%s during the hold', async (_description, fix, expectedPosition) => {
    const phone = await launchSender();
    setTimeout(() => phone.locationProvider.reportFix(fix), 1_000);

    await holdAlarmButton();

    expect(getBodies(phone, SEND_ROUTE)[0].position).toEqual(expectedPosition);
  });

  it('updates the alarm with a late position', async () => {
    const phone = await launchSender();
    await holdAlarmButton();
    await screen.findByText(SENT_HEADLINE);

    await act(() => phone.locationProvider.reportFix(WGS84_FIX));
    await advanceTime(100);

    expect(getBodies(phone, UPDATE_ROUTE)).toEqual([{ position: GCJ02_POSITION }]);
  });

  it('lets a screen-reader user confirm instead of holding', async () => {
    await launchSender();
    await fireEvent(screen.getByRole('button', { name: 'SOS alarm' }), 'accessibilityTap');

    await tapControl('Send now');

    expect(await screen.findByText(SENT_HEADLINE)).toBeOnTheScreen();
  });

  it('says at once that it was not sent without a connection', async () => {
    const phone = await launchSender();
    await phone.setConnected(false);

    await holdAlarmButton();

    expect(screen.getByText('No connection. Your alarm was not sent.')).toBeOnTheScreen();
  });

  it('offers 120 when it was not sent', async () => {
    const phone = await launchSender();
    await phone.setConnected(false);
    await holdAlarmButton();

    await tapControl('Medical 120');

    expect(phone.device.openDialer).toHaveBeenCalledWith('120');
  });

  it('does not send when the connection returns', async () => {
    const phone = await launchSender();
    await phone.setConnected(false);
    await holdAlarmButton();

    await phone.setConnected(true);
    await advanceTime(30_000);

    expect(getBodies(phone, SEND_ROUTE)).toEqual([]);
  });

  it('repeats the requestId when an unconfirmed alarm is sent again', async () => {
    const phone = await launchSender({ response: NO_RESPONSE });
    await holdAlarmButton();
    await advanceTime(4_000);

    await tapControl('Try again');
    await advanceTime(100);

    const [firstBody, secondBody] = getBodies(phone, SEND_ROUTE);
    expect(secondBody.requestId).toBe(firstBody.requestId);
  });

  it('says "not confirmed" after 4 s without a response', async () => {
    await launchSender({ response: NO_RESPONSE });
    await holdAlarmButton();

    await advanceTime(4_000);

    expect(screen.getByText('Your alarm is not confirmed.')).toBeOnTheScreen();
  });

  it('shows no failure when the first attempt times out after the second succeeded', async () => {
    const phone = await launchSender({ response: NO_RESPONSE });
    await holdAlarmButton();
    await advanceTime(4_000);
    phone.api.stubRoute(SEND_ROUTE, buildAlarm());
    await tapControl('Try again');
    await screen.findByText(SENT_HEADLINE);

    await advanceTime(15_000);

    expect(screen.queryByText('Your alarm is not confirmed.')).toBeNull();
  });

  it('shows the status when a slow confirmation arrives', async () => {
    await launchSender({
      response: () => new Promise((resolve) => setTimeout(() => resolve(buildAlarm()), 7_000)),
    });
    await holdAlarmButton();

    await advanceTime(7_100);

    expect(await screen.findByText(SENT_HEADLINE)).toBeOnTheScreen();
  });

  it('prompts a call after 60 s, even when no event arrives', async () => {
    const phone = await launchSender({ path: `/alarms/${ALARM_ID}` });
    phone.api.stubRoute(`GET /alarms/${ALARM_ID}`, buildAlarm());
    await screen.findByText(SENT_HEADLINE);

    await advanceTime(62_000);

    expect(screen.getByText('No answer yet. Call now.')).toBeOnTheScreen();
  });
});
