import { buildBinding, buildDoor, generateId } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isTomorrow } from 'date-fns/isTomorrow';

describe('Visitors', () => {
  const CREATE_ROUTE = 'POST /bindings/:id/visitor-passes';
  const PASS = {
    id: generateId(),
    visitorName: 'Courier',
    status: 'active',
    usedCount: 0,
    maxUseCount: 2,
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2099-01-01T00:00:00Z',
    doorNames: ['South gate'],
    credentials: {
      qrToken: 'token',
      password: '482917',
      url: 'https://homeward.example/pass/link',
    },
    entries: [],
  };

  it('fills in a delivery from its preset, without vehicle gates', async () => {
    const gate = buildDoor();
    const phone = createPhone({
      doors: [gate, buildDoor({ name: 'Garage', kind: 'vehicleGate' })],
    });
    await phone.launchApp('/visitors/new');
    await tapControl('Delivery', 'radio');

    await tapControl('Create pass');

    expect(phone.api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      visitorName: 'Delivery',
      maxUseCount: 3,
      doorIds: [gate.id],
    });
  });

  it("keeps the pass's duration when its start moves", async () => {
    const phone = createPhone();
    await phone.launchApp('/visitors/new');
    await tapControl(/^From/);
    await fireEvent(screen.getByLabelText('Day'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await tapControl('Done');

    await tapControl('Create pass');

    const { startsAt, endsAt } = phone.api.getRequests(CREATE_ROUTE)[0].body;
    expect(isTomorrow(startsAt)).toBe(true);
    expect(differenceInHours(endsAt, startsAt)).toBe(8);
  });

  it('repeats the requestId when a failed submission is retried', async () => {
    const phone = createPhone();
    await phone.launchApp('/visitors/new');
    await tapControl('Create pass');

    await tapControl('Create pass');

    const [firstRequest, secondRequest] = phone.api.getRequests(CREATE_ROUTE);
    expect(secondRequest.body.requestId).toBe(firstRequest.body.requestId);
  });

  it('shares the link through the share sheet', async () => {
    const phone = createPhone();
    phone.api.stubRoute('GET /bindings/:id/visitor-passes/:id', PASS);
    await phone.launchApp(`/visitors/${PASS.id}`);

    await tapControl('Share');

    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(PASS.credentials.url),
    );
  });

  it('disables Add, with the reason, for a member without the permission', async () => {
    const phone = createPhone({
      bindings: [buildBinding({ role: 'family', canInviteVisitors: false })],
    });
    phone.api.stubRoute('GET /bindings/:id/visitor-passes', buildPage());

    await phone.launchApp('/visitors');

    expect(await screen.findByText(/hasn’t allowed you to invite/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add visitor' })).toBeDisabled();
  });
});
