import { ADDRESS, buildBinding, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { act, screen } from '@testing-library/react-native';

describe('an incoming call', () => {
  const BINDING = buildBinding();
  const CALL = {
    id: generateId(),
    status: 'ringing',
    remainingMs: 60_000,
    answeredByBindingId: null,
    answeredByPeerId: null,
    isDoorOpened: false,
    peerConfiguration: { iceServers: [], iceTransportPolicy: 'all' },
    bindingId: BINDING.id,
    hasDeclined: false,
    doorId: generateId(),
    doorName: 'East gate',
    address: ADDRESS,
  };

  async function ringPhone(connectionState = 'connected') {
    const phone = createPhone({ bindings: [BINDING] });
    phone.api.stubRoute('GET /calls', buildPage([CALL]));
    phone.api.stubRoute('POST /calls/:id/answer', ({ body }) => ({
      ...CALL,
      status: 'connected',
      answeredByPeerId: body.peerId,
    }));
    phone.api.stubRoute('POST /doors/:id/open', { result: 'ok' });
    await phone.launchApp('/settings/profile');
    await act(() => phone.callMedia.connection.completeNegotiation(connectionState));
    return phone;
  }

  it('sends its offer once the WebSocket is ready', async () => {
    const phone = await ringPhone();

    expect(phone.realtime.getMessages('callSignal')).toMatchObject([
      { callId: CALL.id, signal: { type: 'offer' } },
    ]);
  });

  it('rings without using the microphone or the camera', async () => {
    const phone = await ringPhone();

    expect(phone.soundPlayer.currentSound).toBe('ringtone');
    expect(phone.callMedia.captureTrack).not.toHaveBeenCalled();
  });

  it('sends audio but no video after Accept', async () => {
    const phone = await ringPhone();

    await tapControl('Accept');

    expect(phone.callMedia.connection.senders).toMatchObject({
      audio: { track: { kind: 'audio' } },
      video: { track: null },
    });
  });

  it('stops sending audio on Mute', async () => {
    const phone = await ringPhone();
    await tapControl('Accept');

    await tapControl('Mute');

    expect(phone.callMedia.connection.senders.audio.track).toBeNull();
  });

  it('continues, with Open, when the microphone is denied', async () => {
    const phone = await ringPhone();
    phone.callMedia.captureTrack.mockRejectedValue(new Error('Permission denied'));

    await tapControl('Accept');

    expect(await screen.findByText(/The microphone isn’t allowed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open East gate' })).toBeEnabled();
  });

  it('opens the door with the callId when media has failed', async () => {
    const phone = await ringPhone('failed');
    await screen.findByText(/^Call unavailable/);

    await tapControl('Open East gate');

    expect(phone.api.getRequests('POST /doors/:id/open')[0].body.callId).toBe(CALL.id);
  });

  it('closes its connection when another phone answers', async () => {
    const phone = await ringPhone();

    await phone.receiveEvent({
      type: 'incomingCallChanged',
      call: { ...CALL, status: 'connected', answeredByPeerId: 'other-phone' },
    });

    expect(await screen.findByText('Answered on another phone')).toBeOnTheScreen();
    expect(phone.callMedia.connection.close).toHaveBeenCalled();
  });

  it('stops ringing at its timeout without a connection', async () => {
    const phone = await ringPhone();
    await phone.setConnected(false);

    await advanceTime(61_000);

    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('never rings once it has ended', async () => {
    const phone = createPhone({ bindings: [BINDING] });
    phone.api.stubRoute('GET /calls', buildPage());
    await phone.launchApp();

    await phone.receiveEvent({ type: 'incomingCallChanged', call: { ...CALL, status: 'ended' } });
    await phone.receiveEvent({ type: 'incomingCallChanged', call: CALL });
    await advanceTime(100);

    expect(phone.soundPlayer.currentSound).toBeNull();
  });
});

describe('the Camera Wall', () => {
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
});
