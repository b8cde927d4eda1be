import {
  buildBinding,
  buildNotification,
  COMPOUND,
  generateId,
  TIMESTAMP,
} from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

/** The native switch names its value `on` on Android, and `value` on iOS. */
function getSwitchValue(label: string) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

describe('a notification from another compound', () => {
  const compound = { ...COMPOUND, id: generateId(), propertyPhoneNumber: '0571-00006600' };
  const text = { title: 'New numbers', body: 'See the directory.' };
  const notification = buildNotification(text, {
    compoundId: compound.id,
    path: '/phones',
    isUnread: true,
    createdAt: TIMESTAMP,
  });

  async function launchAt(path: string) {
    const phone = createPhone({ bindings: [buildBinding(), buildBinding({ compound })] });
    phone.api.stubRoute('GET /notifications', buildPage([notification]));
    phone.api.stubRoute(`GET /notifications/${notification.id}`, notification);
    phone.api.stubRoute('POST /notifications/read');
    await phone.launchApp(path);
    return phone;
  }

  it("opens its subject through that compound's binding from an emailed link", async () => {
    await launchAt(`/notifications/${notification.id}`);

    expect(await screen.findByText(compound.propertyPhoneNumber)).toBeOnTheScreen();
  });

  it('opens its subject from the list', async () => {
    await launchAt('/notifications');

    await tapControl(/New numbers/);

    expect(await screen.findByText(compound.propertyPhoneNumber)).toBeOnTheScreen();
  });

  it('becomes read when it is opened', async () => {
    const phone = await launchAt('/notifications');

    await tapControl(/New numbers/);
    await advanceTime(100);

    expect(phone.api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { path: '/phones' } },
    ]);
  });
});

describe('a preference that fails to save', () => {
  beforeEach(async () => {
    const phone = createPhone();
    phone.api.stubRoute(
      'GET /notification-preferences',
      buildPage([{ category: 'calls', isEmailEnabled: true, isLocked: false }]),
    );
    phone.api.stubRoute('PUT /notification-preferences/calls', buildErrorResponse('internalError'));
    await phone.launchApp('/settings/notifications');

    await fireEvent(await screen.findByLabelText('Gate calls'), 'valueChange', false);
    await advanceTime(500);
  });

  it('returns to its saved value', () => {
    expect(getSwitchValue('Gate calls')).toBe(true);
  });

  it('shows the cause', () => {
    expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  });
});

describe('a live notification', () => {
  const TEXT = { title: 'Test title', body: 'Test body' };
  const ALARM_PATH = `/alarms/${generateId()}`;
  const BILL_PATH = `/bills/${generateId()}`;

  async function receiveNotification({ currentPath, audience = 'resident', ...content }) {
    const phone = createPhone();
    await phone.launchApp(currentPath);
    await phone.receiveEvent({
      type: 'notification',
      notification: {
        ...content,
        id: generateId(),
        text: { zh: TEXT, en: TEXT },
        audience,
        compoundId: COMPOUND.id,
      },
    });
  }

  it.each([
    { type: 'alarmAccepted', path: ALARM_PATH, currentPath: ALARM_PATH },
    { type: 'paymentReceived', path: BILL_PATH, currentPath: `${BILL_PATH}/checkout` },
    { type: 'alarmRaised', audience: 'staff', path: ALARM_PATH, currentPath: '/me' },
  ])('has no toast for $type on $currentPath, which shows it already', async (testCase) => {
    await receiveNotification(testCase);

    expect(screen.queryByText(TEXT.title)).toBeNull();
  });

  it.each([
    { type: 'paymentReceived', path: BILL_PATH, currentPath: '/me' },
    { type: 'alarmRaised', path: ALARM_PATH, currentPath: '/me' },
    { type: 'bindingApproved', path: '/', currentPath: '/' },
  ])("has a toast for a resident's $type on $currentPath", async (testCase) => {
    await receiveNotification(testCase);

    expect(screen.getByText(TEXT.title)).toBeOnTheScreen();
  });
});
