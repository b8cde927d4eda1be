import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { CallMedia } from '../ports/call-media';
import type { CallAudio } from './call-audio';

const CAPTURE_CONSTRAINTS = {
  audio: { audio: true },
  video: { video: { facingMode: 'user', width: 640, height: 480 } },
};

export function createNativeCallMedia(callAudio: CallAudio): CallMedia {
  return {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

    async captureTrack(kind) {
      const stream = await mediaDevices.getUserMedia(CAPTURE_CONSTRAINTS[kind]);
      const [track] = stream.getTracks();
      if (!track) throw new Error(`getUserMedia returned no track of kind ${kind}`);
      // `track.stop` alone does not free the native capturer.
      return { track, release: () => stream.release() };
    },

    startLoudspeaker: callAudio.startSession,
  };
}
