function createFakePeerConnection() {
  const listeners = {};
  const transceivers = {};
  const connection = {
    transceivers,
    connectionState: 'new',
    signalingState: 'stable',
    localDescription: { type: 'offer', sdp: 'offer' },
    addEventListener: (type, listener) => (listeners[type] = listener),
    addTransceiver(kind, { direction }) {
      const sender = { track: null, replaceTrack: async (track) => (sender.track = track) };
      transceivers[kind] = { direction, sender, receiver: { track: { kind } } };
      return transceivers[kind];
    },
    setLocalDescription: async () => void (connection.signalingState = 'have-local-offer'),
    close: jest.fn(),
    /** Acts as if the gate unit had answered, with this result. */
    completeNegotiation(connectionState) {
      Object.assign(connection, { connectionState, signalingState: 'stable' });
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
