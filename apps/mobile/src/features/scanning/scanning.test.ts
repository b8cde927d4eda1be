import { ADDRESS, buildDoor, buildStaffBinding, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { act, screen } from '@testing-library/react-native';

describe("a guard's scanner", () => {
  const SCAN_ROUTE = 'POST /compounds/:id/scans';
  const EAST_GATE = buildDoor({ name: 'East gate' });

  async function launchScanner() {
    const phone = createPhone({ bindings: [buildStaffBinding('guard')] });
    phone.api.stubRoute('GET /compounds/:id/doors', buildPage([buildDoor(), EAST_GATE]));
    phone.api.stubRoute(SCAN_ROUTE, {
      result: 'denied',
      denialReason: 'passExpired',
      visitorName: 'Courier',
      personName: 'Test Host',
      phoneNumber: '+8613800000001',
      address: ADDRESS,
      occurredAt: TIMESTAMP,
    });
    await phone.launchApp('/scan');
    return {
      ...phone,
      showCode: () => act(() => phone.QrScanner.mock.lastCall[0].onDecode('token')),
    };
  }

  it('shows the verdict with its reason and the host', async () => {
    const phone = await launchScanner();

    await phone.showCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/No entry.*Pass expired/);
    expect(screen.getByText('Test Host')).toBeOnTheScreen();
  });

  it('submits a code once while it stays in view', async () => {
    const phone = await launchScanner();
    await phone.showCode();
    await advanceTime(1_000);

    await phone.showCode();

    expect(phone.api.getRequests(SCAN_ROUTE)).toHaveLength(1);
  });

  it('opens the door that the guard selected', async () => {
    const phone = await launchScanner();
    await tapControl(/^Door to open/);
    await tapControl(/East gate/, 'radio');

    await phone.showCode();

    expect(phone.api.getRequests(SCAN_ROUTE)[0].body.doorId).toBe(EAST_GATE.id);
  });
});
