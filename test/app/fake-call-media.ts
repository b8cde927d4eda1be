function createFakePeerConnection() {
  const listeners = {};
  const senders = {};
  const connection = {
    senders,
    connectionState: 'new',
    localDescription: { type: 'offer', sdp: 'offer' },
    addEventListener: (type, listener) => (listeners[type] = listener),
    addTransceiver(kind) {
      senders[kind] = { track: null, replaceTrack: async (track) => (senders[kind].track = track) };
      return { sender: senders[kind], receiver: { track: { kind } } };
    },
    setLocalDescription: async () => undefined,
    close: jest.fn(),
    /** Acts as if the gate unit had answered, with this result. */
    completeNegotiation(connectionState) {
      connection.connectionState = connectionState;
      listeners.track();
      listeners.connectionstatechange();
    },
  };
  return connection;
}

export function createFakeCallMedia() {
  const connection = createFakePeerConnection();
  return {
    connection,
    createPeerConnection: () => connection,
    captureTrack: jest.fn(async (kind) => ({ track: { kind }, release: jest.fn() })),
    startLoudspeaker: jest.fn(() => jest.fn()),
  };
}
