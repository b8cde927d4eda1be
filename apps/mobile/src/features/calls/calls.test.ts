import { ADDRESS, buildBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage, NO_RESPONSE } from '@homeward/test/app/stub-api';
import { act, screen } from '@testing-library/react-native';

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

it('hides the screen below it from screen readers', async () => {
  await ringPhone();

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Save', includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('negotiates no audio while it rings', async () => {
  const phone = await ringPhone();

  expect(phone.callMedia.connection.transceivers.audio.direction).toBe('inactive');
});

it('keeps the screen awake while it rings', async () => {
  const phone = await ringPhone();

  expect(phone.wakeLock.keepScreenAwake).toHaveBeenCalledTimes(1);
});

it('repeats an unanswered audio offer after a reconnect', async () => {
  const phone = await ringPhone();
  await tapControl('Accept');
  phone.api.stubRoute('GET /calls', NO_RESPONSE);
  const earlierOfferCount = phone.realtime.getMessages('callSignal').length;

  await phone.receiveEvent({ type: 'ready' });

  expect(phone.realtime.getMessages('callSignal')).toHaveLength(earlierOfferCount + 1);
});

it('sends audio but no video after Accept', async () => {
  const phone = await ringPhone();

  await tapControl('Accept');

  expect(phone.callMedia.connection.transceivers).toMatchObject({
    audio: { direction: 'sendrecv', sender: { track: { kind: 'audio' } } },
    video: { sender: { track: null } },
  });
});

it('stops sending audio on Mute', async () => {
  const phone = await ringPhone();
  await tapControl('Accept');

  await tapControl('Mute');

  expect(phone.callMedia.connection.transceivers.audio.sender.track).toBeNull();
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

it('closes the face camera, which would cover the call', async () => {
  const phone = createPhone({ bindings: [{ ...BINDING, hasFaceTerminal: true }] });
  phone.api.stubRoute('GET /calls', buildPage());
  await phone.launchApp(`/face-entry/${BINDING.id}/enroll`);
  await tapControl(/I agree/, 'checkbox');
  await tapControl('Agree and take photo');
  await screen.findByText('Fit your face in the frame');

  await phone.receiveEvent({ type: 'incomingCallChanged', call: CALL });
  await advanceTime(100);

  expect(
    screen.queryByText('Fit your face in the frame', { includeHiddenElements: true }),
  ).toBeNull();
});
